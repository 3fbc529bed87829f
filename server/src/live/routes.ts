import { MAX_CARD_TEXT_LENGTH, MAX_LIVE_QUESTION_COUNT } from '@riffle/domain';
import { and, eq, ne } from 'drizzle-orm';
import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import {
  buildLiveSessionVisibleCondition,
  requireLiveHost,
  requireLiveSession,
  requireLiveSessionStarter,
} from '../access/live';
import type { Database, Transaction } from '../database/client';
import { ApiError } from '../http/api-error';
import { userEndpoints } from '../http/endpoints';
import { idInputSchema, idSchema } from '../http/schemas';
import { createLimitedEndpoints } from '../rate-limits/limited-endpoints';
import { consumeRateLimit } from '../rate-limits/rate-limiter';
import { createLiveSession } from './create-session';
import { joinSession, removeParticipants } from './participants';
import { listMissedCards, presentSession } from './present-session';
import { listSummaries } from './queries';
import {
  liveSessionSchema,
  liveSessionSummarySchema,
  missedCardSchema,
  type LiveSession,
} from './schemas';
import { submitAnswer } from './submit-answer';
import { liveParticipants, liveSessions, type LiveSessionRow } from './tables';
import { askQuestion, endSession } from './transitions';

interface Caller {
  database: Database;
  userId: string;
  getNow: () => Date;
}

/** Reads from one database snapshot, so that the result matches its `version` exactly. */
function readSession({ database, userId, getNow }: Caller, id: string): Promise<LiveSession> {
  return database.transaction(
    async (transaction) => {
      const session = await requireLiveSession(transaction, userId, id, { isLocking: false });
      return presentSession(transaction, session, { viewerId: userId, now: getNow() });
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

async function changeSession(
  { database, userId }: Caller,
  id: string,
  applyChange: (transaction: Transaction, session: LiveSessionRow) => Promise<unknown>,
): Promise<void> {
  await database.transaction(async (transaction) =>
    applyChange(
      transaction,
      await requireLiveSession(transaction, userId, id, { isLocking: true }),
    ),
  );
}

function advanceSession(caller: Caller, id: string): Promise<void> {
  return changeSession(caller, id, (transaction, session) => {
    requireLiveHost(caller.userId, session);
    if (session.state !== 'lobby' && session.state !== 'reveal') {
      throw new ApiError('live_cannot_advance', `Session ${id} is in state ${session.state}`);
    }
    const questionIndex = session.revealedCount;
    return questionIndex < session.questionCount
      ? askQuestion(transaction, session, { questionIndex, now: caller.getNow() })
      : endSession(transaction, session);
  });
}

/** Commands lock the session and reach every participant, so one member must not flood them. */
const commandEndpoints = createLimitedEndpoints('liveCommand');

export const liveRoutes: Routing = {
  'get /live-sessions': userEndpoints.build({
    operationId: 'listActiveLiveSessions',
    output: z.object({ liveSessions: z.array(liveSessionSummarySchema) }),
    handler: async ({ ctx }) => ({
      liveSessions: await listSummaries(
        ctx.database,
        and(ne(liveSessions.state, 'ended'), buildLiveSessionVisibleCondition(ctx.userId)),
      ),
    }),
  }),

  'post /live-sessions': userEndpoints.build({
    operationId: 'createLiveSession',
    input: z.object({
      groupId: idSchema,
      deckId: idSchema,
      cardCount: z.int().min(1).max(MAX_LIVE_QUESTION_COUNT),
    }),
    output: liveSessionSchema,
    handler: async ({ input, ctx }) => {
      await consumeRateLimit(ctx, 'liveSessionStart', ctx.userId);
      await requireLiveSessionStarter(ctx.database, ctx.userId, input);
      const session = await ctx.database.transaction((transaction) =>
        createLiveSession(transaction, { ...input, hostId: ctx.userId }, ctx.getNow()),
      );
      return readSession(ctx, session.id);
    },
  }),

  'get /live-sessions/:id': userEndpoints.build({
    operationId: 'getLiveSession',
    input: idInputSchema,
    output: liveSessionSchema,
    handler: ({ input, ctx }) => readSession(ctx, input.id),
  }),

  'post /live-sessions/:id/join': commandEndpoints.build({
    operationId: 'joinLiveSession',
    input: idInputSchema,
    output: liveSessionSchema,
    handler: async ({ input, ctx }) => {
      await changeSession(ctx, input.id, (transaction, session) =>
        joinSession(transaction, session, { userId: ctx.userId, now: ctx.getNow() }),
      );
      return readSession(ctx, input.id);
    },
  }),

  'post /live-sessions/:id/leave': commandEndpoints.buildVoid({
    operationId: 'leaveLiveSession',
    input: idInputSchema,
    handler: ({ input, ctx }) =>
      changeSession(ctx, input.id, (transaction, session) =>
        removeParticipants(transaction, session, {
          condition: eq(liveParticipants.userId, ctx.userId),
          now: ctx.getNow(),
        }),
      ),
  }),

  'post /live-sessions/:id/answers': commandEndpoints.buildVoid({
    operationId: 'answerLiveQuestion',
    input: idInputSchema.extend({
      questionIndex: z.int32().nonnegative(),
      text: z.string().min(1).max(MAX_CARD_TEXT_LENGTH).describe('An option, or the typed answer'),
    }),
    handler: ({ input: { id, ...answer }, ctx: { database, userId, getNow } }) =>
      submitAnswer(database, { ...answer, liveSessionId: id, userId, now: getNow() }),
  }),

  'post /live-sessions/:id/advance': commandEndpoints.buildVoid({
    operationId: 'advanceLiveSession',
    input: idInputSchema,
    handler: ({ input, ctx }) => advanceSession(ctx, input.id),
  }),

  'get /live-sessions/:id/missed-cards': userEndpoints.build({
    operationId: 'listMissedLiveCards',
    input: idInputSchema,
    output: z.object({ cards: z.array(missedCardSchema) }),
    handler: async ({ input, ctx: { database, userId } }) => {
      const session = await requireLiveSession(database, userId, input.id, { isLocking: false });
      return { cards: await listMissedCards(database, session, userId) };
    },
  }),
};
