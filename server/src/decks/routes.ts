import { DECK_COLORS, DECK_ICONS, deckTitleSchema, VISIBILITIES } from '@riffle/domain';
import { desc, eq } from 'drizzle-orm';
import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import {
  canCopyDeck,
  requireCopyableDeck,
  requireOwnedDeck,
  requireVisibleDeck,
} from '../access/decks';
import { userEndpoints } from '../http/endpoints';
import { idInputSchema, idSchema } from '../http/schemas';
import { scheduleMediaCleanup } from '../media/cleanup';
import { createLimitedEndpoints } from '../rate-limits/limited-endpoints';
import { copyDeck } from './copy-deck';
import { presentDeck } from './present-deck';
import { createDeck, deleteDeck, updateDeck } from './queries';
import { deckSchema, viewedDeckSchema } from './schemas';
import { decks } from './tables';

const deckSettingsShape = {
  visibility: z.enum(VISIBILITIES).optional(),
  color: z.enum(DECK_COLORS).optional(),
  icon: z.enum(DECK_ICONS).optional(),
  isPaused: z.boolean().optional(),
};

export const deckRoutes: Routing = {
  'get /decks': userEndpoints.build({
    operationId: 'listOwnDecks',
    output: z.object({ decks: z.array(deckSchema) }),
    handler: async ({ ctx }) => ({
      decks: await ctx.database
        .select()
        .from(decks)
        .where(eq(decks.ownerId, ctx.userId))
        .orderBy(desc(decks.createdAt)),
    }),
  }),

  'post /decks': createLimitedEndpoints('creation').build({
    operationId: 'createDeck',
    input: z.object({ id: idSchema.optional(), title: deckTitleSchema, ...deckSettingsShape }),
    output: deckSchema,
    handler: ({ input, ctx }) =>
      ctx.database.transaction((transaction) =>
        createDeck(transaction, { ...input, ownerId: ctx.userId }, ctx.getNow()),
      ),
  }),

  'get /decks/:id': userEndpoints.build({
    operationId: 'getDeck',
    input: idInputSchema,
    output: viewedDeckSchema,
    handler: async ({ input, ctx }) => {
      const deck = await requireVisibleDeck(ctx.database, ctx.userId, input.id);
      const canCopy = await canCopyDeck(ctx.database, ctx.userId, input.id);
      return { ...presentDeck(deck, ctx.userId), canCopy };
    },
  }),

  'patch /decks/:id': userEndpoints.build({
    operationId: 'updateDeck',
    input: idInputSchema.extend({ title: deckTitleSchema.optional(), ...deckSettingsShape }),
    output: deckSchema,
    handler: ({ input: { id, ...changes }, ctx }) =>
      ctx.database.transaction(async (transaction) => {
        await requireOwnedDeck(transaction, ctx.userId, id);
        return updateDeck(transaction, id, changes, ctx.getNow());
      }),
  }),

  'delete /decks/:id': userEndpoints.buildVoid({
    operationId: 'deleteDeck',
    input: idInputSchema,
    handler: ({ input, ctx }) =>
      ctx.database.transaction(async (transaction) => {
        await requireOwnedDeck(transaction, ctx.userId, input.id);
        await deleteDeck(transaction, input.id);
        await scheduleMediaCleanup(ctx, transaction, ctx.userId);
      }),
  }),

  'post /decks/:id/copy': createLimitedEndpoints('deckTransfer').build({
    operationId: 'copyDeck',
    input: idInputSchema.extend({ copyId: idSchema.optional() }),
    output: deckSchema,
    handler: ({ input, ctx }) =>
      ctx.database.transaction(async (transaction) => {
        const original = await requireCopyableDeck(transaction, ctx.userId, input.id);
        const copy = { id: input.copyId, ownerId: ctx.userId };
        return copyDeck(transaction, original, copy, ctx.getNow());
      }),
  }),
};
