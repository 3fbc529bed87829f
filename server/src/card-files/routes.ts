import { deckTitleSchema } from '@riffle/domain';
import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import { requireOwnedDeck } from '../access/decks';
import { listCardContents } from '../cards/queries';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { userEndpoints } from '../http/endpoints';
import { idInputSchema, idSchema } from '../http/schemas';
import { createLimitedEndpoints } from '../rate-limits/limited-endpoints';
import { consumeRateLimit } from '../rate-limits/rate-limiter';
import { importCards } from './import-cards';
import type { CardFile } from './read-card-file';
import {
  cardFileInputSchema,
  cardFilePreviewSchema,
  type CardFileInput,
  type CardFilePreview,
} from './schemas';

const SAMPLE_SIZE = 3;
const COLUMN_SAMPLE_LENGTH = 80;

async function readCardFileInThread(
  { threadPools }: ServerContext,
  input: CardFileInput,
): Promise<CardFile> {
  const result = await threadPools.cardFiles.runTask('tryReadCardFile', input);
  if ('refusal' in result) throw new ApiError(result.refusal.code, result.refusal.message);
  return result.file;
}

function createPreview(file: CardFile): CardFilePreview {
  return {
    ...file,
    columns: file.columns.map(({ index, sample }) => ({
      index,
      sample: sample.slice(0, COLUMN_SAMPLE_LENGTH),
    })),
    cardCount: file.cards.length,
    sampleCards: file.cards.slice(0, SAMPLE_SIZE),
    skippedRowCount: file.skippedRows.length,
    skippedRows: file.skippedRows.slice(0, SAMPLE_SIZE),
  };
}

export const cardFileRoutes: Routing = {
  'post /card-files/preview': userEndpoints.build({
    operationId: 'previewCardFile',
    input: cardFileInputSchema,
    output: cardFilePreviewSchema,
    handler: async ({ input, ctx }) => {
      await consumeRateLimit(ctx, 'upload', ctx.userId);
      return createPreview(await readCardFileInThread(ctx, input));
    },
  }),

  'post /card-files': userEndpoints.build({
    operationId: 'importCardFile',
    description:
      'Adds the cards to an existing or a new deck. A retry with the same `id` adds nothing.',
    input: cardFileInputSchema.extend({
      id: idSchema,
      deck: z.union([z.object({ deckId: idSchema }), z.object({ deckTitle: deckTitleSchema })]),
    }),
    output: z.object({ deckId: z.uuid(), cardCount: z.int() }),
    handler: async ({ input, ctx }) => {
      await consumeRateLimit(ctx, 'import', ctx.userId);
      const { cards } = await readCardFileInThread(ctx, input);
      if (cards.length === 0) throw new ApiError('no_cards_found', 'file has no complete row');

      const cardImport = { id: input.id, ownerId: ctx.userId, deck: input.deck, cards };
      const deckId = await ctx.database.transaction((transaction) =>
        importCards(transaction, cardImport, ctx.getNow()),
      );
      return { deckId, cardCount: cards.length };
    },
  }),

  'get /decks/:id/export': createLimitedEndpoints('deckTransfer').build({
    operationId: 'exportDeck',
    input: idInputSchema,
    output: z.object({ text: z.string() }),
    handler: async ({ input, ctx }) => {
      await requireOwnedDeck(ctx.database, ctx.userId, input.id);
      const deckCards = await listCardContents(ctx.database, input.id);
      return { text: await ctx.threadPools.cardFiles.runTask('formatCardFile', deckCards) };
    },
  }),
};
