import { BULLET_PATTERN } from '../document/line-text';
import { findWeightedMode } from '../statistics';

/** A span of text in one font. Coordinates are points from the top left corner of the page. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  fontId: string;
  isBold: boolean;
  isMonospace: boolean;
}

/** The runs of one printed line within one column. `text` is formatted as `PageLine.text`. */
export type TextRow = Omit<TextRun, 'fontId' | 'isBold'>;

// Gaps are in multiples of the font size.
const MIN_WORD_GAP = 0.15;
const MIN_GUTTER = 1.2;
const MIN_CELL_GAP = 2;
const MIN_COLUMN_TEXT_LENGTH = 28;
const MAX_SCRIPT_SCALE = 0.85;
const LABEL_PATTERN = /^(?:\(?(?:\d+(?:\.\d+)*|[a-z])[.)]?)$/i;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const COMBINING_ACCENTS = new Map([
  ['´', '\u0301'],
  ['ˆ', '\u0302'],
  ['˜', '\u0303'],
  ['¨', '\u0308'],
  ['¸', '\u0327'],
]);

function continuesRow(previous: TextRun, run: TextRun): boolean {
  const fontSize = Math.max(previous.fontSize, run.fontSize);
  const gap = (run.left - previous.right) / fontSize;
  const isOnSameLine = Math.abs(run.baseline - previous.baseline) < fontSize * 0.6;
  const crossesGutter =
    gap > MIN_GUTTER && Math.min(previous.text.length, run.text.length) >= MIN_COLUMN_TEXT_LENGTH;
  return isOnSameLine && gap > -1 && !crossesGutter;
}

/** Some producers draw text twice, slightly shifted, for a shadow or a bold effect. */
function isOverprint(previous: TextRun, run: TextRun): boolean {
  const distance = Math.hypot(run.left - previous.left, run.baseline - previous.baseline);
  return run.text === previous.text && distance < run.fontSize * 0.15;
}

function getSeparator(previous: TextRun, run: TextRun): string {
  const gap = (run.left - previous.right) / Math.max(previous.fontSize, run.fontSize);
  const followsMarker =
    LABEL_PATTERN.test(previous.text) || previous.text.replace(BULLET_PATTERN, '') === '';
  if (gap > MIN_CELL_GAP && !followsMarker && !run.isMonospace) return '\t';
  return gap > MIN_WORD_GAP ? ' ' : '';
}

/** Keeps an exponent apart from its base: 10 with a raised 3 must not read as 103. */
function formatRunText(run: TextRun, mainRun: TextRun): string {
  const isSuperscript =
    run.fontSize < mainRun.fontSize * MAX_SCRIPT_SCALE &&
    mainRun.baseline - run.baseline > mainRun.fontSize * 0.2;
  if (!isSuperscript) return run.text;
  return run.text
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)))
    .replace(/[-−]/g, '⁻');
}

/** TeX draws an accent as a character of its own, before its letter. */
function combineAccents(text: string): string {
  return text.replace(/([´˜ˆ¨¸])([aeiouncı])/giu, (_, accent: string, letter: string) =>
    `${letter.replace('ı', 'i')}${COMBINING_ACCENTS.get(accent) ?? ''}`.normalize('NFC'),
  );
}

function createRow(runs: [TextRun, ...TextRun[]]): TextRow {
  const mainRun = findWeightedMode(runs.map((run) => [run, run.text.length])) ?? runs[0];
  const spans = runs.map((run, index) => {
    const previous = runs[index - 1];
    const text = formatRunText(run, mainRun);
    const isBold = run.isBold && !(index === 0 && BULLET_PATTERN.test(`${text} `));
    return (previous ? getSeparator(previous, run) : '') + (isBold ? `**${text}**` : text);
  });
  return {
    text: combineAccents(spans.join('').replace(/\*\*( ?)\*\*/g, '$1')),
    left: runs[0].left,
    right: runs.reduce((right, run) => Math.max(right, run.right), runs[0].right),
    baseline: mainRun.baseline,
    fontSize: mainRun.fontSize,
    isMonospace: runs.every((run) => run.isMonospace),
  };
}

/** Joins runs, given in the order in which the page draws them, into rows. */
export function groupRunsIntoRows(runs: TextRun[]): TextRow[] {
  const groups: [TextRun, ...TextRun[]][] = [];
  for (const run of runs) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (previous && isOverprint(previous, run)) continue;
    if (group && previous && continuesRow(previous, run)) group.push(run);
    else groups.push([run]);
  }
  return groups.map(createRow);
}
