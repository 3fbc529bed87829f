import { setTimeout as delay } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { ServerContext } from '../context';
import type { Queryable } from '../database/client';
import { withSchemaLock } from '../database/schema-lock';
import { startRepeatingTask, type RepeatingTask } from '../repeating-task';
import type { Job, JobHandler } from './job';
import { deleteExpiredLeases, withJobLease } from './job-leases';

const POLLING_INTERVAL_SECONDS = 0.5;
const MAINTENANCE_INTERVAL_SECONDS = 10;
const LEASE_CHECK_INTERVAL_MS = 5_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const RECONNECT_ATTEMPT_COUNT = 30;
const RECONNECT_INTERVAL_MS = 1_000;

export interface JobQueue {
  /** Enqueues a job as part of `database`'s transaction, if it is one. */
  enqueueJob<Payload extends object>(
    database: Queryable,
    job: Job<Payload>,
    payload: Payload,
  ): Promise<void>;
  startWorkers: (context: ServerContext) => Promise<void>;
  stop: () => Promise<void>;
}

/** Lets pg-boss run its `$1`-style statements through Drizzle. */
function adaptDatabase(database: Queryable): PgBoss.Db {
  return {
    executeSql: (text, values) => {
      const chunks = text
        .split(/\$(\d+)/)
        .map((part, index) =>
          index % 2 === 0 ? sql.raw(part) : sql.param(values[Number(part) - 1] ?? null),
        );
      return database.execute(sql.join(chunks));
    },
  };
}

async function waitForDatabase(database: Queryable): Promise<void> {
  for (let attempt = 0; attempt < RECONNECT_ATTEMPT_COUNT; attempt++) {
    try {
      await database.execute(sql`SELECT 1`);
      return;
    } catch {
      await delay(RECONNECT_INTERVAL_MS);
    }
  }
}

/** Returns the worker's id. */
function startWorker(
  boss: PgBoss,
  handler: JobHandler,
  context: ServerContext,
  onJobEnd: () => void,
): Promise<string> {
  const { name } = handler.job;
  return boss.work<object>(
    name,
    { batchSize: 1, includeMetadata: true, pollingIntervalSeconds: POLLING_INTERVAL_SECONDS },
    async (jobs) => {
      for (const { id: jobId, data, retryCount, retryLimit } of jobs) {
        try {
          await withJobLease(context, { jobId, jobName: name }, () =>
            handler.handleJob(context, data, { isLastAttempt: retryCount >= retryLimit }),
          );
        } catch (error) {
          context.logger.error({ err: error, job: name, retryCount }, 'Job failed');
          // A failure that pg-boss cannot record is retried only when the job expires.
          await waitForDatabase(context.database);
          // pg-boss stores the thrown error, and the original may hold study text.
          throw new Error(`Job ${name} failed; see the log`);
        } finally {
          onJobEnd();
        }
      }
    },
  );
}

/** Fails the jobs of dead workers, so that pg-boss delivers them again. */
function failAbandonedJobs(boss: PgBoss, { database, logger }: ServerContext): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const { jobId, jobName } of await deleteExpiredLeases(transaction)) {
      logger.warn({ job: jobName }, 'Job lease expired');
      const output = { message: 'The lease of the job expired' };
      await boss.fail(jobName, jobId, output, { db: adaptDatabase(transaction) });
    }
  });
}

export async function startJobQueue(
  databaseUrl: string,
  handlers: JobHandler[],
  logger: Logger,
): Promise<JobQueue> {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 3,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  boss.on('error', (error) => logger.error({ reason: error.message }, 'Job queue error'));
  await withSchemaLock(databaseUrl, async () => {
    await boss.start();
    for (const { job } of handlers) await boss.createQueue(job.name);
  });

  const workerIds: string[] = [];
  let leaseCheck: RepeatingTask | undefined;

  /** Skips the polling delay, since a job often enqueues the next step of its work. */
  function notifyWorkers(): void {
    for (const workerId of workerIds) boss.notifyWorker(workerId);
  }

  return {
    async enqueueJob(database, { name, expireInSeconds, retryLimit }, payload) {
      const db = adaptDatabase(database);
      const sendOptions = { db, expireInSeconds, retryLimit, retryDelay: 1 };
      const jobId = await boss.send(name, payload, sendOptions);
      if (jobId === null) throw new Error(`Job ${name} has no entry in jobHandlers`);
    },
    async startWorkers(context) {
      for (const handler of handlers) {
        const { job, cron, concurrency = 1 } = handler;
        const { name, expireInSeconds, retryLimit } = job;
        if (cron) await boss.schedule(name, cron, {}, { expireInSeconds, retryLimit });
        for (let index = 0; index < concurrency; index++) {
          workerIds.push(await startWorker(boss, handler, context, notifyWorkers));
        }
      }
      leaseCheck = startRepeatingTask({
        name: 'fail-abandoned-jobs',
        intervalMs: LEASE_CHECK_INTERVAL_MS,
        logger,
        runTask: () => failAbandonedJobs(boss, context),
      });
      leaseCheck.trigger();
    },
    async stop() {
      await leaseCheck?.stop();
      await boss.stop({ graceful: true, timeout: SHUTDOWN_TIMEOUT_MS });
    },
  };
}
