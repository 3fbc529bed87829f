import { createHash, randomUUID } from 'node:crypto';

import { DECK_COLORS, type Visibility } from '@riffle/domain';
import { eq } from 'drizzle-orm';

import { requireOwnedDeck } from '../access/decks';
import type { Transaction } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { detachDeckFromAllGroups } from '../groups/shared-decks';
import { ApiError } from '../http/api-error';
import { recordDeckCreated } from '../reviews/rewards';
import { enforceDeckQuota } from './deck-quota';
import { decks, usedDeckIds, type DeckRow } from './tables';

type DeckSettings = Partial<Pick<DeckRow, 'title' | 'visibility' | 'color' | 'icon' | 'isPaused'>>;
type NewDeck = DeckSettings &
  Pick<DeckRow, 'ownerId' | 'title'> &
  Partial<Pick<DeckRow, 'id' | 'copiedFromDeckId'>>;

/** Returns false if a deck has or had `deckId`. Links to a deleted deck must open no other one. */
async function claimDeckId(transaction: Transaction, deckId: string): Promise<boolean> {
  const claims = await transaction
    .insert(usedDeckIds)
    .values({ idHash: createHash('sha256').update(deckId).digest('hex') })
    .onConflictDoNothing()
    .returning();
  return claims.length > 0;
}

/**
 * Creates a deck, or returns the owner's existing deck when `deck.id` is a retry. The id of a
 * deleted deck fails with `not_found`.
 */
export async function createDeck(
  transaction: Transaction,
  deck: NewDeck,
  now: Date,
): Promise<DeckRow> {
  const { id = randomUUID(), ownerId } = deck;
  if (!(await claimDeckId(transaction, id))) return requireOwnedDeck(transaction, ownerId, id);

  const deckCount = await transaction.$count(decks, eq(decks.ownerId, ownerId));
  const color = deck.color ?? DECK_COLORS[deckCount % DECK_COLORS.length] ?? DECK_COLORS[0];
  const values = { ...deck, id, color, createdAt: now, updatedAt: now };
  const createdDeck = getOnlyRow(await transaction.insert(decks).values(values).returning());
  await enforceDeckQuota(transaction, ownerId);
  await recordDeckCreated(transaction, createdDeck, now);
  return createdDeck;
}

/** The owner of a public deck never confirmed that members who are not friends may keep seeing it. */
function endsGroupShares(previousVisibility: Visibility, visibility: Visibility): boolean {
  return visibility === 'private' || (visibility === 'friends' && previousVisibility === 'public');
}

export async function updateDeck(
  transaction: Transaction,
  deckId: string,
  changes: DeckSettings,
  now: Date,
): Promise<DeckRow> {
  const hasId = eq(decks.id, deckId);
  const [previousDeck] = await transaction.select().from(decks).where(hasId).for('no key update');
  if (!previousDeck) throw new ApiError('not_found', `Deck ${deckId} does not exist`);

  const values = { ...changes, updatedAt: now };
  const deck = getOnlyRow(await transaction.update(decks).set(values).where(hasId).returning());
  if (endsGroupShares(previousDeck.visibility, deck.visibility)) {
    await detachDeckFromAllGroups(transaction, deckId);
  }
  return deck;
}

/** Foreign keys cascade to the deck's cards, sources and review states. */
export async function deleteDeck(transaction: Transaction, deckId: string): Promise<void> {
  await detachDeckFromAllGroups(transaction, deckId);
  await transaction.delete(decks).where(eq(decks.id, deckId));
}
