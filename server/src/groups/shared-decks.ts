import { and, eq, type SQL } from 'drizzle-orm';

import type { Queryable, Transaction } from '../database/client';
import { enforceDeckQuota } from '../decks/deck-quota';
import { decks } from '../decks/tables';
import { enforceQuota } from '../quotas/quotas';
import { redactResourceEvents } from '../realtime/redact-events';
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
  const deckCount = await transaction.$count(groupDecks, eq(groupDecks.groupId, groupId));
  enforceQuota('decksPerGroup', deckCount);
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

/**
 * Deletes the `groupDecks` rows that match `condition` and returns their group ids. It also redacts
 * the groups' logged events about those decks, from which a resuming socket would get the titles.
 */
export async function deleteDeckShares(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<string[]> {
  const shares = await transaction.delete(groupDecks).where(condition).returning();
  for (const { groupId, deckId } of shares) {
    await redactResourceEvents(transaction, { audienceId: groupId, resourceId: deckId });
  }
  return shares.map(({ groupId }) => groupId);
}

export async function detachDeck(
  transaction: Transaction,
  groupId: string,
  deckId: string,
): Promise<void> {
  await deleteDeckShares(
    transaction,
    and(eq(groupDecks.groupId, groupId), eq(groupDecks.deckId, deckId)),
  );
  await publishGroupChange(transaction, groupId);
}

export async function detachDeckFromAllGroups(
  transaction: Transaction,
  deckId: string,
): Promise<void> {
  const groupIds = await deleteDeckShares(transaction, eq(groupDecks.deckId, deckId));
  for (const groupId of groupIds) await publishGroupChange(transaction, groupId);
}

export async function subscribeToDeck(
  transaction: Transaction,
  userId: string,
  deckId: string,
): Promise<void> {
  await transaction.insert(deckSubscriptions).values({ userId, deckId }).onConflictDoNothing();
  await enforceDeckQuota(transaction, userId);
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
