import { calculateLevel, findNewAchievements, RECOVERED_CARD_LAPSE_COUNT } from '@riffle/domain';

import type { Queryable } from '../database/client';
import { normalizeLogs, type ReviewLog } from './review-log';
import { requireStoredLogs } from './review-quota';
import { updateMilestones } from './rewards';
import { writeLogs, type WriteResult } from './write-logs';

function countRecoveredCards(logs: ReviewLog[]): number {
  return logs.filter(
    ({ reviewState: { state, lapses } }) =>
      state === 'mastered' && lapses >= RECOVERED_CARD_LAPSE_COUNT,
  ).length;
}

/** False for most batches, which then cost one statement. */
function mayReachMilestone(written: WriteResult, logs: ReviewLog[]): boolean {
  const level = calculateLevel(written.xp);
  const upperBounds = {
    reviewCount: written.reviewCount,
    masteredCardCount: written.masteredCardBound ?? Infinity,
    recoveredCardCount: countRecoveredCards(logs),
  };
  return (
    written.hasNewQualifyingDate ||
    level > calculateLevel(written.xp - written.addedXp) ||
    findNewAchievements(upperBounds, written.unlockedCodes).length > 0
  );
}

/**
 * Stores reviews with all that they earn. A log whose id is already stored earns nothing more. A
 * log for a deleted or hidden card earns its XP but has no state. Milestones are dated at the
 * latest log. Returns the logs as `normalizeLogs` left them.
 *
 * It needs no surrounding transaction: if it fails between its two steps, the phone repeats the
 * batch, and a repeated batch always runs the second step.
 */
export async function recordReviews(
  database: Queryable,
  userId: string,
  uncheckedLogs: readonly ReviewLog[],
  now: Date,
): Promise<ReviewLog[]> {
  const logs = normalizeLogs(uncheckedLogs, now.getTime());
  const latestLog = logs.at(-1);
  if (!latestLog) return logs;

  const written = await writeLogs(database, userId, logs);
  if (!written) await requireStoredLogs(database, userId, uncheckedLogs);
  const isRepeatedBatch = written?.addedLogCount !== logs.length;
  if (isRepeatedBatch || mayReachMilestone(written, logs)) {
    await database.transaction((transaction) =>
      updateMilestones(transaction, userId, new Date(latestLog.at), {
        recoveredCardCount: countRecoveredCards(logs),
      }),
    );
  }
  return logs;
}
