import {
  ACHIEVEMENT_RULES,
  calculateLevel,
  findNewAchievements,
  type AchievementCode,
  type AchievementStatistics,
} from '@riffle/domain';
import { and, countDistinct, eq, sql } from 'drizzle-orm';

import type { Queryable, Transaction } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { getOnlyRow } from '../database/rows';
import { decks } from '../decks/tables';
import { sources } from '../sources/tables';
import { getUser } from '../users/queries';
import { activities, userAchievements } from './tables';

/** Unlocks each of `codes` that the user lacks, and announces it as an activity. */
export async function unlockAchievements(
  transaction: Transaction,
  userId: string,
  codes: AchievementCode[],
  at: Date,
): Promise<void> {
  if (codes.length === 0) return;
  const unlocked = await transaction
    .insert(userAchievements)
    .values(codes.map((code) => ({ userId, code, unlockedAt: at })))
    .onConflictDoNothing()
    .returning({ achievementCode: userAchievements.code });
  if (unlocked.length === 0) return;
  await transaction
    .insert(activities)
    .values(unlocked.map((row) => ({ ...row, userId, kind: 'achievement' as const, at })));
}

/** Unlocks what `statistics` earn, as in `{ friendCount: 1 }`. A repeated call changes nothing. */
export function evaluateAchievements(
  transaction: Transaction,
  userId: string,
  statistics: Partial<AchievementStatistics>,
  at: Date,
): Promise<void> {
  return unlockAchievements(transaction, userId, findNewAchievements(statistics, []), at);
}

const queryMasteredCardCount = defineNamedQuery<{ userId: string }, { cardCount: number }>(
  'count_mastered_cards',
  sql`SELECT count(*)::integer AS "cardCount" FROM (
    SELECT FROM review_states WHERE user_id = ${sql.placeholder('userId')} AND state = 'mastered'
    LIMIT ${sql.raw(String(ACHIEVEMENT_RULES.mastered_500.target))}) AS mastered`,
);

/** Stops at the highest target, so its cost does not grow with the library. */
export async function countMasteredCards(database: Queryable, userId: string): Promise<number> {
  return getOnlyRow(await queryMasteredCardCount(database, { userId })).cardCount;
}

export async function countSourceKinds(database: Queryable, userId: string): Promise<number> {
  const rows = await database
    .select({ kindCount: countDistinct(sources.kind) })
    .from(sources)
    .innerJoin(decks, eq(decks.id, sources.deckId))
    .where(and(eq(decks.ownerId, userId), eq(sources.status, 'ready')));
  return getOnlyRow(rows).kindCount;
}

/** Leaves out the statistics whose target is 1: those achievements are locked or complete. */
export async function readAchievementStatistics(
  database: Queryable,
  userId: string,
): Promise<Partial<AchievementStatistics>> {
  const { xp, reviewCount, longestStreakDays } = await getUser(database, userId);
  return {
    level: calculateLevel(xp),
    reviewCount,
    longestStreakDays,
    masteredCardCount: await countMasteredCards(database, userId),
    sourceKindCount: await countSourceKinds(database, userId),
  };
}
