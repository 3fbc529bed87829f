import {
  ACHIEVEMENT_RULES,
  calculateDueAt,
  calculateLevel,
  getCurrentStreakDays,
  RECOVERED_CARD_LAPSE_COUNT,
  STREAK_REVIEW_COUNT,
  summarizeReview,
  type AchievementCode,
  type AchievementStatistics,
  type ReviewState,
} from '@riffle/domain';
import { millisecondsInDay } from 'date-fns/constants';

import { unlockAchievements } from './achievements';
import type { ChangeTopic, LocalDatabase } from './local-database';
import { insertLog, readUndoableLog, type ReviewLog } from './outbox';
import { refreshReviewStates } from './review-states';
import { readNumber, type SqliteConnection } from './sqlite-connection';
import { readDailySummary, readLifetimeTotals, refreshStreakRecord } from './totals';

export interface ReviewOutcome {
  reviewState: ReviewState;
  xpEarned: number;
  /** The new streak, when this review made its day qualify. */
  extendedStreakDays: number | null;
  /** The new level, when this review reached one. */
  reachedLevel: number | null;
  unlockedAchievementCodes: AchievementCode[];
}

const REVIEW_TOPICS: ChangeTopic[] = ['reviews', 'totals', 'outbox'];

/**
 * The latest `at` of a card wins on the server, so a log is dated after its card's last review,
 * even when the clock has moved back. Undo and upload order follow `outbox.sequence`, not `at`.
 */
async function normalizeLog(connection: SqliteConnection, log: ReviewLog): Promise<ReviewLog> {
  const [card] = await connection.getAllAsync<{ lastReviewedAt: number | null }>(
    'SELECT last_reviewed_at AS lastReviewedAt FROM review_states WHERE card_id = ?',
    [log.cardId],
  );
  const at = Math.max(log.at, (card?.lastReviewedAt ?? 0) + 1);
  return {
    ...log,
    at,
    msToAnswer: Math.min(Math.max(Math.round(log.msToAnswer), 0), millisecondsInDay),
    reviewState: { ...log.reviewState, dueAt: calculateDueAt(at, log.reviewState.intervalDays) },
  };
}

/** The count stops at the highest target, so its cost does not grow with the library. */
export function countMasteredCards(connection: SqliteConnection): Promise<number> {
  return readNumber(
    connection,
    `SELECT count(*) AS value FROM (
       SELECT 1 FROM review_states
       WHERE deck_id IN (SELECT id FROM decks) AND state = 'mastered' LIMIT ?
     )`,
    [ACHIEVEMENT_RULES.mastered_500.target],
  );
}

async function readMasteryStatistics(
  connection: SqliteConnection,
  { state, lapses }: ReviewState,
): Promise<Partial<AchievementStatistics>> {
  if (state !== 'mastered') return {};
  return {
    masteredCardCount: await countMasteredCards(connection),
    recoveredCardCount: lapses >= RECOVERED_CARD_LAPSE_COUNT ? 1 : 0,
  };
}

async function writeReview(connection: SqliteConnection, input: ReviewLog): Promise<ReviewOutcome> {
  const log = await normalizeLog(connection, input);
  await insertLog(connection, log);
  await refreshReviewStates(connection, [log.cardId]);

  const { date, xp } = summarizeReview(log);
  const { totalXp, totalReviewCount } = await readLifetimeTotals(connection);
  const { reviewCount } = await readDailySummary(connection, date);
  const streak = reviewCount === STREAK_REVIEW_COUNT ? await refreshStreakRecord(connection) : null;
  const level = calculateLevel(totalXp);
  const statistics = {
    level,
    reviewCount: totalReviewCount,
    longestStreakDays: streak?.longestStreakDays,
    ...(await readMasteryStatistics(connection, log.reviewState)),
  };
  return {
    reviewState: log.reviewState,
    xpEarned: xp,
    extendedStreakDays: streak && getCurrentStreakDays(streak, date),
    reachedLevel: level > calculateLevel(totalXp - xp) ? level : null,
    unlockedAchievementCodes: await unlockAchievements(connection, statistics, log),
  };
}

/** Returns false, and changes nothing, unless `logId` is the log that can still be undone. */
async function deleteReview(connection: SqliteConnection, logId: string): Promise<boolean> {
  const log = await readUndoableLog(connection);
  if (log?.id !== logId) return false;
  await connection.runAsync('DELETE FROM outbox WHERE id = ?', [logId]);
  await refreshReviewStates(connection, [log.cardId]);
  await refreshStreakRecord(connection);
  return true;
}

/** Writes the log, the card's new schedule and any achievement in one transaction. */
export function recordReview(database: LocalDatabase, log: ReviewLog): Promise<ReviewOutcome> {
  return database.write((connection, markChanged) => {
    markChanged(...REVIEW_TOPICS);
    return writeReview(connection, log);
  });
}

/** Replaces the latest review, which has the id of `log`. Returns null once its upload started. */
export function replaceReview(
  database: LocalDatabase,
  log: ReviewLog,
): Promise<ReviewOutcome | null> {
  return database.write(async (connection, markChanged) => {
    if (!(await deleteReview(connection, log.id))) return null;
    markChanged(...REVIEW_TOPICS);
    return writeReview(connection, log);
  });
}

/** Removes the latest review and all that it earned. Returns false once its upload started. */
export function undoReview(database: LocalDatabase, logId: string): Promise<boolean> {
  return database.write(async (connection, markChanged) => {
    const isUndone = await deleteReview(connection, logId);
    if (isUndone) markChanged(...REVIEW_TOPICS);
    return isUndone;
  });
}

export async function isReviewUndoable(database: LocalDatabase, logId: string): Promise<boolean> {
  return (await database.read(readUndoableLog))?.id === logId;
}
