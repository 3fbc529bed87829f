import { removeBold } from './line-text';
import type { Paragraph } from './types';

interface ListLevel {
  marker: 'number' | 'letter' | 'bullet';
  indent: number;
  pageNumber: number;
}

// In multiples of the body font size.
const MIN_NESTING_INDENT = 0.7;
const MAX_NESTING_INDENT = 6;

function getListLevel({ lines: [{ text, indent, pageNumber }] }: Paragraph): ListLevel {
  const label = /^\(?(\w+)[.)]/.exec(removeBold(text))?.[1];
  if (label === undefined) return { marker: 'bullet', indent, pageNumber };
  return { marker: /\d/.test(label) ? 'number' : 'letter', indent, pageNumber };
}

export function isIndentedUnder(line: { indent: number }, parent: { indent: number }): boolean {
  const extraIndent = line.indent - parent.indent;
  return extraIndent >= MIN_NESTING_INDENT && extraIndent <= MAX_NESTING_INDENT;
}

function isNestedUnder(item: ListLevel, parent: ListLevel): boolean {
  if (item.marker === 'letter' && parent.marker === 'number') return true;
  // Margins differ between pages and columns, so indents are comparable only within one.
  return (
    item.pageNumber === parent.pageNumber &&
    item.marker !== 'letter' &&
    isIndentedUnder(item, parent)
  );
}

/** Returns the nesting depth of each paragraph, which is 0 for all but nested list items. */
export function measureListDepths(paragraphs: Paragraph[]): number[] {
  let openLevels: ListLevel[] = [];
  return paragraphs.map((paragraph) => {
    if (paragraph.kind !== 'listItem') {
      openLevels = [];
      return 0;
    }
    const item = getListLevel(paragraph);
    const depth = openLevels.findLastIndex((parent) => isNestedUnder(item, parent)) + 1;
    openLevels = [...openLevels.slice(0, depth), item];
    return depth;
  });
}
