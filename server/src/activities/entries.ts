import { sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { MAX as MAX_UUID } from 'uuid';

import { buildActivityShownCondition, buildDeckHiddenCondition } from '../access/activities';
import { buildProgressVisibleCondition } from '../access/people';
import { buildBlockedCondition, VIEWER_ID } from '../access/relationships';
import type { Queryable } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { buildAfterCursorCondition, type TimeCursor } from '../http/time-cursor';
import { follows } from '../people/tables';
import { users } from '../users/tables';
import { activities, reactions } from './tables';

// An entry is what a viewer sees as one line: usually one activity. A user's `studied` activities
// of one date whose decks are hidden from the viewer are the parts of a single entry, which takes
// the id of the latest part.

export const ENTRY_PAGE_SIZE = 20;

const FIRST_PAGE_CURSOR = { at: 'infinity', id: MAX_UUID };

const parts = alias(activities, 'parts');

// Condition on `parts`: the row is merged with the `activities` row. One local date spans at most
// 52 hours across timezones, and that bound lets the index on (user_id, at) find the rows.
const isMerged = sql`(${parts.userId} = ${activities.userId} AND ${parts.date} = ${activities.date}
  AND ${parts.at} BETWEEN ${activities.at} - interval '52 hours'
    AND ${activities.at} + interval '52 hours'
  AND ${buildDeckHiddenCondition(VIEWER_ID, activities.deckId)}
  AND ${buildDeckHiddenCondition(VIEWER_ID, parts.deckId)})`;

const isLatestPart = sql`NOT EXISTS (SELECT FROM ${activities} AS parts
  WHERE ${isMerged} AND ${parts.at} >= ${activities.at}
    AND (${parts.at}, ${parts.id}) > (${activities.at}, ${activities.id}))`;

const isOwnOnlyWithReaction = sql`(authors.id <> ${VIEWER_ID}
  OR (SELECT true FROM ${reactions} WHERE ${reactions.activityId} = ${activities.id}
    AND NOT ${buildBlockedCondition(VIEWER_ID, reactions.userId)} LIMIT 1))`;

const isAfterCursor = buildAfterCursorCondition(activities, {
  at: sql.placeholder('at'),
  id: sql.placeholder('id'),
});

/** Condition on `activities`: the row stands for an entry of the user `authors.id`. */
const isAuthorEntry = sql`(${activities.userId} = authors.id AND ${isAfterCursor}
  AND ${isOwnOnlyWithReaction} AND ${buildActivityShownCondition(VIEWER_ID)} AND ${isLatestPart})`;

export interface EntryFilter {
  /** `own` is the viewer's entries that have a reaction; `all` adds those of their followees. */
  scope: 'all' | 'own';
  cursor?: TimeCursor;
}

const pageSize = sql.raw(String(ENTRY_PAGE_SIZE));

// The subquery hides the value from the planner, so that both scopes share one cached plan.
const includesFollowees = sql`(SELECT ${sql.placeholder('scope')} = 'all')`;

// The latest entries of the `pageSize` most recently active followees would fill the page, so no
// other followee and nothing older is read.
const queryEntryIds = defineNamedQuery<
  { viewerId: string; scope: EntryFilter['scope']; at: Date | string; id: string },
  { id: string }
>(
  'list_entry_ids',
  sql`WITH recent_followees AS (
      SELECT authors.id, latest_entry.at
      FROM (
        SELECT ${users.id} FROM ${follows} JOIN ${users} ON ${users.id} = ${follows.followeeId}
        WHERE ${follows.followerId} = ${VIEWER_ID} AND ${buildProgressVisibleCondition(VIEWER_ID)}
          AND ${includesFollowees}
      ) AS authors, LATERAL (
        SELECT ${activities.at} FROM ${activities} WHERE ${isAuthorEntry}
        ORDER BY ${activities.at} DESC LIMIT 1) AS latest_entry
      ORDER BY latest_entry.at DESC FETCH FIRST ${pageSize} ROWS WITH TIES
    ), lower_bound AS (
      SELECT min(at) AS at FROM recent_followees HAVING count(*) >= ${pageSize}
    )
    SELECT entries.id
    FROM (SELECT id FROM recent_followees UNION ALL SELECT ${VIEWER_ID}) AS authors, LATERAL (
      SELECT ${activities.id}, ${activities.at} FROM ${activities}
      WHERE ${isAuthorEntry}
        AND ${activities.at} >= coalesce((SELECT at FROM lower_bound), '-infinity')
      ORDER BY ${activities.at} DESC, ${activities.id} DESC LIMIT ${pageSize}) AS entries
    ORDER BY entries.at DESC, entries.id DESC LIMIT ${pageSize}`,
);

/** Returns the ids of one page of entries, latest first. */
export async function listEntryIds(
  database: Queryable,
  viewerId: string,
  { scope, cursor }: EntryFilter,
): Promise<string[]> {
  const rows = await queryEntryIds(database, { viewerId, scope, ...(cursor ?? FIRST_PAGE_CURSOR) });
  return rows.map((row) => row.id);
}

export interface EntryPart {
  entryId: string;
  activityId: string;
  reviewCount: number | null;
  correctCount: number | null;
}

const isRequestedEntry = sql`${activities.id} = ANY (${sql.placeholder('entryIds')})`;

/** Returns the activities that make up each of `entryIds`, as the viewer sees them. */
export const queryEntryParts = defineNamedQuery<
  { viewerId: string; entryIds: string[] },
  EntryPart
>(
  'list_entry_parts',
  sql`SELECT id AS "entryId", id AS "activityId",
      review_count AS "reviewCount", correct_count AS "correctCount"
    FROM ${activities} WHERE ${isRequestedEntry}
    UNION
    SELECT ${activities.id}, ${parts.id}, ${parts.reviewCount}, ${parts.correctCount}
    FROM ${activities} JOIN ${activities} AS parts ON ${isMerged} WHERE ${isRequestedEntry}`,
);
