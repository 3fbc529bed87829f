import { sql } from 'drizzle-orm';

import type { Database } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { publishEvents } from '../realtime/publish';

interface Announcement {
  liveSessionId: string;
  version: number;
  userIds: string[];
}

const claimNewAnswers = defineNamedQuery<Record<string, never>, Announcement>(
  'claim_new_live_answers',
  sql`WITH due AS (
      SELECT id, current_index FROM live_sessions AS live
      WHERE state = 'question' AND answers_announced_at <= now() - interval '750 milliseconds'
        AND EXISTS (
          SELECT FROM live_answers
          WHERE live_session_id = live.id AND question_index = live.current_index
            AND NOT is_announced)
      FOR NO KEY UPDATE SKIP LOCKED
    ), announced AS (
      UPDATE live_answers SET is_announced = true FROM due
      WHERE live_session_id = due.id AND question_index = due.current_index AND NOT is_announced
      RETURNING live_session_id, user_id
    )
    UPDATE live_sessions SET version = version + 1, answers_announced_at = now()
    WHERE id IN (SELECT live_session_id FROM announced)
    RETURNING id AS "liveSessionId", version,
      (SELECT json_agg(user_id) FROM announced WHERE live_session_id = id) AS "userIds"`,
);

/**
 * Publishes who has answered since each session's last `answer` event. One event per answer would
 * cost 2,500 frames per question in a session of 50, so the answers are batched.
 */
export function announceAnswers(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    const announcements = await claimNewAnswers(transaction, {});
    await publishEvents(
      transaction,
      announcements.map((announcement) => ({
        audienceId: announcement.liveSessionId,
        payload: { type: 'answer', ...announcement },
      })),
    );
  });
}
