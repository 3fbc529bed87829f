import { getCurrentStreakDays, rankByWeeklyXp } from '@riffle/domain';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { buildPersonVisibleCondition, buildProgressVisibleCondition } from '../access/people';
import { VIEWER_ID } from '../access/relationships';
import { activities } from '../activities/tables';
import type { Queryable } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { dailySummaries } from '../reviews/tables';
import { createCalendarLookup } from '../users/calendar';
import { users, type UserRow } from '../users/tables';
import { buildFriendIdsQuery } from './friend-ids';
import { personJson, personSchema, type Person } from './person';
import { buildCurrentStudyCondition } from './studying-now';
import { readWeeklyXp } from './weekly-xp';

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

interface Member extends Pick<UserRow, 'id' | 'timezone' | 'streakDays' | 'lastStudyDate'> {
  person: Person;
  isProgressVisible: boolean;
}

const queryViewerAndFriends = defineNamedQuery<{ viewerId: string }, Member>(
  'list_viewer_and_friends',
  // An array keeps this at one index lookup a friend; with IN, PostgreSQL may scan all users.
  sql`SELECT ${personJson} AS person, id, timezone, streak_days AS "streakDays",
      last_study_date::text AS "lastStudyDate",
      ${buildProgressVisibleCondition(VIEWER_ID)} AS "isProgressVisible"
    FROM ${users}
    WHERE id = ANY (ARRAY${buildFriendIdsQuery(VIEWER_ID)} || ${VIEWER_ID})
      AND ${buildPersonVisibleCondition(VIEWER_ID)}
    ORDER BY display_name, id`,
);

const queryDayProgress = defineNamedQuery<
  { daysJson: string; now: Date },
  NonNullable<Friend['progress']> & { id: string }
>(
  'read_day_progress',
  sql`SELECT id, "streakDays",
      coalesce((SELECT review_count FROM ${dailySummaries}
        WHERE user_id = friend.id AND date = friend.today), 0) AS "todayReviewCount",
      (SELECT true FROM ${activities} WHERE ${buildCurrentStudyCondition(sql`friend.id`)} LIMIT 1)
        IS NOT NULL AS "isStudyingNow"
    FROM json_to_recordset(${sql.placeholder('daysJson')})
      AS friend (id uuid, today date, "streakDays" int)`,
);

/** Returns today's progress by user id, on each friend's own local date. */
async function readDayProgress(
  database: Queryable,
  friends: Member[],
  now: Date,
): Promise<Map<string, Friend['progress']>> {
  const getCalendar = createCalendarLookup(now);
  const days = friends.map((friend) => {
    const { today } = getCalendar(friend.timezone);
    return { id: friend.id, today, streakDays: getCurrentStreakDays(friend, today) };
  });
  const rows = await queryDayProgress(database, { daysJson: JSON.stringify(days), now });
  return new Map(rows.map((row) => [row.id, row]));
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
  const members = await queryViewerAndFriends(database, { viewerId });
  const friends = members.filter(({ id }) => id !== viewerId);
  const visibleFriends = friends.filter((friend) => friend.isProgressVisible);
  const progressByUserId = await readDayProgress(database, visibleFriends, now);
  return friends
    .map(({ id, person }) => ({ person, progress: progressByUserId.get(id) ?? null }))
    .sort(compareFriends);
}

/** Ranks the viewer and the friends whose progress they may see by this week's XP. */
export async function listWeeklyRanking(
  database: Queryable,
  viewerId: string,
  now: Date,
): Promise<z.output<typeof rankingEntrySchema>[]> {
  const members = await queryViewerAndFriends(database, { viewerId });
  const visibleMembers = members.filter((member) => member.isProgressVisible);
  const xpByUserId = await readWeeklyXp(database, visibleMembers, now);
  return rankByWeeklyXp(
    visibleMembers.map(({ id, person }) => ({ person, weeklyXp: xpByUserId.get(id) ?? 0 })),
  );
}
