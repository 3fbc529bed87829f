import { describe, expect, it } from 'vitest';

import { parseSphinxOutput } from './sphinx-output';

const RANGE = { startSeconds: 0, endSeconds: 60 };

describe('parseSphinxOutput', () => {
  it('groups words into utterances at pauses, without markers', () => {
    const output = [
      'the ice melts',
      '<s> 0.000 0.400 0.99',
      'the(2) 0.500 0.740 0.90',
      'ice 0.750 1.000 0.80',
      '[NOISE] 1.010 1.990 0.60',
      'melts 2.000 2.500 0.70',
    ].join('\n');

    expect(parseSphinxOutput(output, 0, RANGE).cues).toEqual([
      { startSeconds: 0.5, endSeconds: 1, text: 'The ice.' },
      { startSeconds: 2, endSeconds: 2.5, text: 'Melts.' },
    ]);
  });

  it('continues a sentence over a short pause', () => {
    const output = 'ice 0.000 0.500 0.90\nmelts 0.800 1.200 0.90';

    const { cues } = parseSphinxOutput(output, 0, RANGE);

    expect(cues.map((cue) => cue.text)).toEqual(['Ice', 'melts.']);
  });

  it('leaves the words of the overlap to the neighbouring range', () => {
    const output = 'before 1.000 1.900 0.90\nwithin 2.000 2.500 0.90';

    const { cues } = parseSphinxOutput(output, 58, { startSeconds: 60, endSeconds: 120 });

    expect(cues).toEqual([{ startSeconds: 60, endSeconds: 60.5, text: 'Within.' }]);
  });

  it('rejects a range whose words are mostly doubtful', () => {
    const output = 'cafe 0.000 0.500 0.10\naussie 0.510 1.000 0.20\nthe 3.000 3.200 0.90';

    expect(parseSphinxOutput(output, 0, RANGE)).toEqual({ cues: [], rejectedWordCount: 3 });
  });
});
