import { and, eq, inArray, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { acquireAdvisoryLock } from '../../database/advisory-lock';
import type { Transaction } from '../../database/client';
import { WORKER_CONCURRENCY } from '../../extraction/threads/thread-pool';
import type { Job } from '../../jobs/job';
import type { SourceReference } from '../queries';
import { sourceTasks } from '../tables';
import type { TaskInput, TaskStep } from './types';

export interface TaskPayload {
  taskId: string;
  ownerId: string;
}

/** Two retries do the work again. The last delivery only marks the source as failed. */
const RETRY_LIMIT = 3;

function defineTaskJob(name: string, expireInSeconds: number): Job<TaskPayload> {
  return { name, expireInSeconds, retryLimit: RETRY_LIMIT };
}

const documentJob = defineTaskJob('source-document', 60);
const recognitionJob = defineTaskJob('source-recognition', 60);
const videoJob = defineTaskJob('source-video', 60);
const speechJob = defineTaskJob('source-speech', 300);
const generationJob = defineTaskJob('source-generation', 60);
export const TASK_JOBS = [documentJob, recognitionJob, videoJob, speechJob, generationJob];

/** A model server may take minutes over a long text. */
const MODEL_GENERATION_EXPIRY_SECONDS = 1_800;

const JOB_BY_STEP: Record<TaskStep, Job<TaskPayload>> = {
  readPdf: documentJob,
  composeText: documentJob,
  recognizePage: recognitionJob,
  fetchVideo: videoJob,
  splitRecording: speechJob,
  transcribeRange: speechJob,
  generateCards: generationJob,
};

/** Serialises the changes to one user's sources and tasks until the transaction ends. */
export function lockUserSources(transaction: Transaction, ownerId: string): Promise<void> {
  return acquireAdvisoryLock(transaction, `sources:${ownerId}`);
}

export async function addTasks(
  transaction: Transaction,
  { id: sourceId, ownerId }: SourceReference,
  inputs: TaskInput[],
): Promise<void> {
  if (inputs.length === 0) return;
  await transaction.insert(sourceTasks).values(
    inputs.map((input, position) => {
      return { sourceId, ownerId, input, position, queueName: JOB_BY_STEP[input.step].name };
    }),
  );
}

/**
 * Enqueues a user's waiting tasks, up to `WORKER_CONCURRENCY` jobs per queue. Queues are first in,
 * first out, so users take turns however many tasks each has. Requires `lockUserSources`.
 */
export async function enqueueWaitingTasks(
  { jobs, config }: Pick<ServerContext, 'jobs' | 'config'>,
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  // Ordering by position makes the user's own sources take turns too.
  const rankedTasks = transaction
    .select({
      id: sourceTasks.id,
      status: sourceTasks.status,
      rank: sql<number>`row_number() OVER (PARTITION BY ${sourceTasks.queueName}
        ORDER BY ${sourceTasks.status} = 'waiting', ${sourceTasks.position},
          ${sourceTasks.createdAt})`.as('rank'),
    })
    .from(sourceTasks)
    .where(
      and(eq(sourceTasks.ownerId, ownerId), inArray(sourceTasks.status, ['waiting', 'queued'])),
    )
    .as('ranked_tasks');
  const nextTaskIds = transaction
    .select({ id: rankedTasks.id })
    .from(rankedTasks)
    .where(sql`${rankedTasks.status} = 'waiting' AND ${rankedTasks.rank} <= ${WORKER_CONCURRENCY}`);
  const tasks = await transaction
    .update(sourceTasks)
    .set({ status: 'queued' })
    .where(inArray(sourceTasks.id, nextTaskIds))
    .returning({ id: sourceTasks.id, input: sourceTasks.input });

  for (const { id: taskId, input } of tasks) {
    const job =
      input.step === 'generateCards' && config.LLM_BASE_URL
        ? { ...generationJob, expireInSeconds: MODEL_GENERATION_EXPIRY_SECONDS }
        : JOB_BY_STEP[input.step];
    await jobs.enqueueJob(transaction, job, { taskId, ownerId });
  }
}
