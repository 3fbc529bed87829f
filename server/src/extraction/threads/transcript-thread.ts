import { parsePastedTranscript } from '../transcript/pasted-transcript';
import type { VideoTranscript } from '../types';
import { fetchTranscript } from '../video/fetch-transcript';
import { createWebFetcher } from '../video/web-fetcher';
import type { YouTubeClient } from '../video/youtube';
import { createTaskHandler } from './task-protocol';

function fetchVideoTranscript(input: {
  videoUrl: string;
  trustedOrigins: string[];
  youTubeClient: YouTubeClient;
}): Promise<VideoTranscript> {
  return fetchTranscript(
    createWebFetcher(input.trustedOrigins),
    input.videoUrl,
    input.youTubeClient,
  );
}

const transcriptTasks = { fetchVideoTranscript, parsePastedTranscript };
export type TranscriptTasks = typeof transcriptTasks;

export default createTaskHandler(transcriptTasks);
