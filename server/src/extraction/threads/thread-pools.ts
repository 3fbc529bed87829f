import type { CardFileTasks } from './card-file-thread';
import type { DocumentTasks } from './document-thread';
import type { GenerationTasks } from './generation-thread';
import type { RecognitionTasks } from './recognition-thread';
import { createThreadPool, type ThreadPool } from './thread-pool';
import type { TranscriptTasks } from './transcript-thread';

/** Separate pools, so that a note never waits for a thread that is reading a scan. */
export interface ThreadPools {
  cardFiles: ThreadPool<CardFileTasks>;
  documents: ThreadPool<DocumentTasks>;
  recognition: ThreadPool<RecognitionTasks>;
  transcripts: ThreadPool<TranscriptTasks>;
  generation: ThreadPool<GenerationTasks>;
}

export function createThreadPools(): ThreadPools {
  return {
    cardFiles: createThreadPool('card-file-thread', { minThreads: 0, niceIncrement: 0 }),
    documents: createThreadPool('document-thread', { minThreads: 0, niceIncrement: 3 }),
    recognition: createThreadPool('recognition-thread', { minThreads: 0, niceIncrement: 6 }),
    transcripts: createThreadPool('transcript-thread', { minThreads: 0, niceIncrement: 3 }),
    generation: createThreadPool('generation-thread', { minThreads: 1, niceIncrement: 1 }),
  };
}

export async function stopThreadPools(pools: ThreadPools): Promise<void> {
  const { cardFiles, documents, recognition, transcripts, generation } = pools;
  await Promise.all(
    [cardFiles, documents, recognition, transcripts, generation].map((pool) => pool.stop()),
  );
}
