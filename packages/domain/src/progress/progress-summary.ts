import { daysInWeek } from 'date-fns/constants';

import {
  calculateAccuracy,
  selectDailySummaries,
  sumStudyTotals,
  type DailySummary,
} from './daily-summary';
import { addLocalDays, getWeekBounds, listLocalDates, type LocalDate } from './local-date';
import { calculateStreakRecord, getCurrentStreakDays } from './streak';

const RECENT_DAY_COUNT = 30;

/** The figures that follow from a user's daily totals. */
export interface ProgressSummary {
  today: LocalDate;
  xp: number;
  streakDays: number;
  longestStreakDays: number;
  reviewCount: number;
  studyMs: number;
  /** The last 30 days, oldest first and ending with `today`. */
  recentDays: DailySummary[];
  recentReviewCount: number;
  /** Accuracy over `recentDays` in [0, 1], or null without reviews. */
  accuracy: number | null;
  /** Accuracy over the 30 days before `recentDays`. */
  previousAccuracy: number | null;
  /** Monday to Sunday of the current week. */
  weekDays: DailySummary[];
}

/** Summarises a user's whole history, given one entry a date and `today` in their timezone. */
export function summarizeProgress(
  dailySummaries: readonly DailySummary[],
  today: LocalDate,
): ProgressSummary {
  const totals = sumStudyTotals(dailySummaries);
  const streakRecord = calculateStreakRecord(dailySummaries);
  const selectDays = (firstDate: LocalDate, dayCount: number): DailySummary[] =>
    selectDailySummaries(dailySummaries, listLocalDates(firstDate, dayCount));
  const recentDays = selectDays(addLocalDays(today, 1 - RECENT_DAY_COUNT), RECENT_DAY_COUNT);
  const previousDays = selectDays(addLocalDays(today, 1 - 2 * RECENT_DAY_COUNT), RECENT_DAY_COUNT);
  const weekDays = selectDays(getWeekBounds(today).firstDate, daysInWeek);
  const recentTotals = sumStudyTotals(recentDays);
  return {
    today,
    xp: totals.xp,
    streakDays: getCurrentStreakDays(streakRecord, today),
    longestStreakDays: streakRecord.longestStreakDays,
    reviewCount: totals.reviewCount,
    studyMs: totals.studyMs,
    recentDays,
    recentReviewCount: recentTotals.reviewCount,
    accuracy: calculateAccuracy(recentTotals),
    previousAccuracy: calculateAccuracy(sumStudyTotals(previousDays)),
    weekDays,
  };
}
