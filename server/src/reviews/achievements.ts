import {
  ACHIEVEMENT_RULES,
  calculateLevel,
  findNewAchievements,
  type AchievementStatistics,
} from '@riffle/domain';
import { and, countDistinct, eq, sql, type SQL } from 'drizzle-orm';

import type { UserIdExpression } from '../access/relationships';
import type { Queryable, Transaction } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { decks } from '../decks/tables';
import { sources } from '../sources/tables';
import { users } from '../users/tables';
import { activities, userAchievements } from './tables';

/**
 * Unlocks what `statistics` earn, as in `{ friendCount: 1 }`, and announces it as an activity.
 * A repeated call changes nothing.
 */
export async function evaluateAchievements(
  transaction: Transaction,
  userId: string,
  statistics: Partial<AchievementStatistics>,
  at: Date,
): Promise<void> {
  const codes = findNewAchievements(statistics, []);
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

/** The count stops at the highest target, so its cost does not grow with the library. */
export function buildMasteredCardCount(userId: UserIdExpression): SQL<number> {
  return sql`(SELECT count(*)::integer FROM (
    SELECT FROM review_states WHERE user_id = ${userId} AND state = 'mastered'
    LIMIT ${sql.raw(String(ACHIEVEMENT_RULES.mastered_500.target))}) AS mastered)`;
}

async function countSourceKinds(database: Queryable, userId: string): Promise<number> {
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
  const { xp, ...statistics } = getOnlyRow(
    await database
      .select({
        xp: users.xp,
        reviewCount: users.reviewCount,
        longestStreakDays: users.longestStreakDays,
        masteredCardCount: buildMasteredCardCount(userId),
      })
      .from(users)
      .where(eq(users.id, userId)),
  );
  const sourceKindCount = await countSourceKinds(database, userId);
  return { ...statistics, level: calculateLevel(xp), sourceKindCount };
}
