import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildPdf, drawText, withSampleFile } from '../../test/sample-files';
import { realignSegments } from '../sources/source-text';
import { composeDocument } from './document/compose-document';
import { ExtractionError } from './extraction-error';
import { inspectPdf } from './pdf/inspect-pdf';
import { layOutPages } from './pdf/page-layout';
import { arrangeInReadingOrder } from './pdf/reading-order';
import { parseSphinxOutput } from './speech/sphinx-output';
import { composeTranscript } from './transcript/compose-transcript';
import { parsePastedTranscript } from './transcript/pasted-transcript';
import { fetchTranscript } from './video/fetch-transcript';

const SETTINGS = { seed: 20_270_110, numRuns: 300 };

/** Random text in which the syntax that a parser looks for is common. */
function mixTokens(...tokens: string[]): fc.Arbitrary<string> {
  const token = fc.oneof(fc.constantFrom(...tokens), fc.string({ unit: 'binary', maxLength: 4 }));
  return fc.array(token, { maxLength: 40, size: 'max' }).map((parts) => parts.join(''));
}

function expectIncreasing(numbers: number[]): void {
  expect(numbers).toEqual(numbers.toSorted((a, b) => a - b));
}

function expectKnownFailure(error: unknown): void {
  expect(error).toBeInstanceOf(ExtractionError);
}

const runArbitrary = fc
  .record({
    text: fc.constantFrom(
      '•',
      '1.',
      'a)',
      '12',
      'Contents',
      'sedi-',
      'ment.',
      '**',
      '|',
      'A long row of ordinary body text',
    ),
    left: fc.integer({ min: -50, max: 650 }),
    width: fc.nat(300),
    baseline: fc.integer({ min: 0, max: 60 }).map((row) => row * 13),
    fontSize: fc.constantFrom(0.01, 7, 11, 11, 24),
    isBold: fc.boolean(),
    isMonospace: fc.boolean(),
  })
  .map((run) => ({ ...run, right: run.left + run.width }));
const runsArbitrary = fc.array(runArbitrary, { maxLength: 40, size: 'max' });

describe('random input', () => {
  it('reading order neither loses nor repeats a row', () => {
    const property = fc.property(runsArbitrary, (rows) => {
      const arrangedRows = arrangeInReadingOrder(rows).flatMap((block) => block.rows);

      expect(arrangedRows.map((row) => rows.indexOf(row as never)).toSorted()).toEqual(
        [...rows.keys()].toSorted(),
      );
    });

    fc.assert(property, SETTINGS);
  });

  it('any page layout gives locators in order within the text', () => {
    const pageArbitrary = fc.record({ runs: runsArbitrary, width: fc.constantFrom(612, 1_280) });
    const property = fc.property(fc.array(pageArbitrary, { maxLength: 4 }), (pages) => {
      const pageTexts = pages.map((page, index) => ({
        ...page,
        pageNumber: index + 1,
        height: 400,
      }));

      const { text, segments } = composeDocument(layOutPages(pageTexts));

      expectIncreasing([...segments.map((segment) => segment.offset), text.length]);
    });

    fc.assert(property, SETTINGS);
  });

  it('a corrupted PDF is read or refused with a known cause', async () => {
    const pdf = await buildPdf([drawText('One'), drawText('Two')], { compress: false });
    const editArbitrary = fc.tuple(fc.nat(pdf.length - 1), fc.nat(255));
    const property = fc.asyncProperty(fc.array(editArbitrary, { minLength: 5 }), async (edits) => {
      const corruptedPdf = Buffer.from(pdf);
      for (const [offset, byte] of edits) corruptedPdf[offset] = byte;

      await withSampleFile(corruptedPdf, inspectPdf).catch(expectKnownFailure);
    });

    await fc.assert(property, { ...SETTINGS, numRuns: 40 });
  });

  it('any pasted transcript gives whole, increasing times', async () => {
    const textArbitrary = fc.tuple(
      fc.constantFrom('', 'WEBVTT\n\n', '1\n00:00:01,000 --> 00:00:02,000\n'),
      mixTokens(
        '\n',
        '\n\n00:09.000 --> 00:12.000\n',
        '\n0:07\n',
        '\n1:02:03 ',
        '-->',
        '<i>',
        '&#0;',
        'ice',
      ),
    );
    const property = fc.asyncProperty(textArbitrary, async (parts) => {
      const { segments } = composeTranscript(await parsePastedTranscript(parts.join('')));

      const times = segments.map((segment) => segment.seconds!);
      expect(times.filter(Number.isInteger)).toEqual(times.toSorted((a, b) => a - b));
    });

    await fc.assert(property, SETTINGS);
  });

  it('any response of a video site gives cues or a known cause', async () => {
    const urlArbitrary = fc.constantFrom(
      'https://youtu.be/abcDEF123_-',
      'https://vimeo.com/42',
      'https://tube.example/w/k2Xa',
    );
    const textArbitrary = mixTokens(
      '<track src="',
      '">',
      'http://[',
      '<title>',
      'playerConfig = {',
      '}</script>',
      '"INNERTUBE_API_KEY":"K"',
      'null',
    );
    const property = fc.asyncProperty(urlArbitrary, textArbitrary, async (videoUrl, text) => {
      const fetchText = async (url: string) => ({ url, status: 200, text });
      const client = { clientName: 'ANDROID', clientVersion: '1' };

      await fetchTranscript(fetchText, videoUrl, client).catch(expectKnownFailure);
    });

    await fc.assert(property, SETTINGS);
  });

  it('any PocketSphinx output gives cues that start within the range', () => {
    const outputArbitrary = mixTokens(
      '\n',
      '\nice 1.000 1.500 0.9\n',
      '\nmelts 9.000 9.500 0.9\n',
      '(2)',
      ' 0.5',
    );
    const property = fc.property(outputArbitrary, (output) => {
      const { cues } = parseSphinxOutput(output, 0, { startSeconds: 2, endSeconds: 60 });

      expect(cues.filter((cue) => cue.startSeconds < 2)).toEqual([]);
    });

    fc.assert(property, SETTINGS);
  });

  it('any correction leaves the locators in order', () => {
    const lineArbitrary = fc.constantFrom(...'abcde').map((letter) => letter.repeat(45));
    const linesArbitrary = fc.array(lineArbitrary, { maxLength: 12 });
    const property = fc.property(linesArbitrary, linesArbitrary, (lines, correctedLines) => {
      const original = composeTranscript(
        lines.map((text, index) => ({ text, startSeconds: index * 9, endSeconds: index * 9 + 9 })),
      );

      const segments = realignSegments(original, correctedLines.join('\n'));

      expectIncreasing(segments.map((segment) => segment.offset));
    });

    fc.assert(property, SETTINGS);
  });
});
