import type { SpeechRecognizer } from '../types';
import { splitIntoRanges, withWavFile } from './ffmpeg';
import { isProgramInstalled, runProgram } from './programs';
import { parseSphinxOutput } from './sphinx-output';

const SPHINX_PROGRAM = 'pocketsphinx_continuous';
const MAX_RANGE_SECONDS = 60;
/** Audio around a range is decoded too, so that no word is cut in half at its edge. */
const OVERLAP_SECONDS = 2;

export function isSphinxInstalled(): boolean {
  return isProgramInstalled('ffmpeg') && isProgramInstalled(SPHINX_PROGRAM);
}

export const sphinxRecognizer: SpeechRecognizer = {
  splitRecording: (filePath) => splitIntoRanges(filePath, MAX_RANGE_SECONDS),
  async transcribeRecording(filePath, range) {
    const paddedRange = {
      startSeconds: Math.max(0, range.startSeconds - OVERLAP_SECONDS),
      endSeconds: range.endSeconds + OVERLAP_SECONDS,
    };
    const output = await withWavFile(filePath, paddedRange, (wavPath) =>
      runProgram(SPHINX_PROGRAM, ['-infile', wavPath, '-time', 'yes', '-logfn', '/dev/null']),
    );
    return parseSphinxOutput(output, paddedRange.startSeconds, range);
  },
};
