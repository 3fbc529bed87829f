import { randomUUID } from 'node:crypto';

import { cardContentSchema, normalizeCardContent } from '@riffle/domain';
import { and, eq, gt } from 'drizzle-orm';
import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import { isGuessableCardId, redactCard, requireOwnedCard } from '../access/cards';
import { requireOwnedDeck, requireVisibleDeck } from '../access/decks';
import { userEndpoints } from '../http/endpoints';
import { idInputSchema, idSchema } from '../http/schemas';
import { createLimitedEndpoints } from '../rate-limits/limited-endpoints';
import { enforceCardQuota } from './card-quota';
import { cardSchema } from './schemas';
import { cards } from './tables';
import { deleteCards, insertCards, updateCard } from './writes';

const CARD_PAGE_SIZE = 200;

const newCardIdSchema = idSchema.refine((id) => !isGuessableCardId(id), {
  error: 'Expected a UUID of a version other than 5',
  when: ({ issues }) => issues.length === 0,
});

export const cardRoutes: Routing = {
  'get /cards': userEndpoints.build({
    operationId: 'listCards',
    input: z.object({
      deckId: idSchema,
      cursor: z
        .string()
        .regex(/^\d{1,9}$/)
        .optional(),
    }),
    output: z.object({ cards: z.array(cardSchema), nextCursor: z.string().nullable() }),
    handler: async ({ input, ctx }) => {
      const deck = await requireVisibleDeck(ctx.database, ctx.userId, input.deckId);
      const page = await ctx.database
        .select()
        .from(cards)
        .where(and(eq(cards.deckId, deck.id), gt(cards.position, Number(input.cursor ?? 0))))
        .orderBy(cards.position)
        .limit(CARD_PAGE_SIZE);
      return {
        cards: page.map((card) => redactCard(card, deck.ownerId, ctx.userId)),
        nextCursor: page[CARD_PAGE_SIZE - 1]?.position.toString() ?? null,
      };
    },
  }),

  'post /cards': createLimitedEndpoints('creation').build({
    operationId: 'createCard',
    input: cardContentSchema.safeExtend({ id: newCardIdSchema.optional(), deckId: idSchema }),
    output: cardSchema,
    handler: ({ input, ctx }) =>
      ctx.database.transaction(async (transaction) => {
        await requireOwnedDeck(transaction, ctx.userId, input.deckId);
        const card = { ...normalizeCardContent(input), id: input.id ?? randomUUID() };
        await insertCards(transaction, input.deckId, [card], ctx.getNow());
        await enforceCardQuota(transaction, ctx.userId);
        return requireOwnedCard(transaction, ctx.userId, card.id);
      }),
  }),

  'put /cards/:id': userEndpoints.build({
    operationId: 'updateCard',
    input: cardContentSchema.safeExtend({ id: idSchema }),
    output: cardSchema,
    handler: ({ input, ctx }) =>
      ctx.database.transaction(async (transaction) => {
        const card = await requireOwnedCard(transaction, ctx.userId, input.id);
        const changes = { ...normalizeCardContent(input), isEdited: true };
        return updateCard(transaction, card, changes, ctx.getNow());
      }),
  }),

  'delete /cards/:id': userEndpoints.buildVoid({
    operationId: 'deleteCard',
    input: idInputSchema,
    handler: ({ input, ctx }) =>
      ctx.database.transaction(async (transaction) => {
        const card = await requireOwnedCard(transaction, ctx.userId, input.id);
        await deleteCards(transaction, card.deckId, [card.id], ctx.getNow());
      }),
  }),
};
