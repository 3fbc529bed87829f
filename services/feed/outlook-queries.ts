import { MAX_COUNTED_DUE_CARDS } from '@riffle/domain';
import { millisecondsInHour } from 'date-fns/constants';

import { IS_NEW, IS_SCHEDULED, JSON_LIST } from '@/services/database/sql-fragments';
import { readNumber, type SqliteConnection } from '@/services/database/sqlite-connection';

import { AHEAD_ROWS, WEAK_ROWS } from './candidate-queries';
import { readScopeDecks, serializeDeckIds, type FeedScope } from './feed-scope';

/** What the caught-up page offers and announces. */
export interface FeedOutlook {
  /** The next due time, and the number of cards that fall due within an hour of it. */
  nextDue: { at: number; cardCount: number } | null;
  newCardCount: number;
  canStudyAhead: boolean;
  hasWeakConcepts: boolean;
}

async function readDueTimes(
  connection: SqliteConnection,
  deckIds: string,
  after: number,
): Promise<number[]> {
  const rows = await connection.getAllAsync<{ dueAt: number }>(
    `SELECT due_at AS dueAt FROM review_states
     WHERE ${IS_SCHEDULED} AND due_at > ? AND +deck_id IN ${JSON_LIST}
     ORDER BY due_at LIMIT ?`,
    [after, deckIds, MAX_COUNTED_DUE_CARDS],
  );
  return rows.map((row) => row.dueAt);
}

/** Returns the earliest due times of the main feed, past ones included. */
export async function readEarliestDueTimes(connection: SqliteConnection): Promise<number[]> {
  const decks = await readScopeDecks(connection, { deckId: null });
  return readDueTimes(connection, serializeDeckIds(decks), 0);
}

export async function readFeedOutlook(
  connection: SqliteConnection,
  scope: FeedScope,
  now: number,
): Promise<FeedOutlook> {
  const deckIds = serializeDeckIds(await readScopeDecks(connection, scope));
  const hasRows = async (rows: string): Promise<boolean> =>
    (await readNumber(connection, `SELECT EXISTS (SELECT 1 FROM ${rows}) AS value`, [
      now,
      deckIds,
    ])) === 1;

  const dueTimes = await readDueTimes(connection, deckIds, now);
  const [at] = dueTimes;
  return {
    nextDue:
      at === undefined
        ? null
        : { at, cardCount: dueTimes.filter((dueAt) => dueAt <= at + millisecondsInHour).length },
    newCardCount: await readNumber(
      connection,
      `SELECT COUNT(*) AS value FROM review_states WHERE ${IS_NEW} AND deck_id IN ${JSON_LIST}`,
      [deckIds],
    ),
    canStudyAhead: await hasRows(AHEAD_ROWS),
    hasWeakConcepts: await hasRows(WEAK_ROWS),
  };
}

/** Returns why a feed has nothing to show at any time, or null when it has a card to study. */
export async function readEmptyReason(
  connection: SqliteConnection,
  deckIds: string,
  scope: FeedScope,
): Promise<'noCards' | 'allPaused' | null> {
  const [row] = await connection.getAllAsync<{ hasActiveCard: number; hasCard: number }>(
    `SELECT
       EXISTS (SELECT 1 FROM review_states WHERE deck_id IN ${JSON_LIST} AND is_suspended = 0)
         AS hasActiveCard,
       EXISTS (SELECT 1 FROM review_states WHERE ? IS NULL OR deck_id = ?) AS hasCard`,
    [deckIds, scope.deckId, scope.deckId],
  );
  if (row?.hasActiveCard) return null;
  return row?.hasCard ? 'allPaused' : 'noCards';
}

/** Counts the cards in the learning state, stopping at `limit`. */
export function countLearningCards(connection: SqliteConnection, limit: number): Promise<number> {
  return readNumber(
    connection,
    `SELECT COUNT(*) AS value FROM (
       SELECT 1 FROM review_states
       WHERE deck_id IN (SELECT id FROM decks) AND state = 'learning' AND is_suspended = 0 LIMIT ?
     )`,
    [limit],
  );
}
