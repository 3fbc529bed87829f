import type { Block } from '../structure/types';
import { countWords, removeFinalPunctuation } from '../text/words';
import { describeTerm } from './describe-term';
import { readLabel } from './labels';
import { createLiteralTerm } from './terms';
import type { Candidate, Fact, Material } from './types';

const MAX_SUBJECT_WORD_COUNT = 5;
const MAX_VALUE_LENGTH = 200;
const MAX_ROW_COUNT = 200;
const MAX_NOTES_PROSE_LENGTH = 5_000;
const DEFINITION_HEADER = /^(?:definition|meaning|description)s?$/i;
const NUMERIC_VALUE = /^[^\p{L}]*\d/u;

interface Cell {
  subject: string;
  attribute: string;
  value: string;
  row: Block;
}

/** With an empty corner, the columns are the subjects and the rows are their attributes. */
function listCells(header: Block, rows: Block[]): Cell[] {
  const isTransposed = header.cells[0] === '';
  return rows.flatMap((row) => {
    const [rowLabel = '', ...values] = row.cells;
    return values.map((value, index) => {
      const columnLabel = header.cells[index + 1] ?? '';
      const [subject, attribute] = isTransposed ? [columnLabel, rowLabel] : [rowLabel, columnLabel];
      return { subject, attribute, value: removeFinalPunctuation(value), row };
    });
  });
}

function createCellFact({ subject, attribute, value }: Cell, material: Material): Fact | null {
  if (attribute === '' || DEFINITION_HEADER.test(attribute)) {
    return describeTerm(createLiteralTerm(subject), value, '', material);
  }
  if (!material.isEnglish)
    return { kind: 'open-question', prompt: `${subject} — ${attribute}?`, answer: value };
  const name = attribute.replace(/\b\p{Lu}(?=\p{Ll}{2})/gu, (letter) => letter.toLowerCase());
  if (/^examples?$/.test(name))
    return { kind: 'open-question', prompt: `Give an example of “${subject}”.`, answer: value };
  const verb = /[^su]s$/.test(name) ? 'are' : 'is';
  return {
    kind: 'open-question',
    prompt: `What ${verb} the ${name} of ${readLabel(subject, material)?.text ?? subject}?`,
    answer: value,
  };
}

/** In notes, a table is the lesson. In a book, it supplements the prose. */
function getCellConfidence({ blocks }: Material): number {
  const proseLength = blocks.reduce(
    (sum, { kind, text }) => sum + (kind === 'paragraph' ? text.length : 0),
    0,
  );
  return proseLength > MAX_NOTES_PROSE_LENGTH ? 0.4 : 1;
}

function findCellFacts(header: Block, material: Material): Candidate[] {
  // Lines of "term<Tab>definition" have no header.
  const hasHeader = header.cells.length > 2 || header.cells.every((cell) => countWords(cell) <= 4);
  const cells = hasHeader
    ? listCells(header, header.children)
    : listCells({ ...header, cells: ['term'] }, [header, ...header.children]);
  // Columns of different lengths are separate lists, whose rows mean nothing.
  if (header.cells.length === 2 && cells.some(({ value }) => value === '')) return [];

  return cells.flatMap((cell) => {
    const { subject, attribute, value, row } = cell;
    if (subject === '' || countWords(subject) > MAX_SUBJECT_WORD_COUNT) return [];
    if (!/[\p{L}\p{N}]/u.test(value) || value.length > MAX_VALUE_LENGTH) return [];
    const fact = createCellFact(cell, material);
    if (!fact) return [];
    const isDistinctive = !cells.some(
      (other) => other !== cell && other.attribute === attribute && other.value === value,
    );
    const isTrivia = NUMERIC_VALUE.test(value) || !isDistinctive || attribute.endsWith('?');
    const confidence = isTrivia ? 0.1 : getCellConfidence(material);
    return { concept: subject, fact, confidence, passage: row, rule: 'table cell' };
  });
}

export function findTableFacts(material: Material): Candidate[] {
  return material.blocks
    .filter(({ kind, parent }) => kind === 'row' && parent?.kind !== 'row')
    .flatMap((header) =>
      findCellFacts({ ...header, children: header.children.slice(0, MAX_ROW_COUNT) }, material),
    );
}
