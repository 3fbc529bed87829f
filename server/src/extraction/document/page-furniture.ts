import { calculateShare, findWeightedMode } from '../statistics';
import { removeBold } from './line-text';
import type { DocumentPage, PageLine } from './types';

const MARGIN_HEIGHT = 0.14;
const MAX_RUNNING_LINE_FONT_SCALE = 1.15;
/** A slide's content reaches into its margins, so only small print counts there. */
const MAX_SLIDE_FOOTER_FONT_SCALE = 0.75;
const MIN_SLIDE_FOOTER_Y = 0.92;
const MIN_FOOTER_SLIDE_COUNT = 4;
const MIN_BANNER_SLIDE_COUNT = 6;
const MIN_BANNER_SLIDE_SHARE = 0.6;
const MAX_FOOTNOTE_FONT_SCALE = 0.75;
const PAGE_NUMBER_PATTERN =
  /^(?:page\s)?[-–\s]*(?:\d{1,4}|(?=[ivx])x{0,3}(?:ix|iv|v?i{0,3}))(?:\s?(?:of|\/)\s?\d+)?[-–\s]*$/i;
const DOT_LEADER_PATTERN = /(?:\.\s?){4}\s?(?:\d+|[ivx]+)$/;
const LISTING_TITLE_PATTERN =
  /^(?:(?:table of |brief )?contents|index|list of (?:figures|tables))$/i;

/** Returns the outermost lines, where they lie in the top or bottom margin. */
function findMarginLines({ lines, isSlide }: DocumentPage): PageLine[] {
  const maxFontScale = isSlide ? MAX_SLIDE_FOOTER_FONT_SCALE : MAX_RUNNING_LINE_FONT_SCALE;
  const positions = [...new Set(lines.map((line) => line.relativeY))].toSorted((a, b) => a - b);
  const topLimit = Math.min(MARGIN_HEIGHT, positions[1] ?? 1);
  const bottomLimit = Math.max(1 - MARGIN_HEIGHT, positions.at(-2) ?? 0);
  return lines.filter(
    (line) =>
      line.fontScale <= maxFontScale &&
      (line.relativeY <= topLimit || line.relativeY >= bottomLimit),
  );
}

function getRepetitionKey(line: PageLine): string {
  const edge = line.relativeY < 0.5 ? 'top' : 'bottom';
  return `${edge} ${removeBold(line.text)
    .replace(/\p{N}+/gu, '#')
    .toLowerCase()}`;
}

/** Returns the differences between `pageNumber` and the numbers that start or end `line`. */
function listNumberingOffsets(line: PageLine, pageNumber: number): number[] {
  const numbers = removeBold(line.text).match(/^\d{1,4}(?=\s|$)|(?<=\s)\d{1,4}$/g) ?? [];
  return numbers.map((number) => Number(number) - pageNumber);
}

/** Finds page numbers, and margin lines that repeat or that carry the printed page number. */
function findRunningLines(pages: DocumentPage[]): Set<PageLine> {
  const candidates = pages.flatMap((page) =>
    findMarginLines(page).map((line) => ({
      line,
      key: getRepetitionKey(line),
      offsets: listNumberingOffsets(line, page.pageNumber),
    })),
  );
  const minRepetitionCount = pages.length <= 4 ? 2 : 3;
  const keyCounts = new Map<string, number>();
  for (const { key } of candidates) keyCounts.set(key, (keyCounts.get(key) ?? 0) + 1);
  const allOffsets = candidates.flatMap(({ offsets }) => offsets);
  const commonOffset = findWeightedMode(allOffsets.map((offset) => [offset, 1])) ?? 0;
  const isNumbered =
    allOffsets.filter((offset) => offset === commonOffset).length >= minRepetitionCount;

  const runningLines = candidates.filter(
    ({ line, key, offsets }) =>
      PAGE_NUMBER_PATTERN.test(removeBold(line.text)) ||
      (keyCounts.get(key) ?? 0) >= minRepetitionCount ||
      (isNumbered && offsets.includes(commonOffset)),
  );
  return new Set(runningLines.map(({ line }) => line));
}

/** Finds the text of a slide template, which may have any size: a banner or a footer. */
function findTemplateLines(slides: DocumentPage[]): Set<PageLine> {
  const getKey = (line: PageLine): string =>
    `${Math.round(line.relativeY * 100)} ${getRepetitionKey(line)}`;
  const slideCounts = new Map<string, number>();
  for (const key of slides.flatMap(({ lines }) => [...new Set(lines.map(getKey))]))
    slideCounts.set(key, (slideCounts.get(key) ?? 0) + 1);
  const isTemplateLine = (line: PageLine): boolean => {
    const slideCount = slideCounts.get(getKey(line)) ?? 0;
    return line.relativeY > MIN_SLIDE_FOOTER_Y
      ? slideCount >= MIN_FOOTER_SLIDE_COUNT
      : slideCount >= Math.max(MIN_BANNER_SLIDE_COUNT, slides.length * MIN_BANNER_SLIDE_SHARE);
  };
  return new Set(slides.flatMap(({ lines }) => lines.filter(isTemplateLine)));
}

function isFootnote({ fontScale, relativeY }: PageLine, { isSlide }: DocumentPage): boolean {
  // The nested bullets of a slide are as small as a footnote.
  return fontScale <= MAX_FOOTNOTE_FONT_SCALE && relativeY > (isSlide ? MIN_SLIDE_FOOTER_Y : 0.8);
}

/** Removes tables of contents and indexes, including their untitled following pages. */
function removeListingPages(pages: DocumentPage[]): DocumentPage[] {
  let isInListing = false;
  return pages.filter(({ lines }) => {
    const texts = lines.map((line) => removeBold(line.text));
    const hasTitle = texts.slice(0, 2).some((text) => LISTING_TITLE_PATTERN.test(text));
    const hasLeaders = calculateShare(texts, (text) => DOT_LEADER_PATTERN.test(text)) > 0.3;
    const hasPageNumbers = calculateShare(texts, (text) => /\d$/.test(text)) > 0.5;
    isInListing = hasPageNumbers && (hasTitle || hasLeaders || isInListing);
    return !isInListing;
  });
}

function containsAllLines(page: DocumentPage | undefined, otherPage: DocumentPage): boolean {
  const texts = new Set(page?.lines.map((line) => removeBold(line.text)));
  return otherPage.lines.every((line) => texts.has(removeBold(line.text)));
}

/** A slide that is revealed step by step is exported once per step; only the fullest one stays. */
function removeSlideOverlays(pages: DocumentPage[]): DocumentPage[] {
  return pages
    .filter((page, index) => !page.isSlide || !containsAllLines(pages[index + 1], page))
    .filter((page, index, rest) => !page.isSlide || !containsAllLines(rest[index - 1], page));
}

/** The line after a removed one starts a paragraph, so that it does not join unrelated text. */
function removeLines(page: DocumentPage, isRemoved: (line: PageLine) => boolean): DocumentPage {
  const lines = page.lines.flatMap((line, index) => {
    if (isRemoved(line)) return [];
    const previous = page.lines[index - 1];
    return previous && isRemoved(previous) ? { ...line, startsParagraph: true } : line;
  });
  return { ...page, lines };
}

/** Removes running headers, page numbers, footnotes, contents pages and repeated slides. */
export function removePageFurniture(pages: DocumentPage[]): DocumentPage[] {
  const runningLines = findRunningLines(pages);
  const templateLines = findTemplateLines(pages.filter(({ isSlide }) => isSlide));
  const trimmedPages = pages.map((page) =>
    removeLines(
      page,
      (line) => runningLines.has(line) || templateLines.has(line) || isFootnote(line, page),
    ),
  );
  return removeSlideOverlays(removeListingPages(trimmedPages)).map((page) =>
    removeLines(page, (line) => DOT_LEADER_PATTERN.test(removeBold(line.text))),
  );
}
