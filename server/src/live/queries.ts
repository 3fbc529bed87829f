import { and, eq, lt, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { getOnlyRow } from '../database/rows';
import { decks } from '../decks/tables';
import { groups } from '../groups/tables';
import type { LiveSessionSummary } from './schemas';
import {
  liveAnswers,
  liveParticipants,
  liveQuestions,
  liveSessions,
  type LiveAnswerRow,
  type LiveQuestionRow,
  type LiveSessionRow,
} from './tables';

export type LiveParticipantRow = typeof liveParticipants.$inferSelect;

export function listSummaries(
  database: Queryable,
  condition: SQL | undefined,
): Promise<LiveSessionSummary[]> {
  return database
    .select({
      id: liveSessions.id,
      groupId: groups.id,
      groupName: groups.name,
      deckId: decks.id,
      deckTitle: decks.title,
      deckColor: decks.color,
      deckIcon: decks.icon,
      hostId: liveSessions.hostId,
      state: liveSessions.state,
      currentIndex: liveSessions.currentIndex,
      questionCount: liveSessions.questionCount,
    })
    .from(liveSessions)
    .innerJoin(groups, eq(groups.id, liveSessions.groupId))
    .innerJoin(decks, eq(decks.id, liveSessions.deckId))
    .where(condition)
    .orderBy(liveSessions.createdAt);
}

export async function getSummary(
  database: Queryable,
  liveSessionId: string,
): Promise<LiveSessionSummary> {
  return getOnlyRow(await listSummaries(database, eq(liveSessions.id, liveSessionId)));
}

const queryQuestion = defineNamedQuery<{ id: string; currentIndex: number }, LiveQuestionRow>(
  'get_live_question',
  sql`SELECT live_session_id AS "liveSessionId", question_index AS "questionIndex",
      card_id AS "cardId", prompt, options, correct_index AS "correctIndex", answer, explanation
    FROM ${liveQuestions}
    WHERE live_session_id = ${sql.placeholder('id')}
      AND question_index = ${sql.placeholder('currentIndex')}`,
);

export async function getCurrentQuestion(
  database: Queryable,
  { id, currentIndex }: Pick<LiveSessionRow, 'id' | 'currentIndex'>,
): Promise<LiveQuestionRow> {
  return getOnlyRow(await queryQuestion(database, { id, currentIndex }));
}

/** Lists everyone who has joined, longest-joined first. */
export function listParticipants(
  database: Queryable,
  liveSessionId: string,
): Promise<LiveParticipantRow[]> {
  return database
    .select()
    .from(liveParticipants)
    .where(eq(liveParticipants.liveSessionId, liveSessionId))
    .orderBy(liveParticipants.joinedAt, liveParticipants.userId);
}

export function listAnswers(database: Queryable, liveSessionId: string): Promise<LiveAnswerRow[]> {
  return database.select().from(liveAnswers).where(eq(liveAnswers.liveSessionId, liveSessionId));
}

export async function deleteEndedLiveSessions(database: Queryable, cutoff: Date): Promise<void> {
  await database
    .delete(liveSessions)
    .where(and(eq(liveSessions.state, 'ended'), lt(liveSessions.createdAt, cutoff)));
}
