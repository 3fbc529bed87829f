import { DECK_COLORS } from '@riffle/domain';
import { eq } from 'drizzle-orm';

import { requireOwnedDeck } from '../access/decks';
import type { Transaction } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { detachDeckFromAllGroups } from '../groups/shared-decks';
import { recordDeckCreated } from '../reviews/rewards';
import { decks, type DeckRow } from './tables';

type DeckSettings = Partial<Pick<DeckRow, 'title' | 'visibility' | 'color' | 'icon' | 'isPaused'>>;
type NewDeck = DeckSettings &
  Pick<DeckRow, 'ownerId' | 'title'> &
  Partial<Pick<DeckRow, 'id' | 'copiedFromDeckId'>>;

/** Creates a deck, or returns the owner's existing deck when `deck.id` is a retry. */
export async function createDeck(
  transaction: Transaction,
  deck: NewDeck,
  now: Date,
): Promise<DeckRow> {
  const deckCount = await transaction.$count(decks, eq(decks.ownerId, deck.ownerId));
  const color = deck.color ?? DECK_COLORS[deckCount % DECK_COLORS.length] ?? DECK_COLORS[0];
  const createdDecks = await transaction
    .insert(decks)
    .values({ ...deck, color, createdAt: now, updatedAt: now })
    .onConflictDoNothing()
    .returning();
  if (deck.id && createdDecks.length === 0) {
    return requireOwnedDeck(transaction, deck.ownerId, deck.id);
  }
  const createdDeck = getOnlyRow(createdDecks);
  await recordDeckCreated(transaction, createdDeck, now);
  return createdDeck;
}

export async function updateDeck(
  transaction: Transaction,
  deckId: string,
  changes: DeckSettings,
  now: Date,
): Promise<DeckRow> {
  const updatedDecks = await transaction
    .update(decks)
    .set({ ...changes, updatedAt: now })
    .where(eq(decks.id, deckId))
    .returning();
  if (changes.visibility === 'private') await detachDeckFromAllGroups(transaction, deckId);
  return getOnlyRow(updatedDecks);
}

/** Foreign keys cascade to the deck's cards, sources and review states. */
export async function deleteDeck(transaction: Transaction, deckId: string): Promise<void> {
  await detachDeckFromAllGroups(transaction, deckId);
  await transaction.delete(decks).where(eq(decks.id, deckId));
}
