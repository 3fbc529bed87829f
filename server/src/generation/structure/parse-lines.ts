import { countWords } from '../text/words';
import { createBlock } from './create-block';
import { removeMarkup } from './inline-markup';
import { parseLabelledLine } from './labelled-line';
import { joinPassages, slicePassage } from './split-sentences';
import type { Block, Passage } from './types';

const HEADING_MARKER = /^(#{1,6})\s+(?:\d+(?:\.\d+)*\.?\s+)?/;
const ITEM_MARKER = /^(\s*)(?:[-*+–]\s+|[•◦▪●・]\s*|(\d{1,2}|[a-z]|[A-E](?=\)))[.)]\s+)/;
const QUOTE_MARKER = /^\uFEFF?(?:>\s?)*/;
const HEADING_UNDERLINE = /^(?:-{3,}|={3,})$/;
const CODE_FENCE = /^\s*(?:```|~~~)/;
const FINAL_PUNCTUATION = /[.!?:;。！？]["”’)]?$/;

/** Below every Markdown level. */
const PLAIN_HEADING_LEVEL = 7;
const MAX_PLAIN_HEADING_LENGTH = 80;
const MIN_WRAPPED_LINE_LENGTH = 45;

function splitLines(text: string): Passage[] {
  let isCode = false;
  return [...text.matchAll(/^.*(?:\r?\n|$)/gm)].map(({ 0: line, index }) => {
    const isFence = CODE_FENCE.test(line);
    if (isFence) isCode = !isCode;
    const markerLength = QUOTE_MARKER.exec(line)?.[0].length ?? 0;
    const excerpt = isCode || isFence ? '' : line.slice(markerLength).trimEnd();
    return { offset: index + markerLength, excerpt };
  });
}

function splitCells(line: string): string[] {
  if (line.trimStart().startsWith('|'))
    return line
      .trim()
      .replace(/^\||\|$/g, '')
      .split('|');
  return /\S\t/.test(line) ? line.split('\t') : [];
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

function parseMarkedLine(line: Passage, nextLine: string): Block | null {
  const headingMarker = HEADING_MARKER.exec(line.excerpt);
  if (headingMarker) {
    const level = headingMarker[1]?.length ?? 1;
    return createBlock('heading', slicePassage(line, headingMarker[0].length), { level });
  }
  const itemMarker = ITEM_MARKER.exec(line.excerpt);
  if (itemMarker) {
    return createBlock('item', slicePassage(line, itemMarker[0].length), {
      level: itemMarker[1]?.length ?? 0,
      marker: getMarkerKind(itemMarker[2]),
    });
  }
  const cells = splitCells(line.excerpt).map(removeMarkup);
  if (cells.length > 1) return createBlock('row', slicePassage(line, 0), { cells });
  return HEADING_UNDERLINE.test(nextLine)
    ? createBlock('heading', slicePassage(line, 0), { level: 2 })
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

/** Parses Markdown or plain text into a flat list of blocks. Code and rules are left out. */
export function parseLines(text: string): Block[] {
  const lines = splitLines(text);
  const blocks: Block[] = [];
  let openBlock: Block | null = null;
  for (const [index, line] of lines.entries()) {
    if (!/[\p{L}\p{N}]/u.test(line.excerpt)) {
      openBlock = null;
      continue;
    }
    const nextLine = lines[index + 1]?.excerpt ?? '';
    const markedBlock = parseMarkedLine(line, nextLine);
    const block: Block = markedBlock ?? createBlock('paragraph', slicePassage(line, 0));
    if (!markedBlock && openBlock && isContinuation(openBlock, block.text)) {
      openBlock.excerpt = joinPassages(text, openBlock, block).excerpt;
      openBlock.text += ` ${block.text}`;
      continue;
    }
    const nextText = nextLine || (lines[index + 2]?.excerpt ?? '');
    const isWrapped = isContinuation(block, nextLine) && nextLine !== '';
    if (!markedBlock && !openBlock && !isWrapped && isPlainHeading(block.text, nextText)) {
      Object.assign(block, { kind: 'heading', level: PLAIN_HEADING_LEVEL });
    }
    if (block.text !== '') blocks.push(block);
    openBlock = block;
  }
  return blocks;
}
