import type { ExtractedText, TextSegment } from '../../generation/types';
import { collectVocabulary, resolveLineEnd } from './hyphenation';
import { BULLET_PATTERN, LIST_NUMBER_PATTERN, removeBold } from './line-text';
import { measureListDepths } from './list-depths';
import type { Paragraph } from './types';

/** Markdown that comes from one printed line. */
interface Span {
  text: string;
  pageNumber: number;
}

const MAX_HEADING_LEVEL = 4;
/** In multiples of the font size. */
const MONOSPACE_CHARACTER_WIDTH = 0.6;
const MAX_CODE_INDENT = 40;

function joinWrappedLines(paragraph: Paragraph, vocabulary: Set<string>): Span[] {
  return paragraph.lines.map(({ text, pageNumber }, index) => {
    const nextLine = paragraph.lines[index + 1];
    if (!nextLine) return { text, pageNumber };
    return { text: resolveLineEnd(text, nextLine.text, vocabulary), pageNumber };
  });
}

/** Merges the spans of each page, so that bold text that wraps becomes one bold span. */
function mergeSpansByPage(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const span of spans) {
    const previous = merged.at(-1);
    if (previous?.pageNumber === span.pageNumber) previous.text += span.text;
    else merged.push({ ...span });
  }
  return merged.map((span) => ({ ...span, text: span.text.replace(/\*\*( ?)\*\*/g, '$1') }));
}

/** Ranks headings by font size. All slide titles share one level. */
function measureHeadingLevels(paragraphs: Paragraph[]): number[] {
  const fontScales = new Set(
    paragraphs.filter(({ kind }) => kind === 'heading').map(({ lines }) => lines[0].fontScale),
  );
  return paragraphs.map(({ isOnSlide, lines }) => {
    const largerCount = [...fontScales].filter((scale) => scale > lines[0].fontScale).length;
    return isOnSlide ? 1 : Math.min(largerCount + 1, MAX_HEADING_LEVEL);
  });
}

function isSameTable(first: Paragraph | undefined, second: Paragraph | undefined): boolean {
  return (
    first?.kind === 'tableRow' &&
    second?.kind === 'tableRow' &&
    first.lines[0].text.split('\t').length === second.lines[0].text.split('\t').length
  );
}

function formatTableRow(text: string, isHeader: boolean): string {
  const cells = text.split('\t').map((cell) => cell.replaceAll('|', '\\|'));
  const row = `| ${cells.join(' | ')} |`;
  return isHeader ? `${row}\n|${' --- |'.repeat(cells.length)}` : row;
}

function formatCode({ lines }: Paragraph): string {
  const codeLines = lines.map(({ text, indent, fontScale }) => {
    const spaceCount = (indent - lines[0].indent) / (MONOSPACE_CHARACTER_WIDTH * fontScale);
    const indentation = ' '.repeat(Math.min(Math.max(Math.round(spaceCount), 0), MAX_CODE_INDENT));
    return indentation + removeBold(text);
  });
  return ['```', ...codeLines, '```'].join('\n');
}

function formatListItem(text: string): string {
  // A marker inside the bold span would not be read as a marker.
  const item = text.replace(/^\*\*(\(?\w{1,2}[.)] |[^\p{L}\d\s"“(] )/u, '$1**');
  return LIST_NUMBER_PATTERN.test(item) ? item : `- ${item.replace(BULLET_PATTERN, '')}`;
}

function getSeparator(previous: Paragraph | undefined, paragraph: Paragraph): string {
  if (!previous) return '';
  const isSameList = previous.kind === 'listItem' && paragraph.kind === 'listItem';
  return isSameList || isSameTable(previous, paragraph) ? '\n' : '\n\n';
}

/** Writes paragraphs as Markdown, with a segment wherever the page changes. */
export function writeMarkdown(paragraphs: Paragraph[]): ExtractedText {
  const vocabulary = collectVocabulary(paragraphs);
  const listDepths = measureListDepths(paragraphs);
  const headingLevels = measureHeadingLevels(paragraphs);

  function formatStart(paragraph: Paragraph, index: number, text: string): string {
    const continuesTable = isSameTable(paragraphs[index - 1], paragraph);
    if (continuesTable || isSameTable(paragraph, paragraphs[index + 1])) {
      return formatTableRow(text, !continuesTable);
    }
    switch (paragraph.kind) {
      case 'heading':
        return `${'#'.repeat(headingLevels[index] ?? 1)} ${removeBold(text)}`;
      case 'listItem':
        return '  '.repeat(listDepths[index] ?? 0) + formatListItem(text);
      case 'code':
        return formatCode(paragraph);
      default:
        return text;
    }
  }

  let text = '';
  const segments: TextSegment[] = [];
  paragraphs.forEach((paragraph, index) => {
    text += getSeparator(paragraphs[index - 1], paragraph);
    mergeSpansByPage(joinWrappedLines(paragraph, vocabulary)).forEach((span, spanIndex) => {
      if (segments.at(-1)?.pageNumber !== span.pageNumber) {
        segments.push({ offset: text.length, pageNumber: span.pageNumber, seconds: null });
      }
      const spanText = spanIndex === 0 ? formatStart(paragraph, index, span.text) : span.text;
      text += spanText.replaceAll('\t', ' ');
    });
  });
  return { text, segments };
}
