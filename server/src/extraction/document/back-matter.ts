import { calculateShare } from '../statistics';
import { getPlainText } from './line-text';
import type { Paragraph } from './types';

const REFERENCES_HEADING_PATTERN =
  /^(?:[\d.]+\s)?(?:references|bibliography|works cited|literature cited|further reading)$/i;
const CREDITS_HEADING_PATTERN =
  /^(?:acknowledge?ments?\b.*|authors?['’]?s? (?:details|contributions)|competing interests|conflicts? of interest|about the authors?|(?:copyright|printing) (?:details|history))$/i;
const COPYRIGHT_PATTERN = /^(?:copyright\s)?(?:©|\(c\)\s\d{4})|all rights reserved\.?$|^ISBN\b/i;
const CITATION_PATTERN = /\b(?:1[89]|20)\d\d\b|https?:/;
const MIN_CITATION_LINE_SHARE = 0.15;

function splitIntoSections(paragraphs: Paragraph[]): Paragraph[][] {
  const sections: Paragraph[][] = [];
  for (const paragraph of paragraphs) {
    const section = sections.at(-1);
    if (section && paragraph.kind !== 'heading') section.push(paragraph);
    else sections.push([paragraph]);
  }
  return sections;
}

function isBackMatter([heading, ...body]: Paragraph[]): boolean {
  if (heading?.kind !== 'heading') return false;
  const title = getPlainText(heading);
  // "References" is also a topic in programming courses, so the section must hold citations.
  const citationShare = calculateShare(
    body.flatMap((paragraph) => paragraph.lines),
    (line) => CITATION_PATTERN.test(line.text),
  );
  return (
    CREDITS_HEADING_PATTERN.test(title) ||
    (REFERENCES_HEADING_PATTERN.test(title) && citationShare >= MIN_CITATION_LINE_SHARE)
  );
}

/** Removes reference lists, credits and copyright notices. */
export function removeBackMatter(paragraphs: Paragraph[]): Paragraph[] {
  return splitIntoSections(paragraphs)
    .filter((section) => !isBackMatter(section))
    .flat()
    .filter((paragraph) => !COPYRIGHT_PATTERN.test(getPlainText(paragraph)));
}
