import { extname } from 'node:path';

import { Piscina } from 'piscina';

import { ExtractionError } from '../extraction-error';
import type { TaskRequest, TaskResponse, TaskTable } from './task-protocol';

export interface ThreadPool<Tasks extends TaskTable> {
  runTask<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  stop(): Promise<void>;
}

interface ThreadPoolOptions {
  /** Threads beyond these end when idle, which frees their memory. */
  minThreads: number;
  /** Lowers the threads' CPU priority on Linux, so that the API's event loop runs first. */
  niceIncrement: number;
}

/** Threads per pool, and jobs per queue. Sized for 2 cores and 1 GB; add processes for more. */
export const WORKER_CONCURRENCY = 2;

/** Ends a task before its job expires. */
const TASK_TIMEOUT_MS = 55_000;
const IDLE_TIMEOUT_MS = 10_000;
const MEMORY_CHECK_INTERVAL_MS = 50;
const MAX_PROCESS_BYTES = 850 * 1024 * 1024;
const MAX_TASK_GROWTH_BYTES = 500 * 1024 * 1024;
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 16 };

/** Not an `ExtractionError`: other tasks may have caused the growth, so a job tries again. */
export class MemoryLimitError extends Error {}

/**
 * A thread's heap limit does not cover buffers, such as a stream that a small PDF inflates. So a
 * task is stopped when the process is near its budget and most of that came during the task.
 */
function abortOnMemoryGrowth(controller: AbortController): NodeJS.Timeout {
  const limitBytes = Math.max(MAX_PROCESS_BYTES, process.memoryUsage.rss() + MAX_TASK_GROWTH_BYTES);
  return setInterval(() => {
    if (process.memoryUsage.rss() <= limitBytes) return;
    controller.abort(
      new MemoryLimitError(`The process exceeded ${limitBytes} bytes during a task`),
    );
  }, MEMORY_CHECK_INTERVAL_MS);
}

/** `moduleName` names a module beside this one, which the build emits beside the main bundle. */
export function createThreadPool<Tasks extends TaskTable>(
  moduleName: string,
  options: ThreadPoolOptions,
): ThreadPool<Tasks> {
  let pool: Piscina<TaskRequest, TaskResponse> | undefined;

  function getPool(): Piscina<TaskRequest, TaskResponse> {
    pool ??= new Piscina({
      ...options,
      maxThreads: WORKER_CONCURRENCY,
      filename: new URL(moduleName + extname(import.meta.url), import.meta.url).href,
      idleTimeout: IDLE_TIMEOUT_MS,
      resourceLimits: RESOURCE_LIMITS,
      atomics: 'disabled',
      recordTiming: false,
    });
    return pool;
  }

  async function sendRequest(request: TaskRequest): Promise<TaskResponse> {
    const controller = new AbortController();
    const memoryTimer = abortOnMemoryGrowth(controller);
    const timeoutTimer = setTimeout(
      () => controller.abort(new Error(`Task ${request.name} exceeded ${TASK_TIMEOUT_MS} ms`)),
      TASK_TIMEOUT_MS,
    );
    try {
      return await getPool().run(request, { signal: controller.signal });
    } catch (error) {
      throw controller.signal.aborted ? controller.signal.reason : error;
    } finally {
      clearInterval(memoryTimer);
      clearTimeout(timeoutTimer);
    }
  }

  return {
    async runTask(name, input) {
      const response = await sendRequest({ name, input });
      if ('result' in response) return response.result as never;
      throw new ExtractionError(response.failure.code, response.failure.message);
    },
    stop: async () => pool?.destroy(),
  };
}
