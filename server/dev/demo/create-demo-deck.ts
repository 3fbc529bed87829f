import type { RandomSource } from '@riffle/domain';

import { insertCards } from '../../src/cards/writes';
import type { Transaction } from '../../src/database/client';
import { getOnlyRow } from '../../src/database/rows';
import { createDeck } from '../../src/decks/queries';
import type { DeckRow } from '../../src/decks/tables';
import { recordSourceReady } from '../../src/reviews/rewards';
import { sources } from '../../src/sources/tables';
import { buildDemoCardContent, type DemoDeck } from './demo-deck';

/** Creates a private deck as if its cards had been generated from a note. */
export async function createDemoDeck(
  transaction: Transaction,
  ownerId: string,
  { title, color, icon, sourceName, cards }: DemoDeck,
  { at, random }: { at: Date; random: RandomSource },
): Promise<DeckRow> {
  const deck = await createDeck(transaction, { ownerId, title, color, icon }, at);
  const source = getOnlyRow(
    await transaction
      .insert(sources)
      .values({
        deckId: deck.id,
        ownerId,
        kind: 'note',
        extractedText: cards.map((card) => card.excerpt).join('\n\n'),
        name: sourceName,
        status: 'ready',
        createdAt: at,
      })
      .returning(),
  );
  const newCards = cards.map((card) => ({
    ...buildDemoCardContent(card, random),
    sourceId: source.id,
    excerpt: card.excerpt,
  }));
  await insertCards(transaction, deck.id, newCards, at);
  await recordSourceReady(transaction, deck, at);
  return deck;
}
