import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { alias, union } from 'drizzle-orm/pg-core';

import { buildActivityShownCondition, buildDeckHiddenCondition } from '../access/activities';
import { buildProgressVisibleCondition } from '../access/people';
import { buildBlockedCondition } from '../access/relationships';
import type { Queryable } from '../database/client';
import { buildAfterCursorCondition, type TimeCursor } from '../http/time-cursor';
import { follows } from '../people/tables';
import { users } from '../users/tables';
import { activities, reactions } from './tables';

// An entry is what a viewer sees as one line: usually one activity. A user's `studied` activities
// of one date whose decks are hidden from the viewer are the parts of a single entry, which takes
// the id of the latest part.

const parts = alias(activities, 'parts');

/** Condition on `parts`: the row is merged with the `activities` row. */
function buildMergedCondition(viewerId: string): SQL {
  // One local date spans at most 52 hours across timezones. The bound lets the index on
  // (user_id, at) find the rows.
  return sql`(${parts.userId} = ${activities.userId} AND ${parts.date} = ${activities.date}
    AND ${parts.at} BETWEEN ${activities.at} - interval '52 hours'
      AND ${activities.at} + interval '52 hours'
    AND ${buildDeckHiddenCondition(viewerId, activities.deckId)}
    AND ${buildDeckHiddenCondition(viewerId, parts.deckId)})`;
}

/** Condition on `activities`: the row stands for an entry of the user `authors.id`. */
function buildAuthorEntryCondition(viewerId: string, cursor?: TimeCursor): SQL | undefined {
  const isLatestPart = sql`NOT EXISTS (SELECT FROM ${activities} AS parts
    WHERE ${buildMergedCondition(viewerId)} AND ${parts.at} >= ${activities.at}
      AND (${parts.at}, ${parts.id}) > (${activities.at}, ${activities.id}))`;
  const isOwnOnlyWithReaction = sql`(authors.id <> ${viewerId}
    OR (SELECT true FROM ${reactions} WHERE ${reactions.activityId} = ${activities.id}
      AND NOT ${buildBlockedCondition(viewerId, reactions.userId)} LIMIT 1))`;
  return and(
    sql`${activities.userId} = authors.id`,
    buildAfterCursorCondition(activities, cursor),
    isOwnOnlyWithReaction,
    buildActivityShownCondition(viewerId),
    isLatestPart,
  );
}

export interface EntryFilter {
  /** `own` is the viewer's entries that have a reaction; `all` adds those of their followees. */
  scope: 'all' | 'own';
  cursor?: TimeCursor;
}

/** Returns the ids of one page of entries, latest first. */
export async function listEntryIds(
  database: Queryable,
  viewerId: string,
  pageSize: number,
  { scope, cursor }: EntryFilter,
): Promise<string[]> {
  const ownId = sql`SELECT ${viewerId}::uuid`;
  const followeeIds = sql`SELECT ${follows.followeeId} FROM ${follows}
    WHERE ${follows.followerId} = ${viewerId}`;
  const authorIds = scope === 'own' ? ownId : sql`${ownId} UNION ALL ${followeeIds}`;
  const isEntry = buildAuthorEntryCondition(viewerId, cursor);
  // The latest entries of `pageSize` followees would fill the page, so nothing older is read.
  const { rows } = await database.execute<{ id: string }>(sql`
    WITH visible_authors AS MATERIALIZED (
      SELECT ${users.id} FROM ${users}
      WHERE ${buildProgressVisibleCondition(viewerId)} AND ${users.id} IN (${authorIds})
    ), lower_bound AS (
      SELECT latest_entry.at FROM visible_authors AS authors, LATERAL (
        SELECT ${activities.at} FROM ${activities} WHERE ${isEntry}
        ORDER BY ${activities.at} DESC LIMIT 1) AS latest_entry
      WHERE authors.id <> ${viewerId}
      ORDER BY latest_entry.at DESC OFFSET ${pageSize - 1} LIMIT 1
    )
    SELECT entries.id FROM visible_authors AS authors, LATERAL (
      SELECT ${activities.id}, ${activities.at} FROM ${activities}
      WHERE ${isEntry} AND ${activities.at} >= coalesce((SELECT at FROM lower_bound), '-infinity')
      ORDER BY ${activities.at} DESC, ${activities.id} DESC LIMIT ${pageSize}) AS entries
    ORDER BY entries.at DESC, entries.id DESC LIMIT ${pageSize}`);
  return rows.map((row) => row.id);
}

export interface EntryPart {
  entryId: string;
  activityId: string;
  reviewCount: number | null;
  correctCount: number | null;
}

/** Returns the activities that make up each of `entryIds`, as the viewer sees them. */
export function listEntryParts(
  database: Queryable,
  viewerId: string,
  entryIds: string[],
): Promise<EntryPart[]> {
  const columns = {
    entryId: activities.id,
    activityId: parts.id,
    reviewCount: parts.reviewCount,
    correctCount: parts.correctCount,
  };
  // As two joins, each uses an index.
  return union(
    database
      .select(columns)
      .from(activities)
      .innerJoin(parts, eq(parts.id, activities.id))
      .where(inArray(activities.id, entryIds)),
    database
      .select(columns)
      .from(activities)
      .innerJoin(parts, buildMergedCondition(viewerId))
      .where(inArray(activities.id, entryIds)),
  );
}
