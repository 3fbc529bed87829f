import type { Config } from '../config';
import { createModelGenerator } from '../generation/model-generator';
import type { GenerateCards } from '../generation/types';
import { ExtractionError } from './extraction-error';
import { createEndpointRecognizer } from './speech/endpoint-recognizer';
import { isProgramInstalled } from './speech/programs';
import { isSphinxInstalled, sphinxRecognizer } from './speech/sphinx-recognizer';
import type { ThreadPools } from './threads/thread-pools';
import type { ContentProcessor, SpeechRecognizer } from './types';

async function rejectRecording(): Promise<never> {
  const message = 'Set TRANSCRIPTION_BASE_URL, or install ffmpeg and PocketSphinx';
  throw new ExtractionError('transcription_unavailable', message);
}

function createSpeechRecognizer(config: Config): SpeechRecognizer {
  if (config.TRANSCRIPTION_BASE_URL) {
    return createEndpointRecognizer({
      baseUrl: config.TRANSCRIPTION_BASE_URL,
      model: config.TRANSCRIPTION_MODEL,
      apiKey: config.TRANSCRIPTION_API_KEY,
      language: config.TRANSCRIPTION_LANGUAGE,
      hasFfmpeg: isProgramInstalled('ffmpeg'),
    });
  }
  if (isSphinxInstalled()) return sphinxRecognizer;
  return { splitRecording: rejectRecording, transcribeRecording: rejectRecording };
}

function createCardGenerator(config: Config, threadPools: ThreadPools): GenerateCards {
  if (config.LLM_BASE_URL && config.LLM_MODEL) {
    return createModelGenerator({
      baseUrl: config.LLM_BASE_URL,
      model: config.LLM_MODEL,
      apiKey: config.LLM_API_KEY,
      contextTokenCount: config.LLM_CONTEXT_TOKENS,
    });
  }
  return (request) => threadPools.generation.runTask('generateBuiltInCards', request);
}

export function createContentProcessor(config: Config, threadPools: ThreadPools): ContentProcessor {
  const videoSettings = {
    trustedOrigins: config.VIDEO_TRUSTED_ORIGINS,
    youTubeClient: {
      clientName: config.YOUTUBE_CLIENT_NAME,
      clientVersion: config.YOUTUBE_CLIENT_VERSION,
    },
  };
  return {
    ...createSpeechRecognizer(config),
    recognizeText: (image) => threadPools.recognition.runTask('recognizeText', image),
    fetchTranscript: (videoUrl) =>
      threadPools.transcripts.runTask('fetchVideoTranscript', { ...videoSettings, videoUrl }),
    generateCards: createCardGenerator(config, threadPools),
  };
}
