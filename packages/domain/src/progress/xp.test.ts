import { calculateLevel, calculateLevelProgress, getReviewXp } from './xp';

describe('getReviewXp', () => {
  it.each([
    ['again', 3],
    ['hard', 10],
    ['good', 10],
    ['easy', 10],
  ] as const)('awards %s %i XP', (result, expected) => {
    expect(getReviewXp(result)).toBe(expected);
  });
});

describe('calculateLevel', () => {
  it('acceptance check 6: one correct answer takes 390 XP to 400 XP and level 2', () => {
    const xp = 390 + getReviewXp('good');

    expect({ xp, level: calculateLevel(xp) }).toEqual({ xp: 400, level: 2 });
  });

  it.each([
    [0, 0],
    [99, 0],
    [100, 1],
    [399, 1],
    [10_000, 10],
  ])('maps %i XP to level %i', (xp, expected) => {
    expect(calculateLevel(xp)).toBe(expected);
  });
});

describe('calculateLevelProgress', () => {
  it('measures progress within the current level', () => {
    expect(calculateLevelProgress(650)).toEqual({
      level: 2,
      nextLevelXp: 900,
      remainingXp: 250,
      fraction: 0.5,
    });
  });
});
