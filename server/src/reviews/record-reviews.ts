import {
  calculateLevel,
  findNewAchievements,
  RECOVERED_CARD_LAPSE_COUNT,
  type AchievementCode,
  type AchievementStatistics,
} from '@riffle/domain';

import type { Transaction } from '../database/client';
import { countMasteredCards, unlockAchievements } from './achievements';
import { normalizeLogs, type ReviewLog } from './review-log';
import { recordLevelUps, updateStreak } from './rewards';
import { writeLogs } from './write-logs';

async function readMasteryStatistics(
  transaction: Transaction,
  userId: string,
  logs: readonly ReviewLog[],
  unlockedCodes: AchievementCode[],
): Promise<Partial<AchievementStatistics>> {
  const masteredStates = logs
    .map((log) => log.reviewState)
    .filter(({ state }) => state === 'mastered');
  const isCountNeeded = masteredStates.length > 0 && !unlockedCodes.includes('mastered_500');
  return {
    masteredCardCount: isCountNeeded ? await countMasteredCards(transaction, userId) : 0,
    recoveredCardCount: masteredStates.filter(({ lapses }) => lapses >= RECOVERED_CARD_LAPSE_COUNT)
      .length,
  };
}

/**
 * Stores reviews with all that they earn. A log whose id is already stored changes nothing. A log
 * for a deleted or hidden card earns its XP but has no state. Level-ups and achievements are dated
 * at the latest log.
 */
export async function recordReviews(
  transaction: Transaction,
  userId: string,
  uncheckedLogs: readonly ReviewLog[],
  now: Date,
): Promise<void> {
  const logs = normalizeLogs(uncheckedLogs, now.getTime());
  const latestLog = logs.at(-1);
  if (!latestLog) return;
  const written = await writeLogs(transaction, userId, logs);
  if (!written) return;

  const { xp, addedXp, reviewCount, hasNewQualifyingDate, unlockedCodes } = written;
  const at = new Date(latestLog.at);
  await recordLevelUps(transaction, userId, { previousXp: xp - addedXp, xp }, at);
  const streak = hasNewQualifyingDate ? await updateStreak(transaction, userId) : undefined;
  const statistics = {
    level: calculateLevel(xp),
    reviewCount,
    longestStreakDays: streak?.longestStreakDays,
    ...(await readMasteryStatistics(transaction, userId, logs, unlockedCodes)),
  };
  await unlockAchievements(transaction, userId, findNewAchievements(statistics, unlockedCodes), at);
}
