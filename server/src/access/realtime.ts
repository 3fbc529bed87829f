import { sql } from 'drizzle-orm';

import { groupMembers } from '../groups/tables';
import { liveParticipants, liveSessions } from '../live/tables';
import { users } from '../users/tables';
import { conversationMembers } from './chat';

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
  JOIN ${liveSessions} AS live ON live.id = participant.live_session_id
  JOIN ${groupMembers} AS member
    ON member.group_id = live.group_id AND member.user_id = participant.user_id
) AS audience`;
