import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { decks, type DeckRow } from '../decks/tables';
import { deckSubscriptions, groupDecks, groupMembers } from '../groups/tables';
import { ApiError } from '../http/api-error';
import {
  buildBlockedCondition,
  buildFriendsCondition,
  type UserIdExpression,
} from './relationships';

/** Condition on `decks`: the deck is attached to one of the user's groups. */
export function buildSharedWithCondition(userId: UserIdExpression): SQL<boolean> {
  return sql`(${decks.visibility} <> 'private' AND EXISTS (
    SELECT FROM ${groupDecks} AS shared JOIN ${groupMembers} AS member USING (group_id)
    WHERE shared.deck_id = ${decks.id} AND member.user_id = ${userId}))`;
}

/** Condition on `decks`: the viewer may copy the deck. Group membership does not grant this. */
export function buildDeckCopyableCondition(viewerId: UserIdExpression): SQL<boolean> {
  return sql`(${decks.ownerId} = ${viewerId}
    OR (${decks.visibility} = 'public' AND NOT ${buildBlockedCondition(viewerId, decks.ownerId)})
    OR (${decks.visibility} = 'friends' AND ${buildFriendsCondition(viewerId, decks.ownerId)}))`;
}

/** Condition on `decks`: the viewer may read the deck and its cards. */
export function buildDeckVisibleCondition(viewerId: UserIdExpression): SQL<boolean> {
  return sql`(${buildDeckCopyableCondition(viewerId)} OR ${buildSharedWithCondition(viewerId)})`;
}

/** Condition on `decks`: the deck is the user's own, or a group's deck that they subscribed to. */
export function buildDeckStudiedCondition(userId: UserIdExpression): SQL<boolean> {
  return sql`(${decks.id} IN (
      SELECT own.id FROM ${decks} AS own WHERE own.owner_id = ${userId}
      UNION ALL
      SELECT subscription.deck_id FROM ${deckSubscriptions} AS subscription
      WHERE subscription.user_id = ${userId})
    AND (${decks.ownerId} = ${userId} OR ${buildSharedWithCondition(userId)}))`;
}

async function getDeck(database: Queryable, deckId: string): Promise<DeckRow> {
  const [deck] = await database.select().from(decks).where(eq(decks.id, deckId));
  if (!deck) throw new ApiError('not_found', `Deck ${deckId} does not exist`);
  return deck;
}

export async function requireOwnedDeck(
  database: Queryable,
  userId: string,
  deckId: string,
): Promise<DeckRow> {
  const deck = await getDeck(database, deckId);
  if (deck.ownerId !== userId) throw new ApiError('not_owner', `Deck ${deckId} has another owner`);
  return deck;
}

const REFUSAL_BY_VISIBILITY = {
  private: 'deck_private',
  friends: 'deck_friends_only',
  public: 'forbidden',
} as const;

export async function requireVisibleDeck(
  database: Queryable,
  viewerId: string,
  deckId: string,
): Promise<DeckRow> {
  const [visibleDeck] = await database
    .select()
    .from(decks)
    .where(sql`${decks.id} = ${deckId} AND ${buildDeckVisibleCondition(viewerId)}`);
  if (visibleDeck) return visibleDeck;

  const { visibility } = await getDeck(database, deckId);
  throw new ApiError(REFUSAL_BY_VISIBILITY[visibility], `Deck ${deckId} is hidden from the caller`);
}

export async function canCopyDeck(
  database: Queryable,
  viewerId: string,
  deckId: string,
): Promise<boolean> {
  const condition = and(eq(decks.id, deckId), buildDeckCopyableCondition(viewerId));
  return (await database.$count(decks, condition)) > 0;
}

export async function requireCopyableDeck(
  database: Queryable,
  viewerId: string,
  deckId: string,
): Promise<DeckRow> {
  const deck = await getDeck(database, deckId);
  if (await canCopyDeck(database, viewerId, deckId)) return deck;
  const code = REFUSAL_BY_VISIBILITY[deck.visibility];
  throw new ApiError(code, `Deck ${deckId} cannot be copied by the caller`);
}

export async function requireShareableDeck(
  database: Queryable,
  userId: string,
  deckId: string,
): Promise<void> {
  const deck = await requireVisibleDeck(database, userId, deckId);
  if (deck.visibility === 'private') {
    throw new ApiError('deck_private', `Deck ${deckId} is private and cannot be shared`);
  }
}
