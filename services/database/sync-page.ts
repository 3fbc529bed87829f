import type { DailySummary } from '@riffle/domain';

import type { UnlockedAchievement } from './achievements';
import { upsertCards, type SyncedCard } from './cards';
import { replaceDecks, type SyncedDeck } from './decks';
import type { LocalDatabase } from './local-database';
import { addPendingMilestones, readReachedMilestones } from './pending-milestones';
import { refreshReviewStates, type StoredReviewState } from './review-states';
import { JSON_LIST } from './sql-fragments';
import type { SqliteConnection } from './sqlite-connection';
import { refreshStreakRecord, refreshSyncedTotals } from './totals';

export type SyncedReviewState = StoredReviewState & { cardId: string };

/** One response of `POST /reviews/sync`, with epoch timestamps. */
export interface SyncPage {
  /** Always the complete list. */
  decks: SyncedDeck[];
  cards: SyncedCard[];
  deletedCardIds: string[];
  reviewStates: SyncedReviewState[];
  suspensions: { cardId: string; isSuspended: boolean }[];
  dailySummaries: DailySummary[];
  achievements: UnlockedAchievement[];
  cursor: string;
  hasMore: boolean;
}

export interface SyncState {
  cursor: string | null;
  /** The end of the last pull that reached its final page. */
  lastSyncedAt: number | null;
  unsentReviewCount: number;
  /** Logs that the server refused. They are uploaded again at the next launch. */
  rejectedReviewCount: number;
}

const DELETE_CARDS = `DELETE FROM cards WHERE id IN ${JSON_LIST}`;

const DELETE_LOGS = "DELETE FROM outbox WHERE id IN (SELECT value ->> 'id' FROM json_each(?))";

// A state or suspension of a card that has not arrived yet is dropped: the card brings its own.
const UPDATE_SYNCED_STATES = `
  UPDATE cards SET synced_review_state = states.value
  FROM json_each(?) AS states WHERE cards.id = states.value ->> 'cardId'`;

const UPDATE_SUSPENSIONS = `
  UPDATE review_states SET is_suspended = value ->> 'isSuspended'
  FROM json_each(?) WHERE card_id = value ->> 'cardId' AND is_suspended <> value ->> 'isSuspended'`;

const UPSERT_DAILY_SUMMARIES = `
  INSERT OR REPLACE INTO synced_daily_summaries
    (date, review_count, correct_count, new_card_count, study_ms, xp)
  SELECT value ->> 'date', value ->> 'reviewCount', value ->> 'correctCount',
    value ->> 'newCardCount', value ->> 'studyMs', value ->> 'xp'
  FROM json_each(?)`;

const UPSERT_ACHIEVEMENTS = `
  INSERT INTO achievements (code, unlocked_at)
  SELECT value ->> 'code', value ->> 'unlockedAt' FROM json_each(?) WHERE true
  ON CONFLICT DO UPDATE SET unlocked_at = excluded.unlocked_at, log_id = NULL
  WHERE log_id IS NOT NULL`;

/** Binds `rows` as one JSON array, which crosses to native code once. Returns whether rows changed. */
async function runBulkStatement(
  connection: SqliteConnection,
  sql: string,
  rows: readonly unknown[],
): Promise<boolean> {
  if (rows.length === 0) return false;
  return (await connection.runAsync(sql, [JSON.stringify(rows)])).changes > 0;
}

/**
 * Stores a page, its cursor and the removal of the logs that it acknowledges in one transaction,
 * so that a review is counted either in the outbox or in the server's totals at every moment.
 */
export function applySyncPage(
  database: LocalDatabase,
  page: SyncPage,
  acknowledgedLogs: readonly { id: string; cardId: string }[],
  now: number,
): Promise<void> {
  return database.write(async (connection, markChanged) => {
    const runBulk = (sql: string, rows: readonly unknown[]): Promise<boolean> =>
      runBulkStatement(connection, sql, rows);
    const isFirstPull = (await readSyncState(connection)).lastSyncedAt === null;
    const mayReachMilestone =
      !isFirstPull && page.dailySummaries.length + page.achievements.length > 0;
    const previousMilestones = mayReachMilestone ? await readReachedMilestones(connection) : null;

    if (await replaceDecks(connection, page.decks)) markChanged('decks');
    if (await runBulk(DELETE_CARDS, page.deletedCardIds)) markChanged('cards');
    if (page.cards.length > 0) {
      await upsertCards(connection, page.cards);
      markChanged('cards');
    }

    if (await runBulk(DELETE_LOGS, acknowledgedLogs)) markChanged('totals');
    if (await runBulk(UPSERT_DAILY_SUMMARIES, page.dailySummaries)) {
      await refreshSyncedTotals(connection);
      markChanged('totals');
    }
    if (acknowledgedLogs.length + page.dailySummaries.length > 0)
      await refreshStreakRecord(connection);
    if (await runBulk(UPSERT_ACHIEVEMENTS, page.achievements)) markChanged('totals');
    if (previousMilestones) await addPendingMilestones(connection, previousMilestones);

    await runBulk(UPDATE_SYNCED_STATES, page.reviewStates);
    const affectedCardIds = new Set([
      ...page.cards.map(({ id }) => id),
      ...[...page.reviewStates, ...acknowledgedLogs].map(({ cardId }) => cardId),
    ]);
    const changedStateCount = await refreshReviewStates(connection, [...affectedCardIds]);
    if (changedStateCount > 0) markChanged('remoteSchedules');
    if (await runBulk(UPDATE_SUSPENSIONS, page.suspensions)) markChanged('remoteSchedules');

    await connection.runAsync(
      'UPDATE sync_state SET cursor = ?, last_synced_at = coalesce(?, last_synced_at)',
      [page.cursor, page.hasMore ? null : now],
    );
    markChanged('outbox');
  });
}

export async function readSyncState(connection: SqliteConnection): Promise<SyncState> {
  const [state] = await connection.getAllAsync<SyncState>(
    `SELECT cursor, last_synced_at AS lastSyncedAt,
       (SELECT count(*) FROM outbox WHERE status <> 'rejected') AS unsentReviewCount,
       (SELECT count(*) FROM outbox WHERE status = 'rejected') AS rejectedReviewCount
     FROM sync_state`,
    [],
  );
  if (!state) throw new Error('Table sync_state has no row');
  return state;
}
