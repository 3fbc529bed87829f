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
  const maxThreads = WORKER_CONCURRENCY;
  return {
    documents: createThreadPool({
      moduleName: 'document-thread',
      minThreads: 0,
      maxThreads,
      niceIncrement: 3,
    }),
    recognition: createThreadPool({
      moduleName: 'recognition-thread',
      minThreads: 0,
      maxThreads,
      niceIncrement: 6,
    }),
    generation: createThreadPool({
      moduleName: 'generation-thread',
      minThreads: 1,
      maxThreads,
      niceIncrement: 1,
    }),
  };
}

export async function stopThreadPools(pools: ThreadPools): Promise<void> {
  await Promise.all([pools.documents.stop(), pools.recognition.stop(), pools.generation.stop()]);
}
