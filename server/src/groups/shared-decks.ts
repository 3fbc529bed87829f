import { and, eq } from 'drizzle-orm';

import type { Queryable, Transaction } from '../database/client';
import { decks } from '../decks/tables';
import { redactEvents } from '../realtime/redact-events';
import { publishGroupChange } from './queries';
import { deckSubscriptions, groupDecks } from './tables';

export async function attachDeck(
  transaction: Transaction,
  groupId: string,
  deckId: string,
  now: Date,
): Promise<void> {
  await transaction
    .insert(groupDecks)
    .values({ groupId, deckId, attachedAt: now })
    .onConflictDoNothing();
  await publishGroupChange(transaction, groupId);
}

/** Returns the id of the deck's owner, or `undefined` if the deck is not attached to the group. */
export async function findAttachedDeckOwnerId(
  database: Queryable,
  groupId: string,
  deckId: string,
): Promise<string | undefined> {
  const [deck] = await database
    .select({ ownerId: decks.ownerId })
    .from(groupDecks)
    .innerJoin(decks, eq(decks.id, groupDecks.deckId))
    .where(and(eq(groupDecks.groupId, groupId), eq(groupDecks.deckId, deckId)));
  return deck?.ownerId;
}

export async function detachDeck(
  transaction: Transaction,
  groupId: string,
  deckId: string,
): Promise<void> {
  await transaction
    .delete(groupDecks)
    .where(and(eq(groupDecks.groupId, groupId), eq(groupDecks.deckId, deckId)));
  await publishGroupChange(transaction, groupId);
}

/** Also redacts the logged events about the deck, from which a resuming socket would get its title. */
export async function detachDeckFromAllGroups(
  transaction: Transaction,
  deckId: string,
): Promise<void> {
  const shares = await transaction
    .delete(groupDecks)
    .where(eq(groupDecks.deckId, deckId))
    .returning();
  if (shares.length > 0) await redactEvents(transaction, deckId);
  for (const { groupId } of shares) await publishGroupChange(transaction, groupId);
}

export async function subscribeToDeck(
  database: Queryable,
  userId: string,
  deckId: string,
): Promise<void> {
  await database.insert(deckSubscriptions).values({ userId, deckId }).onConflictDoNothing();
}

/** The user's review states stay, so subscribing again resumes the schedule. */
export async function unsubscribeFromDeck(
  database: Queryable,
  userId: string,
  deckId: string,
): Promise<void> {
  await database
    .delete(deckSubscriptions)
    .where(and(eq(deckSubscriptions.userId, userId), eq(deckSubscriptions.deckId, deckId)));
}
