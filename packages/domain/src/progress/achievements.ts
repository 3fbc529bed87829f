import { SOURCE_KINDS } from '../enums';

/** A mastered card with at least this many lapses counts for `recoveredCardCount`. */
export const RECOVERED_CARD_LAPSE_COUNT = 3;

export interface AchievementStatistics {
  deckCount: number;
  longestStreakDays: number;
  reviewCount: number;
  masteredCardCount: number;
  level: number;
  friendCount: number;
  liveSessionCount: number;
  /** Distinct kinds among the user's ready sources. */
  sourceKindCount: number;
  recoveredCardCount: number;
}

interface AchievementRule {
  statistic: keyof AchievementStatistics;
  target: number;
}

export const ACHIEVEMENT_CODES = [
  'first_deck',
  'streak_3',
  'streak_7',
  'streak_14',
  'streak_30',
  'streak_100',
  'reviews_100',
  'reviews_1000',
  'reviews_10000',
  'mastered_10',
  'mastered_100',
  'mastered_500',
  'level_5',
  'level_10',
  'first_friend',
  'first_live_session',
  'all_source_kinds',
  'recovered_card',
] as const;
export type AchievementCode = (typeof ACHIEVEMENT_CODES)[number];

export const ACHIEVEMENT_RULES: Record<AchievementCode, AchievementRule> = {
  first_deck: { statistic: 'deckCount', target: 1 },
  streak_3: { statistic: 'longestStreakDays', target: 3 },
  streak_7: { statistic: 'longestStreakDays', target: 7 },
  streak_14: { statistic: 'longestStreakDays', target: 14 },
  streak_30: { statistic: 'longestStreakDays', target: 30 },
  streak_100: { statistic: 'longestStreakDays', target: 100 },
  reviews_100: { statistic: 'reviewCount', target: 100 },
  reviews_1000: { statistic: 'reviewCount', target: 1_000 },
  reviews_10000: { statistic: 'reviewCount', target: 10_000 },
  mastered_10: { statistic: 'masteredCardCount', target: 10 },
  mastered_100: { statistic: 'masteredCardCount', target: 100 },
  mastered_500: { statistic: 'masteredCardCount', target: 500 },
  level_5: { statistic: 'level', target: 5 },
  level_10: { statistic: 'level', target: 10 },
  first_friend: { statistic: 'friendCount', target: 1 },
  first_live_session: { statistic: 'liveSessionCount', target: 1 },
  all_source_kinds: { statistic: 'sourceKindCount', target: SOURCE_KINDS.length },
  recovered_card: { statistic: 'recoveredCardCount', target: 1 },
};

export interface AchievementProgress {
  code: AchievementCode;
  /** At most `target`. */
  value: number;
  target: number;
  isUnlocked: boolean;
}

/**
 * Returns the progress of every achievement. One in `unlockedCodes` stays complete when its
 * statistic has since fallen. A statistic that is left out counts as 0.
 */
export function listAchievementProgress(
  statistics: Partial<AchievementStatistics>,
  unlockedCodes: readonly AchievementCode[],
): AchievementProgress[] {
  return ACHIEVEMENT_CODES.map((code) => {
    const { statistic, target } = ACHIEVEMENT_RULES[code];
    const value = statistics[statistic] ?? 0;
    const isUnlocked = value >= target || unlockedCodes.includes(code);
    return { code, value: isUnlocked ? target : value, target, isUnlocked };
  });
}

/** Returns the achievements that `statistics` earn and that are not in `unlockedCodes`. */
export function findNewAchievements(
  statistics: Partial<AchievementStatistics>,
  unlockedCodes: readonly AchievementCode[],
): AchievementCode[] {
  return listAchievementProgress(statistics, unlockedCodes)
    .filter(({ code, isUnlocked }) => isUnlocked && !unlockedCodes.includes(code))
    .map(({ code }) => code);
}

/** Returns the first streak achievement that `longestStreakDays` has not earned. */
export function findNextStreakAchievement(longestStreakDays: number): AchievementCode | undefined {
  return ACHIEVEMENT_CODES.find((code) => {
    const { statistic, target } = ACHIEVEMENT_RULES[code];
    return statistic === 'longestStreakDays' && target > longestStreakDays;
  });
}
