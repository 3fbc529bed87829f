import type { DocumentTasks } from './document-thread';
import type { GenerationTasks } from './generation-thread';
import type { RecognitionTasks } from './recognition-thread';
import { createThreadPool, type ThreadPool } from './thread-pool';

/** Threads per pool, and jobs per queue. Sized for 2 cores and 1 GB; add processes for more. */
export const WORKER_CONCURRENCY = 2;

/** Separate pools, so that a note never waits for a thread that is reading a scan. */
export interface ThreadPools {
  documents: ThreadPool<DocumentTasks>;
  recognition: ThreadPool<RecognitionTasks>;
  generation: ThreadPool<GenerationTasks>;
}

export function createThreadPools(): ThreadPools {
  const commonOptions = { maxThreads: WORKER_CONCURRENCY, timeoutMs: 55_000 };
  return {
    documents: createThreadPool({
      ...commonOptions,
      moduleName: 'document-thread',
      minThreads: 0,
      niceIncrement: 3,
      maxMemoryGrowthBytes: 600 * 1024 * 1024,
    }),
    recognition: createThreadPool({
      ...commonOptions,
      moduleName: 'recognition-thread',
      minThreads: 0,
      niceIncrement: 6,
    }),
    generation: createThreadPool({
      ...commonOptions,
      moduleName: 'generation-thread',
      minThreads: 1,
      niceIncrement: 1,
    }),
  };
}

export async function stopThreadPools(pools: ThreadPools): Promise<void> {
  await Promise.all([pools.documents.stop(), pools.recognition.stop(), pools.generation.stop()]);
}
