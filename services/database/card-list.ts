import { normalizeSearchText, type CardState } from '@riffle/domain';

import { readNumber, type SqliteConnection } from './sqlite-connection';

export type CardStatusFilter = 'all' | 'suspended' | CardState;

export interface CardListFilter {
  /** Every deck is searched when this is omitted. */
  deckId?: string;
  /** Only the cards that were generated from this source match. */
  sourceId?: string;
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

/** A longer prompt or answer is cut to this many characters and an ellipsis. */
const PREVIEW_LENGTH = 240;

function selectPreview(column: 'prompt' | 'answer'): string {
  const ellipsis = `iif(length(${column}) > ${PREVIEW_LENGTH}, '…', '')`;
  return `substr(${column}, 1, ${PREVIEW_LENGTH}) || ${ellipsis} AS ${column}`;
}

type Condition = [sql: string, ...parameters: string[]];

function joinConditions(conditions: Condition[]): Condition {
  return [
    conditions.map(([sql]) => sql).join(' AND '),
    ...conditions.flatMap(([, ...parameters]) => parameters),
  ];
}

/** Reads the matching ids from an index once, which is faster than a lookup for each scanned card. */
function buildStatusCondition({ deckId, status }: CardListFilter): Condition {
  const conditions: Condition[] = [
    status === 'suspended' ? ['is_suspended = 1'] : ['state = ?', status],
  ];
  if (deckId !== undefined) conditions.push(['deck_id = ?', deckId]);
  const [sql, ...parameters] = joinConditions(conditions);
  // The unary plus disables the index on card_id, whose order would need a sort.
  return [`+card_id IN (SELECT card_id FROM review_states WHERE ${sql})`, ...parameters];
}

function buildCondition(filter: CardListFilter): Condition {
  const conditions: Condition[] = [
    ['instr(search_text, ?) > 0', normalizeSearchText(filter.searchText)],
  ];
  if (filter.deckId !== undefined) conditions.push(['card_search.deck_id = ?', filter.deckId]);
  if (filter.sourceId !== undefined) conditions.push(['source_id = ?', filter.sourceId]);
  if (filter.status !== 'all') conditions.push(buildStatusCondition(filter));
  return joinConditions(conditions);
}

/** Returns the first `limit` matching cards in deck order. */
export async function readCardList(
  connection: SqliteConnection,
  filter: CardListFilter,
  limit: number,
): Promise<CardListEntry[]> {
  const [condition, ...parameters] = buildCondition(filter);
  // CROSS JOIN keeps card_search as the outer loop, which needs no sort and stops at `limit`.
  const rows = await connection.getAllAsync<
    Omit<CardListEntry, 'isSuspended'> & { isSuspended: number }
  >(
    `SELECT id, cards.deck_id AS deckId, ${selectPreview('prompt')},
       ${selectPreview('answer')}, state, is_suspended AS isSuspended
     FROM card_search CROSS JOIN review_states USING (card_id) CROSS JOIN cards ON id = card_id
     WHERE ${condition}
     ORDER BY card_search.deck_id, card_search.position LIMIT ?`,
    [...parameters, limit],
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
