import { millisecondsInDay, minutesInDay } from 'date-fns/constants';

import type { CardState, ReviewResult } from '../enums';
import type { ReviewState } from './review-state';

const INITIAL_EASE = 2.5;
export const MIN_EASE = 1.3;
const MASTERED_INTERVAL_DAYS = 21;
export const MAX_INTERVAL_DAYS = 36_500;

const AGAIN_INTERVAL_DAYS = 10 / minutesInDay;
const AGAIN_EASE_PENALTY = 0.2;
const FIRST_HARD_INTERVAL_DAYS = 0.5;
const FIRST_GOOD_INTERVAL_DAYS = 1;
const HARD_MULTIPLIER = 1.2;
const EASY_MULTIPLIER = 1.3;
const EASY_EASE_BONUS = 0.15;
const REVIEW_INTERVAL_DAYS = 1;

/** The state of a card that the user has never reviewed. */
export const NEW_REVIEW_STATE: Readonly<ReviewState> = {
  state: 'new',
  ease: INITIAL_EASE,
  intervalDays: 0,
  dueAt: 0,
  reps: 0,
  lapses: 0,
  lastResult: null,
};

function calculateIntervalDays(current: ReviewState, result: ReviewResult): number {
  const isNew = current.state === 'new';
  switch (result) {
    case 'again':
      return AGAIN_INTERVAL_DAYS;
    case 'hard':
      return isNew ? FIRST_HARD_INTERVAL_DAYS : current.intervalDays * HARD_MULTIPLIER;
    case 'good':
      return isNew ? FIRST_GOOD_INTERVAL_DAYS : current.intervalDays * current.ease;
    case 'easy':
      return (
        (isNew ? FIRST_GOOD_INTERVAL_DAYS : current.intervalDays) * current.ease * EASY_MULTIPLIER
      );
  }
}

/** Ease moves in hundredths; rounding keeps floating-point error from accumulating. */
function roundEase(ease: number): number {
  return Math.round(ease * 100) / 100;
}

function calculateEase(ease: number, result: ReviewResult): number {
  if (result === 'again') return Math.max(MIN_EASE, roundEase(ease - AGAIN_EASE_PENALTY));
  return result === 'easy' ? roundEase(ease + EASY_EASE_BONUS) : ease;
}

function getStateForInterval(intervalDays: number): CardState {
  if (intervalDays >= MASTERED_INTERVAL_DAYS) return 'mastered';
  return intervalDays >= REVIEW_INTERVAL_DAYS ? 'review' : 'learning';
}

/** Returns the due time of a card that was reviewed at `reviewedAt`. */
export function calculateDueAt(reviewedAt: number, intervalDays: number): number {
  return reviewedAt + Math.round(intervalDays * millisecondsInDay);
}

/** The inverse of `calculateDueAt`. Not meaningful for a new card. */
export function getLastReviewedAt({
  dueAt,
  intervalDays,
}: Pick<ReviewState, 'dueAt' | 'intervalDays'>): number {
  return dueAt - Math.round(intervalDays * millisecondsInDay);
}

/** Returns the three fields of a review state that follow from its interval. */
export function deriveSchedule(
  intervalDays: number,
  now: number,
): Pick<ReviewState, 'state' | 'intervalDays' | 'dueAt'> {
  return {
    state: getStateForInterval(intervalDays),
    intervalDays,
    dueAt: calculateDueAt(now, intervalDays),
  };
}

/** The SM-2 formula alone. To record an answer, call `applyReview`. */
export function scheduleReview(
  current: ReviewState,
  result: ReviewResult,
  now: number,
): ReviewState {
  const intervalDays = Math.min(calculateIntervalDays(current, result), MAX_INTERVAL_DAYS);
  return {
    ...deriveSchedule(intervalDays, now),
    ease: calculateEase(current.ease, result),
    reps: current.reps + 1,
    lapses: result === 'again' ? current.lapses + 1 : current.lapses,
    lastResult: result,
  };
}
