import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import type { EventPayload, RefreshTopic } from './schemas';
import { realtimeEvents } from './tables';

export const EVENT_CHANNEL = 'realtime_events';
export const DISCONNECT_CHANNEL = 'realtime_disconnect';

export interface NewEvent {
  /** The id of a user, group, conversation or live session. */
  audienceId: string;
  payload: EventPayload;
}

/** Appends events to the log. They are delivered when the caller's transaction commits. */
export async function publishEvents(database: Queryable, events: NewEvent[]): Promise<void> {
  if (events.length === 0) return;
  await database
    .insert(realtimeEvents)
    .values(events)
    .returning({ notification: sql`pg_notify(${EVENT_CHANNEL}, '')` });
}

/** Makes the apps of `audience` refetch their data about `topics`. */
export async function publishRefresh(
  database: Queryable,
  audience: { userIds: string[] } | { groupId: string },
  topics: RefreshTopic[],
): Promise<void> {
  const audienceIds = 'groupId' in audience ? [audience.groupId] : audience.userIds;
  await publishEvents(
    database,
    audienceIds.map((audienceId) => ({ audienceId, payload: { type: 'refresh', topics } })),
  );
}

async function requestDisconnect(database: Queryable, userOrSessionId: string): Promise<void> {
  await database.execute(sql`SELECT pg_notify(${DISCONNECT_CHANNEL}, ${userOrSessionId})`);
}

/** Closes the sockets of one sign-in on every instance, when the caller's transaction commits. */
export function disconnectSession(database: Queryable, sessionId: string): Promise<void> {
  return requestDisconnect(database, sessionId);
}

/** Closes all of a user's sockets. An app whose token is still valid reconnects and resumes. */
export function disconnectUser(database: Queryable, userId: string): Promise<void> {
  return requestDisconnect(database, userId);
}
