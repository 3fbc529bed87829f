import {
  ACHIEVEMENT_CODES,
  DECK_COLORS,
  DECK_ICONS,
  listAchievementProgress,
  sumCardStateCounts,
  type CardState,
  type CardStateCounts,
} from '@riffle/domain';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { ez } from 'express-zod-api';
import { z } from 'zod';

import { buildDeckStudiedCondition, buildDeckVisibleCondition } from '../access/decks';
import { activities } from '../activities/tables';
import type { Queryable } from '../database/client';
import { decks } from '../decks/tables';
import { readAchievementStatistics } from '../reviews/achievements';
import { dailySummarySchema } from '../reviews/schemas';
import { dailySummaries, reviewStates, userAchievements } from '../reviews/tables';
import { getDateInTimezone } from '../users/present-user';
import type { UserRow } from '../users/tables';
import { readCurrentStudies } from './studying-now';

const deckMasterySchema = z.object({
  id: z.uuid(),
  title: z.string(),
  color: z.enum(DECK_COLORS),
  icon: z.enum(DECK_ICONS),
  cardCount: z.int(),
  masteredCount: z.int(),
});

const achievementSchema = z
  .object({
    code: z.enum(ACHIEVEMENT_CODES),
    value: z.int(),
    target: z.int(),
    isUnlocked: z.boolean(),
    unlockedAt: ez.dateOut().nullable(),
  })
  .meta({ id: 'Achievement' });

const milestoneSchema = z
  .object({
    at: ez.dateOut(),
    level: z.int().nullable(),
    achievementCode: z.enum(ACHIEVEMENT_CODES).nullable(),
  })
  .meta({ id: 'Milestone', description: 'Has either `level` or `achievementCode`' });

export const personProgressSchema = z
  .object({
    today: z.iso.date().describe("The current date in the person's timezone"),
    dailySummaries: z.array(dailySummarySchema),
    stateCounts: z.object({ new: z.int(), learning: z.int(), review: z.int(), mastered: z.int() }),
    decks: z.array(deckMasterySchema).describe('Only the decks that the caller may see'),
    achievements: z.array(achievementSchema),
    milestones: z.array(milestoneSchema),
    currentStudy: z.object({ deckTitle: z.string().nullable() }).nullable(),
  })
  .meta({ id: 'PersonProgress' });

type PersonProgress = z.input<typeof personProgressSchema>;

function buildStateCount(state: CardState): SQL<number> {
  return sql`count(*) FILTER (WHERE ${reviewStates.state} = ${state})::int`;
}

/** Counts the cards of every deck that the user studies, and lists those the viewer may see. */
async function readCardProgress(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<{ stateCounts: CardStateCounts; decks: PersonProgress['decks'] }> {
  const rows = await database
    .select({
      deck: decks,
      isVisible: buildDeckVisibleCondition(viewerId),
      learning: buildStateCount('learning'),
      review: buildStateCount('review'),
      mastered: buildStateCount('mastered'),
    })
    .from(decks)
    .leftJoin(reviewStates, and(eq(reviewStates.deckId, decks.id), eq(reviewStates.userId, userId)))
    .where(buildDeckStudiedCondition(userId))
    .groupBy(decks.id)
    .orderBy(desc(decks.createdAt));
  return {
    stateCounts: sumCardStateCounts(
      rows.map(({ deck, learning, review, mastered }) => ({
        new: deck.cardCount - learning - review - mastered,
        learning,
        review,
        mastered,
      })),
    ),
    decks: rows
      .filter((row) => row.isVisible)
      .map(({ deck, mastered }) => ({ ...deck, masteredCount: mastered })),
  };
}

async function listAchievements(
  database: Queryable,
  userId: string,
): Promise<PersonProgress['achievements']> {
  const unlocks = await database
    .select()
    .from(userAchievements)
    .where(eq(userAchievements.userId, userId));
  const unlockedAtByCode = new Map(unlocks.map(({ code, unlockedAt }) => [code, unlockedAt]));
  const statistics = await readAchievementStatistics(database, userId);
  return listAchievementProgress(statistics, [...unlockedAtByCode.keys()]).map((achievement) => ({
    ...achievement,
    unlockedAt: unlockedAtByCode.get(achievement.code) ?? null,
  }));
}

function listMilestones(
  database: Queryable,
  userId: string,
): Promise<PersonProgress['milestones']> {
  const { at, level, achievementCode } = activities;
  return database
    .select({ at, level, achievementCode })
    .from(activities)
    .where(and(eq(activities.userId, userId), inArray(activities.kind, ['levelUp', 'achievement'])))
    .orderBy(desc(at), desc(level), achievementCode);
}

/** The caller checks that the viewer may see the progress of `user`. */
export async function readPersonProgress(
  database: Queryable,
  viewerId: string,
  user: UserRow,
  now: Date,
): Promise<PersonProgress> {
  const studyByUserId = await readCurrentStudies(database, viewerId, [user.id], now);
  return {
    today: getDateInTimezone(user.timezone, now),
    dailySummaries: await database
      .select()
      .from(dailySummaries)
      .where(eq(dailySummaries.userId, user.id))
      .orderBy(dailySummaries.date),
    ...(await readCardProgress(database, viewerId, user.id)),
    achievements: await listAchievements(database, user.id),
    milestones: await listMilestones(database, user.id),
    currentStudy: studyByUserId.get(user.id) ?? null,
  };
}
