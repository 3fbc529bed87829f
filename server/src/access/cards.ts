import { eq } from 'drizzle-orm';

import { cards, type CardRow } from '../cards/tables';
import type { Queryable } from '../database/client';
import { ApiError } from '../http/api-error';
import { requireOwnedDeck } from './decks';

export async function requireOwnedCard(
  database: Queryable,
  userId: string,
  cardId: string,
): Promise<CardRow> {
  const [card] = await database.select().from(cards).where(eq(cards.id, cardId));
  if (!card) throw new ApiError('not_found', `Card ${cardId} does not exist`);
  await requireOwnedDeck(database, userId, card.deckId);
  return card;
}

/** Removes the source, excerpt and locator unless the viewer owns the card's deck. */
export function redactCard<Card extends CardRow>(
  card: Card,
  ownerId: string,
  viewerId: string,
): Card {
  if (ownerId === viewerId) return card;
  return { ...card, sourceId: null, excerpt: null, pageNumber: null, seconds: null };
}
