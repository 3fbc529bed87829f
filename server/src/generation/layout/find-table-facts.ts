import { splitSentences } from '../structure/split-sentences';
import type { Block } from '../structure/types';
import { containsPhrase } from '../text/contains-phrase';
import { countWords, removeFinalPunctuation, splitWords } from '../text/words';
import { askForAttribute } from './ask-for-attribute';
import { describeTerm } from './describe-term';
import { findDate, isTimelineEntry } from './find-date';
import { isDefinitionLabel, readLabel } from './labels';
import { isVerbal } from './note-text';
import { isInExample, isLongParagraph } from './outline-context';
import { rateEntry } from './rate-entry';
import { sumSignals } from './sum-signals';
import { createLiteralTerm } from '../candidates/terms';
import type { LayoutCandidate, Material } from '../candidates/types';

const MAX_VALUE_LENGTH = 200;
const MAX_HEADER_WORD_COUNT = 4;
const MAX_ROW_COUNT = 200;
/** In notes, a table is the lesson. Beside more prose than this, it is a supplement. */
const MAX_PROSE_LENGTH = 8_000;

/** The corner of a table whose columns are the subjects, and whose rows are their attributes. */
const COMPARISON_CORNER =
  /^(?:|feature|aspect|property|characteristic|attribute|criteri(?:on|a)|basis)s?$/i;
const VERSUS = /\b(?:vs|versus)\b/i;
const OPPOSING_HEADER = /^(?:cons|weaknesses|drawbacks|costs|against|after)$/;
const REMARK_HEADER = /^(?:note|comment|remark|detail|reference|source|link|page|status|value)s?$/i;

interface Cell {
  subject: string;
  attribute: string;
  value: string;
  row: Block;
}

/** In any language, the subjects of a comparison are named in the title above the table. */
function areInTitle(labels: string[], { parent }: Block): boolean {
  return labels.every((label) => containsPhrase(parent?.text ?? '', label));
}

function listCells(header: Block, rows: Block[]): Cell[] {
  const isTransposed =
    header.cells.length > 2 &&
    (COMPARISON_CORNER.test(header.cells[0] ?? '') || areInTitle(header.cells.slice(1), header)) &&
    !header.cells.some(isDefinitionLabel);
  return rows.flatMap((row) => {
    const [rowLabel = '', ...values] = row.cells;
    return values.map((value, index) => {
      const columnLabel = header.cells[index + 1] ?? '';
      const [subject, attribute] = isTransposed ? [columnLabel, rowLabel] : [rowLabel, columnLabel];
      return { subject, attribute, value: removeFinalPunctuation(value), row };
    });
  });
}

function findGlossaryEntry({ subject, value, row }: Cell, material: Material): LayoutCandidate[] {
  // The header says that the cell is a term, even one such as "ad hoc" that is no noun phrase.
  const isShortPhrase = isVerbal(subject) && countWords(subject) <= MAX_HEADER_WORD_COUNT;
  const term = readLabel(subject, material) ?? (isShortPhrase ? createLiteralTerm(subject) : null);
  const [sentence] = splitSentences({ offset: 0, excerpt: value });
  const fact = term && sentence && describeTerm(term, sentence.excerpt, '', material);
  if (!term || !fact) return [];
  const confidence = rateEntry(term, fact, [[true, 0.16]], material);
  return [{ concept: term.text, fact, confidence, passage: row, rule: 'table cell' }];
}

function findProperty(
  cell: Cell,
  cells: Cell[],
  isSupplement: boolean,
  material: Material,
): LayoutCandidate[] {
  const { subject, attribute, value, row } = cell;
  const term = readLabel(subject, material);
  if (!term || REMARK_HEADER.test(attribute) || !isVerbal(attribute)) return [];
  if (!/[\p{L}\p{N}]/u.test(value) || value.length > MAX_VALUE_LENGTH) return [];

  const question = askForAttribute(term, attribute, material);
  const prompt = question ?? `${subject} — ${attribute.replace(/\?$/, '')}?`;
  const isShared = cells.some(
    (other) => other !== cell && other.attribute === attribute && other.value === value,
  );
  const confidence = sumSignals(0.82, [
    [question === null, attribute.endsWith('?') ? -0.1 : -0.35],
    [/^examples?$/i.test(attribute), -0.1],
    // Without grammar, a statement in the first column cannot be told from a subject.
    [!material.isEnglish, countWords(subject) > 2 ? -0.4 : -0.1],
    [isShared, -0.3],
    [!isVerbal(value), -0.4],
    [isSupplement, -0.2],
  ]);
  // Each row of a comparison is a fact of its own about the same few subjects.
  const concept = row.cells[0] === subject ? term.text : `${term.text}: ${attribute}`;
  const fact = { kind: 'open-question', prompt, answer: value } as const;
  return [{ concept, fact, confidence, passage: row, rule: 'table cell' }];
}

/** Two columns of different lengths, or under parallel headers, have rows that mean nothing. */
function areSeparateLists(header: Block, cells: Cell[]): boolean {
  const [first = '', second = ''] = header.cells.map((cell) => splitWords(cell).at(-1) ?? '');
  const areParallel =
    first !== '' &&
    second !== '' &&
    (second.endsWith(first) || first.endsWith(second) || OPPOSING_HEADER.test(second));
  return areParallel || cells.some(({ value }) => value === '');
}

function findCellFacts(
  header: Block,
  isSupplement: boolean,
  material: Material,
): LayoutCandidate[] {
  const rows = header.children.slice(0, MAX_ROW_COUNT);
  // Lines of "term<Tab>definition" have no header.
  const hasHeader =
    header.cells.length > 2 ||
    header.cells.every((cell) => countWords(cell) <= MAX_HEADER_WORD_COUNT);
  const cells = hasHeader
    ? listCells(header, rows)
    : listCells({ ...header, cells: ['term'] }, [header, ...rows]);
  // Where each column is a subject, no column labels the rows.
  if (VERSUS.test(header.parent?.text ?? '') && areInTitle(header.cells, header)) return [];
  const hasTwoColumns = header.cells.length === 2;
  if (hasTwoColumns && areSeparateLists(header, cells)) return [];

  return cells.flatMap((cell) => {
    const line = { label: cell.subject, value: cell.value };
    if (hasTwoColumns && isTimelineEntry(line)) return findDate(line, cell.row, material);
    return cell.attribute === '' || isDefinitionLabel(cell.attribute)
      ? findGlossaryEntry(cell, material)
      : findProperty(cell, cells, isSupplement, material);
  });
}

export function findTableFacts(material: Material): LayoutCandidate[] {
  const { blocks } = material;
  const proseLength = blocks
    .filter(isLongParagraph)
    .reduce((sum, { text }) => sum + text.length, 0);
  return blocks
    .filter((block) => block.kind === 'row' && block.parent?.kind !== 'row' && !isInExample(block))
    .flatMap((header) => findCellFacts(header, proseLength > MAX_PROSE_LENGTH, material));
}
