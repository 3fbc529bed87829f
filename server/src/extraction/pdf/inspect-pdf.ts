import { readFile } from 'node:fs/promises';

import { MAX_PDF_PAGE_COUNT } from '@riffle/domain';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { removeBold } from '../document/line-text';
import type { PageRange, PdfChapter, PdfSummary } from '../types';
import { enforceInflationLimit } from './inflation-limit';
import { withPdfDocument } from './pdf-document';
import { readPages } from './read-pdf';

type OutlineItem = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];
type ChapterStart = Omit<PdfChapter, 'lastPage'>;

const MAX_TITLE_LENGTH = 120;
/** An outline with shorter entries lists the slides of a talk or the sections of a paper. */
const MIN_AVERAGE_CHAPTER_PAGE_COUNT = 3;
/** Without a chapter heading up to this page, the rest is not read while the user waits. */
const LAST_PAGE_FOR_FIRST_CHAPTER = 50;
const CHAPTER_HEADING_PATTERN = /^(?:chapter|unit|lecture|lesson|module)\s+(?:\d+|[ivxl]+)\b/i;
const NON_CHAPTER_PATTERN =
  /^(?:cover|title page|copyright|dedication|(?:table of |brief )?contents|preface|foreword|acknowledge?ments|about the authors?|references|bibliography|index)$/i;

async function findPageNumber(
  document: PDFDocumentProxy,
  { dest }: OutlineItem,
): Promise<number | null> {
  const destination = typeof dest === 'string' ? await document.getDestination(dest) : dest;
  const target: unknown = destination?.[0];
  if (typeof target === 'number') return target + 1;
  if (!target) return null;
  // A bookmark can outlive its page, for example in an excerpt of a book.
  return document.getPageIndex(target as { num: number; gen: number }).then(
    (pageIndex) => pageIndex + 1,
    () => null,
  );
}

/** Descends through entries that only group chapters: a single root, or the parts of a book. */
function selectChapterItems(items: OutlineItem[]): OutlineItem[] {
  return items.flatMap((item) => {
    const isGroup = item.items.length > 0 && (items.length === 1 || /^part\s/i.test(item.title));
    return isGroup ? selectChapterItems(item.items as OutlineItem[]) : [item];
  });
}

async function findOutlineStarts(document: PDFDocumentProxy): Promise<ChapterStart[]> {
  const outline = (await document.getOutline()) as OutlineItem[] | null;
  const starts: ChapterStart[] = [];
  for (const item of selectChapterItems(outline ?? [])) {
    const firstPage = await findPageNumber(document, item);
    if (firstPage !== null) starts.push({ title: item.title, firstPage });
  }
  return starts;
}

async function readHeadingStarts(
  document: PDFDocumentProxy,
  pageRange: PageRange,
): Promise<ChapterStart[]> {
  const { pages } = await readPages(document, pageRange);
  return pages.flatMap(({ pageNumber, lines }) => {
    const headingLines = lines.slice(0, 4).filter((line) => line.fontScale >= 1.25);
    const title = removeBold(headingLines.map((line) => line.text).join(' '));
    return CHAPTER_HEADING_PATTERN.test(title) ? [{ title, firstPage: pageNumber }] : [];
  });
}

async function findHeadingStarts(document: PDFDocumentProxy): Promise<ChapterStart[]> {
  const lastPage = Math.min(document.numPages, LAST_PAGE_FOR_FIRST_CHAPTER);
  const firstStarts = await readHeadingStarts(document, { firstPage: 1, lastPage });
  if (firstStarts.length === 0) return [];
  const remainingRange = { firstPage: lastPage + 1, lastPage: document.numPages };
  return [...firstStarts, ...(await readHeadingStarts(document, remainingRange))];
}

function createChapters(starts: ChapterStart[], pageCount: number): PdfChapter[] {
  const orderedStarts = starts
    .filter(({ firstPage }) => firstPage >= 1 && firstPage <= pageCount)
    .toSorted((first, second) => first.firstPage - second.firstPage)
    .filter((start, index, all) => start.firstPage !== all[index - 1]?.firstPage);
  const chapters = orderedStarts
    .map(({ title, firstPage }, index) => ({
      title: title
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .slice(0, MAX_TITLE_LENGTH),
      firstPage,
      lastPage: (orderedStarts[index + 1]?.firstPage ?? pageCount + 1) - 1,
    }))
    .filter(({ title }) => title !== '' && !NON_CHAPTER_PATTERN.test(title));
  const isSplittable =
    chapters.length >= 2 && pageCount / chapters.length >= MIN_AVERAGE_CHAPTER_PAGE_COUNT;
  return isSplittable ? chapters : [];
}

/** Returns the page count, and the chapters from the outline or else from the headings. */
export async function inspectPdf(filePath: string): Promise<PdfSummary> {
  enforceInflationLimit(await readFile(filePath));
  return withPdfDocument({ filePath, maxImagePixelCount: 0 }, async (document) => {
    const pageCount = document.numPages;
    const outlineStarts = await findOutlineStarts(document);
    const needsHeadings = outlineStarts.length === 0 && pageCount <= MAX_PDF_PAGE_COUNT;
    const starts = needsHeadings ? await findHeadingStarts(document) : outlineStarts;
    return { pageCount, chapters: createChapters(starts, pageCount) };
  });
}
