import { shouldOfferSuspension } from './suspension-offer';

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
