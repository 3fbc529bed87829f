// Each input is so long that quadratic time exceeds the test timeout.
import { matchTypedAnswer } from '@riffle/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { SAMPLE_NOTE } from '../test/sample-files';
import { readCardFile } from './card-files/read-card-file';
import { generateBuiltInCards } from './generation/built-in-generator';
import { composeDocument } from './extraction/document/compose-document';
import { layOutPages } from './extraction/pdf/page-layout';
import { parseCaptions } from './extraction/video/captions';
import { fetchVimeoTranscript } from './extraction/video/vimeo';
import { fetchWebPageTranscript } from './extraction/video/web-page';

const SUBRIP_TIMES = '1\n00:00:01,000 --> 00:00:02,000';
const RUN_UNITS = [
  ...'aA0 \n.-*_`#|([<&":,$\\\u0301漢😀',
  'a ',
  '1,',
  '[a](',
  '**a',
  'is a ',
  'of the ',
];

function readCards(text: string) {
  return readCardFile({ file: { text }, layout: { isHtml: true } });
}

describe('card files', () => {
  it.each([
    ['continuation lines', `${'a'.repeat(60)}\n`.repeat(150_000)],
    ['nested tags', '<b>'.repeat(2_000_000)],
    ['paragraph tags', '<p>a'.repeat(2_000_000)],
  ])('skips an answer of very many %s', (_description, answer) => {
    expect(readCards(`Basalt\t${answer}`).skippedRows).toEqual([
      { rowNumber: 1, reason: 'too_long' },
    ]);
  });

  it('keeps the text of an answer that is nested too deeply to convert', () => {
    const answer = `${'<b>'.repeat(200)}Igneous`;

    expect(readCards(`Basalt\t${answer}`).cards[0].answer).toBe(answer);
  });

  it('refuses a line of very many quoted cells', () => {
    expect(() => readCards('"a",'.repeat(4_000_000))).toThrow('more than 20000 quotation marks');
  });
});

describe('captions', () => {
  it.each([
    ['a run of spaces', `${SUBRIP_TIMES}${' '.repeat(1_000_000)}\nIce melts`],
    ['a run of line breaks', `${SUBRIP_TIMES}\nIce melts${'\n'.repeat(700_000)}`],
  ])('reads a cue beside %s', async (_description, text) => {
    expect(await parseCaptions(text)).toEqual([
      { startSeconds: 1, endSeconds: 2, text: 'Ice melts' },
    ]);
  });

  it('reads the track of a page that ends in very many nested tags', async () => {
    const textByPath = {
      '/page': `<track src="/track">${'<b>'.repeat(1_300_000)}`,
      '/track': `${SUBRIP_TIMES}\nIce melts`,
    };
    const fetchText = async (url) => ({
      url,
      status: 200,
      text: textByPath[new URL(url).pathname],
    });

    const { cues } = await fetchWebPageTranscript(fetchText, new URL('https://tube.example/page'));

    expect(cues).toHaveLength(1);
  });

  it('refuses a player page of very many unfinished configurations', async () => {
    const text = 'playerConfig = {'.repeat(250_000);
    const fetchText = async (url) => ({ url, status: 200, text });

    const transcript = fetchVimeoTranscript(fetchText, new URL('https://vimeo.com/42'));

    await expect(transcript).rejects.toMatchObject({ code: 'video_blocked' });
  });
});

describe('PDF layout', () => {
  function composeRuns(runs: { text: string; left: number }[]): string {
    const style = { fontSize: 11, isBold: false, isMonospace: false };
    const page = {
      pageNumber: 1,
      width: 612,
      height: 1_000_000,
      runs: runs.map((run, index) => ({
        ...run,
        ...style,
        right: run.left + 8,
        baseline: index * 13,
      })),
    };
    return composeDocument(layOutPages([page])).text;
  }

  it('joins very many scattered fragments', () => {
    const runs = Array.from({ length: 40_000 }, (_, index) => ({ text: 'ice', left: index * 30 }));

    expect(composeRuns(runs).match(/ice/g).length).toBeGreaterThan(39_990);
  });

  it.each(RUN_UNITS)('keeps a row with a run of %j', (unit) => {
    expect(composeRuns([{ text: `Ice ${unit.repeat(100_000)} melts`, left: 50 }])).toContain(
      'melts',
    );
  });
});

describe('the generator', () => {
  it.each(['note', 'audio'] as const)('finds the facts of a %s beside long runs', async (kind) => {
    const runs = RUN_UNITS.flatMap((unit) => [60, 2_000].map((count) => unit.repeat(count)));
    const text = [SAMPLE_NOTE, ...runs.map((run) => `Basalt is ${run} rock.`)].join('\n\n');

    expect(await generateBuiltInCards({ kind, text, attempt: 2 })).not.toEqual([]);
  });
});

describe('typed answers', () => {
  it.each(RUN_UNITS)('tells two answers apart after a run of %j', (unit) => {
    const run = unit.repeat(4_000);

    expect(matchTypedAnswer(`0.${run}1x1`, `0.${run}1x2`)).toBe('wrong');
  });

  it('never accepts a different digit after random text', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(matchTypedAnswer(`${text} 17`, `${text} 18`)).toBe('wrong');
    });

    fc.assert(property, { seed: 20_270_110, numRuns: 300 });
  });
});
