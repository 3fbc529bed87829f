import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { ApiError } from '../http/api-error';
import type { ReviewLog } from './review-log';
import { reviewLogs } from './tables';

/**
 * One review every 4.3 s around the clock. The quota grows by this for each day of the account's
 * age, so neither a long time offline nor a phone's wrong clock brings a student closer to it.
 */
const DAILY_REVIEW_ALLOWANCE = 20_000;

export function buildReviewQuotaReachedCondition(userId: SQL): SQL<boolean> {
  return sql`EXISTS (SELECT FROM users WHERE id = ${userId} AND review_count >=
    ${DAILY_REVIEW_ALLOWANCE} * (greatest(extract(day FROM now() - created_at), 0) + 1))`;
}

/**
 * Throws if the quota kept any of `logs` from being stored. A phone sets the logs in `fields` aside,
 * goes on syncing, and uploads them again later.
 */
export async function requireStoredLogs(
  database: Queryable,
  userId: string,
  logs: readonly ReviewLog[],
): Promise<void> {
  const logIds = logs.map((log) => log.id);
  const storedLogs = await database
    .select({ id: reviewLogs.id })
    .from(reviewLogs)
    .where(and(eq(reviewLogs.userId, userId), inArray(reviewLogs.id, logIds)));
  const storedIds = new Set(storedLogs.map((log) => log.id));
  const fields = logIds.flatMap((id, index) => (storedIds.has(id) ? [] : [`logs.${index}.id`]));
  if (fields.length === 0) return;
  const message = `The account has ${DAILY_REVIEW_ALLOWANCE} reviews for each day of its age`;
  throw new ApiError('too_many_reviews', message, fields);
}
