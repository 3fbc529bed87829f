import type { CardContent } from '@riffle/domain';

import { requireOwnedDeck } from '../access/decks';
import { enforceCardQuota } from '../cards/card-quota';
import { insertCards } from '../cards/writes';
import type { Transaction } from '../database/client';
import { createDeck } from '../decks/queries';
import { cardFileImports } from './tables';

interface CardImport {
  /** Also the id of the deck that `deckTitle` creates. */
  id: string;
  ownerId: string;
  deck: { deckId: string } | { deckTitle: string };
  cards: CardContent[];
}

/** Adds the cards to the deck and returns the deck's id. A repeated `id` adds nothing. */
export async function importCards(
  transaction: Transaction,
  { id, ownerId, deck, cards }: CardImport,
  now: Date,
): Promise<string> {
  const { id: deckId } =
    'deckId' in deck
      ? await requireOwnedDeck(transaction, ownerId, deck.deckId)
      : await createDeck(transaction, { id, ownerId, title: deck.deckTitle }, now);

  const newImports = await transaction
    .insert(cardFileImports)
    .values({ deckId, id })
    .onConflictDoNothing()
    .returning();
  if (newImports.length === 0) return deckId;

  await insertCards(transaction, deckId, cards, now);
  await enforceCardQuota(transaction, ownerId);
  return deckId;
}
