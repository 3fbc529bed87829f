import Papa from 'papaparse';

import { ApiError } from '../http/api-error';
import { SEPARATORS, type SeparatorName } from './schemas';

/** In order of preference: an earlier one is less likely to be part of a card's text. */
const INFERRED_SEPARATORS: SeparatorName[] = ['tab', 'semicolon', 'comma', 'pipe'];
const INFERENCE_ROW_COUNT = 100;
/** Bounds the work for a file of empty or continuation lines. */
const MAX_ROW_COUNT = 200_000;
/** Papa Parse scans to the end of the line for each quoted cell. */
const MAX_LINE_QUOTE_COUNT = 20_000;

export interface TableRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

/** Returns the most frequent width among the rows of several cells, and its frequency. */
export function findCommonWidth(rows: string[][]): { width: number; rowCount: number } {
  const rowCountByWidth = new Map<number, number>();
  for (const { length } of rows.filter((cells) => countFilledCells(cells) > 1)) {
    rowCountByWidth.set(length, (rowCountByWidth.get(length) ?? 0) + 1);
  }
  const [width = 0, rowCount = 0] =
    [...rowCountByWidth].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0] ?? [];
  return { width, rowCount };
}

export function requireFewQuotesPerLine(text: string): void {
  let quoteCount = 0;
  for (const [character] of text.matchAll(/["\n]/g)) {
    quoteCount = character === '"' ? quoteCount + 1 : 0;
    if (quoteCount > MAX_LINE_QUOTE_COUNT) {
      const message = `A line of file has more than ${MAX_LINE_QUOTE_COUNT} quotation marks`;
      throw new ApiError('too_large', message);
    }
  }
}

function parseCells(
  body: string,
  separator: SeparatorName,
  rowLimit: number,
): Papa.ParseResult<string[]> {
  const config = { delimiter: SEPARATORS[separator], newline: '\n', preview: rowLimit } as const;
  const result = Papa.parse<string[]>(body, config);
  // Quizlet separates by tab and quotes nothing, so its quotation marks are text.
  const isUnquoted = separator === 'tab' && result.errors.length > 0;
  return isUnquoted ? Papa.parse<string[]>(body, { ...config, fastMode: true }) : result;
}

/**
 * Returns `declaredSeparator` if it splits the rows, which it no longer does once a spreadsheet
 * has re-saved the file. Otherwise returns the separator that splits the most rows alike. Papa
 * Parse's own guess fails on Quizlet exports, where an answer's later lines have one cell.
 */
export function inferSeparator(body: string, declaredSeparator?: SeparatorName): SeparatorName {
  const countSplitRows = (separator: SeparatorName): number =>
    findCommonWidth(parseCells(body, separator, INFERENCE_ROW_COUNT).data).rowCount;
  if (declaredSeparator && countSplitRows(declaredSeparator) > 0) return declaredSeparator;

  const rowCounts = INFERRED_SEPARATORS.map(countSplitRows);
  return INFERRED_SEPARATORS[rowCounts.indexOf(Math.max(...rowCounts))] ?? 'tab';
}

/** Returns the rows that hold text. `rowOffset` is the number of lines before `body`. */
export function parseTable(body: string, separator: SeparatorName, rowOffset: number): TableRow[] {
  const { data, errors } = parseCells(body, separator, MAX_ROW_COUNT + 1);
  if (data.length > MAX_ROW_COUNT) {
    throw new ApiError('too_many_cards', `file has more than ${MAX_ROW_COUNT} rows`);
  }
  const [error] = errors;
  if (error) {
    const rowNumber = rowOffset + (error.row ?? 0) + 1;
    throw new ApiError('unbalanced_quotes', `Row ${rowNumber} of file: ${error.message}`);
  }
  return data
    .map((cells, index) => ({ rowNumber: rowOffset + index + 1, cells }))
    .filter((row) => countFilledCells(row.cells) > 0);
}
