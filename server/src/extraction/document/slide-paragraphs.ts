import {
  BULLET_PATTERN,
  endsSentence,
  getPlainText,
  isEntirelyBold,
  LIST_NUMBER_PATTERN,
  removeBold,
} from './line-text';
import { isIndentedUnder } from './list-depths';
import type { PageLine, Paragraph } from './types';

const MAX_TITLE_LENGTH = 140;
const MAX_TITLE_Y = 0.35;
const MAX_SECTION_SLIDE_PARAGRAPH_COUNT = 3;
/** As a share of the slide's height. */
const MAX_LINE_DISTANCE = 0.11;
const MAX_PARAGRAPH_DISTANCE = 0.2;
/** In multiples of the body font size. */
const MAX_HANGING_INDENT = 2.5;
const MAX_MISALIGNMENT = 0.4;
/** A header may be centred above its list. */
const MAX_HEADER_OFFSET = 10;
const MAX_LABEL_WORD_COUNT = 4;

/** A comma, a hyphen or a short word such as a preposition. */
const OPEN_ENDING_PATTERN = /(?:[,&/(-]|\s\p{Ll}{1,3}|\s(?:with|from|that))$/u;

function isShortLabel(text: string): boolean {
  return text.split(' ').length <= MAX_LABEL_WORD_COUNT;
}

function hasListMarker({ text }: PageLine): boolean {
  return BULLET_PATTERN.test(removeBold(text)) || LIST_NUMBER_PATTERN.test(removeBold(text));
}

/** Whether `line` is the wrapped rest of `lines`. Slides often end a point without punctuation. */
export function continuesSlideParagraph(line: PageLine, lines: Paragraph['lines']): boolean {
  const [first] = lines;
  const previous = lines.at(-1) ?? first;
  const distance = line.relativeY - previous.relativeY;
  if (line.isMonospace && previous.isMonospace) return distance > 0;
  if (hasListMarker(line) || line.text.includes('\t')) return false;

  const isUnfinished =
    OPEN_ENDING_PATTERN.test(removeBold(previous.text)) || !/^\p{Lu}/u.test(removeBold(line.text));
  const extraIndent = line.indent - first.indent;
  if (hasListMarker(first) && extraIndent > 0 && extraIndent <= MAX_HANGING_INDENT) {
    const isNextLine =
      distance > 0 && distance < MAX_LINE_DISTANCE && line.fontScale === previous.fontScale;
    return !line.startsParagraph || (isNextLine && isUnfinished && !endsSentence(previous.text));
  }
  const isDisplayText =
    line.fontScale > 1.1 || (isEntirelyBold(previous.text) && isEntirelyBold(line.text));
  const continuesProse = lines.length > 1 || /[.!?]$/.test(previous.text);
  // The lines of a label are centred, and those of a list are aligned.
  const isCentredLabel =
    line.indent !== previous.indent && [previous.text, line.text].every(isShortLabel);
  return (
    !line.startsParagraph && (isUnfinished || isDisplayText || continuesProse || isCentredLabel)
  );
}

/** The title is the largest text near the top, or anywhere on a slide that opens a section. */
function findTitle(paragraphs: Paragraph[]): Paragraph | undefined {
  const textParagraphs = paragraphs.filter((paragraph) =>
    /\p{L}{2}/u.test(getPlainText(paragraph)),
  );
  const isSectionSlide = textParagraphs.length <= MAX_SECTION_SLIDE_PARAGRAPH_COUNT;
  const sortBySize = (items: Paragraph[]): Paragraph[] =>
    items.toSorted(
      ({ lines: [first] }, { lines: [second] }) =>
        second.fontScale - first.fontScale || first.relativeY - second.relativeY,
    );
  const [title] = [
    ...sortBySize(textParagraphs.filter(({ lines }) => lines[0].relativeY < MAX_TITLE_Y)),
    ...sortBySize(isSectionSlide ? textParagraphs : []),
  ];
  if (!title || getPlainText(title).length > MAX_TITLE_LENGTH) return undefined;
  const [{ fontScale, text }] = title.lines;
  const isProminent =
    fontScale > 1 ||
    (fontScale >= 0.9 &&
      paragraphs.every((other) => other === title || other.lines[0].fontScale < fontScale));
  return isProminent && !BULLET_PATTERN.test(removeBold(text)) ? title : undefined;
}

/** Whether `paragraph` stands closely below `previous`, aligned with it or indented. */
function followsInColumn(
  paragraph: Paragraph | undefined,
  previous: Paragraph | undefined,
): boolean {
  if (!paragraph || !previous) return false;
  const [line] = paragraph.lines;
  const distance = line.relativeY - (previous.lines.at(-1) ?? line).relativeY;
  const isUnderHeader = paragraph.kind === 'listItem' && previous.kind === 'text';
  const isAligned =
    Math.abs(line.indent - previous.lines[0].indent) <=
    (isUnderHeader ? MAX_HEADER_OFFSET : MAX_MISALIGNMENT);
  return (
    distance > 0 &&
    distance < MAX_PARAGRAPH_DISTANCE &&
    (isAligned || isIndentedUnder(line, previous.lines[0]))
  );
}

/** A few words that belong to no column of text label a picture. */
function isPictureLabel(paragraph: Paragraph, index: number, paragraphs: Paragraph[]): boolean {
  return (
    paragraph.kind === 'text' &&
    isShortLabel(getPlainText(paragraph)) &&
    !followsInColumn(paragraph, paragraphs[index - 1]) &&
    !followsInColumn(paragraphs[index + 1], paragraph)
  );
}

/** Where bullets are drawn as shapes, only the indent shows that a paragraph is a list item. */
function markIndentedItems(paragraphs: Paragraph[]): Paragraph[] {
  let column: Paragraph[] = [];
  return paragraphs.map((paragraph) => {
    const [line] = paragraph.lines;
    const lastY = column.at(-1)?.lines.at(-1)?.relativeY ?? 0;
    if (line.relativeY <= lastY || line.relativeY - lastY > MAX_PARAGRAPH_DISTANCE) column = [];
    const isItem =
      paragraph.kind === 'text' && column.some(({ lines }) => isIndentedUnder(line, lines[0]));
    column.push(paragraph);
    return isItem ? { ...paragraph, kind: 'listItem' } : paragraph;
  });
}

/** Orders a slide as its title, its outline, and one copy of each label of its pictures. */
export function arrangeSlide(paragraphs: Paragraph[]): Paragraph[] {
  const title = findTitle(paragraphs);
  const texts = paragraphs.map(getPlainText);
  const body = paragraphs.filter(
    (paragraph, index) =>
      paragraph !== title &&
      texts[index] !== texts[index - 1] &&
      (paragraph.kind !== 'text' || texts.indexOf(getPlainText(paragraph)) === index),
  );
  const labels = new Set(body.filter(isPictureLabel));
  return [
    ...(title ? [{ ...title, kind: 'heading' as const }] : []),
    ...markIndentedItems(body.filter((paragraph) => !labels.has(paragraph))),
    ...labels,
  ];
}
