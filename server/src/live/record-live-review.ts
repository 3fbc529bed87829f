import { randomUUID } from 'node:crypto';

import { tzOffset } from '@date-fns/tz';
import {
  applyReview,
  NEW_REVIEW_STATE,
  type ReviewPace,
  type ReviewResult,
  type ReviewState,
} from '@riffle/domain';
import { sql } from 'drizzle-orm';

import { buildDeckStudiedCondition } from '../access/decks';
import { cards } from '../cards/tables';
import type { Transaction } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { getOnlyRow } from '../database/rows';
import { decks } from '../decks/tables';
import { evaluateAchievements } from '../reviews/achievements';
import { recordReviews } from '../reviews/record-reviews';

interface LiveReview {
  cardId: string;
  result: ReviewResult;
  msToAnswer: number;
  now: Date;
}

interface Learner {
  timezone: string;
  reviewPace: ReviewPace;
  /** Null for a new card. */
  storedState: ReviewState | null;
  isOutsideFeed: boolean;
  hasAchievement: boolean;
}

const queryLearner = defineNamedQuery<{ userId: string; cardId: string }, Learner>(
  'get_live_learner',
  sql`SELECT timezone, review_pace AS "reviewPace",
      (SELECT json_build_object('state', state, 'ease', ease, 'intervalDays', interval_days,
          'dueAt', extract(epoch FROM due_at) * 1000, 'reps', reps, 'lapses', lapses,
          'lastResult', last_result)
        FROM review_states
        WHERE user_id = users.id AND card_id = ${sql.placeholder('cardId')}) AS "storedState",
      NOT EXISTS (SELECT FROM ${cards} JOIN ${decks} ON ${decks.id} = ${cards.deckId}
        WHERE ${cards.id} = ${sql.placeholder('cardId')}
          AND ${buildDeckStudiedCondition(sql`users.id`)}) AS "isOutsideFeed",
      EXISTS (SELECT FROM user_achievements
        WHERE user_id = users.id AND code = 'first_live_session') AS "hasAchievement"
    FROM users WHERE id = ${sql.placeholder('userId')}`,
);

/** Schedules the card as the user's phone would, and records an ordinary review. */
export async function recordLiveReview(
  transaction: Transaction,
  userId: string,
  { cardId, result, msToAnswer, now }: LiveReview,
): Promise<void> {
  const { timezone, reviewPace, storedState, isOutsideFeed, hasAchievement } = getOnlyRow(
    await queryLearner(transaction, { userId, cardId }),
  );
  const at = now.getTime();
  const utcOffsetMinutes = tzOffset(timezone, now);
  const currentState = storedState ?? NEW_REVIEW_STATE;
  const reviewState = applyReview(currentState, result, { now: at, utcOffsetMinutes, reviewPace });
  const log = { id: randomUUID(), cardId, result, msToAnswer, at, utcOffsetMinutes, reviewState };
  await recordReviews(transaction, userId, [{ ...log, isOutsideFeed }], now);
  if (!hasAchievement)
    await evaluateAchievements(transaction, userId, { liveSessionCount: 1 }, now);
}
