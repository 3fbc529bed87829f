import { normalizeSearchText, type CardState } from '@riffle/domain';

import { readNumber, type SqliteConnection } from './sqlite-connection';

export type CardStatusFilter = 'all' | 'suspended' | CardState;

export interface CardListFilter {
  /** Every deck is searched when this is omitted. */
  deckId?: string;
  status: CardStatusFilter;
  searchText: string;
}

export interface CardListEntry {
  id: string;
  deckId: string;
  prompt: string;
  answer: string;
  state: CardState;
  isSuspended: boolean;
}

/** More characters than a list row can show. */
const PREVIEW_LENGTH = 240;

function buildConditions({ deckId, status, searchText }: CardListFilter): [string, ...string[]][] {
  const conditions: [string, ...string[]][] = [
    ['instr(search_text, ?) > 0', normalizeSearchText(searchText)],
  ];
  if (deckId !== undefined) conditions.push(['card_search.deck_id = ?', deckId]);
  if (status === 'suspended') conditions.push(['is_suspended = 1']);
  else if (status !== 'all') conditions.push(['state = ?', status]);
  return conditions;
}

/** Returns the first `limit` matching cards in deck order. */
export async function readCardList(
  connection: SqliteConnection,
  filter: CardListFilter,
  limit: number,
): Promise<CardListEntry[]> {
  const conditions = buildConditions(filter);
  // CROSS JOIN keeps card_search as the outer loop, which needs no sort and stops at `limit`.
  const rows = await connection.getAllAsync<
    Omit<CardListEntry, 'isSuspended'> & { isSuspended: number }
  >(
    `SELECT id, cards.deck_id AS deckId, substr(prompt, 1, ${PREVIEW_LENGTH}) AS prompt,
       substr(answer, 1, ${PREVIEW_LENGTH}) AS answer, state, is_suspended AS isSuspended
     FROM card_search CROSS JOIN review_states USING (card_id) CROSS JOIN cards ON id = card_id
     WHERE ${conditions.map(([condition]) => condition).join(' AND ')}
     ORDER BY card_search.deck_id, card_search.position LIMIT ?`,
    [...conditions.flatMap(([, ...parameters]) => parameters), limit],
  );
  return rows.map((row) => ({ ...row, isSuspended: row.isSuspended === 1 }));
}

export function countSuspendedCards(connection: SqliteConnection, deckId: string): Promise<number> {
  return readNumber(
    connection,
    'SELECT count(*) AS value FROM review_states WHERE deck_id = ? AND is_suspended = 1',
    [deckId],
  );
}
