import type { CardContent } from '@riffle/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Transaction } from '../database/client';
import { decks } from '../decks/tables';
import { ApiError } from '../http/api-error';
import { cards, cardTombstones, type CardRow } from './tables';

/** Keeps one INSERT below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 500;

export type NewCard = CardContent &
  Partial<Pick<CardRow, 'id' | 'sourceId' | 'excerpt' | 'pageNumber' | 'seconds'>>;
type CardChanges = Partial<Omit<NewCard, 'id'> & Pick<CardRow, 'isEdited'>>;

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

/** Appends cards to a deck and returns their ids. A card whose `id` exists is skipped. */
export async function insertCards(
  transaction: Transaction,
  deckId: string,
  newCards: NewCard[],
  now: Date,
): Promise<string[]> {
  const firstVersion = await reserveVersions(transaction, deckId, newCards.length, now);
  const rows = newCards.map((card, index) => {
    const version = firstVersion + index;
    return { ...card, deckId, version, position: version, createdAt: now };
  });

  const cardIds: string[] = [];
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    const insertedCards = await transaction
      .insert(cards)
      .values(rows.slice(start, start + INSERT_BATCH_SIZE))
      .onConflictDoNothing()
      .returning({ id: cards.id });
    cardIds.push(...insertedCards.map((card) => card.id));
  }
  await addToCardCount(transaction, deckId, cardIds.length);
  return cardIds;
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
      target: cardTombstones.cardId,
      set: { deckId, version: sql`excluded.version` },
    });
  await addToCardCount(transaction, deckId, -deletedCards.length);
}
