import { createRequire } from 'node:module';
import path from 'node:path';

import sharp from 'sharp';
import Tesseract from 'tesseract.js';

import type { RecognizedPage } from '../types';
import { preparePageImage } from './page-image';
import { type DetectedLine, selectConfidentLines } from './recognized-lines';

const LANGUAGE_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng')),
  '4.0.0_best_int',
);

/** One engine per thread. It ends with the thread, which frees its WebAssembly memory. */
let enginePromise: Promise<Tesseract.Worker> | undefined;

async function startEngine(): Promise<Tesseract.Worker> {
  const engine = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath: LANGUAGE_DIRECTORY,
    cacheMethod: 'none',
  });
  await engine.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.AUTO,
    // A light-on-dark page arrives inverted, so a doubtful line needs no second, inverted reading.
    tessedit_do_invert: '0',
    user_defined_dpi: '250',
    debug_file: '/dev/null',
  });
  return engine;
}

function listDetectedLines(page: Tesseract.Page): DetectedLine[] {
  const paragraphs = (page.blocks ?? []).flatMap((block) => block.paragraphs);
  return paragraphs.flatMap((paragraph) =>
    paragraph.lines.map((line, index) => ({
      words: line.words
        .map(({ text, confidence }) => ({ text: text.trim(), confidence }))
        .filter(({ text }) => text !== ''),
      left: line.bbox.x0,
      bottom: line.bbox.y1,
      rowHeight: line.rowAttributes.rowHeight,
      startsParagraph: index === 0,
    })),
  );
}

async function readPage(png: Buffer, height: number): Promise<RecognizedPage> {
  enginePromise ??= startEngine();
  const { data } = await (await enginePromise).recognize(png, {}, { blocks: true, text: false });
  return selectConfidentLines(listDetectedLines(data), height);
}

/** Recognises the printed English text of a photo or a scanned page. */
export async function recognizeText(image: Uint8Array): Promise<RecognizedPage> {
  const { png, height } = await preparePageImage(image);
  const page = await readPage(png, height);
  if (page.lines.length > 0 || page.rejectedWordCount === 0) return page;
  // Tesseract reads upright and clockwise text; half a turn covers the other two orientations.
  const turnedPage = await readPage(await sharp(png).rotate(180).toBuffer(), height);
  return turnedPage.lines.length > 0 ? turnedPage : page;
}
