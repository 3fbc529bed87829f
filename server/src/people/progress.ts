import {
  ACHIEVEMENT_CODES,
  DECK_COLORS,
  DECK_ICONS,
  listAchievementProgress,
  sumCardStateCounts,
  type CardStateCounts,
} from '@riffle/domain';
import { eq, sql } from 'drizzle-orm';
import { ez } from 'express-zod-api';
import { z } from 'zod';

import { buildDeckStudiedCondition, buildDeckVisibleCondition } from '../access/decks';
import { VIEWER_ID } from '../access/relationships';
import { activities } from '../activities/tables';
import type { Queryable } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { decks } from '../decks/tables';
import { readAchievementStatistics } from '../reviews/achievements';
import { dailySummarySchema } from '../reviews/schemas';
import { dailySummaries, reviewStates, userAchievements } from '../reviews/tables';
import { getDateInTimezone } from '../users/present-user';
import type { UserRow } from '../users/tables';
import { queryCurrentStudy } from './studying-now';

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

const USER_ID = sql`${sql.placeholder('userId')}::uuid`;

const queryDailySummaries = defineNamedQuery<
  { userId: string },
  z.input<typeof dailySummarySchema>
>(
  'list_daily_summaries',
  sql`SELECT date::text, review_count AS "reviewCount", correct_count AS "correctCount",
      new_card_count AS "newCardCount", study_ms AS "studyMs", xp
    FROM ${dailySummaries} WHERE user_id = ${USER_ID} ORDER BY ${dailySummaries.date}`,
);

const queryDeckProgress = defineNamedQuery<
  { viewerId: string; userId: string },
  z.input<typeof deckMasterySchema> & {
    learningCount: number;
    reviewCount: number;
    isVisible: boolean;
  }
>(
  'list_deck_progress',
  sql`SELECT id, title, color, icon, card_count AS "cardCount",
      coalesce(learning, 0) AS "learningCount", coalesce(review, 0) AS "reviewCount",
      coalesce(mastered, 0) AS "masteredCount",
      ${buildDeckVisibleCondition(VIEWER_ID)} AS "isVisible"
    FROM ${decks} LEFT JOIN (
      SELECT deck_id, count(*) FILTER (WHERE state = 'learning')::int AS learning,
        count(*) FILTER (WHERE state = 'review')::int AS review,
        count(*) FILTER (WHERE state = 'mastered')::int AS mastered
      FROM ${reviewStates} WHERE user_id = ${USER_ID} GROUP BY deck_id
    ) AS counts ON counts.deck_id = ${decks.id}
    WHERE ${buildDeckStudiedCondition(USER_ID)}
    ORDER BY created_at DESC`,
);

const queryMilestones = defineNamedQuery<{ userId: string }, z.input<typeof milestoneSchema>>(
  'list_milestones',
  sql`SELECT at, level, achievement_code AS "achievementCode" FROM ${activities}
    WHERE user_id = ${USER_ID} AND kind IN ('levelUp', 'achievement')
    ORDER BY at DESC, level DESC, achievement_code`,
);

/** Counts the cards of every deck that the user studies, and lists those the viewer may see. */
async function readCardProgress(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<{ stateCounts: CardStateCounts; decks: PersonProgress['decks'] }> {
  const rows = await queryDeckProgress(database, { viewerId, userId });
  return {
    stateCounts: sumCardStateCounts(
      rows.map(({ cardCount, learningCount, reviewCount, masteredCount }) => ({
        new: cardCount - learningCount - reviewCount - masteredCount,
        learning: learningCount,
        review: reviewCount,
        mastered: masteredCount,
      })),
    ),
    decks: rows.filter((row) => row.isVisible),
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

/** The caller checks that the viewer may see the progress of `user`. */
export async function readPersonProgress(
  database: Queryable,
  viewerId: string,
  user: Pick<UserRow, 'id' | 'timezone'>,
  now: Date,
): Promise<PersonProgress> {
  const [currentStudy = null] = await queryCurrentStudy(database, {
    viewerId,
    userId: user.id,
    now,
  });
  return {
    today: getDateInTimezone(user.timezone, now),
    dailySummaries: await queryDailySummaries(database, { userId: user.id }),
    ...(await readCardProgress(database, viewerId, user.id)),
    achievements: await listAchievements(database, user.id),
    milestones: await queryMilestones(database, { userId: user.id }),
    currentStudy,
  };
}
