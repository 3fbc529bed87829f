import type { CardState, ReviewResult } from '../enums';

/** One user's schedule for one card. Timestamps are epoch milliseconds. */
export interface ReviewState {
  state: CardState;
  ease: number;
  intervalDays: number;
  dueAt: number;
  reps: number;
  lapses: number;
  lastResult: ReviewResult | null;
}
