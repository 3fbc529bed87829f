import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import {
  getDocument,
  type PDFDocumentProxy,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { ExtractionError } from '../extraction-error';

const PDFJS_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

const MAX_TRAILING_BYTES = 16 * 1024;

// With this global, pdf.js inflates a stream into thousands of small buffers, which the allocator
// keeps even after a runaway task is stopped. Without it, pdf.js uses one buffer, which is freed.
Reflect.deleteProperty(globalThis, 'DecompressionStream');

function toExtractionError(error: unknown): ExtractionError {
  if (error instanceof ExtractionError) return error;
  if (error instanceof Error && error.name === 'PasswordException') {
    return new ExtractionError('pdf_password_protected', 'The PDF requires a password');
  }
  return new ExtractionError('file_unreadable', 'The PDF cannot be parsed', { cause: error });
}

/** Opens the PDF for the duration of `read`. Images above `maxImagePixelCount` are not decoded. */
export async function withPdfDocument<Result>(
  { filePath, maxImagePixelCount }: { filePath: string; maxImagePixelCount: number },
  read: (document: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const file = await readFile(filePath);
  // pdf.js would recover what it can from a truncated file, and lose the rest without notice.
  if (!file.includes('%%EOF', Math.max(0, file.length - MAX_TRAILING_BYTES))) {
    throw new ExtractionError('file_unreadable', 'The PDF has no end-of-file marker');
  }
  const loadingTask = getDocument({
    data: new Uint8Array(file.buffer, file.byteOffset, file.byteLength),
    maxImageSize: maxImagePixelCount,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
  });
  try {
    return await read(await loadingTask.promise);
  } catch (error) {
    throw toExtractionError(error);
  } finally {
    await loadingTask.destroy();
  }
}
