import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import type { EventPayload } from './schemas';
import { realtimeEvents } from './tables';

const REFRESH_PAYLOAD: EventPayload = {
  type: 'refresh',
  topics: ['conversations', 'live-sessions'],
};

/**
 * Replaces each logged event that mentions `resourceId` with a request to refetch. The rows stay,
 * because event ids must remain contiguous.
 */
export async function redactEvents(database: Queryable, resourceId: string): Promise<void> {
  const { audienceId, payload } = realtimeEvents;
  await database
    .update(realtimeEvents)
    .set({
      payload: REFRESH_PAYLOAD,
      audienceId: sql`coalesce(nullif(${audienceId}, ${resourceId}), gen_random_uuid())`,
    })
    .where(sql`${audienceId} = ${resourceId} OR strpos(${payload}::text, ${resourceId}) > 0`);
}
