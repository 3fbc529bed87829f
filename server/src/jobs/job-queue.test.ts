import { afterAll, expect, it, vi } from 'vitest';

import { startTestServer } from '../../test/test-server';
import { startJobQueue } from './job-queue';

const { context } = await startTestServer();
const job = { name: 'test-job', expireInSeconds: 30, retryLimit: 0 };
const handledNames = [];
const handler = {
  job,
  handleJob: async (_context, payload) => void handledNames.push(payload.name),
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
