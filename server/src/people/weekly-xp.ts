import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { dailySummaries } from '../reviews/tables';
import { createCalendarLookup } from '../users/calendar';
import type { UserRow } from '../users/tables';

const queryWeeklyXp = defineNamedQuery<{ weeksJson: string }, { id: string; weeklyXp: number }>(
  'read_weekly_xp',
  sql`SELECT id, (
      SELECT coalesce(sum(xp), 0)::int FROM ${dailySummaries}
      WHERE user_id = week.id AND date BETWEEN week."firstDate" AND week."lastDate") AS "weeklyXp"
    FROM json_to_recordset(${sql.placeholder('weeksJson')})
      AS week (id uuid, "firstDate" date, "lastDate" date)`,
);

/** Returns the XP of the current week by user id, in each user's own local dates. */
export async function readWeeklyXp(
  database: Queryable,
  users: readonly Pick<UserRow, 'id' | 'timezone'>[],
  now: Date,
): Promise<Map<string, number>> {
  const getCalendar = createCalendarLookup(now);
  const weeks = users.map(({ id, timezone }) => ({ id, ...getCalendar(timezone) }));
  const rows = await queryWeeklyXp(database, { weeksJson: JSON.stringify(weeks) });
  return new Map(rows.map(({ id, weeklyXp }) => [id, weeklyXp]));
}
