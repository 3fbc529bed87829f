import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { startTestServer } from '../../test/test-server';
import { connectDatabase } from './client';
import { createLogger } from '../logger';

const { context } = await startTestServer();

it('frees a connection that is lost before its transaction begins', async () => {
  const database = connectDatabase(context.config.DATABASE_URL, createLogger('silent'));
  database.$client.once('acquire', (client) => client.connection.stream.destroy());

  await expect(
    database.transaction((transaction) => transaction.execute(sql`SELECT 1`)),
  ).rejects.toThrow();

  expect(database.$client.totalCount).toBe(0);
});

it('runs queries without just-in-time compilation', async () => {
  const { rows } = await context.database.execute(sql`SHOW jit`);

  expect(rows).toEqual([{ jit: 'off' }]);
});
