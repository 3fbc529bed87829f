import {
  OPS,
  type PDFDocumentProxy,
  type PDFPageProxy,
  Util,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { DocumentPage } from '../document/types';
import type { PageRange } from '../types';
import { restoreListMarkers } from './list-markers';
import { layOutPages, type PdfPageText } from './page-layout';
import { withPdfDocument } from './pdf-document';
import type { TextRun } from './text-rows';

export interface PdfContent {
  pages: DocumentPage[];
  /** Pages whose content is a picture, and which therefore need text recognition. */
  scannedPageNumbers: number[];
}

type Matrix = [number, number, number, number, number, number];

const BOLD_FONT_PATTERN = /bold|black|heavy|demi|-medi(?:ital)?$|\.BI?$|(?:CM|SF)\w*BX/i;
const MONOSPACE_FONT_PATTERN = /mono(?!type)|courier|consol|menlo|CMTT|SFTT/i;
/** A scanner app or an archive may stamp this much text on a scanned page. */
const MAX_STAMP_LENGTH = 200;
const MIN_OUTLINED_GLYPH_COUNT = 300;

/** Font names become known when a page's drawing operations are read. */
async function loadFontNames(page: PDFPageProxy, fontIds: string[]): Promise<Map<string, string>> {
  if (fontIds.some((fontId) => !page.commonObjs.has(fontId))) await page.getOperatorList();
  return new Map(
    fontIds
      .filter((fontId) => page.commonObjs.has(fontId))
      .map((fontId) => [fontId, (page.commonObjs.get(fontId) as { name?: string }).name ?? '']),
  );
}

async function readPageText(page: PDFPageProxy): Promise<PdfPageText> {
  const viewport = page.getViewport({ scale: 1 });
  const { items, styles } = await page.getTextContent();
  const fontNames = await loadFontNames(page, Object.keys(styles));
  const runs = items.flatMap((item): TextRun[] => {
    if (!('str' in item)) return [];
    const text = item.str.trim();
    const [scaleX, skewY, , scaleY, left, baseline] = Util.transform(
      viewport.transform,
      item.transform,
    ) as Matrix;
    // Rotated text is a watermark, a margin stamp or an axis label.
    const isUpright = scaleX > 0 && scaleY !== 0 && Math.abs(skewY) < scaleX * 0.2;
    if (text === '' || !isUpright) return [];
    const fontName = fontNames.get(item.fontName) ?? '';
    return [
      {
        text,
        left,
        right: left + item.width,
        baseline,
        fontSize: Math.abs(scaleY),
        fontId: item.fontName,
        isBold: BOLD_FONT_PATTERN.test(fontName),
        isMonospace: MONOSPACE_FONT_PATTERN.test(fontName),
      },
    ];
  });
  const { width, height } = viewport;
  const printableRuns = (width > height ? restoreListMarkers(runs) : runs)
    .map((run) => ({ ...run, text: run.text.replace(/\p{Cc}/gu, '').trim() }))
    .filter(({ text }) => text !== '');
  return { pageNumber: page.pageNumber, width, height, runs: printableRuns };
}

/**
 * Images are not decoded here, so one is recognised by its placement: a PDF draws an image by
 * scaling the unit square to the image's size on the page.
 */
async function isScanned(
  page: PDFPageProxy,
  { runs, width, height }: PdfPageText,
): Promise<boolean> {
  const textLength = runs.reduce((total, run) => total + run.text.length, 0);
  if (textLength > (width > height ? 0 : MAX_STAMP_LENGTH)) return false;
  const minImageWidth = width * (textLength === 0 ? 0.3 : 0.8);
  const { fnArray, argsArray } = await page.getOperatorList();
  const hasLargeImage = fnArray.some((operation, index) => {
    if (operation !== OPS.transform) return false;
    const [scaleX, skewY] = argsArray[index] as Matrix;
    return Math.hypot(scaleX, skewY) >= minImageWidth;
  });
  const pathCount = fnArray.filter((operation) => operation === OPS.constructPath).length;
  return hasLargeImage || (textLength === 0 && pathCount >= MIN_OUTLINED_GLYPH_COUNT);
}

export async function readPages(
  document: PDFDocumentProxy,
  { firstPage, lastPage }: PageRange,
): Promise<PdfContent> {
  const pageTexts: PdfPageText[] = [];
  const scannedPageNumbers: number[] = [];
  for (let pageNumber = firstPage; pageNumber <= lastPage; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    const pageText = await readPageText(page);
    pageTexts.push(pageText);
    if (await isScanned(page, pageText)) scannedPageNumbers.push(pageNumber);
    page.cleanup();
  }
  return { pages: layOutPages(pageTexts), scannedPageNumbers };
}

export function readPdf(input: { filePath: string; pageRange: PageRange }): Promise<PdfContent> {
  return withPdfDocument({ filePath: input.filePath, maxImagePixelCount: 0 }, (document) =>
    readPages(document, input.pageRange),
  );
}
