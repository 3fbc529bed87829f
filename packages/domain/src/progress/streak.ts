import type { DailySummary } from './daily-summary';
import { getEpochDay, type LocalDate } from './local-date';

/** The number of reviews that makes a local date qualify for the streak. */
export const STREAK_REVIEW_COUNT = 10;

/** The part of a streak that does not depend on the current date, and so can be stored. */
export interface StreakRecord {
  /** The length of the run of qualifying dates that ends on `lastStudyDate`. */
  streakDays: number;
  longestStreakDays: number;
  /** The latest qualifying date. */
  lastStudyDate: LocalDate | null;
}

type DailyReviewCount = Pick<DailySummary, 'date' | 'reviewCount'>;

/** Returns the dates that count for the streak, in order. `summaries` has one entry a date. */
function listQualifyingDates(summaries: readonly DailyReviewCount[]): LocalDate[] {
  return summaries
    .filter((summary) => summary.reviewCount >= STREAK_REVIEW_COUNT)
    .map((summary) => summary.date)
    .sort();
}

export function calculateStreakRecord(summaries: readonly DailyReviewCount[]): StreakRecord {
  const dates = listQualifyingDates(summaries);
  let streakDays = 0;
  let longestStreakDays = 0;
  let previousDay = Number.NEGATIVE_INFINITY;
  for (const day of dates.map(getEpochDay)) {
    streakDays = day === previousDay + 1 ? streakDays + 1 : 1;
    longestStreakDays = Math.max(longestStreakDays, streakDays);
    previousDay = day;
  }
  return { streakDays, longestStreakDays, lastStudyDate: dates[dates.length - 1] ?? null };
}

/**
 * Returns the streak as of `today`: 0 once a whole day was missed. `lastStudyDate` can be after
 * `today` when the user has travelled west.
 */
export function getCurrentStreakDays(
  { streakDays, lastStudyDate }: Pick<StreakRecord, 'streakDays' | 'lastStudyDate'>,
  today: LocalDate,
): number {
  if (lastStudyDate === null) return 0;
  return getEpochDay(today) - getEpochDay(lastStudyDate) <= 1 ? streakDays : 0;
}
