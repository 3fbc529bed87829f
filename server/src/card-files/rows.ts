import { SEPARATORS, type CardFileLayout } from './schemas';
import { countFilledCells, type TableRow } from './table';

const FRONT_HEADING = /^(front|term|question|word|prompt)s?$/i;
const BACK_HEADING = /^(back|definition|answer|translation|meaning)s?$/i;
const ROW_NUMBER_HEADING = /^(#|no\.?|id|index)?$/i;

/** Drops the titles and notes that stand alone above the table. */
export function dropTitleRows(rows: TableRow[]): TableRow[] {
  const firstTableIndex = rows.findIndex((row) => countFilledCells(row.cells) > 1);
  return rows.slice(Math.max(0, firstTableIndex));
}

function findHeading(cells: string[], heading: RegExp): number {
  return cells.findIndex((cell) => heading.test(cell.trim()));
}

export function isHeaderRow(cells: string[]): boolean {
  return findHeading(cells, FRONT_HEADING) >= 0 && findHeading(cells, BACK_HEADING) >= 0;
}

/** Follows the headings in `firstCells` if it has any, and otherwise the order of the columns. */
export function inferSideColumns(
  firstCells: string[],
  textColumns: number[],
): Pick<CardFileLayout, 'frontColumn' | 'backColumn'> {
  if (isHeaderRow(firstCells)) {
    return {
      frontColumn: findHeading(firstCells, FRONT_HEADING),
      backColumn: findHeading(firstCells, BACK_HEADING),
    };
  }
  const [frontColumn = 0, backColumn = frontColumn + 1] = textColumns;
  return { frontColumn, backColumn };
}

/** Returns the indexes of the columns that hold text, without a column of row numbers. */
export function findTextColumns(rows: TableRow[], width: number): number[] {
  const headings = isHeaderRow(rows[0]?.cells ?? []) ? rows[0]?.cells : undefined;
  return Array.from({ length: width }, (_, index) => index).filter(
    (index) =>
      rows.some((row) => row.cells[index]?.trim()) &&
      !(headings && ROW_NUMBER_HEADING.test(headings[index]?.trim() ?? '')),
  );
}

/** Quizlet leaves an answer's line breaks unquoted: a line without a tab continues the answer. */
export function joinContinuationRows(rows: TableRow[]): TableRow[] {
  const joinedRows: TableRow[] = [];
  let continuableCells: string[] | undefined;
  for (const row of rows) {
    if (continuableCells && row.cells.length === 1) {
      continuableCells[continuableCells.length - 1] += `\n${row.cells[0]}`;
    } else {
      const cells = [...row.cells];
      joinedRows.push({ ...row, cells });
      continuableCells = countFilledCells(cells) > 1 ? cells : undefined;
    }
  }
  return joinedRows;
}

/** Rejoins a last cell that an unquoted separator split, so that no answer is cut short. */
export function joinOverflowCells(
  cells: string[],
  width: number,
  layout: CardFileLayout,
): string[] {
  if (countFilledCells(cells.slice(width)) === 0) return cells;
  return [...cells.slice(0, width - 1), cells.slice(width - 1).join(SEPARATORS[layout.separator])];
}
