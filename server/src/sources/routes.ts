import { and, eq, ne } from 'drizzle-orm';
import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import { requireOwnedDeck } from '../access/decks';
import { requireOwnedSource } from '../access/sources';
import { userEndpoints } from '../http/endpoints';
import { idInputSchema, idSchema } from '../http/schemas';
import { consumeRateLimit } from '../rate-limits/rate-limiter';
import { createSource } from './create-source';
import { deleteSource } from './delete-source';
import { findSourceSummaries, getSourceSummary, getSourceText } from './queries';
import { isRunning, regenerateSource, retrySource } from './restart-source';
import { newSourceSchema, sourceSchema, sourceWithTextSchema } from './schemas';
import { MAX_EXTRACTED_TEXT_LENGTH } from './source-text';
import { sources } from './tables';

export const sourceRoutes: Routing = {
  'post /sources': userEndpoints.build({
    operationId: 'createSource',
    input: newSourceSchema,
    output: sourceSchema,
    handler: async ({ input, ctx }) => {
      await consumeRateLimit(ctx, 'import', ctx.userId);
      return getSourceSummary(ctx.database, await createSource(ctx, ctx.userId, input));
    },
  }),

  'get /sources': userEndpoints.build({
    operationId: 'listSources',
    description: "A deck's sources, or without deckId the caller's running and failed sources.",
    input: z.object({ deckId: idSchema.optional() }),
    output: z.object({ sources: z.array(sourceSchema) }),
    handler: async ({ input: { deckId }, ctx }) => {
      if (deckId) await requireOwnedDeck(ctx.database, ctx.userId, deckId);
      const filter = deckId ? eq(sources.deckId, deckId) : ne(sources.status, 'ready');
      const condition = and(eq(sources.ownerId, ctx.userId), filter);
      return { sources: await findSourceSummaries(ctx.database, condition) };
    },
  }),

  'get /sources/:id': userEndpoints.build({
    operationId: 'getSource',
    input: idInputSchema,
    output: sourceWithTextSchema,
    handler: async ({ input, ctx }) => {
      await requireOwnedSource(ctx.database, ctx.userId, input.id);
      const source = await getSourceSummary(ctx.database, input.id);
      // Clients poll a running source, so its text waits until it has stopped.
      if (isRunning(source)) return { ...source, extractedText: '' };
      return { ...source, extractedText: (await getSourceText(ctx.database, input.id)).text };
    },
  }),

  'post /sources/:id/retry': userEndpoints.build({
    operationId: 'retrySource',
    input: idInputSchema,
    output: sourceSchema,
    handler: async ({ input: { id }, ctx }) => {
      await requireOwnedSource(ctx.database, ctx.userId, id);
      await consumeRateLimit(ctx, 'import', ctx.userId);
      await retrySource(ctx, { id, ownerId: ctx.userId });
      return getSourceSummary(ctx.database, id);
    },
  }),

  'post /sources/:id/regenerate': userEndpoints.build({
    operationId: 'regenerateSource',
    input: idInputSchema.extend({ text: z.string().max(MAX_EXTRACTED_TEXT_LENGTH).optional() }),
    output: sourceSchema,
    handler: async ({ input: { id, text }, ctx }) => {
      await requireOwnedSource(ctx.database, ctx.userId, id);
      await consumeRateLimit(ctx, 'import', ctx.userId);
      await regenerateSource(ctx, { id, ownerId: ctx.userId }, text);
      return getSourceSummary(ctx.database, id);
    },
  }),

  'delete /sources/:id': userEndpoints.build({
    operationId: 'deleteSource',
    input: idInputSchema.extend({ deleteCards: z.boolean().optional() }),
    output: z.object({ isDeckDeleted: z.boolean() }),
    handler: async ({ input: { id, deleteCards = false }, ctx }) => {
      await requireOwnedSource(ctx.database, ctx.userId, id);
      return deleteSource(ctx, { id, ownerId: ctx.userId }, deleteCards);
    },
  }),
};
