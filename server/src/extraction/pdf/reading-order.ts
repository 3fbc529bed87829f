import type { TextRow } from './text-rows';

/** Rows of one font size that follow each other down one column. */
export interface TextBlock {
  rows: TextRow[];
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** In multiples of the font size. Includes double spacing. */
const MAX_ROW_DISTANCE = 2.5;
const MAX_FONT_SIZE_DIFFERENCE = 0.04;
/** Bounds the work on pages with thousands of scattered labels, such as maps. */
const MAX_SORTED_BLOCK_COUNT = 300;
const MAX_OPEN_BLOCK_COUNT = 4;

function continuesBlock(block: TextBlock, row: TextRow): boolean {
  const previous = block.rows.at(-1);
  if (!previous) return false;
  const distance = (row.baseline - previous.baseline) / row.fontSize;
  return (
    distance > 0.5 &&
    distance < MAX_ROW_DISTANCE &&
    Math.abs(row.fontSize / previous.fontSize - 1) < MAX_FONT_SIZE_DIFFERENCE &&
    row.left < block.right &&
    row.right > block.left
  );
}

function groupRowsIntoBlocks(rows: TextRow[]): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (const row of rows) {
    const block = blocks
      .slice(-MAX_OPEN_BLOCK_COUNT)
      .findLast((candidate) => continuesBlock(candidate, row));
    if (block) {
      block.rows.push(row);
      block.left = Math.min(block.left, row.left);
      block.right = Math.max(block.right, row.right);
      block.bottom = row.baseline;
    } else {
      const top = row.baseline - row.fontSize * 0.7;
      blocks.push({ rows: [row], left: row.left, right: row.right, top, bottom: row.baseline });
    }
  }
  return blocks;
}

function splitAtGaps(
  blocks: TextBlock[],
  startEdge: 'left' | 'top',
  endEdge: 'right' | 'bottom',
): TextBlock[][] {
  const groups: TextBlock[][] = [];
  let groupEnd = -Infinity;
  for (const block of blocks.toSorted((first, second) => first[startEdge] - second[startEdge])) {
    if (block[startEdge] > groupEnd) groups.push([]);
    groups.at(-1)?.push(block);
    groupEnd = Math.max(groupEnd, block[endEdge]);
  }
  return groups;
}

function splitIntoColumns(blocks: TextBlock[]): TextBlock[][] {
  return splitAtGaps(blocks, 'left', 'right');
}

/** Splits at horizontal gaps, except where the same columns go on below the gap. */
function splitIntoSections(blocks: TextBlock[]): TextBlock[][] {
  const sections: TextBlock[][] = [];
  for (const band of splitAtGaps(blocks, 'top', 'bottom')) {
    const section = sections.at(-1);
    const continuesColumns =
      section &&
      (splitIntoColumns(section).length > 1 || splitIntoColumns(band).length > 1) &&
      splitIntoColumns([...section, ...band]).length > 1;
    if (continuesColumns) section.push(...band);
    else sections.push(band);
  }
  return sections;
}

/** Recursive XY-cut: columns from left to right, sections from top to bottom. */
function sortBlocks(blocks: TextBlock[]): TextBlock[] {
  const columns = splitIntoColumns(blocks);
  if (columns.length > 1) return columns.flatMap(sortBlocks);
  const sections = splitIntoSections(blocks);
  return sections.length > 1 ? sections.flatMap(sortBlocks) : sections.flat();
}

export function arrangeInReadingOrder(rows: TextRow[]): TextBlock[] {
  const blocks = groupRowsIntoBlocks(rows);
  return blocks.length > MAX_SORTED_BLOCK_COUNT ? blocks : sortBlocks(blocks);
}
