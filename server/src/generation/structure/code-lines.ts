const CODE_FENCE = /^\s*(?:```|~~~)/;
const PLAIN_FENCE = /^\s*(?:```|~~~)\s*$/;
/** "Term - some words", without the punctuation of code. */
const NOTE_LINE = /^\p{Lu}[\p{L}\d '’-]{1,40}(?: [-–]|:) +\p{L}+ [^=;{}]*$/u;
const MIN_NOTE_LINE_COUNT = 3;
const MIN_NOTE_LINE_SHARE = 0.5;

/** Some students fence their notes, to keep the line breaks. */
function areNotes([fence = '', ...lines]: string[]): boolean {
  const noteCount = lines.filter((line) => NOTE_LINE.test(line)).length;
  return (
    PLAIN_FENCE.test(fence) &&
    noteCount >= Math.max(MIN_NOTE_LINE_COUNT, lines.length * MIN_NOTE_LINE_SHARE)
  );
}

/** Returns for each of `lines` whether it is a code fence, or code between two fences. */
export function markCodeLines(lines: string[]): boolean[] {
  const isCode = lines.map((line) => CODE_FENCE.test(line));
  const fenceIndexes = lines.flatMap((_, index) => (isCode[index] ? [index] : []));
  for (let index = 0; index < fenceIndexes.length; index += 2) {
    const [start, end] = fenceIndexes.slice(index, index + 2);
    if (!areNotes(lines.slice(start, end))) isCode.fill(true, start, end);
  }
  return isCode;
}
