import {
  countCards,
  type CardStateCounts,
  type DeckColor,
  type DeckIcon,
  type Visibility,
} from '@riffle/domain';

import type { SqliteConnection } from './sqlite-connection';

/** A deck that the user may study: their own, or a group's deck that they subscribe to. */
export interface SyncedDeck {
  id: string;
  ownerId: string;
  title: string;
  visibility: Visibility;
  color: DeckColor;
  icon: DeckIcon;
  isPaused: boolean;
  createdAt: number;
}

export interface LocalDeck extends SyncedDeck {
  cardCount: number;
  /** Reviewed cards that are due and not suspended. */
  dueCount: number;
  stateCounts: CardStateCounts;
}

type DeckRow = Omit<SyncedDeck, 'isPaused'> &
  CardStateCounts & { isPaused: number; dueCount: number };

/** Each count is a range scan of the index `review_states_counts`. */
function buildCountSql(condition: string): string {
  return `(SELECT count(*) FROM review_states INDEXED BY review_states_counts
    WHERE deck_id = decks.id AND ${condition})`;
}

const SELECT_DECKS = `
  SELECT id, owner_id AS ownerId, title, visibility, color, icon, is_paused AS isPaused,
    created_at AS createdAt,
    ${buildCountSql("state = 'new'")} AS new,
    ${buildCountSql("state = 'learning'")} AS learning,
    ${buildCountSql("state = 'review'")} AS review,
    ${buildCountSql("state = 'mastered'")} AS mastered,
    ${buildCountSql(
      "state IN ('learning', 'review', 'mastered') AND is_suspended = 0 AND due_at <= ?",
    )} AS dueCount
  FROM decks ORDER BY created_at DESC, id`;

/** Returns every deck, newest first, with its counts as of `now`. */
export async function readDecks(connection: SqliteConnection, now: number): Promise<LocalDeck[]> {
  const rows = await connection.getAllAsync<DeckRow>(SELECT_DECKS, [now]);
  return rows.map(({ new: newCount, learning, review, mastered, ...deck }) => {
    const stateCounts = { new: newCount, learning, review, mastered };
    const isPaused = deck.isPaused === 1;
    return { ...deck, isPaused, stateCounts, cardCount: countCards(stateCounts) };
  });
}

/** Makes the table equal to `decks`; a deck that goes takes its cards. Returns whether it changed. */
export async function replaceDecks(
  connection: SqliteConnection,
  decks: readonly SyncedDeck[],
): Promise<boolean> {
  const decksJson = JSON.stringify(decks);
  const deletion = await connection.runAsync(
    "DELETE FROM decks WHERE id NOT IN (SELECT value ->> 'id' FROM json_each(?))",
    [decksJson],
  );
  const upsert = await connection.runAsync(
    `INSERT INTO decks (id, owner_id, title, visibility, color, icon, is_paused, created_at)
     SELECT value ->> 'id', value ->> 'ownerId', value ->> 'title', value ->> 'visibility',
       value ->> 'color', value ->> 'icon', value ->> 'isPaused', value ->> 'createdAt'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET (title, visibility, color, icon, is_paused) =
       (excluded.title, excluded.visibility, excluded.color, excluded.icon, excluded.is_paused)
     WHERE (title, visibility, color, icon, is_paused) <>
       (excluded.title, excluded.visibility, excluded.color, excluded.icon, excluded.is_paused)`,
    [decksJson],
  );
  return deletion.changes + upsert.changes > 0;
}
