import { describe, expect, it } from 'vitest';

import { buildGeneratedCard } from '../../../test/generation';
import { validateCards } from './validate-cards';

const TEXT = 'A lever multiplies force. Mechanical advantage (MA) measures the gain.';

describe('validateCards', () => {
  it('keeps a valid card', () => {
    expect(validateCards([buildGeneratedCard()], TEXT)).toEqual([buildGeneratedCard()]);
  });

  it.each([
    ['an excerpt that is not in the source', { excerpt: 'A lever multiplies speed.' }],
    ['an empty excerpt', { excerpt: '' }],
    ['an empty answer', { answer: '' }],
    ['a prompt that contains the answer', { prompt: 'Which forces does a lever multiply?' }],
    ['a prompt that refers to a figure', { prompt: 'What does the lever in Figure 2 multiply?' }],
    ['a prompt of 241 characters', { prompt: 'a'.repeat(241) }],
    [
      'a correct index past the options',
      { type: 'mcq' as const, options: ['Force', 'Mass'], correctIndex: 2 },
    ],
  ])('drops a card with %s', (_description, overrides) => {
    expect(validateCards([buildGeneratedCard(overrides)], TEXT)).toEqual([]);
  });

  it('does not keep a choice question whose correct option is conspicuously long', () => {
    const options = ['a'.repeat(10), 'b'.repeat(90), 'c'.repeat(10), 'd'.repeat(10)];

    const cards = validateCards(
      [buildGeneratedCard({ type: 'mcq', options, correctIndex: 1 })],
      TEXT,
    );

    expect(cards).toMatchObject([{ type: 'flash', options: [], answer: 'b'.repeat(90) }]);
  });

  it('drops a choice question that cannot be asked without its unfair options', () => {
    const card = buildGeneratedCard({
      type: 'mcq',
      prompt: 'Which of the following is multiplied?',
      options: ['Force', 'Forces'],
      correctIndex: 0,
    });

    expect(validateCards([card], TEXT)).toEqual([]);
  });

  it('turns a typed answer of four words into a flashcard', () => {
    const card = buildGeneratedCard({ type: 'short', answer: 'the force of effort' });

    expect(validateCards([card], TEXT)[0]?.type).toBe('flash');
  });

  it('keeps one card for a term, its plural and its abbreviation', () => {
    const cards = ['mechanical advantage', 'Mechanical advantages', 'MA'].map((concept, index) =>
      buildGeneratedCard({ concept, prompt: `Question ${index}?` }),
    );

    expect(validateCards(cards, TEXT).map(({ concept }) => concept)).toEqual([
      'mechanical advantage',
    ]);
  });

  it('reduces 79 cards to 40 that span the source in order', () => {
    const cards = Array.from({ length: 79 }, (_, index) =>
      buildGeneratedCard({
        concept: `term ${index}`,
        prompt: `Question ${index}?`,
        excerpt: `<${index}>`,
      }),
    );

    const validCards = validateCards(
      cards.toReversed(),
      cards.map(({ excerpt }) => excerpt).join(),
    );

    expect([validCards.length, validCards[0]?.excerpt, validCards.at(-1)?.excerpt]).toEqual([
      40,
      '<0>',
      '<78>',
    ]);
  });
});
