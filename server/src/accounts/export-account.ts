import { open, writeFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';

import { eq, getTableColumns, getTableName, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { activities, reactions } from '../activities/tables';
import { identities } from '../auth/tables';
import { cards } from '../cards/tables';
import { conversations, messages } from '../chat/tables';
import type { Database, Queryable, Transaction } from '../database/client';
import { decks } from '../decks/tables';
import { deckSubscriptions, groupInvitations, groupMembers, groups } from '../groups/tables';
import { liveAnswers, liveParticipants } from '../live/tables';
import { media } from '../media/tables';
import { reports } from '../moderation/tables';
import { blocks, follows } from '../people/tables';
import {
  cardSuspensions,
  dailySummaries,
  reviewLogs,
  reviewStates,
  userAchievements,
} from '../reviews/tables';
import { sources } from '../sources/tables';
import { withTemporaryFile } from '../storage/local-files';
import { users } from '../users/tables';

/** Credentials, other people's text, and a second copy of `extractedText`. */
const OMITTED_COLUMNS = ['passwordHash', 'refreshToken', 'snapshot', 'segments'];
const ROW_BATCH_SIZE = 1_000;
/** A source's text can take megabytes. */
const SOURCE_BATCH_SIZE = 10;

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
async function* generateRowsJson(
  transaction: Transaction,
  [table, condition]: ExportedRows,
): AsyncGenerator<string> {
  const columns = Object.entries(getTableColumns(table))
    .filter(([columnName]) => !OMITTED_COLUMNS.includes(columnName))
    .map(([columnName, column]) => sql`${column} AS ${sql.identifier(columnName)}`);
  await transaction.execute(sql`DECLARE exported_rows NO SCROLL CURSOR FOR
    SELECT row_to_json(item)::text AS json
    FROM (SELECT ${sql.join(columns, sql`, `)} FROM ${table} WHERE ${condition}) AS item`);

  const batchSize = table === sources ? SOURCE_BATCH_SIZE : ROW_BATCH_SIZE;
  const fetchStatement = sql.raw(`FETCH ${batchSize} FROM exported_rows`);
  for (let separator = ''; ; separator = ',') {
    const { rows } = await transaction.execute<{ json: string }>(fetchStatement);
    if (rows.length === 0) break;
    yield separator + rows.map((row) => row.json).join(',');
  }
  await transaction.execute(sql`CLOSE exported_rows`);
}

async function* generateExportJson(
  transaction: Transaction,
  userId: string,
  now: Date,
): AsyncGenerator<string> {
  yield `{"exportedAt":"${now.toISOString()}","tables":{`;
  for (const [index, exportedRows] of listExportedRows(transaction, userId).entries()) {
    yield `${index > 0 ? ',' : ''}"${getTableName(exportedRows[0])}":[`;
    yield* generateRowsJson(transaction, exportedRows);
    yield ']';
  }
  yield '}}';
}

/**
 * Streams the JSON text of `{ exportedAt, tables }`: the user's rows by table name, from one
 * snapshot. It passes through a file, so that a slow download holds no database connection.
 */
export function exportAccount(database: Database, userId: string, now: Date): Promise<Readable> {
  return withTemporaryFile('export.json', async (filePath) => {
    await database.transaction(
      (transaction) => writeFile(filePath, generateExportJson(transaction, userId, now)),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    // An open file stays readable after its removal.
    return (await open(filePath)).createReadStream();
  });
}
