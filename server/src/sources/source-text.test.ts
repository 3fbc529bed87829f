import { describe, expect, it } from 'vitest';

import { locateExcerpt, realignSegments } from './source-text';

const PAGES = [
  'A glacier is a mass of ice that moves under its own weight. ',
  'A moraine is a ridge of gravel that the ice leaves behind. ',
  'A fjord is a drowned valley that a glacier once carved out.',
];
const ORIGINAL = {
  text: PAGES.join(''),
  segments: [0, 60, 119].map((offset, index) => ({ offset, pageNumber: index + 1, seconds: null })),
};

function findPageAfterCorrection(text: string, excerpt: string): number | null {
  return locateExcerpt({ text, segments: realignSegments(ORIGINAL, text) }, excerpt).pageNumber;
}

describe('locators after a correction', () => {
  it('follow text that an insertion has moved', () => {
    const text = ORIGINAL.text.replace('own weight', `own weight${', very slowly'.repeat(9)}`);

    expect(findPageAfterCorrection(text, 'A moraine')).toBe(2);
  });

  it('keep a page whose first words were corrected', () => {
    const text = ORIGINAL.text.replace('moraine', 'morraine');

    expect(findPageAfterCorrection(text, 'a ridge of gravel')).toBe(2);
  });

  it('are dropped when the whole text was replaced', () => {
    expect(findPageAfterCorrection('A delta is built from sediment.', 'A delta')).toBeNull();
  });
});
