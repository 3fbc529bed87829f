import {
  calculateStreakRecord,
  createEmptyDailySummary,
  getCurrentStreakDays,
  STREAK_REVIEW_COUNT,
  type DailySummary,
  type LocalDate,
  type StreakRecord,
} from '@riffle/domain';

import type { SqliteConnection } from './sqlite-connection';

export interface LifetimeTotals {
  totalXp: number;
  totalReviewCount: number;
}

export interface CurrentStudyTotals extends LifetimeTotals {
  streakDays: number;
  longestStreakDays: number;
  today: DailySummary;
}

const SELECT_DAILY_SUMMARIES = `
  SELECT date, sum(review_count) AS reviewCount, sum(correct_count) AS correctCount,
    sum(new_card_count) AS newCardCount, sum(study_ms) AS studyMs, sum(xp) AS xp
  FROM daily_contributions`;

/** Returns the server's totals plus the unsent logs, in date order, from `firstDate` if given. */
export function readDailySummaries(
  connection: SqliteConnection,
  firstDate: LocalDate = '',
): Promise<DailySummary[]> {
  return connection.getAllAsync<DailySummary>(
    `${SELECT_DAILY_SUMMARIES} WHERE date >= ? GROUP BY date ORDER BY date`,
    [firstDate],
  );
}

export async function readDailySummary(
  connection: SqliteConnection,
  date: LocalDate,
): Promise<DailySummary> {
  const [summary] = await connection.getAllAsync<DailySummary>(
    `${SELECT_DAILY_SUMMARIES} WHERE date = ? GROUP BY date`,
    [date],
  );
  return summary ?? createEmptyDailySummary(date);
}

export async function readLifetimeTotals(connection: SqliteConnection): Promise<LifetimeTotals> {
  const [totals] = await connection.getAllAsync<LifetimeTotals>(
    `SELECT sum(xp) AS totalXp, sum(review_count) AS totalReviewCount FROM (
       SELECT xp, review_count FROM synced_totals
       UNION ALL
       SELECT xp, 1 FROM outbox WHERE status <> 'rejected'
     )`,
    [],
  );
  return totals ?? { totalXp: 0, totalReviewCount: 0 };
}

/** Call it in every transaction that changes `synced_daily_summaries`. */
export async function refreshSyncedTotals(connection: SqliteConnection): Promise<void> {
  await connection.runAsync(
    `UPDATE synced_totals SET (xp, review_count) =
       (SELECT total(xp), total(review_count) FROM synced_daily_summaries)`,
    [],
  );
}

/** Call it in every transaction that can make a date start or stop qualifying. */
export async function refreshStreakRecord(connection: SqliteConnection): Promise<StreakRecord> {
  const qualifyingDays = await connection.getAllAsync<Pick<DailySummary, 'date' | 'reviewCount'>>(
    `SELECT date, sum(review_count) AS reviewCount FROM daily_contributions
     GROUP BY date HAVING reviewCount >= ?`,
    [STREAK_REVIEW_COUNT],
  );
  const record = calculateStreakRecord(qualifyingDays);
  await connection.runAsync(
    'UPDATE streak_record SET streak_days = ?, longest_streak_days = ?, last_study_date = ?',
    [record.streakDays, record.longestStreakDays, record.lastStudyDate],
  );
  return record;
}

export async function readStreakRecord(connection: SqliteConnection): Promise<StreakRecord> {
  const [record] = await connection.getAllAsync<StreakRecord>(
    `SELECT streak_days AS streakDays, longest_streak_days AS longestStreakDays,
       last_study_date AS lastStudyDate
     FROM streak_record`,
    [],
  );
  if (!record) throw new Error('Table streak_record has no row');
  return record;
}

export async function readStudyTotals(
  connection: SqliteConnection,
  today: LocalDate,
): Promise<CurrentStudyTotals> {
  const streakRecord = await readStreakRecord(connection);
  return {
    ...(await readLifetimeTotals(connection)),
    streakDays: getCurrentStreakDays(streakRecord, today),
    longestStreakDays: streakRecord.longestStreakDays,
    today: await readDailySummary(connection, today),
  };
}
