import { eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import { cards } from '../cards/tables';
import type { Queryable, Transaction } from '../database/client';
import { decks } from '../decks/tables';
import type { FailureCode } from '../extraction/extraction-error';
import type { ExtractedText } from '../generation/types';
import { ApiError } from '../http/api-error';
import { media } from '../media/tables';
import { type SourceRow, sources, sourceTasks } from './tables';
import { lockUserSources } from './tasks/scheduling';

/** A source without its text, which can be a megabyte long. */
export type SourceSummary = Omit<SourceRow, 'extractedText' | 'segments'>;

export type SourceReference = Pick<SourceRow, 'id' | 'ownerId'>;

const {
  extractedText: textColumn,
  segments: segmentsColumn,
  ...summaryColumns
} = getTableColumns(sources);

export async function findSourceSummaries(
  database: Queryable,
  condition: SQL | undefined,
): Promise<(SourceSummary & { cardCount: number })[]> {
  const rows = await database
    .select({
      source: summaryColumns,
      cardCount: database.$count(cards, eq(cards.sourceId, sources.id)),
      receivedByteCount: sql<number>`CASE WHEN ${sources.status} = 'uploading' THEN (
        SELECT coalesce(sum(file.received_byte_count), 0)::int FROM ${media} AS file
        WHERE file.media_key = ANY (${sources.mediaKeys})) END`,
    })
    .from(sources)
    .where(condition)
    .orderBy(sources.createdAt, sources.firstCardPosition, sources.id);
  return rows.map(({ source, cardCount, receivedByteCount }) => {
    const uploadProgress = {
      unit: 'bytes',
      completed: receivedByteCount,
      total: source.byteCount,
    } as const;
    const progress = source.status === 'uploading' ? uploadProgress : source.progress;
    return { ...source, cardCount, progress };
  });
}

export async function getSourceSummary(
  database: Queryable,
  sourceId: string,
): Promise<SourceSummary & { cardCount: number }> {
  const [source] = await findSourceSummaries(database, eq(sources.id, sourceId));
  if (!source) throw new ApiError('not_found', `Source ${sourceId} does not exist`);
  return source;
}

export async function getSourceText(database: Queryable, sourceId: string): Promise<ExtractedText> {
  const [content] = await database
    .select({ text: textColumn, segments: segmentsColumn })
    .from(sources)
    .where(eq(sources.id, sourceId));
  return content ?? { text: '', segments: [] };
}

/**
 * Locks the owner's sources and then the source's deck, so that neither a second job nor the
 * deck's deletion can interleave. Returns undefined when the source no longer exists.
 */
export async function lockSource(
  transaction: Transaction,
  { id, ownerId }: SourceReference,
): Promise<SourceSummary | undefined> {
  await lockUserSources(transaction, ownerId);
  const deckId = transaction.select({ id: sources.deckId }).from(sources).where(eq(sources.id, id));
  await transaction
    .select({ id: decks.id })
    .from(decks)
    .where(inArray(decks.id, deckId))
    .for('no key update');
  const [source] = await transaction.select(summaryColumns).from(sources).where(eq(sources.id, id));
  return source;
}

export async function updateSource(
  transaction: Transaction,
  sourceId: string,
  changes: Partial<SourceRow>,
  now: Date,
): Promise<void> {
  await transaction
    .update(sources)
    .set({ ...changes, updatedAt: now })
    .where(eq(sources.id, sourceId));
}

/** Jobs of deleted tasks find nothing to do, and results of those still running are dropped. */
export async function deleteTasks(transaction: Transaction, sourceId: string): Promise<void> {
  await transaction.delete(sourceTasks).where(eq(sourceTasks.sourceId, sourceId));
}

export async function failSource(
  transaction: Transaction,
  sourceId: string,
  { code, message }: { code: FailureCode; message: string },
  now: Date,
): Promise<void> {
  await deleteTasks(transaction, sourceId);
  const changes = { status: 'failed', failureCode: code, error: message } as const;
  await updateSource(transaction, sourceId, changes, now);
}
