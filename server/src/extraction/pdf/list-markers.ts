import type { TextRun } from './text-rows';

/** What the bullets of symbol fonts decode to when a PDF has no Unicode table for them. */
const BULLET_GLYPH_PATTERN = /^(?:[\p{Cc}\p{So}§¨ØÜü⋆∗Ilnopquv])$/u;
/** In multiples of the font size. */
const MIN_MARKER_GAP = 0.2;

function isOnSameLine(first: TextRun, second: TextRun): boolean {
  return Math.abs(first.baseline - second.baseline) < Math.max(first.fontSize, second.fontSize) / 2;
}

/** Whether `run` starts a line, in another font than the words after it. */
function isMarker(run: TextRun, previous: TextRun | undefined, next: TextRun | undefined): boolean {
  return (
    next !== undefined &&
    next.fontId !== run.fontId &&
    isOnSameLine(run, next) &&
    !(previous && previous.left < run.left && isOnSameLine(previous, run)) &&
    next.left - run.right > next.fontSize * MIN_MARKER_GAP &&
    /^["“(]?[\p{L}\d]/u.test(next.text)
  );
}

function restoreMarker(run: TextRun, next: TextRun): string {
  const isSmall = run.fontSize < next.fontSize * 0.8;
  // A raised digit is the mark of a footnote. A level one is a number drawn on a disc.
  const isLevel = next.baseline - run.baseline < next.fontSize * 0.25;
  if (/^\d$/.test(run.text) && isSmall && isLevel) return `${run.text}.`;
  // A line of prose may start with a variable in italics: "n is the count".
  const isVariable = /^[a-z]/i.test(run.text) && /^\p{Ll}/u.test(next.text);
  return BULLET_GLYPH_PATTERN.test(run.text) && !isVariable ? '•' : run.text;
}

/** Rewrites the list markers of a slide as "•" or "1.". */
export function restoreListMarkers(runs: TextRun[]): TextRun[] {
  return runs.map((run, index) => {
    const next = runs[index + 1];
    return next && isMarker(run, runs[index - 1], next)
      ? { ...run, text: restoreMarker(run, next) }
      : run;
  });
}
