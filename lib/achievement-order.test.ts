import { ACHIEVEMENT_CODES, listAchievementProgress } from '@riffle/domain';

import { selectFeaturedAchievements } from './achievement-order';

describe('selectFeaturedAchievements', () => {
  it('returns the three latest unlocks and the nearest locked achievement', () => {
    const unlockDates: Record<string, string> = {
      first_deck: '2027-01-01',
      streak_3: '2027-01-04',
      reviews_100: '2027-01-03',
      first_friend: '2027-01-02',
    };
    const achievements = listAchievementProgress({ longestStreakDays: 3, reviewCount: 900 }, [
      'first_deck',
      'first_friend',
    ]).map((achievement) => ({
      ...achievement,
      unlockedAt: unlockDates[achievement.code] ?? null,
    }));

    expect(selectFeaturedAchievements(achievements).map(({ code }) => code)).toEqual([
      'streak_3',
      'reviews_100',
      'first_friend',
      'reviews_1000',
    ]);
  });

  it('returns four unlocks when none is locked', () => {
    const achievements = listAchievementProgress({}, ACHIEVEMENT_CODES).map((achievement) => ({
      ...achievement,
      unlockedAt: '2027-01-01',
    }));

    expect(selectFeaturedAchievements(achievements)).toHaveLength(4);
  });
});
