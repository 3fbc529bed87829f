import { getCurrentStreakDays, getWeekBounds, type LocalDate } from '@riffle/domain';
import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { dailySummaries } from '../reviews/tables';
import { getDateInTimezone } from '../users/present-user';
import type { UserRow } from '../users/tables';

export type WeeklyTotals = {
  streakDays: number;
  todayReviewCount: number;
  weeklyXp: number;
};

type StudyingUser = Pick<UserRow, 'id' | 'timezone' | 'streakDays' | 'lastStudyDate'>;

type Calendar = Record<'today' | 'firstDate' | 'lastDate', LocalDate>;

function getCalendar(timezone: string, now: Date): Calendar {
  const today = getDateInTimezone(timezone, now);
  return { today, ...getWeekBounds(today) };
}

/** Returns each user's current figures by user id, in that user's own local dates. */
export async function readWeeklyTotals(
  database: Queryable,
  users: readonly StudyingUser[],
  now: Date,
): Promise<Map<string, WeeklyTotals>> {
  const calendarByTimezone = new Map<string, Calendar>();
  const periods = users.map((user) => {
    const calendar = calendarByTimezone.get(user.timezone) ?? getCalendar(user.timezone, now);
    calendarByTimezone.set(user.timezone, calendar);
    return { userId: user.id, streakDays: getCurrentStreakDays(user, calendar.today), ...calendar };
  });
  const { rows } = await database.execute<WeeklyTotals & { userId: string }>(sql`
    SELECT "userId", "streakDays", totals.*
    FROM json_to_recordset(${JSON.stringify(periods)})
      AS period ("userId" uuid, today date, "streakDays" int, "firstDate" date, "lastDate" date),
    LATERAL (
      SELECT coalesce(sum(xp), 0)::int AS "weeklyXp",
        coalesce(sum(review_count) FILTER (WHERE date = today), 0)::int AS "todayReviewCount"
      FROM ${dailySummaries}
      WHERE user_id = "userId" AND date BETWEEN "firstDate" AND "lastDate"
    ) AS totals`);
  return new Map(rows.map(({ userId, ...totals }) => [userId, totals]));
}
