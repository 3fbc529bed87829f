import { and, eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { ExtractionError } from '../../extraction/extraction-error';
import { WORKER_CONCURRENCY } from '../../extraction/threads/thread-pool';
import type { JobAttempt, JobHandler } from '../../jobs/job';
import { getSourceSummary, lockSource } from '../queries';
import { sourceTasks } from '../tables';
import { reportFailure, runTask } from './run-task';
import { enqueueWaitingTasks, lockUserSources, TASK_JOBS, type TaskPayload } from './scheduling';

export async function processTask(
  context: ServerContext,
  { taskId, ownerId }: TaskPayload,
  { isLastAttempt }: JobAttempt,
): Promise<void> {
  const { database } = context;
  const isQueued = and(eq(sourceTasks.id, taskId), eq(sourceTasks.status, 'queued'));
  const [task] = await database
    .select({ id: sourceTasks.id, sourceId: sourceTasks.sourceId, input: sourceTasks.input })
    .from(sourceTasks)
    .where(isQueued);
  if (!task) return releaseSlot(context, ownerId);

  // The last attempt does no work: a task that kills its worker must still end its source.
  const failure = new ExtractionError('processing_failed', `Step ${task.input.step} kept failing`);
  const saveResult = isLastAttempt
    ? reportFailure(context, failure)
    : await runTask(context, await getSourceSummary(database, task.sourceId), task);

  await database.transaction(async (transaction) => {
    const source = await lockSource(transaction, { id: task.sourceId, ownerId });
    // An expired job can still be running beside its retry; only the first result is saved.
    if (source && (await transaction.$count(sourceTasks, isQueued)) === 1) {
      await saveResult(transaction, source);
    }
    await enqueueWaitingTasks(context, transaction, ownerId);
  });
}

/** Gives the slot of a task that no longer exists to its owner's next task. */
function releaseSlot(context: ServerContext, ownerId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    await lockUserSources(transaction, ownerId);
    await enqueueWaitingTasks(context, transaction, ownerId);
  });
}

export const sourceTaskHandlers: JobHandler<TaskPayload>[] = TASK_JOBS.map((job) => ({
  job,
  concurrency: WORKER_CONCURRENCY,
  handleJob: processTask,
}));
