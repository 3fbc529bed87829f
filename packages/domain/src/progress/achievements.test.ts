import {
  findNewAchievements,
  findNextStreakAchievement,
  listAchievementProgress,
} from './achievements';

describe('findNewAchievements', () => {
  it.each([
    ['first_deck', 'deckCount', 1],
    ['streak_3', 'longestStreakDays', 3],
    ['streak_7', 'longestStreakDays', 7],
    ['streak_14', 'longestStreakDays', 14],
    ['streak_30', 'longestStreakDays', 30],
    ['streak_100', 'longestStreakDays', 100],
    ['reviews_100', 'reviewCount', 100],
    ['reviews_1000', 'reviewCount', 1_000],
    ['reviews_10000', 'reviewCount', 10_000],
    ['mastered_10', 'masteredCardCount', 10],
    ['mastered_100', 'masteredCardCount', 100],
    ['mastered_500', 'masteredCardCount', 500],
    ['level_5', 'level', 5],
    ['level_10', 'level', 10],
    ['first_friend', 'friendCount', 1],
    ['first_live_session', 'liveSessionCount', 1],
    ['all_source_kinds', 'sourceKindCount', 5],
    ['recovered_card', 'recoveredCardCount', 1],
  ])('unlocks %s exactly when %s reaches %i', (code, statistic, target) => {
    const earlierCodes = findNewAchievements({ [statistic]: target - 1 }, []);

    expect(findNewAchievements({ [statistic]: target }, earlierCodes)).toEqual([code]);
  });

  it('returns every achievement that one upload passes', () => {
    expect(findNewAchievements({ longestStreakDays: 8 }, [])).toEqual(['streak_3', 'streak_7']);
  });
});

describe('listAchievementProgress', () => {
  it('reports the value of a locked achievement', () => {
    expect(listAchievementProgress({ reviewCount: 482 }, [])).toContainEqual({
      code: 'reviews_1000',
      value: 482,
      target: 1_000,
      isUnlocked: false,
    });
  });

  it('keeps an unlocked achievement complete after its statistic falls', () => {
    expect(listAchievementProgress({ masteredCardCount: 4 }, ['mastered_10'])).toContainEqual({
      code: 'mastered_10',
      value: 10,
      target: 10,
      isUnlocked: true,
    });
  });
});

describe('findNextStreakAchievement', () => {
  it.each([
    [2, 'streak_3'],
    [3, 'streak_7'],
    [100, undefined],
  ])('follows a longest streak of %i days with %s', (longestStreakDays, expected) => {
    expect(findNextStreakAchievement(longestStreakDays)).toBe(expected);
  });
});
