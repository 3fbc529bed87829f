import { SEPARATORS, type CardFileLayout } from './schemas';
import { countFilledCells, type TableRow } from './table';

const COLUMN_HEADING =
  /^(front|back|term|definition|question|answer|word|translation|meaning|prompt)s?$/i;
const ROW_NUMBER_HEADING = /^(#|no\.?|id|index)?$/i;

/** Drops the titles and notes that stand alone above the table. */
export function dropTitleRows(rows: TableRow[]): TableRow[] {
  const firstTableIndex = rows.findIndex((row) => countFilledCells(row.cells) > 1);
  return rows.slice(Math.max(0, firstTableIndex));
}

export function isHeaderRow(cells: string[]): boolean {
  return cells.filter((cell) => COLUMN_HEADING.test(cell.trim())).length >= 2;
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
  for (const row of rows) {
    const previousCells = joinedRows.at(-1)?.cells;
    if (previousCells && countFilledCells(previousCells) > 1 && row.cells.length === 1) {
      previousCells[previousCells.length - 1] += `\n${row.cells[0]}`;
    } else {
      joinedRows.push({ ...row, cells: [...row.cells] });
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
