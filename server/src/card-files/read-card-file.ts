import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import {
  cardContentSchema,
  MAX_CARD_FILE_CARD_COUNT,
  normalizeCardContent,
  type CardContent,
} from '@riffle/domain';

import { ApiError } from '../http/api-error';
import { splitAnkiHeader } from './anki-header';
import { EXPORT_COLUMN_NAMES, parseExportedRow } from './export-format';
import { convertHtmlToText, hasHtmlMarkup, parseAnkiCloze } from './field-text';
import {
  dropTitleRows,
  findTextColumns,
  inferSideColumns,
  isHeaderRow,
  joinContinuationRows,
  joinOverflowCells,
} from './rows';
import type { CardFileInput, CardFileLayout, CardFilePreview } from './schemas';
import {
  findCommonWidth,
  inferSeparator,
  parseTable,
  requireFewQuotesPerLine,
  type TableRow,
} from './table';

const MAX_COLUMN_COUNT = 100;
/** Surrounds a table that was copied from a chat. */
const CODE_FENCE = /^```\w*\n(.*)\n```$/s;

interface CardTable {
  layout: CardFileLayout;
  /** Indexes of the columns that can be a front or a back. */
  textColumns: number[];
  rows: TableRow[];
  isRiffleExport: boolean;
}

export interface CardFile extends Pick<
  CardFilePreview,
  'layout' | 'columns' | 'skippedRows' | 'hasEncodingErrors'
> {
  cards: CardContent[];
}

function decodeFile(file: CardFileInput['file'], encoding: string): string {
  const text =
    'text' in file ? file.text : legacyHookDecode(Buffer.from(file.base64, 'base64'), encoding);
  if (text.includes('\0')) throw new ApiError('not_a_text_file', 'file holds NUL characters');
  return text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
}

function readCardTable(
  text: string,
  chosen: Partial<CardFileLayout> & Pick<CardFileLayout, 'encoding'>,
): CardTable {
  const { header, body } = splitAnkiHeader(CODE_FENCE.exec(text.trim())?.[1] ?? text);
  const isAnkiExport = header.lineCount > 0;
  const separator = chosen.separator ?? inferSeparator(body, header.separator);

  let rows = parseTable(body, separator, header.lineCount);
  if (!isAnkiExport) rows = dropTitleRows(rows);
  if (!isAnkiExport && separator === 'tab') rows = joinContinuationRows(rows);

  const commonWidth = findCommonWidth(rows.map((row) => row.cells)).width;
  const width = Math.min(Math.max(commonWidth, 2), MAX_COLUMN_COUNT);
  const textColumns = findTextColumns(rows, width).filter(
    (index) => !header.metadataColumns.includes(index),
  );
  const layout: CardFileLayout = {
    ...inferSideColumns(rows[0]?.cells.slice(0, width) ?? [], textColumns),
    hasHeaderRow: !isAnkiExport && isHeaderRow(rows[0]?.cells ?? []),
    isHtml: header.isHtml ?? hasHtmlMarkup(body),
    ...chosen,
    separator,
  };

  if (layout.hasHeaderRow) rows = rows.slice(1);
  if (!isAnkiExport)
    rows = rows.map((row) => ({ ...row, cells: joinOverflowCells(row.cells, width, layout) }));
  return { layout, textColumns, rows, isRiffleExport: header.columnNames === EXPORT_COLUMN_NAMES };
}

function readFields({ cells }: TableRow, layout: CardFileLayout): string[] {
  const fields = cells.slice(0, MAX_COLUMN_COUNT);
  return layout.isHtml ? fields.map(convertHtmlToText) : fields;
}

function buildUnvalidatedCard(fields: string[], { layout, isRiffleExport }: CardTable): unknown {
  const { frontColumn, backColumn } = layout;
  if (isRiffleExport && frontColumn === 0 && backColumn === 1) return parseExportedRow(fields);

  const front = fields[frontColumn] ?? '';
  const back = fields[backColumn] ?? '';
  const cloze = parseAnkiCloze(front);
  return cloze
    ? { type: 'flash', ...cloze, explanation: back }
    : { type: 'flash', prompt: front, answer: back };
}

/** Reads an Anki text export, a Quizlet export, a CSV or TSV file, or a Riffle export. */
export function readCardFile({ file, layout: chosenLayout }: CardFileInput): CardFile {
  const encoding = chosenLayout.encoding ?? 'utf-8';
  const text = decodeFile(file, encoding);
  requireFewQuotesPerLine(text);
  const table = readCardTable(text, { ...chosenLayout, encoding });
  const { layout, rows } = table;
  if (rows.length > MAX_CARD_FILE_CARD_COUNT) {
    throw new ApiError(
      'too_many_cards',
      `file has ${rows.length} cards; the limit is ${MAX_CARD_FILE_CARD_COUNT}`,
    );
  }

  const cards: CardFile['cards'] = [];
  const skippedRows: CardFile['skippedRows'] = [];
  for (const row of rows) {
    const result = cardContentSchema.safeParse(
      buildUnvalidatedCard(readFields(row, layout), table),
    );
    if (result.success) {
      cards.push(normalizeCardContent(result.data));
    } else {
      const isTooLong = result.error.issues.some((issue) => issue.message === 'too_long');
      skippedRows.push({ rowNumber: row.rowNumber, reason: isTooLong ? 'too_long' : 'incomplete' });
    }
  }

  const firstFields = rows[0] ? readFields(rows[0], layout) : [];
  const columns = table.textColumns.map((index) => ({ index, sample: firstFields[index] ?? '' }));
  return { layout, columns, cards, skippedRows, hasEncodingErrors: text.includes('\uFFFD') };
}
