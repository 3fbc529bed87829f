import { eq, sum } from 'drizzle-orm';

import type { Transaction } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { decks } from '../decks/tables';
import { enforceQuota } from '../quotas/quotas';

export async function enforceCardQuota(transaction: Transaction, ownerId: string): Promise<void> {
  const { cardCount } = getOnlyRow(
    await transaction
      .select({ cardCount: sum(decks.cardCount) })
      .from(decks)
      .where(eq(decks.ownerId, ownerId)),
  );
  enforceQuota('ownedCards', Number(cardCount));
}
