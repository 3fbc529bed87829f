import { sql } from 'drizzle-orm';

import { conversations } from '../chat/tables';
import type { Queryable } from '../database/client';
import { groupMembers } from '../groups/tables';
import { ApiError } from '../http/api-error';
import { liveParticipants, liveSessions } from '../live/tables';
import { realtimeEvents } from '../realtime/tables';
import { users } from '../users/tables';
import { conversationMembers } from './chat';
import { liveDeckSharedCondition } from './live';

/**
 * Subquery `audience (audience_id, user_id)`: who may receive an event at this moment. It is
 * evaluated on delivery and on resume, so lost access also hides events published earlier.
 */
export const audienceMembers = sql`(
  SELECT id AS audience_id, id AS user_id FROM ${users}
  UNION ALL
  SELECT group_id, user_id FROM ${groupMembers}
  UNION ALL
  SELECT conversation_id, user_id FROM ${conversationMembers}
  UNION ALL
  SELECT participant.live_session_id, participant.user_id
  FROM ${liveParticipants} AS participant
  JOIN ${liveSessions} ON ${liveSessions.id} = participant.live_session_id
  JOIN ${groupMembers} AS member
    ON member.group_id = ${liveSessions.groupId} AND member.user_id = participant.user_id
  WHERE ${liveDeckSharedCondition}
) AS audience`;

/**
 * Call for a group id that a client chose. All audiences share one id space, so the members would
 * receive the events of another audience with that id, or replay those of a deleted one.
 */
export async function requireUnusedAudienceId(database: Queryable, id: string): Promise<void> {
  const { rowCount } = await database.execute(sql`
    SELECT FROM ${users} WHERE id = ${id}
    UNION ALL SELECT FROM ${conversations} WHERE id = ${id}
    UNION ALL SELECT FROM ${liveSessions} WHERE id = ${id}
    UNION ALL SELECT FROM ${realtimeEvents} WHERE audience_id = ${id}
    LIMIT 1`);
  if (rowCount) throw new ApiError('forbidden', `id ${id} belongs to another resource`);
}
