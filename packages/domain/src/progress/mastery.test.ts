import { calculateMasteryPercent } from './mastery';

describe('calculateMasteryPercent', () => {
  it.each([
    [0, 0, 0],
    [29, 100, 29],
    [999, 1_000, 99],
    [40, 40, 100],
  ])('reports %i mastered of %i cards as %i', (masteredCardCount, cardCount, expected) => {
    expect(calculateMasteryPercent(masteredCardCount, cardCount)).toBe(expected);
  });
});
