import type { CardState } from '@riffle/domain';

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
const GLOB_METACHARACTERS = '*?[';

/** LIKE ignores the case of ASCII letters only, so each letter becomes a GLOB class of both cases. */
function buildContainsPattern(searchText: string): string {
  const parts = [...searchText.normalize('NFC')].map((character) => {
    const variants = new Set([character, character.toLowerCase(), character.toUpperCase()]);
    const isLiteral = variants.size === 1 && !GLOB_METACHARACTERS.includes(character);
    return isLiteral ? character : `[${[...variants].join('')}]`;
  });
  return `*${parts.join('')}*`;
}

function buildConditions({ deckId, status, searchText }: CardListFilter): [string, ...string[]][] {
  const conditions: [string, ...string[]][] = [['true']];
  if (deckId !== undefined) conditions.push(['deck_id = ?', deckId]);
  if (status === 'suspended') conditions.push(['is_suspended = 1']);
  else if (status !== 'all') conditions.push(['state = ?', status]);
  if (searchText.trim() !== '') {
    conditions.push([
      `EXISTS (SELECT 1 FROM cards WHERE id = card_id
        AND prompt || char(10) || answer || char(10) || cards.concept GLOB ?)`,
      buildContainsPattern(searchText.trim()),
    ]);
  }
  return conditions;
}

/** Returns the first `limit` matching cards in deck order. Only their text is read. */
export async function readCardList(
  connection: SqliteConnection,
  filter: CardListFilter,
  limit: number,
): Promise<CardListEntry[]> {
  const conditions = buildConditions(filter);
  const rows = await connection.getAllAsync<
    Omit<CardListEntry, 'isSuspended'> & { isSuspended: number }
  >(
    `SELECT id, page.deck_id AS deckId, substr(prompt, 1, ${PREVIEW_LENGTH}) AS prompt,
       substr(answer, 1, ${PREVIEW_LENGTH}) AS answer, state, is_suspended AS isSuspended
     FROM (
       SELECT card_id, deck_id, position, state, is_suspended FROM review_states
       WHERE ${conditions.map(([condition]) => condition).join(' AND ')}
       ORDER BY deck_id, position LIMIT ?
     ) AS page JOIN cards ON id = card_id
     ORDER BY page.deck_id, position`,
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
