import { describe, expect, it } from 'vitest';

import { composeTranscript } from '../transcript/compose-transcript';
import { parsePastedTranscript } from '../transcript/pasted-transcript';
import { parseCaptions } from './captions';

describe('parseCaptions', () => {
  it('reads SubRip with a byte order mark and CRLF', async () => {
    const cues = await parseCaptions(
      '\uFEFF1\r\n00:01:02,500 --> 00:01:04,000\r\nIce\r\nmelts.\r\n',
    );

    expect(cues).toEqual([{ startSeconds: 62.5, endSeconds: 64, text: 'Ice melts.' }]);
  });

  it.each([
    ['<v Ann><i>Ice</i> &amp; snow', 'Ice & snow'],
    ['>> PROFESSOR LEE: Ice melts [APPLAUSE]', 'Ice melts'],
    ['if a<b then x[i] > 0', 'if a<b then x[i] > 0'],
  ])('reduces the cue "%s" to its spoken words', async (text, expectedText) => {
    const [cue] = await parseCaptions(`WEBVTT\n\n00:01.000 --> 00:02.000\n${text}`);

    expect(cue?.text).toBe(expectedText);
  });

  it('keeps each line of rolling automatic captions once', async () => {
    const cues = await parseCaptions(
      [
        'WEBVTT',
        '00:00.000 --> 00:02.000\n \nice<00:00:00.500><c> melts</c>',
        '00:02.000 --> 00:02.010\nice melts\n ',
        '00:02.010 --> 00:04.000\nice melts\nin<00:00:02.500><c> spring</c>',
      ].join('\n\n'),
    );

    expect(cues.map((cue) => cue.text)).toEqual(['ice melts', 'in spring']);
  });
});

describe('composeTranscript', () => {
  it('writes a line per cue, a blank line at a long pause, and times', () => {
    const transcript = composeTranscript([
      { startSeconds: 0, endSeconds: 2, text: 'one' },
      { startSeconds: 2, endSeconds: 4, text: 'two' },
      { startSeconds: 9.5, endSeconds: 11, text: 'three' },
    ]);

    expect(transcript).toEqual({
      text: 'one\ntwo\n\nthree',
      segments: [
        { offset: 0, pageNumber: null, seconds: 0 },
        { offset: 9, pageNumber: null, seconds: 9 },
      ],
    });
  });
});

describe('parsePastedTranscript', () => {
  it('reads a transcript panel with a time before each line', async () => {
    const cues = await parsePastedTranscript('0:00\nice\n0:04\nmelts\n12:30 in\n1:00:02\nspring');

    expect(cues.map((cue) => [cue.startSeconds, cue.text])).toEqual([
      [0, 'ice'],
      [4, 'melts'],
      [750, 'in'],
      [3_602, 'spring'],
    ]);
  });

  it('finds no cues in plain text that mentions a time', async () => {
    expect(await parsePastedTranscript('High tide:\n10:30 in the morning')).toEqual([]);
  });
});
