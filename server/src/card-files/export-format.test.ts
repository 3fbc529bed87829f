import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildCardContent } from '../../test/factories';
import { formatCardFile } from './export-format';
import { readCardFile } from './read-card-file';

const token = fc.constantFrom(
  'a',
  'é',
  '😀',
  ' ',
  '=',
  '+',
  '-',
  '@',
  '#',
  ',',
  ';',
  '\t',
  '\n',
  '"',
  '<br>',
  '&amp;',
  '{{c1::a}}',
  '[sound:a]',
);
const fieldText = fc
  .array(token, { minLength: 1, maxLength: 8 })
  .map((tokens) => tokens.join('').trim())
  .filter(Boolean);
const flashcard = fc
  .record({ prompt: fieldText, answer: fieldText, explanation: fieldText })
  .map(buildCardContent);
const settings = { seed: 1, numRuns: 300 };

function readCards(text) {
  return readCardFile({ file: { text }, layout: {} }).cards;
}

it('reads an exported choice card back unchanged', () => {
  const card = buildCardContent({
    type: 'mcq',
    options: ['Cytosol', 'Nucleolus'],
    correctIndex: 1,
  });

  expect(readCards(formatCardFile([card]))).toEqual([card]);
});

it('reads any exported text back unchanged', () => {
  fc.assert(
    fc.property(flashcard, (card) => {
      expect(readCards(formatCardFile([card]))).toEqual([card]);
    }),
    settings,
  );
});

it('starts no spreadsheet cell with a formula character', () => {
  fc.assert(
    fc.property(flashcard, (card) => {
      expect(formatCardFile([card])).not.toMatch(/[\n\t,;] *[=+\-@]/);
    }),
    settings,
  );
});
