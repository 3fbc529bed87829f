import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

export type QueryBuilder = Omit<NodePgDatabase, 'transaction'>;

/** A database or a transaction. */
export interface Queryable extends QueryBuilder {
  $client: pg.Pool | pg.PoolClient;
  /** Inside a transaction, `runTransaction` becomes part of it. */
  transaction<Result>(
    runTransaction: (transaction: Transaction) => Promise<Result>,
    options?: PgTransactionConfig,
  ): Promise<Result>;
}

export interface Database extends Queryable {
  $client: pg.Pool;
}

export interface Transaction extends Queryable {
  $client: pg.PoolClient;
}

export function createQueryBuilder(client: pg.Pool | pg.PoolClient | pg.Client): NodePgDatabase {
  return drizzle({ client, casing: 'snake_case' });
}

function createTransaction(builder: QueryBuilder, client: pg.PoolClient): Transaction {
  const transaction: Transaction = Object.assign(builder, {
    $client: client,
    transaction: <Result>(runNested: (nested: Transaction) => Promise<Result>) =>
      runNested(transaction),
  });
  return transaction;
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
      return await builder.transaction(
        (transactionBuilder) => runTransaction(createTransaction(transactionBuilder, client)),
        options,
      );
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
    // The access conditions inflate a plan's cost, and compiling it takes far longer than running it.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits this hook
    onConnect: (client) => client.query('SET jit = off'),
  });
  // An 'error' event without a listener ends the process when PostgreSQL restarts.
  // The pool emits it for idle clients; a client in a transaction emits its own.
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  const transaction = createTransactionRunner(pool);
  return Object.assign(createQueryBuilder(pool), { $client: pool, transaction });
}
