import {
  calculateLevel,
  calculateStreakRecord,
  DECK_GENERATION_XP,
  STREAK_REVIEW_COUNT,
  type AchievementStatistics,
} from '@riffle/domain';
import { and, eq, gte, max, sql } from 'drizzle-orm';

import type { Transaction } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { getDateInTimezone } from '../users/present-user';
import { users } from '../users/tables';
import { evaluateAchievements, readAchievementStatistics } from './achievements';
import { activities, dailySummaries, deckXpAwards } from './tables';

interface OwnedDeck {
  id: string;
  ownerId: string;
}

/** Writes an activity for each level up to that of `xp` that has none yet. */
async function recordLevelUps(
  transaction: Transaction,
  userId: string,
  xp: number,
  at: Date,
): Promise<void> {
  const { recordedLevel } = getOnlyRow(
    await transaction
      .select({ recordedLevel: max(activities.level) })
      .from(activities)
      .where(eq(activities.userId, userId)),
  );
  await transaction.execute(sql`
    INSERT INTO activities (user_id, kind, level, at)
    SELECT ${userId}, 'levelUp', level, ${at}
    FROM generate_series(${(recordedLevel ?? 0) + 1}::integer, ${calculateLevel(xp)}) AS level`);
}

/** Derives the streak from the daily totals, so that a late upload repairs it. */
async function updateStreak(transaction: Transaction, userId: string): Promise<void> {
  const qualifyingDays = await transaction
    .select({ date: dailySummaries.date, reviewCount: dailySummaries.reviewCount })
    .from(dailySummaries)
    .where(
      and(eq(dailySummaries.userId, userId), gte(dailySummaries.reviewCount, STREAK_REVIEW_COUNT)),
    );
  await transaction
    .update(users)
    .set(calculateStreakRecord(qualifyingDays))
    .where(eq(users.id, userId));
}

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
  const [user] = await transaction
    .select({ xp: users.xp })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) return;
  await updateStreak(transaction, userId);
  await recordLevelUps(transaction, userId, user.xp, at);
  const statistics = await readAchievementStatistics(transaction, userId);
  await evaluateAchievements(transaction, userId, { ...statistics, ...extraStatistics }, at);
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
