import { createRequire } from 'node:module';
import path from 'node:path';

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

/** Recognises the printed English text of a photo or a scanned page. */
export async function recognizeText(image: Uint8Array): Promise<RecognizedPage> {
  enginePromise ??= startEngine();
  const [engine, { png, height }] = await Promise.all([enginePromise, preparePageImage(image)]);
  const { data } = await engine.recognize(png, {}, { blocks: true, text: false });
  return selectConfidentLines(listDetectedLines(data), height);
}
