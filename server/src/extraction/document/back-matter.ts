import { calculateShare } from '../statistics';
import { getPlainText } from './line-text';
import type { Paragraph } from './types';

const REFERENCES_HEADING_PATTERN =
  /^(?:[\d.]+\s)?(?:references|bibliography|works cited|literature cited|further reading)$/i;
const CREDITS_HEADING_PATTERN =
  /^(?:acknowledge?ments?(?: (?:and|&|\/) \w+)?|authors?['’]?s? (?:details|contributions)|competing interests|conflicts? of interest|about the authors?|(?:copyright|printing) (?:details|history))$/i;
const COPYRIGHT_PATTERN = /^(?:copyright\s)?(?:©|\(c\)\s\d{4})|all rights reserved\.?$|^ISBN\b/i;
const CITATION_PATTERN = /\b(?:1[89]|20)\d\d\b|https?:/;
const MIN_CITATION_LINE_SHARE = 0.15;
/** Bounds the loss where the heading that ends the credits was not recognised. */
const MAX_CREDITS_LINE_COUNT = 40;

/** These titles are often set in a font that nothing marks as a heading. */
function startsSection(paragraph: Paragraph): boolean {
  const text = getPlainText(paragraph);
  return (
    paragraph.kind === 'heading' ||
    REFERENCES_HEADING_PATTERN.test(text) ||
    CREDITS_HEADING_PATTERN.test(text)
  );
}

function splitIntoSections(paragraphs: Paragraph[]): Paragraph[][] {
  const sections: Paragraph[][] = [];
  for (const paragraph of paragraphs) {
    const section = sections.at(-1);
    if (section && !startsSection(paragraph)) section.push(paragraph);
    else sections.push([paragraph]);
  }
  return sections;
}

function isBackMatter([heading, ...body]: Paragraph[]): boolean {
  const title = heading ? getPlainText(heading) : '';
  const lines = body.flatMap((paragraph) => paragraph.lines);
  if (CREDITS_HEADING_PATTERN.test(title)) return lines.length <= MAX_CREDITS_LINE_COUNT;
  // "References" is also a topic in programming courses, so the section must hold citations.
  return (
    REFERENCES_HEADING_PATTERN.test(title) &&
    calculateShare(lines, (line) => CITATION_PATTERN.test(line.text)) >= MIN_CITATION_LINE_SHARE
  );
}

/** Removes reference lists, credits and copyright notices. */
export function removeBackMatter(paragraphs: Paragraph[]): Paragraph[] {
  return splitIntoSections(paragraphs)
    .filter((section) => !isBackMatter(section))
    .flat()
    .filter((paragraph) => !COPYRIGHT_PATTERN.test(getPlainText(paragraph)));
}
