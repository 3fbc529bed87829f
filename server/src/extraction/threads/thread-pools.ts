import type { DocumentTasks } from './document-thread';
import type { GenerationTasks } from './generation-thread';
import type { RecognitionTasks } from './recognition-thread';
import { createThreadPool, type ThreadPool } from './thread-pool';
import type { TranscriptTasks } from './transcript-thread';

/** Separate pools, so that a note never waits for a thread that is reading a scan. */
export interface ThreadPools {
  documents: ThreadPool<DocumentTasks>;
  recognition: ThreadPool<RecognitionTasks>;
  transcripts: ThreadPool<TranscriptTasks>;
  generation: ThreadPool<GenerationTasks>;
}

export function createThreadPools(): ThreadPools {
  return {
    documents: createThreadPool('document-thread', { minThreads: 0, niceIncrement: 3 }),
    recognition: createThreadPool('recognition-thread', { minThreads: 0, niceIncrement: 6 }),
    transcripts: createThreadPool('transcript-thread', { minThreads: 0, niceIncrement: 3 }),
    generation: createThreadPool('generation-thread', { minThreads: 1, niceIncrement: 1 }),
  };
}

export async function stopThreadPools(pools: ThreadPools): Promise<void> {
  const { documents, recognition, transcripts, generation } = pools;
  await Promise.all([documents.stop(), recognition.stop(), transcripts.stop(), generation.stop()]);
}
