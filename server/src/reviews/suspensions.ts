import { eq, sql } from 'drizzle-orm';

import { requireVisibleCard } from '../access/cards';
import { cards } from '../cards/tables';
import type { Transaction } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { users } from '../users/tables';
import { cardSuspensions } from './tables';

/** A suspension is the user's own: it also applies to a card of a group's deck. */
export async function setSuspension(
  transaction: Transaction,
  userId: string,
  { cardId, isSuspended }: { cardId: string; isSuspended: boolean },
): Promise<void> {
  // The card is locked before the user, as in a transaction that deletes it.
  await transaction
    .select({ id: cards.id })
    .from(cards)
    .where(eq(cards.id, cardId))
    .for('key share');
  await requireVisibleCard(transaction, userId, cardId);

  const { version } = getOnlyRow(
    await transaction
      .update(users)
      .set({ syncVersion: sql`${users.syncVersion} + 1` })
      .where(eq(users.id, userId))
      .returning({ version: users.syncVersion }),
  );
  await transaction
    .insert(cardSuspensions)
    .values({ userId, cardId, isSuspended, version })
    .onConflictDoUpdate({
      target: [cardSuspensions.cardId, cardSuspensions.userId],
      set: { isSuspended, version },
    });
}
