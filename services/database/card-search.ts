import { normalizeSearchText } from '@riffle/domain';

import type { SqliteConnection } from './sqlite-connection';

export interface SearchableCard {
  id: string;
  deckId: string;
  position: number;
  prompt: string;
  answer: string;
  concept: string;
}

/** Call it in every transaction that stores cards. SQLite cannot normalize text beyond ASCII. */
export async function storeSearchTexts(
  connection: SqliteConnection,
  cards: readonly SearchableCard[],
): Promise<void> {
  const rows = cards.map(({ id, deckId, position, prompt, answer, concept }) => ({
    id,
    deckId,
    position,
    searchText: [prompt, answer, concept].map(normalizeSearchText).join('\n'),
  }));
  await connection.runAsync(
    `INSERT OR REPLACE INTO card_search (deck_id, position, card_id, search_text)
     SELECT value ->> 'deckId', value ->> 'position', value ->> 'id', value ->> 'searchText'
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
