import { eq, lt, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Queryable, Transaction } from '../database/client';
import { startRepeatingTask } from '../repeating-task';
import { jobLeases } from './tables';

// pg-boss notices a dead worker only when its job expires, which has to allow for the slowest run.
// Leases use PostgreSQL's clock, the only one that all workers share.
const LEASE_SECONDS = 30;
const RENEWAL_INTERVAL_MS = 5_000;

interface LeasedJob {
  jobId: string;
  jobName: string;
}

async function renewLease(database: Queryable, job: LeasedJob): Promise<void> {
  const expiresAt = sql`now() + make_interval(secs => ${LEASE_SECONDS})`;
  await database
    .insert(jobLeases)
    .values({ ...job, expiresAt })
    .onConflictDoUpdate({ target: jobLeases.jobId, set: { expiresAt } });
}

/** Holds the lease of `job` until `runJob` settles. */
export async function withJobLease(
  { database, logger }: Pick<ServerContext, 'database' | 'logger'>,
  job: LeasedJob,
  runJob: () => Promise<void>,
): Promise<void> {
  const runTask = (): Promise<void> => renewLease(database, job);
  await runTask();
  const renewal = startRepeatingTask({
    name: 'renew-job-lease',
    intervalMs: RENEWAL_INTERVAL_MS,
    logger,
    runTask,
  });
  try {
    await runJob();
  } finally {
    await renewal.stop();
    await database.delete(jobLeases).where(eq(jobLeases.jobId, job.jobId));
  }
}

/** Returns the jobs whose worker stopped renewing its lease. */
export function deleteExpiredLeases(transaction: Transaction): Promise<LeasedJob[]> {
  return transaction
    .delete(jobLeases)
    .where(lt(jobLeases.expiresAt, sql`now()`))
    .returning();
}
