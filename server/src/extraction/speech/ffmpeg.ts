import { MAX_RECORDING_SECONDS } from '@riffle/domain';

import { withTemporaryFile } from '../../storage/local-files';
import { ExtractionError } from '../extraction-error';
import type { TimeRange } from '../types';
import { runProgram } from './programs';

/** Playlist formats would make ffmpeg open other files, so only audio containers are admitted. */
const INPUT_ARGUMENTS = [
  ...['-nostdin', '-loglevel', 'error', '-protocol_whitelist', 'file'],
  ...['-format_whitelist', 'aac,amr,flac,matroska,mov,mp3,ogg,wav'],
];
const FIRST_AUDIO_STREAM = ['-map', '0:a:0'];

async function runFfmpeg(ffmpegArguments: string[]): Promise<string> {
  try {
    return await runProgram('ffmpeg', [...INPUT_ARGUMENTS, ...ffmpegArguments]);
  } catch (cause) {
    // `code` is the exit status, or null when a signal or the timeout ended the program.
    if (typeof (cause as { code?: unknown }).code !== 'number') throw cause;
    throw new ExtractionError('file_unreadable', 'ffmpeg cannot decode the recording', { cause });
  }
}

/** Reads all packets, because the header of an ADTS or a streamed WebM file has no duration. */
async function measureDuration(filePath: string): Promise<number> {
  const output = ['-c', 'copy', '-progress', 'pipe:1', '-f', 'null', '-'];
  const progress = await runFfmpeg(['-i', filePath, ...FIRST_AUDIO_STREAM, ...output]);
  const microseconds = [...progress.matchAll(/^out_time_us=(\d+)$/gm)].at(-1)?.[1];
  if (!microseconds) throw new ExtractionError('file_unreadable', 'The recording has no audio');
  return Number(microseconds) / 1e6;
}

/** Splits a recording into ranges of equal length, each at most `maxRangeSeconds` long. */
export async function splitIntoRanges(
  filePath: string,
  maxRangeSeconds: number,
): Promise<TimeRange[]> {
  const durationSeconds = Math.min(await measureDuration(filePath), MAX_RECORDING_SECONDS);
  const rangeCount = Math.ceil(durationSeconds / maxRangeSeconds);
  return Array.from({ length: rangeCount }, (_, index) => ({
    startSeconds: (durationSeconds * index) / rangeCount,
    endSeconds: (durationSeconds * (index + 1)) / rangeCount,
  }));
}

/** Decodes `range` into a 16 kHz mono WAV file that exists for the duration of `read`. */
export function withWavFile<Result>(
  filePath: string,
  { startSeconds, endSeconds }: TimeRange,
  read: (wavPath: string) => Promise<Result>,
): Promise<Result> {
  return withTemporaryFile('speech.wav', async (wavPath) => {
    await runFfmpeg([
      ...['-ss', startSeconds.toFixed(3), '-to', endSeconds.toFixed(3), '-i', filePath],
      ...[...FIRST_AUDIO_STREAM, '-ac', '1', '-ar', '16000'],
      // PocketSphinx expects the plain 44-byte header.
      ...['-map_metadata', '-1', '-bitexact', wavPath],
    ]);
    return read(wavPath);
  });
}
