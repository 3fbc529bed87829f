import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { groupDecks, groupMembers } from '../groups/tables';
import { ApiError } from '../http/api-error';
import { liveSessions, type LiveSessionRow } from '../live/tables';
import type { UserIdExpression } from './relationships';

/** Condition on `liveSessions`. A session shows its deck's title and cards, so it needs the share. */
export const liveDeckSharedCondition: SQL<boolean> = sql`EXISTS (
  SELECT FROM ${groupDecks} AS shared
  WHERE shared.group_id = ${liveSessions.groupId} AND shared.deck_id = ${liveSessions.deckId})`;

function buildMemberCondition(userId: UserIdExpression): SQL<boolean> {
  return sql`${liveSessions.groupId} IN (
    SELECT member.group_id FROM ${groupMembers} AS member WHERE member.user_id = ${userId})`;
}

/** Condition on `liveSessions`: the user is in the session's group, which still has the deck. */
export function buildLiveSessionVisibleCondition(userId: string): SQL<boolean> {
  return sql`(${buildMemberCondition(userId)} AND ${liveDeckSharedCondition})`;
}

const SELECT_SESSION = sql`
  SELECT id, group_id AS "groupId", host_id AS "hostId", deck_id AS "deckId", state, version,
    current_index AS "currentIndex", question_count AS "questionCount",
    revealed_count AS "revealedCount", to_json(question_started_at) AS "questionStartedAt",
    ${buildMemberCondition(sql.placeholder('userId'))} AS "isMember",
    ${liveDeckSharedCondition} AS "isDeckShared"
  FROM ${liveSessions} WHERE id = ${sql.placeholder('liveSessionId')}`;

type SessionKey = { userId: string; liveSessionId: string };
type SessionResult = Omit<LiveSessionRow, 'questionStartedAt'> & {
  questionStartedAt: string;
  isMember: boolean;
  isDeckShared: boolean;
};

const querySession = defineNamedQuery<SessionKey, SessionResult>(
  'get_live_session',
  SELECT_SESSION,
);
const lockSession = defineNamedQuery<SessionKey, SessionResult>(
  'lock_live_session',
  sql`${SELECT_SESSION} FOR NO KEY UPDATE`,
);

/** Returns the session. With `isLocking`, its row stays locked until the transaction ends. */
export async function requireLiveSession(
  database: Queryable,
  userId: string,
  liveSessionId: string,
  { isLocking }: { isLocking: boolean },
): Promise<LiveSessionRow> {
  const [row] = await (isLocking ? lockSession : querySession)(database, { userId, liveSessionId });
  if (!row?.isDeckShared) {
    throw new ApiError('not_found', `Live session ${liveSessionId} does not exist`);
  }
  if (!row.isMember) {
    throw new ApiError('live_not_member', `The caller is not in group ${row.groupId}`);
  }
  return { ...row, questionStartedAt: new Date(row.questionStartedAt) };
}

export function requireLiveHost(userId: string, session: LiveSessionRow): void {
  if (session.hostId === userId) return;
  throw new ApiError('live_not_host', `The caller is not the host of session ${session.id}`);
}

/** Any member may start a session, with a deck that is shared with the group. */
export async function requireLiveSessionStarter(
  database: Queryable,
  userId: string,
  { groupId, deckId }: { groupId: string; deckId: string },
): Promise<void> {
  const [member] = await database
    .select({ sharedDeckId: groupDecks.deckId })
    .from(groupMembers)
    .leftJoin(groupDecks, and(eq(groupDecks.groupId, groupId), eq(groupDecks.deckId, deckId)))
    .where(and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, userId)));
  if (!member) throw new ApiError('live_not_member', `The caller is not in group ${groupId}`);
  if (member.sharedDeckId === null) {
    throw new ApiError('live_deck_not_shared', `Deck ${deckId} is not shared with ${groupId}`);
  }
}
