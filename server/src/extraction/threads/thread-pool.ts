import { extname } from 'node:path';

import { Piscina } from 'piscina';

import { ExtractionError } from '../extraction-error';
import type { TaskRequest, TaskResponse, TaskTable } from './task-protocol';

export interface ThreadPool<Tasks extends TaskTable> {
  runTask<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  /** Starts the pool's permanent threads, which otherwise start with the first task. */
  start(): void;
  stop(): Promise<void>;
}

interface ThreadPoolOptions {
  /** A module beside this one, which the build also emits beside the main bundle. */
  moduleName: string;
  minThreads: number;
  maxThreads: number;
  /** Lowers the threads' CPU priority on Linux, so that the API's event loop runs first. */
  niceIncrement: number;
  timeoutMs: number;
  /** Stops a task during which the process grows by more than this. */
  maxMemoryGrowthBytes?: number;
}

const IDLE_TIMEOUT_MS = 10_000;
const MEMORY_CHECK_INTERVAL_MS = 50;
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 16 };

/** A thread's heap limit does not cover buffers, such as a stream that a small PDF inflates. */
function abortOnMemoryGrowth(controller: AbortController, maxBytes: number): NodeJS.Timeout {
  const initialBytes = process.memoryUsage.rss();
  return setInterval(() => {
    if (process.memoryUsage.rss() - initialBytes <= maxBytes) return;
    const message = `Reading the file took more than ${maxBytes} bytes of memory`;
    controller.abort(new ExtractionError('file_unreadable', message));
  }, MEMORY_CHECK_INTERVAL_MS);
}

export function createThreadPool<Tasks extends TaskTable>({
  moduleName,
  timeoutMs,
  maxMemoryGrowthBytes = Infinity,
  ...threadOptions
}: ThreadPoolOptions): ThreadPool<Tasks> {
  let pool: Piscina<TaskRequest, TaskResponse> | undefined;

  function getPool(): Piscina<TaskRequest, TaskResponse> {
    pool ??= new Piscina({
      ...threadOptions,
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
    const memoryTimer = abortOnMemoryGrowth(controller, maxMemoryGrowthBytes);
    const timeoutTimer = setTimeout(
      () => controller.abort(new Error(`Task ${request.name} exceeded ${timeoutMs} ms`)),
      timeoutMs,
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
    start: () => void getPool(),
    stop: async () => pool?.destroy(),
  };
}
