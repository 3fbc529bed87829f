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
