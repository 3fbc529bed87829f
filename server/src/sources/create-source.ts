import { randomUUID } from 'node:crypto';

import { MAX_GENERATED_CARD_COUNT, MAX_PDF_PAGE_COUNT } from '@riffle/domain';
import { eq } from 'drizzle-orm';

import { requireOwnedDeck } from '../access/decks';
import { requireOwnedSource } from '../access/sources';
import { reservePositions } from '../cards/writes';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { createDeck } from '../decks/queries';
import type { PageRange } from '../extraction/types';
import { ApiError } from '../http/api-error';
import { claimMedia } from '../media/queries';
import type { NewSource } from './schemas';
import { enforceSourceQuota } from './source-quota';
import { normalizeText, requireEnoughContent } from './source-text';
import { startExtraction, startGeneration } from './start-source';
import { type SourceRow, sources } from './tables';
import { lockUserSources } from './tasks/scheduling';
import { getProvisionalDeckTitle } from './video-deck-title';

const MEDIA_KIND_BY_SOURCE_KIND = { photo: 'image', pdf: 'pdf', audio: 'audio' } as const;

function resolvePageRange(requestedRange: PageRange | undefined, pageCount: number): PageRange {
  const { firstPage, lastPage } = requestedRange ?? { firstPage: 1, lastPage: pageCount };
  if (firstPage > lastPage || lastPage > pageCount) {
    const message = `pageRange ${firstPage}-${lastPage} is not within 1-${pageCount}`;
    throw new ApiError('page_range_invalid', message);
  }
  if (lastPage - firstPage + 1 > MAX_PDF_PAGE_COUNT) {
    const message = `Pages ${firstPage}-${lastPage} exceed the limit of ${MAX_PDF_PAGE_COUNT} pages`;
    throw new ApiError('pdf_too_many_pages', message);
  }
  return { firstPage, lastPage };
}

/** Validates the material and returns the columns that hold it. */
async function resolveMaterial(
  transaction: Transaction,
  ownerId: string,
  input: NewSource,
): Promise<Partial<SourceRow>> {
  if (input.kind === 'video') return { url: input.url };
  if (input.kind === 'note') {
    const extractedText = normalizeText(input.text);
    requireEnoughContent(extractedText);
    return { extractedText };
  }
  const { mediaKeys } = input;
  const files = await claimMedia(
    transaction,
    ownerId,
    mediaKeys,
    MEDIA_KIND_BY_SOURCE_KIND[input.kind],
  );
  const byteCount = files.reduce((total, file) => total + file.byteCount, 0);
  if (input.kind !== 'pdf') return { mediaKeys, byteCount };
  const pageRange = resolvePageRange(input.pageRange, files[0]?.pdf?.pageCount ?? 0);
  return { mediaKeys, byteCount, pageRange };
}

async function resolveDeckId(
  transaction: Transaction,
  ownerId: string,
  input: NewSource,
  now: Date,
): Promise<string> {
  const { deckId, deckTitle } = input;
  if (input.kind === 'video' && !deckId && !deckTitle) {
    const title = getProvisionalDeckTitle(input.url);
    return (await createDeck(transaction, { ownerId, title }, now)).id;
  }
  if (deckId && !deckTitle) return (await requireOwnedDeck(transaction, ownerId, deckId)).id;
  if (deckTitle && !deckId) {
    return (await createDeck(transaction, { ownerId, title: deckTitle }, now)).id;
  }
  throw new ApiError('invalid_input', 'Expected exactly one of deckId and deckTitle');
}

/** Creates and starts a source and returns its id. A repeated `input.id` changes nothing. */
export function createSource(
  context: ServerContext,
  ownerId: string,
  input: NewSource,
): Promise<string> {
  const { id = randomUUID(), kind, name = '' } = input;
  return context.database.transaction(async (transaction) => {
    await lockUserSources(transaction, ownerId);
    if ((await transaction.$count(sources, eq(sources.id, id))) > 0) {
      await requireOwnedSource(transaction, ownerId, id);
      return id;
    }

    const now = context.getNow();
    const material = await resolveMaterial(transaction, ownerId, input);
    const deckId = await resolveDeckId(transaction, ownerId, input, now);
    const hasOwnDeck = input.deckId === undefined;
    const firstCardPosition = await reservePositions(
      transaction,
      deckId,
      MAX_GENERATED_CARD_COUNT,
      now,
    );
    const values = { ...material, id, kind, name, ownerId, deckId, hasOwnDeck, firstCardPosition };
    const source = getOnlyRow(
      await transaction
        .insert(sources)
        .values({ ...values, status: 'uploading', createdAt: now, updatedAt: now })
        .returning(),
    );
    await enforceSourceQuota(transaction, ownerId);
    if (kind === 'note') await startGeneration(context, transaction, source);
    else await startExtraction(context, transaction, source);
    return id;
  });
}
