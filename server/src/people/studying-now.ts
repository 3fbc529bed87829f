import { sql, type SQL } from 'drizzle-orm';

import { buildVisibleDeckJoin } from '../access/activities';
import { VIEWER_ID, type UserIdExpression } from '../access/relationships';
import { activities } from '../activities/tables';
import { defineNamedQuery } from '../database/named-query';
import { decks } from '../decks/tables';

/** A user counts as studying for this long after their latest uploaded review. */
const STUDYING_NOW_MINUTES = 5;

/** Condition on `activities`, for a named query with `now`: the row shows the user studying. */
export function buildCurrentStudyCondition(userId: UserIdExpression): SQL<boolean> {
  const startTime = sql`${sql.placeholder('now')}::timestamptz
    - make_interval(mins => ${STUDYING_NOW_MINUTES})`;
  return sql`(${activities.userId} = ${userId} AND ${activities.kind} = 'studied'
    AND ${activities.at} >= ${startTime})`;
}

/**
 * Returns a row if the user is studying; `deckTitle` is null when the viewer may not see the deck.
 * The caller checks that the viewer may see the user's progress.
 */
export const queryCurrentStudy = defineNamedQuery<
  { viewerId: string; userId: string; now: Date },
  { deckTitle: string | null }
>(
  'get_current_study',
  sql`SELECT ${decks.title} AS "deckTitle"
    FROM ${activities} LEFT JOIN ${decks} ON ${buildVisibleDeckJoin(VIEWER_ID)}
    WHERE ${buildCurrentStudyCondition(sql.placeholder('userId'))}
    ORDER BY ${activities.at} DESC LIMIT 1`,
);
