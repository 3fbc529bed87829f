import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** A database or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

function createQueryBuilder(client: pg.Pool | pg.PoolClient): NodePgDatabase {
  return drizzle({ client, casing: 'snake_case' });
}

/**
 * Drizzle never releases a pooled connection on which BEGIN fails, so each outage of PostgreSQL
 * would shrink the pool for good. This takes and releases the connection in its place.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const builders = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (runTransaction, options) => {
    const client = await pool.connect();
    const builder = builders.get(client) ?? createQueryBuilder(client);
    builders.set(client, builder);
    try {
      return await builder.transaction(runTransaction, options);
    } finally {
      client.release();
    }
  };
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process when PostgreSQL restarts.
  // The pool emits it for idle clients; a client in a transaction emits its own.
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  const transaction = createTransactionRunner(pool);
  return Object.assign(createQueryBuilder(pool), { $client: pool, transaction });
}
