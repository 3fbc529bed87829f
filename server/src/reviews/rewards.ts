import {
  calculateLevel,
  calculateStreakRecord,
  DECK_GENERATION_XP,
  STREAK_REVIEW_COUNT,
  type AchievementStatistics,
  type LocalDate,
  type StreakRecord,
} from '@riffle/domain';
import { eq, sql } from 'drizzle-orm';

import { activities } from '../activities/tables';
import type { Transaction } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { getOnlyRow } from '../database/rows';
import { getDateInTimezone } from '../users/present-user';
import { users } from '../users/tables';
import {
  buildMasteredCardCount,
  evaluateAchievements,
  readAchievementStatistics,
} from './achievements';
import { dailySummaries, deckXpAwards } from './tables';

interface OwnedDeck {
  id: string;
  ownerId: string;
}

const queryLockUser = defineNamedQuery<{ userId: string }, { xp: number }>(
  'lock_user',
  sql`SELECT xp FROM users WHERE id = ${sql.placeholder('userId')} FOR NO KEY UPDATE`,
);

const queryQualifyingDays = defineNamedQuery<
  { userId: string },
  { date: LocalDate; reviewCount: number }
>(
  'read_qualifying_days',
  sql`SELECT date::text, review_count AS "reviewCount" FROM daily_summaries
    WHERE user_id = ${sql.placeholder('userId')} AND review_count >= ${STREAK_REVIEW_COUNT}`,
);

/** Stores the streak and mastered count, and an activity for each level up to `level` without one. */
const queryWriteMilestones = defineNamedQuery<
  StreakRecord & { userId: string; level: number; at: Date },
  never
>(
  'write_milestones',
  sql`WITH account AS (
    UPDATE users SET streak_days = ${sql.placeholder('streakDays')},
      longest_streak_days = ${sql.placeholder('longestStreakDays')},
      last_study_date = ${sql.placeholder('lastStudyDate')},
      mastered_card_bound = ${buildMasteredCardCount(users.id)}
    WHERE id = ${sql.placeholder('userId')} RETURNING id
  )
  INSERT INTO activities (user_id, kind, level, at)
  SELECT account.id, 'levelUp', new_level, ${sql.placeholder('at')}
  FROM account, generate_series(
    (SELECT coalesce(max(level), 0) + 1 FROM activities WHERE user_id = account.id),
    ${sql.placeholder('level')}) AS new_level`,
);

/**
 * Brings streak, level-ups and achievements in line with the stored totals, dated `at`. A repeated
 * call changes nothing. `extraStatistics` are those that the totals do not show.
 */
export async function updateMilestones(
  transaction: Transaction,
  userId: string,
  at: Date,
  extraStatistics: Partial<AchievementStatistics> = {},
): Promise<void> {
  const [user] = await queryLockUser(transaction, { userId });
  if (!user) return;
  // The streak is derived from the daily totals, so that a late upload repairs it.
  const streak = calculateStreakRecord(await queryQualifyingDays(transaction, { userId }));
  const level = calculateLevel(user.xp);
  await queryWriteMilestones(transaction, { ...streak, userId, level, at });

  const { unlockedCodes, ...storedStatistics } = await readAchievementStatistics(
    transaction,
    userId,
  );
  const statistics = { ...storedStatistics, ...extraStatistics };
  await evaluateAchievements(transaction, userId, statistics, at, unlockedCodes);
}

export async function recordDeckCreated(
  transaction: Transaction,
  { id: deckId, ownerId: userId }: OwnedDeck,
  at: Date,
): Promise<void> {
  await transaction.insert(activities).values({ userId, kind: 'deckCreated', deckId, at });
  await evaluateAchievements(transaction, userId, { deckCount: 1 }, at);
}

/** Adds XP to the user's total and to the local date of `at` in their timezone. */
async function addXp(
  transaction: Transaction,
  userId: string,
  addedXp: number,
  at: Date,
): Promise<void> {
  const { syncVersion, timezone } = getOnlyRow(
    await transaction
      .update(users)
      .set({ xp: sql`${users.xp} + ${addedXp}`, syncVersion: sql`${users.syncVersion} + 1` })
      .where(eq(users.id, userId))
      .returning(),
  );
  await transaction
    .insert(dailySummaries)
    .values({ userId, date: getDateInTimezone(timezone, at), xp: addedXp, version: syncVersion })
    .onConflictDoUpdate({
      target: [dailySummaries.userId, dailySummaries.date],
      set: { xp: sql`${dailySummaries.xp} + ${addedXp}`, version: syncVersion },
    });
}

/**
 * Call after a source of `deck` became ready. Awards the generation XP, once for each deck, and
 * checks the achievement for source kinds. Returns the XP that this call awarded.
 */
export async function recordSourceReady(
  transaction: Transaction,
  { id: deckId, ownerId: userId }: OwnedDeck,
  at: Date,
): Promise<number> {
  const awards = await transaction
    .insert(deckXpAwards)
    .values({ deckId })
    .onConflictDoNothing()
    .returning();
  const awardedXp = awards.length > 0 ? DECK_GENERATION_XP : 0;
  if (awardedXp > 0) await addXp(transaction, userId, awardedXp, at);
  await updateMilestones(transaction, userId, at);
  return awardedXp;
}
