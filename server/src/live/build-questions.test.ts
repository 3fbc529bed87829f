import { createSeededRandom, type CardContent } from '@riffle/domain';
import { expect, it } from 'vitest';

import { buildCardContent } from '../../test/factories';
import { buildQuestions } from './build-questions';

function buildFlashcards(answers: string[]): (CardContent & { id: string })[] {
  return answers.map((answer, index) => ({
    id: `card-${index}`,
    ...buildCardContent({ prompt: `Prompt ${index}`, answer }),
  }));
}

it('offers the answers closest in length as the other options of a flashcard', () => {
  const cards = buildFlashcards(['Paris', 'A much longer answer', 'Rome', 'Oslo', 'Madrid']);

  const [question] = buildQuestions(cards, 1, createSeededRandom(1));

  expect(question?.options.toSorted()).toEqual(['Madrid', 'Oslo', 'Paris', 'Rome']);
});

it('offers no option that equals the answer or another option', () => {
  const cards = buildFlashcards(['Paris', 'paris.', 'Rome', 'Rome']);

  const [question] = buildQuestions(cards, 1, createSeededRandom(1));

  expect(question?.options.toSorted()).toEqual(['Paris', 'Rome']);
});

it('asks for a typed answer when the deck has no other answer', () => {
  const questions = buildQuestions(buildFlashcards(['Paris']), 1, createSeededRandom(1));

  expect(questions).toMatchObject([{ options: [], correctIndex: null, answer: 'Paris' }]);
});

it('keeps correctIndex on the answer after shuffling', () => {
  const cards = buildFlashcards(['Paris', 'Rome', 'Oslo', 'Bern']);

  const questions = buildQuestions(cards, 4, createSeededRandom(1));

  const correctOptions = questions.map(({ options, correctIndex }) => options[correctIndex ?? -1]);
  expect(correctOptions).toEqual(['Paris', 'Rome', 'Oslo', 'Bern']);
});

it.each([
  [
    'blanks the concept',
    'Ions',
    'Ion',
    'Ions carry a charge in a solution.',
    '_____ carry a charge in a solution.',
  ],
  [
    'reads the concept as text',
    'What is C++?',
    'C++',
    'C++ adds classes to C.',
    '_____ adds classes to C.',
  ],
  ['keeps a short answer whole', 'Largest lake?', 'Lake', 'Lake Victoria', 'Lake Victoria'],
  [
    'keeps a concept that the prompt lacks',
    'Why?',
    'Tides',
    'The Moon causes the tides.',
    'The Moon causes the tides.',
  ],
])("%s in a flashcard's option", (_description, prompt, concept, answer, expectedOption) => {
  const card = { id: 'card', ...buildCardContent({ prompt, concept, answer }) };

  const [question] = buildQuestions(
    [card, ...buildFlashcards(['Paris'])],
    1,
    createSeededRandom(1),
  );

  expect(question.options[question.correctIndex]).toBe(expectedOption);
});
