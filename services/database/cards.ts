import {
  normalizeConcept,
  type CardContent,
  type ReviewState,
  type SourceKind,
} from '@riffle/domain';

import { storeSearchTexts } from './card-search';
import { JSON_LIST } from './sql-fragments';
import type { SqliteConnection } from './sqlite-connection';

/** A card as the server sends it. The source fields are null unless the user owns the deck. */
export interface SyncedCard extends CardContent {
  id: string;
  deckId: string;
  /** The order of the card within its deck. */
  position: number;
  sourceId: string | null;
  sourceKind: SourceKind | null;
  sourceName: string | null;
  excerpt: string | null;
  pageNumber: number | null;
  seconds: number | null;
}

export interface LocalCard extends SyncedCard {
  isSuspended: boolean;
  /** Equal to `NEW_REVIEW_STATE` for a card that was never reviewed. */
  reviewState: ReviewState;
  lastReviewedAt: number | null;
}

type CardRow = Omit<LocalCard, 'options' | 'isSuspended' | 'reviewState'> &
  ReviewState & { options: string; isSuspended: number };

const SELECT_CARDS = `
  SELECT id, cards.deck_id AS deckId, position, source_id AS sourceId, source_kind AS sourceKind,
    source_name AS sourceName, type, prompt, options, correct_index AS correctIndex, answer,
    explanation, cards.concept, excerpt, page_number AS pageNumber, seconds,
    is_suspended AS isSuspended, state, ease, interval_days AS intervalDays, due_at AS dueAt, reps,
    lapses, last_result AS lastResult, last_reviewed_at AS lastReviewedAt
  FROM cards JOIN review_states ON card_id = id`;

function parseCardRow(row: CardRow): LocalCard {
  const { state, ease, intervalDays, dueAt, reps, lapses, lastResult, ...card } = row;
  return {
    ...card,
    options: JSON.parse(card.options) as string[],
    isSuspended: card.isSuspended === 1,
    reviewState: { state, ease, intervalDays, dueAt, reps, lapses, lastResult },
  };
}

/** Returns the cards in the order of `cardIds`, without those that no longer exist. */
export async function readCards(
  connection: SqliteConnection,
  cardIds: readonly string[],
): Promise<LocalCard[]> {
  const rows = await connection.getAllAsync<CardRow>(`${SELECT_CARDS} WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(cardIds),
  ]);
  const cardsById = new Map(rows.map((row) => [row.id, parseCardRow(row)]));
  return cardIds.flatMap((cardId) => cardsById.get(cardId) ?? []);
}

/** Inserts or updates content. The schedule of an existing card is left as it is. */
export async function upsertCards(
  connection: SqliteConnection,
  cards: readonly SyncedCard[],
): Promise<void> {
  // Without the WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  await connection.runAsync(
    `INSERT INTO cards (id, deck_id, source_id, source_kind, source_name, type, prompt, options,
       correct_index, answer, explanation, concept, excerpt, page_number, seconds)
     SELECT value ->> 'id', value ->> 'deckId', value ->> 'sourceId', value ->> 'sourceKind',
       value ->> 'sourceName', value ->> 'type', value ->> 'prompt', value ->> 'options',
       value ->> 'correctIndex', value ->> 'answer', value ->> 'explanation', value ->> 'concept',
       value ->> 'excerpt', value ->> 'pageNumber', value ->> 'seconds'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET source_id = excluded.source_id, source_kind = excluded.source_kind,
       source_name = excluded.source_name, type = excluded.type, prompt = excluded.prompt,
       options = excluded.options, correct_index = excluded.correct_index,
       answer = excluded.answer, explanation = excluded.explanation, concept = excluded.concept,
       excerpt = excluded.excerpt, page_number = excluded.page_number, seconds = excluded.seconds`,
    [JSON.stringify(cards)],
  );
  const stateRows = cards.map(({ id, deckId, concept, position }) => ({
    id,
    deckId,
    conceptKey: normalizeConcept(concept),
    position,
  }));
  await connection.runAsync(
    `INSERT INTO review_states (card_id, deck_id, concept_key, position)
     SELECT value ->> 'id', value ->> 'deckId', value ->> 'conceptKey', value ->> 'position'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET concept_key = excluded.concept_key, position = excluded.position`,
    [JSON.stringify(stateRows)],
  );
  await storeSearchTexts(connection, cards);
}
