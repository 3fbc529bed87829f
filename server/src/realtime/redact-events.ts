import { and, eq, or, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import type { EventPayload } from './schemas';
import { realtimeEvents } from './tables';

/** Replaces a redacted payload. The row stays, because event ids must remain contiguous. */
const REFRESH_PAYLOAD: EventPayload = {
  type: 'refresh',
  topics: ['conversations', 'live-sessions'],
};

function buildMentionCondition(resourceId: string): SQL<boolean> {
  return sql`strpos(${realtimeEvents.payload}::text, ${resourceId}) > 0`;
}

/**
 * Redacts the events of `audienceId` that mention `resourceId`. Other audiences are left alone,
 * because a client chooses the id of a deck or message, which may equal that of any other resource.
 */
export async function redactResourceEvents(
  database: Queryable,
  { audienceId, resourceId }: { audienceId: string; resourceId: string },
): Promise<void> {
  await database
    .update(realtimeEvents)
    .set({ payload: REFRESH_PAYLOAD })
    .where(and(eq(realtimeEvents.audienceId, audienceId), buildMentionCondition(resourceId)));
}

/** Removes `userId` from every payload and audience in the log. */
export async function redactUserEvents(database: Queryable, userId: string): Promise<void> {
  const { audienceId } = realtimeEvents;
  await database
    .update(realtimeEvents)
    .set({
      payload: REFRESH_PAYLOAD,
      audienceId: sql`coalesce(nullif(${audienceId}, ${userId}), gen_random_uuid())`,
    })
    .where(or(eq(audienceId, userId), buildMentionCondition(userId)));
}
