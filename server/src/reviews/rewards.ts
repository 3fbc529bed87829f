import {
  calculateLevel,
  calculateStreakRecord,
  DECK_GENERATION_XP,
  STREAK_REVIEW_COUNT,
  type StreakRecord,
} from '@riffle/domain';
import { and, eq, gte, sql } from 'drizzle-orm';

import type { Transaction } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { getDateInTimezone } from '../users/present-user';
import { users } from '../users/tables';
import { countSourceKinds, evaluateAchievements } from './achievements';
import { activities, dailySummaries, deckXpAwards } from './tables';

interface OwnedDeck {
  id: string;
  ownerId: string;
}

/** Writes one activity for each level above that of `previousXp`, up to that of `xp`. */
export async function recordLevelUps(
  transaction: Transaction,
  userId: string,
  { previousXp, xp }: { previousXp: number; xp: number },
  at: Date,
): Promise<void> {
  for (let level = calculateLevel(previousXp) + 1; level <= calculateLevel(xp); level += 1) {
    await transaction.insert(activities).values({ userId, kind: 'levelUp', level, at });
  }
}

/** Derives the streak from the daily totals, so that a late upload repairs it. */
export async function updateStreak(
  transaction: Transaction,
  userId: string,
): Promise<StreakRecord> {
  const qualifyingDays = await transaction
    .select({ date: dailySummaries.date, reviewCount: dailySummaries.reviewCount })
    .from(dailySummaries)
    .where(
      and(eq(dailySummaries.userId, userId), gte(dailySummaries.reviewCount, STREAK_REVIEW_COUNT)),
    );
  const streak = calculateStreakRecord(qualifyingDays);
  await transaction.update(users).set(streak).where(eq(users.id, userId));
  return streak;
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
  const { xp, syncVersion, timezone } = getOnlyRow(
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
  await recordLevelUps(transaction, userId, { previousXp: xp - addedXp, xp }, at);
  await evaluateAchievements(transaction, userId, { level: calculateLevel(xp) }, at);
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

  const sourceKindCount = await countSourceKinds(transaction, userId);
  await evaluateAchievements(transaction, userId, { sourceKindCount }, at);
  return awardedXp;
}
