import {
  DAILY_NEW_CARD_LIMIT,
  type DueCard,
  type FeedCard,
  type ReviewedCard,
} from '@riffle/domain';

import { IS_NEW, IS_SCHEDULED, IS_WEAK, JSON_LIST } from '@/services/database/sql-fragments';
import { readNumber, type SqliteConnection } from '@/services/database/sqlite-connection';

/** More than the largest retry gap, so that every pending retry is among these cards. */
const RECENT_CARD_COUNT = 10;
/** Bounds how far one Again can push the other due cards back. */
const MAX_SIBLING_COUNT = 3;

const CARD_COLUMNS = 'card_id AS id, deck_id AS deckId, concept_key AS concept';
/** The unary plus keeps SQLite from choosing a deck index over the due-time index. */
const IS_IN_DECKS = `+deck_id IN ${JSON_LIST}`;

export interface CandidateFilter {
  /** A JSON array. */
  deckIds: string;
  now: number;
  limit: number;
}

/** The first `limit` cards of a longer list. */
export interface CardBatch<Card> {
  cards: Card[];
  totalCount: number;
}

/** Ranks on the covering index alone and reads table rows only for the selected cards. */
export async function readDueCards(
  connection: SqliteConnection,
  { deckIds, now, limit }: CandidateFilter,
): Promise<CardBatch<DueCard>> {
  const dueRows = `review_states WHERE ${IS_SCHEDULED} AND due_at <= ? AND ${IS_IN_DECKS}`;
  const cards = await connection.getAllAsync<DueCard>(
    `SELECT ${CARD_COLUMNS}, 'due' AS reason, due_at AS dueAt, lapses FROM review_states
     WHERE card_id IN (
       SELECT card_id FROM ${dueRows} ORDER BY (? - due_at) * (1 + lapses) DESC, card_id LIMIT ?
     )`,
    [now, deckIds, now, limit],
  );
  if (cards.length < limit) return { cards, totalCount: cards.length };
  const countSql = `SELECT COUNT(*) AS value FROM ${dueRows}`;
  return { cards, totalCount: await readNumber(connection, countSql, [now, deckIds]) };
}

/** Returns as many of each deck's first new cards as the rotation can take in one day. */
export async function readNewCards(
  connection: SqliteConnection,
  { deckIds }: CandidateFilter,
): Promise<FeedCard[]> {
  const newRowsOfDeck = `review_states WHERE ${IS_NEW} AND deck_id = deck.value`;
  const deckCount = await readNumber(
    connection,
    `SELECT COUNT(*) AS value FROM json_each(?) AS deck WHERE EXISTS (SELECT 1 FROM ${newRowsOfDeck})`,
    [deckIds],
  );
  // Every other deck gives at least one card, and one of this deck may be on screen already.
  const limitPerDeck = Math.max(1, DAILY_NEW_CARD_LIMIT - (deckCount - 1)) + 1;
  return connection.getAllAsync<FeedCard>(
    `SELECT ${CARD_COLUMNS}, 'new' AS reason FROM json_each(?) AS deck
     JOIN review_states ON card_id IN (SELECT card_id FROM ${newRowsOfDeck} ORDER BY position LIMIT ?)
     ORDER BY deck.key, position`,
    [deckIds, limitPerDeck],
  );
}

/**
 * Returns the latest reviewed cards, newest first. Unsent reviews come first, in outbox order,
 * because their times are out of order after the clock has moved back.
 */
export async function readRecentCards(
  connection: SqliteConnection,
  { deckIds }: CandidateFilter,
): Promise<ReviewedCard[]> {
  const rows = await connection.getAllAsync<ReviewedCard & { isInFeed: number }>(
    `SELECT ${CARD_COLUMNS}, 'retry' AS reason, last_result AS lastResult,
       is_suspended = 0 AND ${IS_IN_DECKS} AS isInFeed
     FROM (
       SELECT * FROM (
         SELECT card_id, sequence FROM outbox WHERE status <> 'rejected'
         ORDER BY sequence DESC LIMIT ?
       )
       UNION ALL
       SELECT * FROM (
         SELECT card_id, NULL FROM review_states WHERE last_reviewed_at IS NOT NULL
         ORDER BY last_reviewed_at DESC LIMIT ?
       )
     ) CROSS JOIN review_states USING (card_id)
     ORDER BY sequence DESC NULLS LAST, last_reviewed_at DESC`,
    [deckIds, RECENT_CARD_COUNT, RECENT_CARD_COUNT],
  );
  const rowsByCard = new Map(rows.map((row) => [row.id, row]));
  return [...rowsByCard.values()].slice(0, RECENT_CARD_COUNT).filter(({ isInFeed }) => isInFeed);
}

/** Returns other cards of the concept of `card` that are due or new. */
export function readSiblings(
  connection: SqliteConnection,
  card: FeedCard,
  now: number,
): Promise<FeedCard[]> {
  return connection.getAllAsync<FeedCard>(
    `SELECT ${CARD_COLUMNS}, IIF(state = 'new', 'new', 'due') AS reason FROM review_states
     WHERE deck_id = ? AND concept_key = ? AND card_id <> ? AND is_suspended = 0
       AND (state = 'new' OR due_at <= ?)
     ORDER BY state = 'new', due_at, position LIMIT ?`,
    [card.deckId, card.concept, card.id, now, MAX_SIBLING_COUNT],
  );
}

/** Rows that are not yet due and not mastered. Parameters: now, deck ids. */
export const AHEAD_ROWS = `review_states
  WHERE ${IS_SCHEDULED} AND state <> 'mastered' AND due_at > ? AND ${IS_IN_DECKS}`;

/** Studied rows of weak concepts; mastered ones only when due. Parameters: now, deck ids. */
export const WEAK_ROWS = `review_states
  WHERE ${IS_SCHEDULED} AND (state <> 'mastered' OR due_at <= ?) AND (deck_id, concept_key) IN (
    SELECT deck_id, concept_key FROM review_states
    WHERE ${IS_WEAK} AND is_suspended = 0 AND deck_id IN ${JSON_LIST}
  )`;

const PRACTICE_QUERIES = {
  ahead: { rows: AHEAD_ROWS, order: 'due_at' },
  weak: { rows: WEAK_ROWS, order: 'lapses DESC, due_at' },
};

export type PracticeKind = keyof typeof PRACTICE_QUERIES;

export async function readPracticeCards(
  connection: SqliteConnection,
  { deckIds, now, limit }: CandidateFilter,
  kind: PracticeKind,
  excludedIds: readonly string[],
): Promise<CardBatch<FeedCard>> {
  const { rows, order } = PRACTICE_QUERIES[kind];
  const remainingRows = `${rows} AND card_id NOT IN ${JSON_LIST}`;
  const parameters = [now, deckIds, JSON.stringify(excludedIds)];
  const cards = await connection.getAllAsync<FeedCard>(
    `SELECT ${CARD_COLUMNS}, ? AS reason FROM ${remainingRows} ORDER BY ${order} LIMIT ?`,
    [kind, ...parameters, limit],
  );
  if (cards.length < limit) return { cards, totalCount: cards.length };
  const countSql = `SELECT COUNT(*) AS value FROM ${remainingRows}`;
  return { cards, totalCount: await readNumber(connection, countSql, parameters) };
}
