import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import { expect, it, onTestFinished, vi } from 'vitest';

import { startTestServer } from '../../test/test-server';
import { withJobLease } from './job-leases';
import { startJobQueue } from './job-queue';
import { jobLeases } from './tables';

const { context } = await startTestServer();
const { config, database, logger } = context;
const PAST_TIME = new Date('2020-01-01');

/** Leaves the job active, as a killed worker does, and returns its id. */
async function takeJobWithoutRunning(jobName) {
  const boss = await new PgBoss(config.DATABASE_URL).start();
  const [{ id }] = await boss.fetch(jobName);
  await boss.stop();
  return id;
}

it('delivers the job of a dead worker again once its lease has expired', async () => {
  const handleJob = vi.fn();
  const job = { name: 'abandoned', expireInSeconds: 3_600, retryLimit: 1 };
  const queue = await startJobQueue(config.DATABASE_URL, [{ job, handleJob }], logger);
  onTestFinished(() => queue.stop());
  await queue.enqueueJob(database, job, {});
  const jobId = await takeJobWithoutRunning(job.name);
  await database.insert(jobLeases).values({ jobId, jobName: job.name, expiresAt: PAST_TIME });

  await queue.startWorkers(context);

  await vi.waitFor(() => expect(handleJob).toHaveBeenCalledOnce(), 30_000);
});

it('renews the lease while the job runs', async () => {
  const job = { jobId: randomUUID(), jobName: 'slow' };
  const hasId = eq(jobLeases.jobId, job.jobId);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());

  await withJobLease(context, job, async () => {
    await database.update(jobLeases).set({ expiresAt: PAST_TIME }).where(hasId);
    vi.advanceTimersToNextTimer();

    await vi.waitFor(async () => {
      const [lease] = await database.select().from(jobLeases).where(hasId);
      expect(lease.expiresAt).not.toEqual(PAST_TIME);
    }, 30_000);
  });
});

it('ends the lease of a job that fails', async () => {
  const job = { jobId: randomUUID(), jobName: 'failing' };

  const run = withJobLease(context, job, () => Promise.reject(new Error('The job failed')));

  await expect(run).rejects.toThrow('The job failed');
  expect(await database.$count(jobLeases, eq(jobLeases.jobId, job.jobId))).toBe(0);
});
