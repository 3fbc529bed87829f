import type { LocalDate } from '@riffle/domain';
import { sql, type SQL } from 'drizzle-orm';

import { buildDeckStudiedCondition } from '../access/decks';
import type { Queryable } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { ApiError } from '../http/api-error';
import type { SyncCursor } from './cursor';
import type { SyncPage } from './schemas';

export const PAGE_SIZE = 500;

type Versioned<Name extends keyof SyncPage> = (Extract<SyncPage[Name], unknown[]>[number] & {
  version: number;
})[];

type Values = SyncCursor & { userId: string };

export interface UserRows {
  reviewStates: Versioned<'reviewStates'>;
  suspensions: Versioned<'suspensions'>;
  dailySummaries: Versioned<'dailySummaries'>;
}

export interface UserChanges extends UserRows {
  syncVersion: number;
  decks: Versioned<'decks'>;
  achievements: SyncPage['achievements'];
}

// A subquery hides a parameter's value from the planner. PostgreSQL then keeps one generic plan
// instead of planning each call, which takes longer than running it.
const userId = sql`(SELECT ${sql.placeholder('userId')}::uuid)`;
const afterVersion = sql`(SELECT ${sql.placeholder('userVersion')}::integer)`;
const achievementCount = sql`(SELECT ${sql.placeholder('achievementCount')}::integer)`;

function formatTimestamp(column: string): SQL {
  return sql.raw(`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
}

function aggregateRows(query: SQL): SQL {
  return sql`(SELECT coalesce(json_agg(item), '[]') FROM (${query}) AS item)`;
}

function selectUserRows(cardFilter: SQL, dateFilter: SQL): SQL {
  return sql`
    ${aggregateRows(sql`
      SELECT card_id AS "cardId", state, ease, interval_days AS "intervalDays", reps, lapses,
        ${formatTimestamp('due_at')} AS "dueAt", last_result AS "lastResult",
        ${formatTimestamp('last_reviewed_at')} AS "lastReviewedAt", version
      FROM review_states WHERE user_id = ${userId} AND ${cardFilter}`)} AS "reviewStates",
    ${aggregateRows(sql`
      SELECT card_id AS "cardId", is_suspended AS "isSuspended", version
      FROM card_suspensions WHERE user_id = ${userId} AND ${cardFilter}`)} AS suspensions,
    ${aggregateRows(sql`
      SELECT date, review_count AS "reviewCount", correct_count AS "correctCount",
        new_card_count AS "newCardCount", study_ms AS "studyMs", xp, version
      FROM daily_summaries WHERE user_id = ${userId} AND ${dateFilter}`)} AS "dailySummaries"`;
}

// WITH TIES ends a page between two versions, never inside one.
const nextPageFilter = sql`version > ${afterVersion}
  ORDER BY version FETCH FIRST ${sql.raw(String(PAGE_SIZE))} ROWS WITH TIES`;

const queryUserChanges = defineNamedQuery<Values, UserChanges>(
  'read_user_changes',
  sql`SELECT sync_version AS "syncVersion",
    ${aggregateRows(sql`
      SELECT id, owner_id AS "ownerId", title, visibility, color, icon, version,
        is_paused AND owner_id = ${userId} AS "isPaused",
        ${formatTimestamp('created_at')} AS "createdAt"
      FROM decks WHERE ${buildDeckStudiedCondition(userId)}`)} AS decks,
    ${aggregateRows(sql`
      SELECT code, ${formatTimestamp('unlocked_at')} AS "unlockedAt"
      FROM user_achievements WHERE user_id = ${userId}
        AND (SELECT count(*) FROM user_achievements WHERE user_id = ${userId}) > ${achievementCount}`)} AS achievements,
    ${selectUserRows(nextPageFilter, nextPageFilter)}
  FROM users WHERE id = ${userId}`,
);

/** Returns the user's rows for certain cards and dates, whatever their version. */
export const queryUserRows = defineNamedQuery<
  { userId: string; cardIds: string[]; dates: LocalDate[] },
  UserRows
>(
  'read_user_rows',
  sql`SELECT ${selectUserRows(
    sql`card_id = ANY (${sql.placeholder('cardIds')})`,
    sql`date = ANY (${sql.placeholder('dates')})`,
  )}`,
);

/** One statement, and so one snapshot: `syncVersion` covers exactly the rows that were visible. */
export async function readUserChanges(database: Queryable, values: Values): Promise<UserChanges> {
  const [changes] = await queryUserChanges(database, values);
  if (!changes) throw new ApiError('unauthenticated', `User ${values.userId} does not exist`);
  return changes;
}
