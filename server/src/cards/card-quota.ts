import { eq, sum } from 'drizzle-orm';

import type { Transaction } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { decks } from '../decks/tables';
import { ApiError } from '../http/api-error';

const MAX_OWNED_CARD_COUNT = 500_000;

/** Call after the insert: a refusal rolls it back, and a retry that adds nothing passes. */
export async function enforceCardQuota(transaction: Transaction, ownerId: string): Promise<void> {
  const { cardCount } = getOnlyRow(
    await transaction
      .select({ cardCount: sum(decks.cardCount) })
      .from(decks)
      .where(eq(decks.ownerId, ownerId)),
  );
  if (Number(cardCount) > MAX_OWNED_CARD_COUNT) {
    throw new ApiError('library_full', `The account would exceed ${MAX_OWNED_CARD_COUNT} cards`);
  }
}
