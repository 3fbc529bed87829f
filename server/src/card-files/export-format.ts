import { MAX_OPTION_COUNT, type CardContent } from '@riffle/domain';

const OPTION_COLUMN_NAMES = Array.from(
  { length: MAX_OPTION_COUNT },
  (_, index) => `Option ${index + 1}`,
);

/** Anki maps the first two columns to a Basic note and ignores the others. */
export const EXPORT_COLUMN_NAMES = [
  'Front',
  'Back',
  'Explanation',
  'Concept',
  'Riffle type',
  ...OPTION_COLUMN_NAMES,
].join('\t');

function encodeEntities(characters: string): string {
  return [...characters].map((character) => `&#${character.codePointAt(0)};`).join('');
}

/**
 * Writes text as HTML in which no cell starts with a formula character, whichever of tab, comma
 * and semicolon a spreadsheet splits at. Anki reads a leading `#` as a comment.
 */
function encodeField(text: string): string {
  return text
    .replace(/[&<>"\t\r[{]/g, encodeEntities)
    .replace(/(?<=^|[,;]) *[=+\-@][ =+\-@]*/g, encodeEntities)
    .replace(/^#(?: *[=+\-@])*/, encodeEntities)
    .replaceAll('\n', '<br>');
}

export function formatCardFile(cards: CardContent[]): string {
  const rows = cards.map((card) => {
    const options = OPTION_COLUMN_NAMES.map((_, index) => card.options[index] ?? '');
    const fields = [card.prompt, card.answer, card.explanation ?? '', card.concept, card.type];
    return [...fields, ...options].map(encodeField).join('\t');
  });
  return ['#separator:tab', '#html:true', `#columns:${EXPORT_COLUMN_NAMES}`, ...rows, ''].join(
    '\n',
  );
}

/** Reads a row of `formatCardFile`, given as plain text. The result is not validated. */
export function parseExportedRow(fields: string[]): unknown {
  const [prompt, answer = '', explanation, concept, type, ...optionFields] = fields;
  const options = optionFields.filter((option) => option !== '');
  const correctIndex = options.includes(answer) ? options.indexOf(answer) : null;
  return { type: type || 'flash', prompt, answer, explanation, concept, options, correctIndex };
}
