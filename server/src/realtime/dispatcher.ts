import pg from 'pg';

import type { ServerContext } from '../context';
import { createQueryBuilder, type QueryBuilder } from '../database/client';
import { assignEventIds, createEventReader, DELIVERY_BATCH_SIZE } from './event-log';
import { DISCONNECT_CHANNEL, EVENT_CHANNEL } from './publish';
import { startRepeatingTask, type RepeatingTask } from '../repeating-task';
import type { SubscriberRegistry } from './subscriber-registry';

/** Polling only detects a lost connection; notifications trigger the delivery. */
const POLL_INTERVAL_MS = 1_000;
const DATABASE_TIMEOUT_MS = 10_000;

interface LogConnection {
  client: pg.Client;
  database: QueryBuilder;
  readEvents: ReturnType<typeof createEventReader>;
}

/**
 * Delivers the event log to this instance's subscribers. It has a connection of its own, because
 * LISTEN needs one and delivery must not queue behind requests in the pool.
 */
export function startDispatcher(
  { config, logger }: ServerContext,
  registry: SubscriberRegistry,
): Pick<RepeatingTask, 'stop'> {
  let connection: LogConnection | undefined;

  function createConnection(): LogConnection {
    const client = new pg.Client({
      connectionString: config.DATABASE_URL,
      application_name: 'riffle-dispatcher',
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    client.on('error', (error) => logger.warn({ err: error }, 'Event log connection lost'));
    client.on('notification', ({ channel, payload = '' }) => {
      if (channel === DISCONNECT_CHANNEL) registry.disconnect(payload);
      else task.trigger();
    });
    const database = createQueryBuilder(client);
    return { client, database, readEvents: createEventReader(database) };
  }

  async function closeConnection(): Promise<void> {
    const client = connection?.client;
    connection = undefined;
    await client?.end();
  }

  async function deliverNewEvents(): Promise<void> {
    if (!connection) {
      connection = createConnection();
      await connection.client.connect();
      await connection.client.query(`LISTEN ${EVENT_CHANNEL}; LISTEN ${DISCONNECT_CHANNEL}`);
    }
    await assignEventIds(connection.database);
    const events = await connection.readEvents(registry.lastEventId);
    registry.deliver(events);
    if (events.length === DELIVERY_BATCH_SIZE) task.trigger();
  }

  const task = startRepeatingTask({
    name: 'deliver-events',
    intervalMs: POLL_INTERVAL_MS,
    logger,
    runTask: () =>
      deliverNewEvents().catch(async (error: unknown) => {
        await closeConnection();
        throw error;
      }),
  });
  task.trigger();

  return {
    async stop() {
      await task.stop();
      await closeConnection();
    },
  };
}
