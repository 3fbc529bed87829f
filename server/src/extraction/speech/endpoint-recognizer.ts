import { openAsBlob } from 'node:fs';

import { fileTypeFromFile } from 'file-type';
import OpenAI from 'openai';
import { z } from 'zod';

import { ExtractionError } from '../extraction-error';
import type { RecognizedSpeech, SpeechRecognizer } from '../types';
import { splitIntoRanges, withWavFile } from './ffmpeg';

interface EndpointOptions {
  baseUrl: string;
  model: string;
  apiKey?: string;
  language?: string;
  /** Without ffmpeg a recording is sent whole, in its own format. */
  hasFfmpeg: boolean;
}

/** 9.6 MB of WAV, which a CPU server transcribes within Node's 300 s limit for response headers. */
const MAX_RANGE_SECONDS = 300;
const REQUEST_TIMEOUT_MS = 280_000;
/** Whisper's own threshold for a failed decoding. */
const MIN_AVERAGE_LOG_PROBABILITY = -1;

/** Stands for a recording whose duration is unknown until it is transcribed. */
const WHOLE_RECORDING = { startSeconds: 0, endSeconds: 0 };

const segmentSchema = z.object({
  start: z.number(),
  end: z.number(),
  text: z.string().trim(),
  avg_logprob: z.number().nullish(),
});
const transcriptionSchema = z.object({
  text: z.string().trim(),
  segments: z.array(segmentSchema).nullish(),
});

function selectConfidentSegments(response: unknown, offsetSeconds: number): RecognizedSpeech {
  const { text, segments } = transcriptionSchema.parse(response);
  const speech: RecognizedSpeech = { cues: [], rejectedWordCount: 0 };
  for (const segment of segments ?? [{ start: 0, end: 0, text, avg_logprob: null }]) {
    if ((segment.avg_logprob ?? 0) < MIN_AVERAGE_LOG_PROBABILITY) {
      speech.rejectedWordCount += segment.text.split(' ').length;
    } else if (segment.text !== '') {
      const startSeconds = offsetSeconds + segment.start;
      speech.cues.push({
        startSeconds,
        endSeconds: offsetSeconds + segment.end,
        text: segment.text,
      });
    }
  }
  return speech;
}

function toExtractionError(cause: unknown): ExtractionError {
  const status =
    cause instanceof OpenAI.APIError ? (cause.status as number | undefined) : undefined;
  const code = status === 415 ? 'file_unreadable' : 'transcription_unavailable';
  const message = `The transcription endpoint failed with status ${status ?? 'none'}`;
  return new ExtractionError(code, message, { cause });
}

/** Transcribes through an operator's OpenAI-compatible `/audio/transcriptions` endpoint. */
export function createEndpointRecognizer(options: EndpointOptions): SpeechRecognizer {
  const client = new OpenAI({
    baseURL: options.baseUrl,
    // The client requires a key, which a self-hosted server usually ignores.
    apiKey: options.apiKey ?? 'none',
    timeout: REQUEST_TIMEOUT_MS,
  });

  async function transcribeFile(
    filePath: string,
    offsetSeconds: number,
  ): Promise<RecognizedSpeech> {
    const fileType = await fileTypeFromFile(filePath);
    const file = new File([await openAsBlob(filePath)], `recording.${fileType?.ext ?? 'bin'}`);
    try {
      const response = await client.audio.transcriptions.create({
        file,
        model: options.model,
        ...(options.language && { language: options.language }),
        response_format: 'verbose_json',
        timestamp_granularities: ['segment'],
      });
      return selectConfidentSegments(response, offsetSeconds);
    } catch (error) {
      throw toExtractionError(error);
    }
  }

  if (!options.hasFfmpeg) {
    return {
      splitRecording: async () => [WHOLE_RECORDING],
      transcribeRecording: (filePath) => transcribeFile(filePath, 0),
    };
  }
  return {
    splitRecording: (filePath) => splitIntoRanges(filePath, MAX_RANGE_SECONDS),
    transcribeRecording: (filePath, range) =>
      withWavFile(filePath, range, (wavPath) => transcribeFile(wavPath, range.startSeconds)),
  };
}
