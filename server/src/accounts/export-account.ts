import { eq, getTableColumns, getTableName, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { reactions } from '../activities/tables';
import { identities } from '../auth/tables';
import { cards } from '../cards/tables';
import { conversations, messages } from '../chat/tables';
import type { Database, Queryable } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { decks } from '../decks/tables';
import { deckSubscriptions, groupInvitations, groupMembers, groups } from '../groups/tables';
import { liveAnswers, liveParticipants } from '../live/tables';
import { media } from '../media/tables';
import { reports } from '../moderation/tables';
import { blocks, follows } from '../people/tables';
import {
  activities,
  cardSuspensions,
  dailySummaries,
  reviewLogs,
  reviewStates,
  userAchievements,
} from '../reviews/tables';
import { sources } from '../sources/tables';
import { users } from '../users/tables';

/** Credentials, other people's text, and a second copy of `extractedText`. */
const OMITTED_COLUMNS = ['passwordHash', 'refreshToken', 'snapshot', 'segments'];

type ExportedRows = [table: PgTable, condition: SQL | undefined];

function listExportedRows(database: Queryable, userId: string): ExportedRows[] {
  const deckIds = database.select({ id: decks.id }).from(decks).where(eq(decks.ownerId, userId));
  const groupIds = database
    .select({ id: groupMembers.groupId })
    .from(groupMembers)
    .where(eq(groupMembers.userId, userId));
  const tablesWithUserId = [
    identities,
    reviewLogs,
    reviewStates,
    cardSuspensions,
    dailySummaries,
    userAchievements,
    activities,
    reactions,
    groupMembers,
    deckSubscriptions,
    liveParticipants,
    liveAnswers,
  ];
  const { firstUserId, secondUserId } = conversations;
  const { inviteeId, inviterId } = groupInvitations;

  return [
    [users, eq(users.id, userId)],
    [decks, eq(decks.ownerId, userId)],
    [cards, inArray(cards.deckId, deckIds)],
    [sources, eq(sources.ownerId, userId)],
    [media, eq(media.ownerId, userId)],
    ...tablesWithUserId.map((table): ExportedRows => [table, eq(table.userId, userId)]),
    [follows, or(eq(follows.followerId, userId), eq(follows.followeeId, userId))],
    [blocks, eq(blocks.blockerId, userId)],
    [groups, inArray(groups.id, groupIds)],
    [groupInvitations, or(eq(inviteeId, userId), eq(inviterId, userId))],
    [conversations, or(eq(firstUserId, userId), eq(secondUserId, userId))],
    [messages, eq(messages.senderId, userId)],
    [reports, eq(reports.reporterId, userId)],
  ];
}

/** PostgreSQL writes the JSON: mapping and serialising a long history would block the event loop. */
async function selectRowsAsJson(
  database: Queryable,
  [table, condition]: ExportedRows,
): Promise<string> {
  const columns = Object.entries(getTableColumns(table))
    .filter(([columnName]) => !OMITTED_COLUMNS.includes(columnName))
    .map(([columnName, column]) => sql`${column} AS ${sql.identifier(columnName)}`);
  const { rows } = await database.execute<{ json: string }>(sql`
    SELECT coalesce(json_agg(item), '[]')::text AS json
    FROM (SELECT ${sql.join(columns, sql`, `)} FROM ${table} WHERE ${condition}) AS item`);
  return getOnlyRow(rows).json;
}

/** Returns the JSON text of `{ exportedAt, tables }`: the user's rows by table name, from one snapshot. */
export function exportAccount(database: Database, userId: string, now: Date): Promise<string> {
  return database.transaction(
    async (transaction) => {
      const tableEntries: string[] = [];
      for (const exportedRows of listExportedRows(transaction, userId)) {
        const rowsJson = await selectRowsAsJson(transaction, exportedRows);
        tableEntries.push(`"${getTableName(exportedRows[0])}":${rowsJson}`);
      }
      return `{"exportedAt":"${now.toISOString()}","tables":{${tableEntries.join(',')}}}`;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
