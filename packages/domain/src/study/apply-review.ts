import type { ReviewPace, ReviewResult } from '../enums';
import { getLocalDate } from '../progress/local-date';
import { isCorrectResult } from './grading';
import type { ReviewState } from './review-state';
import { deriveSchedule, getLastReviewedAt, scheduleReview } from './scheduling';

export interface ReviewContext {
  now: number;
  utcOffsetMinutes: number;
  reviewPace: ReviewPace;
}

const RELAXED_MIN_INTERVAL_DAYS: Record<ReviewResult, number> = {
  again: 0,
  hard: 0.5,
  good: 1,
  easy: 1,
};
const RELAXED_PACE_OFFER_THRESHOLD = 30;

/** True when the card is not due and its last answer was correct and on the current local day. */
function isSameDayRepeat(current: ReviewState, { now, utcOffsetMinutes }: ReviewContext): boolean {
  if (current.lastResult === null || !isCorrectResult(current.lastResult)) return false;
  const lastReviewDate = getLocalDate(getLastReviewedAt(current), utcOffsetMinutes);
  return current.dueAt > now && lastReviewDate === getLocalDate(now, utcOffsetMinutes);
}

/** Returns the state after an answer: `scheduleReview` with the same-day rule and the pace. */
export function applyReview(
  current: ReviewState,
  result: ReviewResult,
  context: ReviewContext,
): ReviewState {
  const scheduled = scheduleReview(current, result, context.now);
  if (isCorrectResult(result) && isSameDayRepeat(current, context)) {
    const unchangedSchedule = deriveSchedule(current.intervalDays, context.now);
    return { ...scheduled, ...unchangedSchedule, ease: current.ease };
  }
  if (context.reviewPace === 'standard') return scheduled;
  const intervalDays = Math.max(scheduled.intervalDays, RELAXED_MIN_INTERVAL_DAYS[result]);
  return { ...scheduled, ...deriveSchedule(intervalDays, context.now) };
}

/** Returns the interval in days that each grade would give. */
export function previewIntervals(
  current: ReviewState,
  context: ReviewContext,
): Record<ReviewResult, number> {
  return {
    again: applyReview(current, 'again', context).intervalDays,
    hard: applyReview(current, 'hard', context).intervalDays,
    good: applyReview(current, 'good', context).intervalDays,
    easy: applyReview(current, 'easy', context).intervalDays,
  };
}

/** The caller records that the offer was made, so that it is made once. */
export function shouldOfferRelaxedPace(reviewPace: ReviewPace, learningCardCount: number): boolean {
  return reviewPace === 'standard' && learningCardCount > RELAXED_PACE_OFFER_THRESHOLD;
}
