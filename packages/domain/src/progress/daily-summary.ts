import type { ReviewResult } from '../enums';
import { isCorrectResult } from '../study/grading';
import { getLocalDate, type LocalDate } from './local-date';
import { getReviewXp } from './xp';

const MAX_COUNTED_ANSWER_MS = 60_000;

export interface StudyTotals {
  reviewCount: number;
  correctCount: number;
  /** First reviews of cards in decks that the user studies. The daily limit applies to it. */
  newCardCount: number;
  studyMs: number;
  /** Review XP plus deck generation XP. */
  xp: number;
}

/** One user's totals for one local date. */
export interface DailySummary extends StudyTotals {
  date: LocalDate;
}

/** The fields of a review log that the daily totals depend on. */
export interface CountedReview {
  result: ReviewResult;
  msToAnswer: number;
  at: number;
  utcOffsetMinutes: number;
  /** The state that the review produced. */
  reviewState: { reps: number };
  /** True for a live answer on a deck that the user neither owns nor subscribes to. */
  isOutsideFeed?: boolean;
}

const ZERO_TOTALS: StudyTotals = {
  reviewCount: 0,
  correctCount: 0,
  newCardCount: 0,
  studyMs: 0,
  xp: 0,
};

export function createEmptyDailySummary(date: LocalDate): DailySummary {
  return { date, ...ZERO_TOTALS };
}

function addStudyTotals(first: StudyTotals, second: StudyTotals): StudyTotals {
  return {
    reviewCount: first.reviewCount + second.reviewCount,
    correctCount: first.correctCount + second.correctCount,
    newCardCount: first.newCardCount + second.newCardCount,
    studyMs: first.studyMs + second.studyMs,
    xp: first.xp + second.xp,
  };
}

export function sumStudyTotals(totals: readonly StudyTotals[]): StudyTotals {
  return totals.reduce(addStudyTotals, ZERO_TOTALS);
}

/** Returns the contribution of one review to the totals of its own local date. */
export function summarizeReview(review: CountedReview): DailySummary {
  return {
    date: getLocalDate(review.at, review.utcOffsetMinutes),
    reviewCount: 1,
    correctCount: isCorrectResult(review.result) ? 1 : 0,
    newCardCount: review.reviewState.reps === 1 && !review.isOutsideFeed ? 1 : 0,
    studyMs: Math.min(review.msToAnswer, MAX_COUNTED_ANSWER_MS),
    xp: getReviewXp(review.result),
  };
}

/** Adds up the summaries that share a date. The result is in date order. */
export function mergeDailySummaries(summaries: readonly DailySummary[]): DailySummary[] {
  const summaryByDate = new Map<LocalDate, DailySummary>();
  for (const summary of summaries) {
    const { date } = summary;
    const existing = summaryByDate.get(date);
    summaryByDate.set(date, existing ? { date, ...addStudyTotals(existing, summary) } : summary);
  }
  return [...summaryByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}

export function summarizeReviews(reviews: readonly CountedReview[]): DailySummary[] {
  return mergeDailySummaries(reviews.map(summarizeReview));
}

/** Returns one summary for each of `dates`, with zeros for a date that has none. */
export function selectDailySummaries(
  summaries: readonly DailySummary[],
  dates: readonly LocalDate[],
): DailySummary[] {
  const summaryByDate = new Map(summaries.map((summary) => [summary.date, summary]));
  return dates.map((date) => summaryByDate.get(date) ?? createEmptyDailySummary(date));
}

/** Returns the correct share of the reviews in [0, 1], or null when there are none. */
export function calculateAccuracy({
  reviewCount,
  correctCount,
}: Pick<StudyTotals, 'reviewCount' | 'correctCount'>): number | null {
  return reviewCount === 0 ? null : correctCount / reviewCount;
}
