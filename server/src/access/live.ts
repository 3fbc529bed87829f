import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { groupDecks, groupMembers } from '../groups/tables';
import { ApiError } from '../http/api-error';
import { liveSessions, type LiveSessionRow } from '../live/tables';
import type { UserIdExpression } from './relationships';

/** Condition on `liveSessions`: the user belongs to the session's group. */
export function buildLiveSessionVisibleCondition(userId: UserIdExpression): SQL<boolean> {
  return sql`${liveSessions.groupId} IN (
    SELECT member.group_id FROM ${groupMembers} AS member WHERE member.user_id = ${userId})`;
}

/** Returns the session. With `isLocking`, its row stays locked until the transaction ends. */
export async function requireLiveSession(
  database: Queryable,
  userId: string,
  liveSessionId: string,
  { isLocking }: { isLocking: boolean },
): Promise<LiveSessionRow> {
  const query = database
    .select({ session: liveSessions, isMember: buildLiveSessionVisibleCondition(userId) })
    .from(liveSessions)
    .where(eq(liveSessions.id, liveSessionId));
  const [row] = await (isLocking ? query.for('no key update') : query);
  if (!row || row.session.deckId === null) {
    throw new ApiError('not_found', `Live session ${liveSessionId} does not exist`);
  }
  if (!row.isMember) {
    throw new ApiError('live_not_member', `The caller is not in group ${row.session.groupId}`);
  }
  return row.session;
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
