import {
  ACHIEVEMENT_RULES,
  calculateLevel,
  findNewAchievements,
  type AchievementCode,
  type AchievementStatistics,
} from '@riffle/domain';
import { sql, type SQL } from 'drizzle-orm';

import type { UserIdExpression } from '../access/relationships';
import { activities } from '../activities/tables';
import type { Queryable, Transaction } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { getOnlyRow } from '../database/rows';
import { users } from '../users/tables';
import { userAchievements } from './tables';

/**
 * Unlocks what `statistics` earn, as in `{ friendCount: 1 }`, and announces it as an activity.
 * A repeated call changes nothing. Passing the unlocked `knownCodes` only saves a statement.
 */
export async function evaluateAchievements(
  transaction: Transaction,
  userId: string,
  statistics: Partial<AchievementStatistics>,
  at: Date,
  knownCodes: AchievementCode[] = [],
): Promise<void> {
  const codes = findNewAchievements(statistics, knownCodes);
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

interface StoredStatistics extends Partial<AchievementStatistics> {
  xp: number;
  unlockedCodes: AchievementCode[];
}

const queryStatistics = defineNamedQuery<{ userId: string }, StoredStatistics>(
  'read_achievement_statistics',
  sql`SELECT xp, review_count AS "reviewCount", longest_streak_days AS "longestStreakDays",
    ${buildMasteredCardCount(users.id)} AS "masteredCardCount",
    (SELECT count(DISTINCT kind)::integer FROM sources
      WHERE sources.owner_id = users.id AND status = 'ready') AS "sourceKindCount",
    ARRAY(SELECT code FROM user_achievements WHERE user_id = users.id) AS "unlockedCodes"
  FROM users WHERE id = ${sql.placeholder('userId')}`,
);

/** Leaves out the statistics whose target is 1: those achievements are locked or complete. */
export async function readAchievementStatistics(
  database: Queryable,
  userId: string,
): Promise<Partial<AchievementStatistics> & { unlockedCodes: AchievementCode[] }> {
  const { xp, ...statistics } = getOnlyRow(await queryStatistics(database, { userId }));
  return { ...statistics, level: calculateLevel(xp) };
}
