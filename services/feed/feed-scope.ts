import type { DeckColor } from '@riffle/domain';

import type { SqliteConnection } from '@/services/database/sqlite-connection';

/** Selects the cards of a feed. The main feed is `{ deckId: null, mode: 'scheduled' }`. */
export interface FeedScope {
  /** Null selects every deck that is not paused. */
  deckId: string | null;
  mode: 'scheduled' | 'weak';
}

export interface FeedDeck {
  id: string;
  ownerId: string;
  title: string;
  color: DeckColor;
}

/** SQL conditions on `review_states`. They must equal the conditions of its partial indexes. */
export const IS_SCHEDULED = "state <> 'new' AND is_suspended = 0";
export const IS_NEW = "state = 'new' AND is_suspended = 0";
export const IS_WEAK = "state <> 'mastered' AND (lapses >= 2 OR last_result = 'again')";

/** Expands one parameter, a JSON array, into the right-hand side of `IN`. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

export function readScopeDecks(
  connection: SqliteConnection,
  { deckId }: Pick<FeedScope, 'deckId'>,
): Promise<FeedDeck[]> {
  return connection.getAllAsync<FeedDeck>(
    `SELECT id, owner_id AS ownerId, title, color FROM decks
     WHERE id = ? OR (? IS NULL AND is_paused = 0)
     ORDER BY created_at, id`,
    [deckId, deckId],
  );
}

export function serializeDeckIds(decks: readonly FeedDeck[]): string {
  return JSON.stringify(decks.map((deck) => deck.id));
}

/** Runs a query that selects one row with a single column named `value`. */
export async function readNumber(
  connection: SqliteConnection,
  sql: string,
  parameters: (string | number)[],
): Promise<number> {
  const [row] = await connection.getAllAsync<{ value: number | null }>(sql, parameters);
  return row?.value ?? 0;
}
