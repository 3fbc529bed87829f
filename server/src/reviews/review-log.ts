import type { ReviewResult, ReviewState } from '@riffle/domain';

export interface ReviewLog {
  id: string;
  cardId: string;
  result: ReviewResult;
  msToAnswer: number;
  /** Epoch milliseconds. */
  at: number;
  utcOffsetMinutes: number;
  /** The state that the review produced. */
  reviewState: Omit<ReviewState, 'dueAt' | 'lastResult'>;
  /** See `CountedReview`. An uploaded log never has it: a phone holds only studied decks. */
  isOutsideFeed?: boolean;
}

/**
 * Returns the logs in time order, without repeated ids and with no `at` after `now`. Logs from a
 * clock that runs ahead end at `now`, one millisecond apart, which keeps their order.
 */
export function normalizeLogs(logs: readonly ReviewLog[], now: number): ReviewLog[] {
  const uniqueLogs = [...new Map(logs.map((log) => [log.id, log])).values()];
  uniqueLogs.sort((first, second) => first.at - second.at);
  if (uniqueLogs.every((log) => log.at <= now)) return uniqueLogs;
  return uniqueLogs.map((log, index) => {
    const laterLogCount = uniqueLogs.length - 1 - index;
    return { ...log, at: Math.min(log.at, now - laterLogCount) };
  });
}
