import { MAX_MESSAGE_LENGTH } from '@riffle/domain';
import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import {
  requireChatPartner,
  requireConversationMember,
  requireConversationSender,
} from '../access/chat';
import { requireShareableDeck } from '../access/decks';
import { userEndpoints } from '../http/endpoints';
import { idInputSchema, idSchema } from '../http/schemas';
import { consumeRateLimit } from '../rate-limits/rate-limiter';
import { publishEvents } from '../realtime/publish';
import { getConversation, listConversations, openDirectConversation } from './conversations';
import { listMessages, sendMessage } from './messages';
import { advanceReadMarker } from './read-markers';
import { conversationSchema, messageSchema } from './schemas';

const newMessageShape = { id: idSchema, conversationId: idSchema };

const newMessageSchema = z.discriminatedUnion('kind', [
  z.object({
    ...newMessageShape,
    kind: z.literal('text'),
    text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
  }),
  z.object({ ...newMessageShape, kind: z.literal('deckShare'), deckId: idSchema }),
]);

export const chatRoutes: Routing = {
  'get /conversations': userEndpoints.build({
    operationId: 'listConversations',
    output: z.object({ conversations: z.array(conversationSchema) }),
    handler: async ({ ctx }) => ({
      conversations: await listConversations(ctx.database, ctx.userId),
    }),
  }),

  'post /conversations': userEndpoints.build({
    operationId: 'openDirectConversation',
    input: z.object({ userId: idSchema }),
    output: conversationSchema,
    handler: async ({ input, ctx: { database, userId } }) => {
      await requireChatPartner(database, userId, input.userId);
      const conversationId = await database.transaction((transaction) =>
        openDirectConversation(transaction, userId, input.userId),
      );
      return getConversation(database, userId, conversationId);
    },
  }),

  'get /conversations/:id': userEndpoints.build({
    operationId: 'getConversation',
    input: idInputSchema,
    output: conversationSchema,
    handler: async ({ input, ctx: { database, userId } }) => {
      await requireConversationMember(database, userId, input.id);
      return getConversation(database, userId, input.id);
    },
  }),

  'put /conversations/:id/read-marker': userEndpoints.buildVoid({
    operationId: 'markConversationRead',
    input: idInputSchema.extend({ sequence: z.int32().nonnegative() }),
    handler: async ({ input: { id: conversationId, sequence }, ctx: { database, userId } }) => {
      await requireConversationMember(database, userId, conversationId);
      const marker = { conversationId, userId, sequence };
      const lastReadSequence = await advanceReadMarker(database, marker);
      await publishEvents(database, [
        { audienceId: userId, payload: { type: 'read', conversationId, lastReadSequence } },
      ]);
    },
  }),

  'get /messages': userEndpoints.build({
    operationId: 'listMessages',
    input: z.object({
      conversationId: idSchema,
      cursor: z.coerce.number().int().positive().optional(),
    }),
    output: z.object({ messages: z.array(messageSchema), nextCursor: z.int().nullable() }),
    handler: async ({ input, ctx }) => {
      await requireConversationMember(ctx.database, ctx.userId, input.conversationId);
      return listMessages(ctx.database, input.conversationId, input.cursor);
    },
  }),

  'post /messages': userEndpoints.build({
    operationId: 'sendMessage',
    input: newMessageSchema,
    output: messageSchema,
    handler: async ({ input, ctx }) => {
      const { database, userId, getNow } = ctx;
      await consumeRateLimit(ctx, 'message', userId);
      await requireConversationSender(database, userId, input.conversationId);
      if (input.kind === 'deckShare') await requireShareableDeck(database, userId, input.deckId);
      return sendMessage(database, { ...input, senderId: userId, sentAt: getNow() });
    },
  }),
};
