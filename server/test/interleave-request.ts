import { sql } from 'drizzle-orm';
import { expect, vi } from 'vitest';

import type { Database, Transaction } from '../src/database/client';
import type { TestServer } from './test-server';

async function waitForBlockedStatement(database: Database): Promise<void> {
  await vi.waitFor(
    async () => {
      const { rowCount } = await database.execute(sql`SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'`);
      expect(rowCount).toBe(1);
    },
    { timeout: 30_000 },
  );
}

/** Runs `before`, sends the request until it waits for a lock, then runs `after` and commits. */
export async function interleaveRequest<Response>(
  { context: { database } }: TestServer,
  steps: {
    before: (transaction: Transaction) => Promise<unknown>;
    sendRequest: () => PromiseLike<Response>;
    after?: (transaction: Transaction) => Promise<unknown>;
  },
): Promise<Response> {
  const { response } = await database.transaction(async (transaction) => {
    await steps.before(transaction);
    const pendingResponse = Promise.resolve(steps.sendRequest());
    await waitForBlockedStatement(database);
    await steps.after?.(transaction);
    return { response: pendingResponse };
  });
  return response;
}
