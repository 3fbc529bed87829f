import { enforceCardQuota } from '../cards/card-quota';
import { listCardContents } from '../cards/queries';
import { insertCards } from '../cards/writes';
import type { Transaction } from '../database/client';
import { createDeck } from './queries';
import type { DeckRow } from './tables';

/** Creates a private deck with new cards and no sources or excerpts. Idempotent by `copy.id`. */
export async function copyDeck(
  transaction: Transaction,
  original: DeckRow,
  copy: { id?: string; ownerId: string },
  now: Date,
): Promise<DeckRow> {
  const { title, color, icon } = original;
  const newDeck = { ...copy, title, color, icon, copiedFromDeckId: original.id };
  const deck = await createDeck(transaction, newDeck, now);
  if (deck.version > 0) return deck;

  const originalCards = await listCardContents(transaction, original.id);
  await insertCards(transaction, deck.id, originalCards, now);
  await enforceCardQuota(transaction, copy.ownerId);
  return { ...deck, cardCount: originalCards.length };
}
