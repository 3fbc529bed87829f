import { and, eq } from 'drizzle-orm';
import { version as getUuidVersion } from 'uuid';

import { cards, type CardRow } from '../cards/tables';
import type { Queryable } from '../database/client';
import { decks } from '../decks/tables';
import { ApiError } from '../http/api-error';
import { buildDeckVisibleCondition, requireOwnedDeck, requireVisibleDeck } from './decks';

const NAME_BASED_UUID_VERSION = 5;

/**
 * Some stored cards have a name-based id, which follows from their deck's id and their index. No
 * response may tell whether such an id is in use, or anyone could count a hidden deck's cards.
 */
export function isGuessableCardId(cardId: string): boolean {
  return getUuidVersion(cardId) === NAME_BASED_UUID_VERSION;
}

async function getCard(database: Queryable, userId: string, cardId: string): Promise<CardRow> {
  const isRevealed = isGuessableCardId(cardId) ? buildDeckVisibleCondition(userId) : undefined;
  const [row] = await database
    .select({ card: cards })
    .from(cards)
    .innerJoin(decks, eq(decks.id, cards.deckId))
    .where(and(eq(cards.id, cardId), isRevealed));
  if (!row) throw new ApiError('not_found', `Card ${cardId} does not exist`);
  return row.card;
}

export async function requireVisibleCard(
  database: Queryable,
  viewerId: string,
  cardId: string,
): Promise<void> {
  const card = await getCard(database, viewerId, cardId);
  await requireVisibleDeck(database, viewerId, card.deckId);
}

export async function requireOwnedCard(
  database: Queryable,
  userId: string,
  cardId: string,
): Promise<CardRow> {
  const card = await getCard(database, userId, cardId);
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
