import { BULLET_PATTERN, endsSentence, isEntirelyBold, removeBold } from '../document/line-text';
import type { DocumentPage, PageLine } from '../document/types';
import { findWeightedMode, rankByWeight } from '../statistics';
import { arrangeInReadingOrder, type TextBlock } from './reading-order';
import { groupRunsIntoRows, type TextRow, type TextRun } from './text-rows';

export interface PdfPageText {
  pageNumber: number;
  width: number;
  height: number;
  runs: TextRun[];
}

interface BodyStyle {
  fontSize: number;
  /** Distance between baselines, in multiples of the font size. */
  lineSpacing: number;
}

const MIN_PARAGRAPH_SPACING_RATIO = 1.2;
const MAX_BODY_FONT_SCALE = 1.15;
const DEFAULT_BODY_STYLE: BodyStyle = { fontSize: 10, lineSpacing: 1.2 };

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function measureSpacing(previous: TextRow, row: TextRow): number {
  return (row.baseline - previous.baseline) / row.fontSize;
}

/** The most used size, or a slightly larger runner-up: references can outweigh a short paper. */
function measureBodyFontSize(rows: TextRow[]): number | undefined {
  const [first, second] = rankByWeight(
    rows.map((row) => [roundToTenth(row.fontSize), row.text.length]),
  );
  if (!first || !second) return first?.[0];
  const sizeRatio = second[0] / first[0];
  const isSmallPrint = sizeRatio > 1 && sizeRatio < 1.4 && second[1] > first[1] / 4;
  return isSmallPrint ? second[0] : first[0];
}

function measureBodyStyle(blocks: TextBlock[]): BodyStyle {
  const fontSize = measureBodyFontSize(blocks.flatMap((block) => block.rows));
  const wrappedRowSpacings = blocks.flatMap(({ rows }) =>
    rows.flatMap((row, index): [number, number][] => {
      const previous = rows[index - 1];
      const isWrapped = previous && /^\p{Ll}/u.test(row.text);
      return isWrapped ? [[roundToTenth(measureSpacing(previous, row)), 1]] : [];
    }),
  );
  return {
    fontSize: fontSize || DEFAULT_BODY_STYLE.fontSize,
    lineSpacing: findWeightedMode(wrappedRowSpacings) ?? DEFAULT_BODY_STYLE.lineSpacing,
  };
}

/** True when the first word of `row` would have fitted at the end of `previous`. */
function isForcedBreak(previous: TextRow, row: TextRow, block: TextBlock): boolean {
  const text = removeBold(row.text);
  const characterWidth = (row.right - row.left) / text.length;
  const firstWordLength = text.split(/\s/, 1).join('').length;
  return block.right - previous.right > (firstWordLength + 4) * characterWidth;
}

function startsParagraph(block: TextBlock, index: number, bodyStyle: BodyStyle): boolean {
  const previous = block.rows[index - 1];
  const row = block.rows[index];
  if (!previous || !row) return true;
  if (measureSpacing(previous, row) > bodyStyle.lineSpacing * MIN_PARAGRAPH_SPACING_RATIO) {
    return true;
  }
  if (/^\p{Ll}/u.test(removeBold(row.text))) return false;
  if (isEntirelyBold(previous.text) && isEntirelyBold(row.text)) return false;
  const isIndented = row.left - previous.left > row.fontSize * 0.6;
  const isFirstLineIndent =
    isIndented && endsSentence(previous.text) && !BULLET_PATTERN.test(previous.text);
  return isFirstLineIndent || isForcedBreak(previous, row, block);
}

/** Recognises a list without bullets: unpunctuated lines that each start with a capital. */
function isPlainList({ rows }: TextBlock, bodyStyle: BodyStyle): boolean {
  return rows.every(
    ({ text, fontSize }) =>
      fontSize <= bodyStyle.fontSize * MAX_BODY_FONT_SCALE &&
      !isEntirelyBold(text) &&
      /^\p{Lu}\S*(?: \S+)* \p{Ll}\S*[^\s,-]$/u.test(removeBold(text)) &&
      !endsSentence(text),
  );
}

function createLines(block: TextBlock, pageHeight: number, bodyStyle: BodyStyle): PageLine[] {
  const isList = isPlainList(block, bodyStyle);
  return block.rows.map((row, index) => ({
    text: row.text,
    relativeY: row.baseline / pageHeight,
    fontScale: Math.round((row.fontSize / bodyStyle.fontSize) * 20) / 20,
    indent: roundToTenth(row.left / bodyStyle.fontSize),
    isMonospace: row.isMonospace,
    startsParagraph: isList || startsParagraph(block, index, bodyStyle),
  }));
}

/** Slides are wider than tall and set in type that can be read across a room. */
function isSlide(page: PdfPageText, bodyStyle: BodyStyle): boolean {
  return page.width > page.height && bodyStyle.fontSize > page.height / 40;
}

/** Turns positioned text into lines in reading order, with paragraph starts and relative sizes. */
export function layOutPages(pages: PdfPageText[]): DocumentPage[] {
  const arrangedPages = pages.map((page) => ({
    page,
    blocks: arrangeInReadingOrder(groupRunsIntoRows(page.runs)),
  }));
  const bodyStyle = measureBodyStyle(arrangedPages.flatMap(({ blocks }) => blocks));
  return arrangedPages.map(({ page, blocks }) => ({
    pageNumber: page.pageNumber,
    isSlide: isSlide(page, bodyStyle),
    lines: blocks.flatMap((block) => createLines(block, page.height, bodyStyle)),
  }));
}
