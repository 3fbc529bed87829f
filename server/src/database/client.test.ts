import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { startTestServer } from '../../test/test-server';
import { connectDatabase } from './client';
import { createLogger } from '../logger';

const { config } = (await startTestServer()).context;

it('frees a connection that is lost before its transaction begins', async () => {
  const database = connectDatabase(config.DATABASE_URL, createLogger('silent'));
  database.$client.once('acquire', (client) => client.connection.stream.destroy());

  await expect(
    database.transaction((transaction) => transaction.execute(sql`SELECT 1`)),
  ).rejects.toThrow();

  expect(database.$client.totalCount).toBe(0);
});
