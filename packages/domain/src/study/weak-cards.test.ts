import { isWeakCard, shouldOfferSuspension } from './weak-cards';

describe('isWeakCard', () => {
  it.each([
    { state: 'learning', lapses: 1, lastResult: 'again', expected: true },
    { state: 'review', lapses: 2, lastResult: 'good', expected: true },
    { state: 'review', lapses: 1, lastResult: 'good', expected: false },
    { state: 'mastered', lapses: 5, lastResult: 'good', expected: false },
    { state: 'new', lapses: 0, lastResult: null, expected: false },
  ] as const)(
    'is $expected for a $state card with $lapses lapses, last graded $lastResult',
    ({ expected, ...reviewState }) => {
      expect(isWeakCard(reviewState)).toBe(expected);
    },
  );
});

describe('shouldOfferSuspension', () => {
  it.each([
    { lapses: 7, lastResult: 'again', expected: false },
    { lapses: 8, lastResult: 'again', expected: true },
    { lapses: 8, lastResult: 'good', expected: false },
    { lapses: 9, lastResult: 'again', expected: false },
  ] as const)('is $expected at $lapses lapses after $lastResult', ({ expected, ...state }) => {
    expect(shouldOfferSuspension(state)).toBe(expected);
  });
});
