import { eq, sql } from 'drizzle-orm';

import type { Transaction } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { publishEvents } from '../realtime/publish';
import type { EventPayload, OmitFromEach } from '../realtime/schemas';
import {
  loadSessionRecords,
  presentQuestion,
  presentReveal,
  presentScores,
} from './present-session';
import { getCurrentQuestion, getSummary } from './queries';
import { liveSessions, type LiveSessionRow } from './tables';

// Every function here requires that the transaction holds the lock on the session's row.

type LiveEvent = OmitFromEach<
  Extract<EventPayload, { version: number }>,
  'liveSessionId' | 'version'
>;

/**
 * Stores `session` and publishes `events` with consecutive versions. An `advance` goes to the
 * whole group, whose banner it updates; the other events go to the participants.
 */
export async function saveSession(
  transaction: Transaction,
  session: LiveSessionRow,
  events: LiveEvent[],
): Promise<LiveSessionRow> {
  const { id, groupId, hostId, state, currentIndex, revealedCount, questionStartedAt } = session;
  const version = session.version + events.length;
  await transaction
    .update(liveSessions)
    .set({ hostId, state, currentIndex, revealedCount, questionStartedAt, version })
    .where(eq(liveSessions.id, id));
  await publishEvents(
    transaction,
    events.map((event, index) => ({
      audienceId: event.type === 'advance' ? groupId : id,
      payload: { ...event, liveSessionId: id, version: session.version + index + 1 },
    })),
  );
  return { ...session, version };
}

export async function buildAdvanceEvent(
  transaction: Transaction,
  { id, hostId, state, currentIndex }: LiveSessionRow,
): Promise<LiveEvent> {
  const summary = { ...(await getSummary(transaction, id)), hostId, state, currentIndex };
  return { type: 'advance', summary };
}

export async function askQuestion(
  transaction: Transaction,
  session: LiveSessionRow,
  { questionIndex, now }: { questionIndex: number; now: Date },
): Promise<void> {
  const nextSession: LiveSessionRow = {
    ...session,
    state: 'question',
    currentIndex: questionIndex,
    questionStartedAt: now,
  };
  const question = await getCurrentQuestion(transaction, nextSession);
  await saveSession(transaction, nextSession, [
    await buildAdvanceEvent(transaction, nextSession),
    { type: 'question', question: presentQuestion(nextSession, question) },
  ]);
}

export async function revealQuestion(
  transaction: Transaction,
  session: LiveSessionRow,
): Promise<LiveSessionRow> {
  const revealedCount = session.currentIndex + 1;
  const nextSession: LiveSessionRow = { ...session, state: 'reveal', revealedCount };
  const records = await loadSessionRecords(transaction, nextSession);
  return saveSession(transaction, nextSession, [
    { type: 'reveal', reveal: presentReveal(records), scores: presentScores(records) },
  ]);
}

const findPendingParticipant = defineNamedQuery<
  { liveSessionId: string; questionIndex: number },
  { userId: string }
>(
  'find_pending_live_participant',
  sql`SELECT user_id AS "userId" FROM live_participants AS participant
    WHERE live_session_id = ${sql.placeholder('liveSessionId')} AND left_at IS NULL
      AND NOT EXISTS (
        SELECT FROM live_answers
        WHERE live_session_id = participant.live_session_id AND user_id = participant.user_id
          AND question_index = ${sql.placeholder('questionIndex')})
    LIMIT 1`,
);

/** Reveals before the deadline when no present participant is still to answer. */
export async function revealIfAllAnswered(
  transaction: Transaction,
  session: LiveSessionRow,
): Promise<LiveSessionRow> {
  const { id: liveSessionId, currentIndex: questionIndex } = session;
  const pendingParticipants = await findPendingParticipant(transaction, {
    liveSessionId,
    questionIndex,
  });
  return pendingParticipants.length === 0 ? revealQuestion(transaction, session) : session;
}

export async function endSession(transaction: Transaction, session: LiveSessionRow): Promise<void> {
  const nextSession: LiveSessionRow = { ...session, state: 'ended' };
  await saveSession(transaction, nextSession, [await buildAdvanceEvent(transaction, nextSession)]);
}
