import { rankByWeeklyXp } from '@riffle/domain';
import { and, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';

import { buildPersonVisibleCondition, buildProgressVisibleCondition } from '../access/people';
import type { Queryable } from '../database/client';
import { users } from '../users/tables';
import { buildFriendIdsQuery } from './friend-ids';
import { personColumns, personSchema, type Person } from './person';
import { readCurrentStudies } from './studying-now';
import { readWeeklyTotals, type WeeklyTotals } from './weekly-totals';

export const friendSchema = z
  .object({
    person: personSchema,
    progress: z
      .object({ streakDays: z.int(), todayReviewCount: z.int(), isStudyingNow: z.boolean() })
      .nullable()
      .describe('Null when the friend hides their progress'),
  })
  .meta({ id: 'Friend' });

export const rankingEntrySchema = z
  .object({ person: personSchema, weeklyXp: z.int(), rank: z.int().describe('Equal XP ties') })
  .meta({ id: 'RankingEntry' });

type Friend = z.output<typeof friendSchema>;

/** Returns the viewer and their friends by name, with totals where the viewer may see them. */
async function listViewerAndFriends(
  database: Queryable,
  viewerId: string,
  now: Date,
): Promise<{ person: Person; totals: WeeklyTotals | undefined }[]> {
  const memberIds = sql`(${buildFriendIdsQuery(viewerId)} UNION ALL SELECT ${viewerId}::uuid)`;
  const members = await database
    .select({
      person: personColumns,
      id: users.id,
      timezone: users.timezone,
      streakDays: users.streakDays,
      lastStudyDate: users.lastStudyDate,
      isProgressVisible: buildProgressVisibleCondition(viewerId),
    })
    .from(users)
    .where(and(inArray(users.id, memberIds), buildPersonVisibleCondition(viewerId)))
    .orderBy(users.displayName, users.id);
  const visibleMembers = members.filter((member) => member.isProgressVisible);
  const totalsByUserId = await readWeeklyTotals(database, visibleMembers, now);
  return members.map(({ person }) => ({ person, totals: totalsByUserId.get(person.id) }));
}

function compareFriends({ progress: first }: Friend, { progress: second }: Friend): number {
  if (!first || !second) return Number(!first) - Number(!second);
  return (
    Number(second.isStudyingNow) - Number(first.isStudyingNow) ||
    second.todayReviewCount - first.todayReviewCount
  );
}

/** Lists the viewer's friends: those studying now first, then by today's reviews. */
export async function listFriends(
  database: Queryable,
  viewerId: string,
  now: Date,
): Promise<Friend[]> {
  const members = await listViewerAndFriends(database, viewerId, now);
  const friends = members.filter(({ person }) => person.id !== viewerId);
  const visibleIds = friends.filter(({ totals }) => totals).map(({ person }) => person.id);
  const studyByUserId = await readCurrentStudies(database, viewerId, visibleIds, now);
  return friends
    .map(({ person, totals }) => ({
      person,
      progress: totals ? { ...totals, isStudyingNow: studyByUserId.has(person.id) } : null,
    }))
    .sort(compareFriends);
}

/** Ranks the viewer and the friends whose progress they may see by this week's XP. */
export async function listWeeklyRanking(
  database: Queryable,
  viewerId: string,
  now: Date,
): Promise<z.output<typeof rankingEntrySchema>[]> {
  const members = await listViewerAndFriends(database, viewerId, now);
  return rankByWeeklyXp(
    members.flatMap(({ person, totals }) =>
      totals ? [{ person, weeklyXp: totals.weeklyXp }] : [],
    ),
  );
}
