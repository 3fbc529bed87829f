import { randomUUID } from 'node:crypto';

import { tzOffset } from '@date-fns/tz';
import { applyReview, NEW_REVIEW_STATE, type ReviewResult } from '@riffle/domain';
import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { evaluateAchievements } from '../reviews/achievements';
import { recordReviews } from '../reviews/record-reviews';
import { reviewStates } from '../reviews/tables';
import { users } from '../users/tables';

interface LiveReview {
  cardId: string;
  result: ReviewResult;
  msToAnswer: number;
  now: Date;
}

/** Schedules the card as the user's phone would, and records an ordinary review. */
export async function recordLiveReview(
  transaction: Transaction,
  userId: string,
  { cardId, result, msToAnswer, now }: LiveReview,
): Promise<void> {
  const { timezone, reviewPace, stored } = getOnlyRow(
    await transaction
      .select({ timezone: users.timezone, reviewPace: users.reviewPace, stored: reviewStates })
      .from(users)
      .leftJoin(reviewStates, and(eq(reviewStates.userId, userId), eq(reviewStates.cardId, cardId)))
      .where(eq(users.id, userId)),
  );
  const at = now.getTime();
  const utcOffsetMinutes = tzOffset(timezone, now);
  const currentState = stored ? { ...stored, dueAt: stored.dueAt.getTime() } : NEW_REVIEW_STATE;
  const reviewState = applyReview(currentState, result, { now: at, utcOffsetMinutes, reviewPace });
  const log = { id: randomUUID(), cardId, result, msToAnswer, at, utcOffsetMinutes, reviewState };
  await recordReviews(transaction, userId, [log], now);
  await evaluateAchievements(transaction, userId, { liveSessionCount: 1 }, now);
}
