import { buildDeckStudiedCondition } from '../access/decks';
import type { Transaction } from '../database/client';
import { enforceQuota } from '../quotas/quotas';
import { decks } from './tables';

/** Counts the decks that a sync returns: the user's own, and those they subscribe to. */
export async function enforceDeckQuota(transaction: Transaction, userId: string): Promise<void> {
  enforceQuota('studiedDecks', await transaction.$count(decks, buildDeckStudiedCondition(userId)));
}
