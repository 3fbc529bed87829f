import type { AchievementProgress } from '@riffle/domain';

type DatedAchievement = AchievementProgress & { unlockedAt: string | null };

const FEATURED_COUNT = 4;

/** Splits achievements into the unlocked, latest first, and the locked, nearest first. */
export function groupAchievements<Achievement extends DatedAchievement>(
  achievements: readonly Achievement[],
): { unlocked: Achievement[]; locked: Achievement[] } {
  return {
    unlocked: achievements
      .filter((achievement) => achievement.isUnlocked)
      .sort((first, second) => (second.unlockedAt ?? '').localeCompare(first.unlockedAt ?? '')),
    locked: achievements
      .filter((achievement) => !achievement.isUnlocked)
      .sort((first, second) => second.value / second.target - first.value / first.target),
  };
}

/** Returns the latest unlocks, then at least one achievement to aim for while any is locked. */
export function selectFeaturedAchievements<Achievement extends DatedAchievement>(
  achievements: readonly Achievement[],
): Achievement[] {
  const { unlocked, locked } = groupAchievements(achievements);
  const unlockedCount = locked.length > 0 ? FEATURED_COUNT - 1 : FEATURED_COUNT;
  return [...unlocked.slice(0, unlockedCount), ...locked].slice(0, FEATURED_COUNT);
}
