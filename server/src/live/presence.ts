import { subSeconds } from 'date-fns';
import { and, eq, exists, isNull, lte, ne, not, or, sql } from 'drizzle-orm';

import { liveDeckSharedCondition } from '../access/live';
import type { Database } from '../database/client';
import { groupMembers } from '../groups/tables';
import { publishRefresh } from '../realtime/publish';
import { forEachLockedSession } from './locking';
import { removeParticipants } from './participants';
import { liveParticipants, liveSessions } from './tables';

const ABSENCE_TIMEOUT_SECONDS = 30;

export interface Heartbeat {
  liveSessionId: string;
  userId: string;
}

export async function saveHeartbeats(
  database: Database,
  heartbeats: Heartbeat[],
  now: Date,
): Promise<void> {
  if (heartbeats.length === 0) return;
  await database
    .update(liveParticipants)
    .set({ lastSeenAt: now })
    .where(
      sql`(${liveParticipants.liveSessionId}, ${liveParticipants.userId}) IN (
        SELECT "liveSessionId", "userId"
        FROM json_to_recordset(${JSON.stringify(heartbeats)})
          AS heartbeat ("liveSessionId" uuid, "userId" uuid))`,
    );
}

/** Removes the participants who have sent no heartbeat for 30 s or are no longer in the group. */
export function removeAbsentParticipants(database: Database, now: Date): Promise<void> {
  const isAbsent = sql`(${lte(liveParticipants.lastSeenAt, subSeconds(now, ABSENCE_TIMEOUT_SECONDS))}
    OR NOT EXISTS (
      SELECT FROM ${liveSessions} AS live JOIN ${groupMembers} AS member USING (group_id)
      WHERE live.id = ${liveParticipants.liveSessionId}
        AND member.user_id = ${liveParticipants.userId}))`;
  const absentParticipants = database
    .select()
    .from(liveParticipants)
    .where(
      and(
        eq(liveParticipants.liveSessionId, liveSessions.id),
        isNull(liveParticipants.leftAt),
        isAbsent,
      ),
    );
  return forEachLockedSession(
    database,
    or(isNull(liveSessions.hostId), exists(absentParticipants)),
    (transaction, session) =>
      removeParticipants(transaction, session, { condition: isAbsent, now }),
  );
}

/** Deletes the sessions of deleted decks, and the active ones of decks that are no longer shared. */
export async function deleteUnsharedSessions(database: Database): Promise<void> {
  const deletedSessions = await database
    .delete(liveSessions)
    .where(
      or(
        isNull(liveSessions.deckId),
        and(ne(liveSessions.state, 'ended'), not(liveDeckSharedCondition)),
      ),
    )
    .returning({ groupId: liveSessions.groupId });
  for (const { groupId } of deletedSessions) {
    await publishRefresh(database, { groupId }, ['live-sessions']);
  }
}
