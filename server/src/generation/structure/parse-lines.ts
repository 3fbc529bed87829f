import { countWords } from '../text/words';
import { markCodeLines } from './code-lines';
import { createBlock } from './create-block';
import { removeMarkup } from './inline-markup';
import { parseLabelledLine } from './labelled-line';
import { joinPassages, slicePassage } from './split-sentences';
import type { Block, Passage } from './types';

const HEADING_MARKER =
  /^(?:\s{0,16}(?:[-*]|\d{1,2}\.) (?=##))?(#{1,6})(?:\s+|(?<=##)(?=\p{L}))(?:\d+(?:\.\d+)*\.?\s+)?/u;
const ITEM_MARKER =
  /^\s*(?:[-*+–:]\s+|-(?=\p{Lu}\p{Ll})|[•◦▪●○■➢►・]\s*|(\d{1,2}|[a-z]|[A-E](?=\)))[.)]\s+)/u;
const QUOTE_MARKER = /^\uFEFF?(?:>\s?)*/;
const HEADING_UNDERLINE = /^(?:-{3,}|={3,})$/;
/** Front matter, an HTML comment or a displayed formula. */
const HIDDEN_SPAN =
  /^\uFEFF?---\r?\n(?=(?:#.*\r?\n)*[\w-]+:)[^]{0,2000}?\n---|<!--[^]{0,2000}?-->|(?<=^|\n)\$\$[^]{0,2000}?\$\$/g;
const BOLD_LINE = /^\*\*[^*]+\*\*$/;
const FINAL_PUNCTUATION = /[.!?:;。！？]["”’)]?$/;

/** Below every Markdown level. */
export const PLAIN_HEADING_LEVEL = 7;
const MAX_PLAIN_HEADING_LENGTH = 80;
const MIN_WRAPPED_LINE_LENGTH = 45;

function splitLines(text: string): Passage[] {
  const visibleText = text.replace(HIDDEN_SPAN, (span) => span.replace(/./g, ' '));
  const lines = [...visibleText.matchAll(/^.*(?:\r?\n|$)/gm)];
  const isCode = markCodeLines(lines.map(([line]) => line));
  return lines.map(({ 0: line, index }, lineIndex) => {
    const markerLength = QUOTE_MARKER.exec(line)?.[0].length ?? 0;
    const offset = index + markerLength;
    const excerpt = isCode[lineIndex] ? '' : text.slice(offset, index + line.trimEnd().length);
    return { offset, excerpt };
  });
}

function isBlank(line: Passage | undefined): boolean {
  return !/[\p{L}\p{N}]/u.test(line?.excerpt ?? '');
}

function splitCells(line: string): string[] {
  if (line.trimStart().startsWith('|'))
    return line
      .trim()
      .replace(/^\||\|$/g, '')
      .split(/(?<!\\)\|/);
  return /[^\s:–-]\t(?!\s*[–-] )/.test(line) ? line.split('\t') : [];
}

function isTitleCase(text: string): boolean {
  return /\p{Lu}/u.test(text) && !/(?:^|\s)\p{Ll}{5,}/u.test(text);
}

/** Whether an unmarked line that follows a blank line is a heading. */
function isPlainHeading(text: string, nextText: string): boolean {
  if (text.length > MAX_PLAIN_HEADING_LENGTH || FINAL_PUNCTUATION.test(text)) return false;
  const introducesText = ITEM_MARKER.test(nextText) || nextText.length > MAX_PLAIN_HEADING_LENGTH;
  if (parseLabelledLine(text)) return isTitleCase(text) && nextText.length > 200;
  return isTitleCase(text) || countWords(text) <= (introducesText ? 7 : 3);
}

function getMarkerKind(ordinal: string | undefined): Block['marker'] {
  if (ordinal === undefined) return null;
  return /\d/.test(ordinal) ? 'number' : 'letter';
}

function measureIndentation({ excerpt }: Passage): number {
  return excerpt.slice(0, excerpt.search(/\S/)).replaceAll('\t', '    ').length;
}

function parseMarkedLine(line: Passage, nextLine: string): Block | null {
  const headingMarker = HEADING_MARKER.exec(line.excerpt);
  if (headingMarker) {
    const level = headingMarker[1]?.length ?? 1;
    return createBlock('heading', slicePassage(line, headingMarker[0].length), { level });
  }
  const itemMarker = ITEM_MARKER.exec(line.excerpt);
  if (itemMarker) {
    return createBlock('item', slicePassage(line, itemMarker[0].length), {
      level: measureIndentation(line),
      marker: getMarkerKind(itemMarker[1]),
    });
  }
  const cells = splitCells(line.excerpt).map(removeMarkup);
  if (cells.length > 1) return createBlock('row', slicePassage(line, 0), { cells });
  return HEADING_UNDERLINE.test(nextLine)
    ? createBlock('heading', slicePassage(line, 0), { level: nextLine.startsWith('=') ? 1 : 2 })
    : null;
}

/** Whether `text` is the rest of a sentence that was wrapped at the end of `block`. */
function isContinuation(block: Block, text: string): boolean {
  if (block.kind === 'heading' || block.kind === 'row') return false;
  if (block.excerpt.length < MIN_WRAPPED_LINE_LENGTH || parseLabelledLine(text)) return false;
  const ending = block.excerpt.slice(-20);
  if (FINAL_PUNCTUATION.test(ending)) return false;
  return /^[^\p{Lu}]/u.test(text) || /(?:,|\s\p{Ll}{1,4})$/u.test(ending) || /[.,] /.test(text);
}

/** On a slide with wide line spacing, a blank line may separate the two parts of a sentence. */
function isDetachedContinuation(block: Block, text: string): boolean {
  return /^\p{Lu}/u.test(block.text) && /^\p{Ll}+[ .,]/u.test(text) && isContinuation(block, text);
}

/** Parses Markdown or plain text into a flat list of blocks. Code and metadata are left out. */
export function parseLines(text: string): Block[] {
  const lines = splitLines(text);
  const blocks: Block[] = [];
  for (const [index, line] of lines.entries()) {
    if (isBlank(line)) continue;
    const isAfterBlankLine = isBlank(lines[index - 1]);
    const nextLine = lines[index + 1]?.excerpt ?? '';
    const markedBlock = parseMarkedLine(line, nextLine);
    const block: Block =
      markedBlock ??
      createBlock('paragraph', slicePassage(line, 0), { level: measureIndentation(line) });
    const lastBlock = isAfterBlankLine && isBlank(lines[index - 2]) ? undefined : blocks.at(-1);
    const continuesBlock = isAfterBlankLine ? isDetachedContinuation : isContinuation;
    if (!markedBlock && lastBlock && continuesBlock(lastBlock, block.text)) {
      lastBlock.excerpt = joinPassages(text, lastBlock, block).excerpt;
      lastBlock.text += ` ${block.text}`;
      continue;
    }
    const nextText = nextLine || (lines[index + 2]?.excerpt ?? '');
    const isWrapped = isContinuation(block, nextLine) && nextLine !== '';
    const isSetApart = isAfterBlankLine || BOLD_LINE.test(line.excerpt);
    if (!markedBlock && isSetApart && !isWrapped && isPlainHeading(block.text, nextText)) {
      Object.assign(block, { kind: 'heading', level: PLAIN_HEADING_LEVEL });
    }
    if (block.text !== '') blocks.push(block);
  }
  return blocks;
}
