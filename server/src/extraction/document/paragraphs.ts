import {
  BULLET_PATTERN,
  endsSentence,
  isEntirelyBold,
  LIST_NUMBER_PATTERN,
  removeBold,
} from './line-text';
import { arrangeSlide, continuesSlideParagraph } from './slide-paragraphs';
import type { DocumentPage, PageLine, Paragraph } from './types';

const MIN_HEADING_FONT_SCALE = 1.15;
const MAX_HEADING_LENGTH = 140;
const CAPTION_PATTERN = /^(?:figure|fig\.|table)\s?\d+(?:\.\d+)*(?:[:.]|\s+\p{Lu})/iu;
/** How many captions or notes may stand between the two halves of a paragraph. */
const MAX_INTERRUPTION_COUNT = 3;

function startsListItem(line: PageLine, previous: PageLine): boolean {
  const text = removeBold(line.text);
  if (BULLET_PATTERN.test(text)) return true;
  // A wrapped line can also start with a number and a full stop.
  const followsItem = endsSentence(previous.text) || LIST_NUMBER_PATTERN.test(previous.text);
  return LIST_NUMBER_PATTERN.test(text) && (followsItem || line.indent < previous.indent);
}

function continuesParagraph(line: PageLine, previous: PageLine): boolean {
  if (line.isMonospace && previous.isMonospace) return line.relativeY > previous.relativeY;
  const followsBoldLine = isEntirelyBold(previous.text) && /^\p{Lu}/u.test(line.text);
  return (
    !line.startsParagraph &&
    !followsBoldLine &&
    !line.text.includes('\t') &&
    !startsListItem(line, previous)
  );
}

function isHeading(lines: Paragraph['lines']): boolean {
  const text = removeBold(lines.map((line) => line.text).join(' '));
  if (text.length > MAX_HEADING_LENGTH || !/\p{L}{2}/u.test(text)) return false;
  const { fontScale } = lines[0];
  if (fontScale >= MIN_HEADING_FONT_SCALE) return true;
  const isBold = lines.every((line) => isEntirelyBold(line.text));
  return isBold && fontScale >= 0.9 && !/[.,;]$/.test(text) && !CAPTION_PATTERN.test(text);
}

function classifyLines(lines: Paragraph['lines'], page: DocumentPage): Paragraph['kind'] {
  const firstText = removeBold(lines[0].text);
  if (BULLET_PATTERN.test(firstText)) return 'listItem';
  if (!page.isSlide && isHeading(lines)) return 'heading';
  if (lines.every((line) => line.isMonospace)) return 'code';
  if (firstText.includes('\t')) return 'tableRow';
  return LIST_NUMBER_PATTERN.test(firstText) ? 'listItem' : 'text';
}

function splitPage(page: DocumentPage): Paragraph[] {
  const groups: Paragraph['lines'][] = [];
  for (const pageLine of page.lines) {
    const line = { ...pageLine, pageNumber: page.pageNumber };
    const group = groups.at(-1);
    const previous = group?.at(-1);
    const isContinuation =
      group &&
      previous &&
      (page.isSlide ? continuesSlideParagraph(line, group) : continuesParagraph(line, previous));
    if (isContinuation) group.push(line);
    else groups.push([line]);
  }
  return groups.map((lines) => ({
    kind: classifyLines(lines, page),
    isOnSlide: page.isSlide,
    lines,
  }));
}

function isProse({ kind, isOnSlide }: Paragraph): boolean {
  return !isOnSlide && (kind === 'text' || kind === 'listItem');
}

/** Reads only the start, because it is called again each time the paragraph grows. */
function isCaption({ lines: [firstLine, secondLine] }: Paragraph): boolean {
  return CAPTION_PATTERN.test(removeBold(`${firstLine.text} ${secondLine?.text ?? ''}`));
}

/** Finds the paragraph that a column or page break cut off before `paragraph`. */
function findFirstHalf(paragraph: Paragraph, preceding: Paragraph[]): Paragraph | undefined {
  const [firstLine] = paragraph.lines;
  if (!isProse(paragraph) || paragraph.kind !== 'text') return undefined;
  if (isCaption(paragraph)) return undefined;
  const candidate = preceding
    .slice(-MAX_INTERRUPTION_COUNT - 1)
    .findLast((item) => item.lines[0].fontScale >= firstLine.fontScale && !isCaption(item));
  const lastLine = candidate?.lines.at(-1);
  if (!candidate || !lastLine || !isProse(candidate) || endsSentence(lastLine.text)) {
    return undefined;
  }
  const followsBreak =
    lastLine.pageNumber !== firstLine.pageNumber || firstLine.relativeY < lastLine.relativeY;
  const startsInLowerCase = /^\p{Ll}/u.test(removeBold(firstLine.text));
  return startsInLowerCase || (followsBreak && candidate.lines.length > 1) ? candidate : undefined;
}

/** Groups lines into classified paragraphs, which may span columns and pages. */
export function groupIntoParagraphs(pages: DocumentPage[]): Paragraph[] {
  const fragments = pages.flatMap((page) =>
    page.isSlide ? arrangeSlide(splitPage(page)) : splitPage(page),
  );
  const paragraphs: Paragraph[] = [];
  for (const fragment of fragments) {
    const firstHalf = findFirstHalf(fragment, paragraphs);
    if (firstHalf) firstHalf.lines.push(...fragment.lines);
    else paragraphs.push(fragment);
  }
  return paragraphs;
}
