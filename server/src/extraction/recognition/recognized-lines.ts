import type { PageLine } from '../document/types';
import { calculateMedian } from '../statistics';
import type { RecognizedPage } from '../types';

/** A line as Tesseract reports it. Positions are in pixels, confidences from 0 to 100. */
export interface DetectedLine {
  words: { text: string; confidence: number }[];
  left: number;
  bottom: number;
  rowHeight: number;
  startsParagraph: boolean;
}

const MIN_LINE_CONFIDENCE = 50;
/** Below this share of confident words, the rest of the page is not trusted either. */
const MIN_ACCEPTED_WORD_SHARE = 0.5;
/** Row heights vary on a curved page, so only a clearly larger row counts as a heading. */
const MIN_HEADING_HEIGHT_RATIO = 1.35;
const MAX_HEADING_WORD_COUNT = 10;
/** Tesseract's readings of a bullet. */
const MISREAD_BULLET_PATTERN = /^(?:[e+]\s(?=\p{Lu})|[¢«»°®*=]{1,2}\s(?=[\p{Lu}\d].*\p{L}{4}))/u;

function getText(line: DetectedLine): string {
  return line.words.map((word) => word.text).join(' ');
}

function isConfident(line: DetectedLine): boolean {
  const { words } = line;
  const characterCount = words.reduce((total, word) => total + word.text.length, 0);
  const weightedTotal = words.reduce(
    (total, word) => total + word.confidence * word.text.length,
    0,
  );
  return (
    /[\p{L}\d]{2}/u.test(getText(line)) && weightedTotal >= MIN_LINE_CONFIDENCE * characterCount
  );
}

function countWords(lines: DetectedLine[]): number {
  return lines.reduce((total, line) => total + line.words.length, 0);
}

function getFontScale(line: DetectedLine, bodyRowHeight: number): number {
  const isHeading =
    line.rowHeight / bodyRowHeight >= MIN_HEADING_HEIGHT_RATIO &&
    line.words.length <= MAX_HEADING_WORD_COUNT &&
    /^[\p{Lu}\d].*[^.,;-]$/u.test(getText(line));
  return isHeading ? MIN_HEADING_HEIGHT_RATIO : 1;
}

/** Tesseract often runs a heading or a list entry into the line below it. */
function followsShortLine(line: DetectedLine, previous: DetectedLine): boolean {
  const text = getText(line);
  return /^\p{Lu}/u.test(text) && getText(previous).length < text.length / 2;
}

/** Keeps the lines that were read with confidence. A dropped line ends its paragraph. */
export function selectConfidentLines(lines: DetectedLine[], pageHeight: number): RecognizedPage {
  const acceptedLines = new Set(lines.filter(isConfident));
  const wordCount = countWords(lines);
  const acceptedWordCount = countWords([...acceptedLines]);
  if (acceptedWordCount < wordCount * MIN_ACCEPTED_WORD_SHARE) {
    return { lines: [], rejectedWordCount: wordCount };
  }

  const bodyRowHeight = calculateMedian([...acceptedLines].map((line) => line.rowHeight)) || 1;
  const pageLines = lines.flatMap((line, index): PageLine[] => {
    if (!acceptedLines.has(line)) return [];
    const previous = lines[index - 1];
    const fontScale = getFontScale(line, bodyRowHeight);
    const continuesPrevious =
      previous &&
      acceptedLines.has(previous) &&
      getFontScale(previous, bodyRowHeight) === fontScale;
    return [
      {
        text: getText(line).replace(MISREAD_BULLET_PATTERN, '• '),
        relativeY: line.bottom / pageHeight,
        fontScale,
        indent: line.left / bodyRowHeight,
        isMonospace: false,
        startsParagraph:
          line.startsParagraph || !continuesPrevious || followsShortLine(line, previous),
      },
    ];
  });
  return { lines: pageLines, rejectedWordCount: wordCount - acceptedWordCount };
}
