import { and, gt, lt, lte, max, min, sql } from 'drizzle-orm';

import { audienceMembers } from '../access/realtime';
import { sessions } from '../auth/tables';
import type { QueryBuilder } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { realtimeEvents } from './tables';

const EVENT_ID_LOCK_KEY = 7_433_531;
export const DELIVERY_BATCH_SIZE = 500;
export const MAX_REPLAY_EVENT_COUNT = 500;

export interface LoggedEvent {
  id: number;
  payload: object;
}

export interface AddressedEvent extends LoggedEvent {
  /** The sign-in sessions that may receive the event. */
  sessionIds: string[];
}

const eventColumns = {
  id: sql`${realtimeEvents.id}`.mapWith(Number),
  payload: realtimeEvents.payload,
};

/**
 * Numbers the committed events that have no id yet. An id from a sequence would not do: a
 * transaction that commits late would add an event below ids that clients have already passed.
 */
export async function assignEventIds(database: QueryBuilder): Promise<void> {
  // Without bound parameters, both statements run in one round trip and one transaction.
  await database.execute(sql`
    SELECT pg_advisory_xact_lock(${sql.raw(String(EVENT_ID_LOCK_KEY))});
    UPDATE ${realtimeEvents} AS event
    SET id = (SELECT coalesce(max(id), 0) FROM ${realtimeEvents}) + pending.row_number
    FROM (
      SELECT insertion_order, row_number() OVER (ORDER BY insertion_order)
      FROM ${realtimeEvents} WHERE id IS NULL
    ) AS pending
    WHERE event.insertion_order = pending.insertion_order`);
}

export async function getEventIdRange(
  database: QueryBuilder,
): Promise<{ firstId: number; lastId: number }> {
  const { firstId, lastId } = getOnlyRow(
    await database
      .select({ firstId: min(realtimeEvents.id), lastId: max(realtimeEvents.id) })
      .from(realtimeEvents),
  );
  return { firstId: firstId ?? 1, lastId: lastId ?? 0 };
}

/** Returns a function that reads the next batch of events after `afterId`, with recipients. */
export function createEventReader(
  database: QueryBuilder,
): (afterId: number) => Promise<AddressedEvent[]> {
  const eventStatement = database
    .select({ ...eventColumns, audienceId: realtimeEvents.audienceId })
    .from(realtimeEvents)
    .where(gt(realtimeEvents.id, sql.placeholder('afterId')))
    .orderBy(realtimeEvents.id)
    .limit(DELIVERY_BATCH_SIZE)
    .prepare('list_events');
  const recipientStatement = database
    .select({
      audienceId: sql<string>`audience.audience_id`,
      sessionIds: sql<string[]>`json_agg(${sessions.id})`,
    })
    .from(sessions)
    .innerJoin(audienceMembers, sql`audience.user_id = ${sessions.userId}`)
    .where(sql`audience.audience_id = ANY(${sql.placeholder('audienceIds')})`)
    .groupBy(sql`audience.audience_id`)
    .prepare('list_event_recipients');

  return async (afterId) => {
    const events = await eventStatement.execute({ afterId });
    if (events.length === 0) return [];
    const audienceIds = [...new Set(events.map((event) => event.audienceId))];
    const recipients = await recipientStatement.execute({ audienceIds });
    const sessionIdsByAudienceId = new Map(
      recipients.map(({ audienceId, sessionIds }) => [audienceId, sessionIds]),
    );
    return events.map(({ id, payload, audienceId }) => ({
      id,
      payload,
      sessionIds: sessionIdsByAudienceId.get(audienceId) ?? [],
    }));
  };
}

/**
 * Returns the user's events with `afterId` < id <= `throughId`, or null when the client must
 * refetch instead: the events are pruned or too many, or `afterId` was never assigned.
 */
export async function listMissedEvents(
  database: QueryBuilder,
  userId: string,
  { afterId, throughId }: { afterId: number; throughId: number },
): Promise<LoggedEvent[] | null> {
  const events = await database
    .select(eventColumns)
    .from(realtimeEvents)
    .innerJoin(audienceMembers, sql`audience.audience_id = ${realtimeEvents.audienceId}`)
    .where(
      and(
        sql`audience.user_id = ${userId}`,
        gt(realtimeEvents.id, afterId),
        lte(realtimeEvents.id, throughId),
      ),
    )
    .orderBy(realtimeEvents.id)
    .limit(MAX_REPLAY_EVENT_COUNT + 1);
  // Read after the events, so that a concurrent prune is detected.
  const { firstId, lastId } = await getEventIdRange(database);
  const isInLog = afterId >= firstId - 1 && afterId <= lastId;
  return isInLog && events.length <= MAX_REPLAY_EVENT_COUNT ? events : null;
}

/** Deletes the oldest events, up to `cutoff`. The newest always stays: ids continue from it. */
export async function pruneEvents(database: QueryBuilder, cutoff: Date): Promise<void> {
  const { lastId } = await getEventIdRange(database);
  const firstRecentId = database
    .select({ id: min(realtimeEvents.id) })
    .from(realtimeEvents)
    .where(gt(realtimeEvents.createdAt, cutoff));
  await database
    .delete(realtimeEvents)
    .where(lt(realtimeEvents.id, sql`least(${firstRecentId}, ${lastId})`));
}
