import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { buildPagePhoto } from '../../../test/sample-files';
import { composeDocument } from '../document/compose-document';
import { createThreadPools, stopThreadPools } from '../threads/thread-pools';
import { type DetectedLine, selectConfidentLines } from './recognized-lines';

const PARAGRAPH =
  'A glacier is a mass of ice that moves under its own weight. It scrapes rock from the valley floor and leaves a ridge of gravel where it melts. Such a ridge is called a moraine, and it shows how far the ice once reached.';
const threadPools = createThreadPools();
const photo = await buildPagePhoto((document) => {
  document.fontSize(24).text('Glaciers', 72, 300).moveDown(0.5).fontSize(12).text(PARAGRAPH);
});

afterAll(() => stopThreadPools(threadPools));

async function recognizeMarkdown(image: Buffer): Promise<string> {
  const { lines } = await threadPools.recognition.runTask('recognizeText', image);
  return composeDocument([{ pageNumber: 1, isSlide: false, lines }]).text;
}

/** Bends the lines by more than their own spacing, and shades the page towards its left edge. */
async function curveAndShade(image: Buffer): Promise<Buffer> {
  const { data, info } = await sharp(image).greyscale().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const pixels = data.map((_, index) => {
    const relativeX = (index % width) / width;
    const shift = Math.round(110 * Math.sin(Math.PI * relativeX));
    return (data[index + shift * width] ?? 255) * (0.4 + 0.6 * relativeX);
  });
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .jpeg()
    .toBuffer();
}

describe('recognizeText', () => {
  it.each([
    ['a curved page in uneven light', curveAndShade],
    ['light text on a dark ground', (image: Buffer) => sharp(image).negate().toBuffer()],
    ['a page that is upside down', (image: Buffer) => sharp(image).rotate(180).toBuffer()],
    [
      'a sideways photo with an EXIF orientation',
      (image: Buffer) => sharp(image).rotate(270).withMetadata({ orientation: 6 }).toBuffer(),
    ],
  ])('reads %s', async (_description, distortImage) => {
    const text = await recognizeMarkdown(await distortImage(photo));

    expect(text).toBe(`# Glaciers\n\n${PARAGRAPH}`);
  });

  it('reports a damaged image as unreadable', async () => {
    await expect(recognizeMarkdown(photo.subarray(0, 500))).rejects.toMatchObject({
      code: 'file_unreadable',
    });
  });
});

describe('selectConfidentLines', () => {
  function buildLine(text: string, confidence: number): DetectedLine {
    const words = text.split(' ').map((word) => ({ text: word, confidence }));
    return { words, left: 0, bottom: 500, rowHeight: 40, startsParagraph: false };
  }

  it('drops a doubtful line and does not join the lines around it', () => {
    const lines = [buildLine('ice moves', 90), buildLine('wr lln', 20), buildLine('and melts', 90)];

    const page = selectConfidentLines(lines, 1_000);

    expect(page.lines).toMatchObject([
      { text: 'ice moves' },
      { text: 'and melts', startsParagraph: true },
    ]);
  });

  it('starts a paragraph below a short line such as a heading', () => {
    const lines = [buildLine('Methods', 90), buildLine('We measured the ice every week', 90)];

    expect(selectConfidentLines(lines, 1_000).lines[1]?.startsParagraph).toBe(true);
  });

  it('drops a whole page on which most words are doubtful', () => {
    const lines = [buildLine('let A', 90), buildLine('wr lln oa ,f ee', 20)];

    expect(selectConfidentLines(lines, 1_000)).toEqual({ lines: [], rejectedWordCount: 7 });
  });
});
