import {
  calculateDueAt,
  STREAK_REVIEW_COUNT,
  summarizeReview,
  type AchievementCode,
} from '@riffle/domain';
import { sql } from 'drizzle-orm';

import { buildDeckVisibleCondition } from '../access/decks';
import type { Queryable } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import type { ReviewLog } from './review-log';
import { buildReviewQuotaReachedCondition } from './review-quota';

export interface WriteResult {
  addedLogCount: number;
  addedXp: number;
  xp: number;
  reviewCount: number;
  /** True when a date reached the number of reviews that counts for the streak. */
  hasNewQualifyingDate: boolean;
  masteredCardBound: number | null;
  unlockedCodes: AchievementCode[];
}

const userId = sql`${sql.placeholder('userId')}::uuid`;

// Locks are taken in the order deck, card, user, as in every transaction that changes cards.
// Every step after `account` reads its version and therefore runs with the user's row locked.
// That makes versions visible in increasing order, which a pull's cursor relies on.
const queryWriteLogs = defineNamedQuery<{ userId: string; logs: string }, WriteResult>(
  'write_review_logs',
  sql`
  WITH batch AS (
    SELECT *, to_timestamp(at_ms / 1000) AS at, to_timestamp(due_at_ms / 1000) AS due_at
    FROM json_to_recordset(${sql.placeholder('logs')}) AS log (
      id uuid, card_id uuid, result text, ms_to_answer integer, at_ms float8,
      utc_offset_minutes smallint, state text, ease float8, interval_days float8, due_at_ms float8,
      reps integer, lapses integer, date date, correct_count integer, new_card_count integer,
      study_ms integer, xp integer)
  ), inserted AS (
    INSERT INTO review_logs (user_id, id, card_id, result, ms_to_answer, at, utc_offset_minutes,
      state, ease, interval_days, reps, lapses)
    SELECT ${userId}, id, card_id, result, ms_to_answer, at, utc_offset_minutes,
      state, ease, interval_days, reps, lapses
    FROM batch WHERE NOT ${buildReviewQuotaReachedCondition(userId)}
    ON CONFLICT DO NOTHING RETURNING id
  ), new_logs AS MATERIALIZED (
    SELECT batch.*, (
      SELECT decks.id FROM cards JOIN decks ON decks.id = cards.deck_id
      WHERE cards.id = batch.card_id AND ${buildDeckVisibleCondition(userId)}
        FOR SHARE OF decks FOR KEY SHARE OF cards
    ) AS deck_id
    FROM batch JOIN inserted USING (id)
  ), added AS (
    SELECT count(*)::integer AS review_count, sum(xp)::integer AS xp,
      count(*) FILTER (WHERE state = 'mastered') AS mastered_count
    FROM new_logs
  ), account AS (
    UPDATE users SET sync_version = sync_version + 1, xp = users.xp + added.xp,
      review_count = users.review_count + added.review_count,
      mastered_card_bound = mastered_card_bound + added.mastered_count
    FROM added WHERE id = ${userId} AND added.review_count > 0
    RETURNING sync_version AS version, users.xp, users.review_count, mastered_card_bound
  ), states AS (
    INSERT INTO review_states AS stored (user_id, card_id, deck_id, state, ease, interval_days,
      due_at, reps, lapses, last_result, last_reviewed_at, last_log_id, version)
    SELECT DISTINCT ON (card_id) ${userId}, card_id, deck_id, state, ease, interval_days,
      due_at, reps, lapses, result, at, id, version
    FROM new_logs, account WHERE deck_id IS NOT NULL ORDER BY card_id, at DESC, id DESC
    ON CONFLICT (card_id, user_id) DO UPDATE SET state = excluded.state, ease = excluded.ease,
      interval_days = excluded.interval_days, due_at = excluded.due_at, reps = excluded.reps,
      lapses = excluded.lapses, last_result = excluded.last_result, version = excluded.version,
      last_reviewed_at = excluded.last_reviewed_at, last_log_id = excluded.last_log_id
    WHERE (excluded.last_reviewed_at, excluded.last_log_id)
      > (stored.last_reviewed_at, stored.last_log_id)
  ), studied AS (
    INSERT INTO activities AS stored (user_id, kind, deck_id, date, review_count, correct_count, at)
    SELECT ${userId}, 'studied', deck_id, date, count(*), sum(correct_count), max(at)
    FROM new_logs, account GROUP BY deck_id, date
    ON CONFLICT (deck_id, user_id, date) DO UPDATE SET at = greatest(stored.at, excluded.at),
      review_count = stored.review_count + excluded.review_count,
      correct_count = stored.correct_count + excluded.correct_count
  ), days AS (
    INSERT INTO daily_summaries AS stored (user_id, date, review_count, correct_count,
      new_card_count, study_ms, xp, version)
    SELECT ${userId}, date, count(*), sum(correct_count), sum(new_card_count), sum(study_ms),
      sum(new_logs.xp), version
    FROM new_logs, account GROUP BY date, version
    ON CONFLICT (user_id, date) DO UPDATE SET version = excluded.version,
      review_count = stored.review_count + excluded.review_count,
      correct_count = stored.correct_count + excluded.correct_count,
      new_card_count = stored.new_card_count + excluded.new_card_count,
      study_ms = stored.study_ms + excluded.study_ms, xp = stored.xp + excluded.xp
    RETURNING review_count,
      review_count - (SELECT count(*) FROM new_logs WHERE date = stored.date) AS previous_count
  )
  SELECT added.review_count AS "addedLogCount", added.xp AS "addedXp", account.xp,
    account.review_count AS "reviewCount", account.mastered_card_bound AS "masteredCardBound",
    EXISTS (
      SELECT FROM days
      WHERE previous_count < ${STREAK_REVIEW_COUNT} AND review_count >= ${STREAK_REVIEW_COUNT}
    ) AS "hasNewQualifyingDate",
    (SELECT coalesce(json_agg(code), '[]') FROM user_achievements WHERE user_id = ${userId})
      AS "unlockedCodes"
  FROM account, added`,
);

function toBatchRow(log: ReviewLog): Record<string, string | number> {
  const { state, ease, intervalDays, reps, lapses } = log.reviewState;
  const { date, correctCount, newCardCount, studyMs, xp } = summarizeReview(log);
  return {
    id: log.id,
    card_id: log.cardId,
    result: log.result,
    ms_to_answer: Math.round(log.msToAnswer),
    at_ms: log.at,
    utc_offset_minutes: log.utcOffsetMinutes,
    state,
    ease,
    interval_days: intervalDays,
    due_at_ms: calculateDueAt(log.at, intervalDays),
    reps,
    lapses,
    date,
    correct_count: correctCount,
    new_card_count: newCardCount,
    study_ms: Math.round(studyMs),
    xp,
  };
}

/**
 * Appends the logs that are new and adds them to the states, daily totals, `studied` activities
 * and user's totals, in one statement. Returns undefined when it adds no log, because all were
 * already stored or the user has reached the review quota.
 */
export async function writeLogs(
  database: Queryable,
  ownerId: string,
  logs: readonly ReviewLog[],
): Promise<WriteResult | undefined> {
  const values = { userId: ownerId, logs: JSON.stringify(logs.map(toBatchRow)) };
  const [result] = await queryWriteLogs(database, values);
  return result;
}
