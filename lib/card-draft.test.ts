import type { CardContent } from '@riffle/domain';

import { changeCardType, createEmptyCardDraft, removeOption } from './card-draft';

const choiceDraft: CardContent = {
  ...createEmptyCardDraft('mcq'),
  options: ['Lysosome', 'Golgi apparatus', 'Nucleolus'],
  correctIndex: 1,
};

describe('changeCardType', () => {
  it('turns the correct option into the answer', () => {
    expect(changeCardType(choiceDraft, 'short').answer).toBe('Golgi apparatus');
  });

  it('turns the answer into the correct option', () => {
    const flashcardDraft = { ...createEmptyCardDraft('flash'), answer: 'Lipids' };

    expect(changeCardType(flashcardDraft, 'mcq')).toMatchObject({
      options: ['Lipids', ''],
      correctIndex: 0,
    });
  });

  it('keeps the options when the type changes back', () => {
    const flashcardDraft = changeCardType(choiceDraft, 'flash');

    expect(changeCardType(flashcardDraft, 'mcq')).toMatchObject({
      options: ['Lysosome', 'Golgi apparatus', 'Nucleolus'],
      correctIndex: 1,
    });
  });
});

describe('removeOption', () => {
  it.each([
    [0, 0],
    [1, null],
    [2, 1],
  ])('removing option %i moves correctIndex from 1 to %s', (removedIndex, expectedIndex) => {
    expect(removeOption(choiceDraft, removedIndex).correctIndex).toBe(expectedIndex);
  });
});
