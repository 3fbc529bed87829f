import { afterAll, expect, it, vi } from 'vitest';

import { startTestServer } from '../../test/test-server';
import { startJobQueue } from './job-queue';

const { context } = await startTestServer();
const job = { name: 'test-job', expireInSeconds: 30, retryLimit: 0 };
const handledNames = [];
const handler = {
  job,
  async handleJob(_context, payload) {
    if (payload.name === 'failing') throw new Error('The job failed');
    handledNames.push(payload.name);
  },
};
const queue = await startJobQueue(context.config.DATABASE_URL, [handler], context.logger);
await queue.startWorkers(context);
afterAll(() => queue.stop());

it('runs a job that was enqueued in a committed transaction', async () => {
  await context.database.transaction((transaction) =>
    queue.enqueueJob(transaction, job, { name: 'committed' }),
  );

  await vi.waitFor(() => expect(handledNames).toContain('committed'), 30_000);
});

it('drops a job whose transaction rolled back', async () => {
  const rollback = context.database.transaction(async (transaction) => {
    await queue.enqueueJob(transaction, job, { name: 'rolled back' });
    transaction.rollback();
  });
  await expect(rollback).rejects.toThrow('Rollback');

  await queue.enqueueJob(context.database, job, { name: 'subsequent' });

  await vi.waitFor(() => expect(handledNames).toContain('subsequent'), 30_000);
  expect(handledNames).not.toContain('rolled back');
});

it('records a failure only once the database is reachable again', async () => {
  const execute = vi.spyOn(context.database, 'execute');
  await context.database.transaction(async (transaction) => {
    await queue.enqueueJob(transaction, job, { name: 'failing' });
    execute.mockRejectedValueOnce(new Error('connect ECONNREFUSED'));
  });

  await vi.waitFor(async () => {
    const query = "SELECT FROM pgboss.job WHERE name = 'test-job' AND state = 'failed'";
    expect((await context.database.$client.query(query)).rowCount).toBe(1);
  }, 30_000);

  expect(execute.mock.settledResults.map(({ type }) => type)).toEqual(['rejected', 'fulfilled']);
});
