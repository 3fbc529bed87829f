import { randomUUID } from 'node:crypto';

import type { CardContent } from '@riffle/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Transaction } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { decks } from '../decks/tables';
import { ApiError } from '../http/api-error';
import { cards, cardTombstones, type CardRow } from './tables';

/** Bounds the time for which serialising one statement's rows blocks the event loop. */
const INSERT_BATCH_SIZE = 1_000;

export type NewCard = CardContent &
  Partial<Pick<CardRow, 'id' | 'sourceId' | 'excerpt' | 'pageNumber' | 'seconds' | 'position'>>;
type CardChanges = Partial<Omit<NewCard, 'id' | 'position'> & Pick<CardRow, 'isEdited'>>;

/**
 * Returns the first of `versionCount` new versions of a deck. The deck's row stays locked until
 * the transaction ends, so versions become visible in increasing order.
 */
async function reserveVersions(
  transaction: Transaction,
  deckId: string,
  versionCount: number,
  now: Date,
): Promise<number> {
  const [deck] = await transaction
    .update(decks)
    .set({ version: sql`${decks.version} + ${versionCount}`, updatedAt: now })
    .where(eq(decks.id, deckId))
    .returning({ version: decks.version });
  if (!deck) throw new ApiError('not_found', `Deck ${deckId} does not exist`);
  return deck.version - versionCount + 1;
}

/** Returns the first of `positionCount` positions at the end of a deck, for cards that come later. */
export function reservePositions(
  transaction: Transaction,
  deckId: string,
  positionCount: number,
  now: Date,
): Promise<number> {
  // An appended card takes its version as its position, so it cannot take one of these.
  return reserveVersions(transaction, deckId, positionCount, now);
}

async function addToCardCount(
  transaction: Transaction,
  deckId: string,
  difference: number,
): Promise<void> {
  await transaction
    .update(decks)
    .set({ cardCount: sql`${decks.cardCount} + ${difference}` })
    .where(eq(decks.id, deckId));
}

// Building a VALUES list of thousands of rows costs more than inserting them, so they travel as JSON.
const queryInsertCards = defineNamedQuery<
  { deckId: string; firstVersion: number; now: Date; cardsJson: string },
  { id: string }
>(
  'insert_cards',
  sql`INSERT INTO ${cards} (id, deck_id, source_id, type, prompt, options, correct_index, answer,
      explanation, concept, excerpt, page_number, seconds, position, version, created_at)
    SELECT id, ${sql.placeholder('deckId')}, "sourceId", type, prompt,
      options, "correctIndex", answer, explanation, concept, excerpt, "pageNumber", seconds,
      coalesce(position, version), version, ${sql.placeholder('now')}
    FROM ROWS FROM (json_to_recordset(${sql.placeholder('cardsJson')}) AS (
        id uuid, "sourceId" uuid, type text, prompt text, options text[], "correctIndex" integer,
        answer text, explanation text, concept text, excerpt text, "pageNumber" integer,
        seconds integer, position integer)) WITH ORDINALITY,
      LATERAL (SELECT ${sql.placeholder('firstVersion')}::integer + ordinality - 1 AS version) AS versions
    ON CONFLICT DO NOTHING
    RETURNING id`,
);

/** PostgreSQL rejects JSON with an unpaired surrogate, which truncating a text can leave. */
function serializeCards(newCards: NewCard[]): string {
  return JSON.stringify(newCards, (_key, value: unknown) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );
}

/**
 * Gives cards without an id ascending ones. A sync page then fills a narrow range of the phone's
 * indexes; with unordered ids, each page of a large deck rewrites most of their leaves.
 */
function assignIds(newCards: NewCard[]): NewCard[] {
  const ids = newCards.map(() => randomUUID()).sort();
  return newCards.map((card, index) => ({ ...card, id: card.id ?? ids[index] }));
}

/** Appends cards to a deck, unless they have a reserved `position`. An existing `id` is skipped. */
export async function insertCards(
  transaction: Transaction,
  deckId: string,
  newCards: NewCard[],
  now: Date,
): Promise<void> {
  const firstVersion = await reserveVersions(transaction, deckId, newCards.length, now);
  const rows = assignIds(newCards);
  let insertedCount = 0;
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    const cardsJson = serializeCards(rows.slice(start, start + INSERT_BATCH_SIZE));
    const values = { deckId, firstVersion: firstVersion + start, now, cardsJson };
    insertedCount += (await queryInsertCards(transaction, values)).length;
  }
  await addToCardCount(transaction, deckId, insertedCount);
}

export async function updateCard(
  transaction: Transaction,
  card: Pick<CardRow, 'id' | 'deckId'>,
  changes: CardChanges,
  now: Date,
): Promise<CardRow> {
  const version = await reserveVersions(transaction, card.deckId, 1, now);
  const [updatedCard] = await transaction
    .update(cards)
    .set({ ...changes, version })
    .where(eq(cards.id, card.id))
    .returning();
  if (!updatedCard) throw new ApiError('not_found', `Card ${card.id} does not exist`);
  return updatedCard;
}

export async function deleteCards(
  transaction: Transaction,
  deckId: string,
  cardIds: string[],
  now: Date,
): Promise<void> {
  const firstVersion = await reserveVersions(transaction, deckId, cardIds.length, now);
  const deletedCards = await transaction
    .delete(cards)
    .where(and(eq(cards.deckId, deckId), inArray(cards.id, cardIds)))
    .returning({ cardId: cards.id });
  if (deletedCards.length === 0) return;

  await transaction
    .insert(cardTombstones)
    .values(
      deletedCards.map(({ cardId }, index) => ({ cardId, deckId, version: firstVersion + index })),
    )
    .onConflictDoUpdate({
      target: [cardTombstones.deckId, cardTombstones.cardId],
      set: { version: sql`excluded.version` },
    });
  await addToCardCount(transaction, deckId, -deletedCards.length);
}
