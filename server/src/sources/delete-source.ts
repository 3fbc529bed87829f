import { and, eq } from 'drizzle-orm';

import { cards } from '../cards/tables';
import { deleteCards, updateCard } from '../cards/writes';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/client';
import { deleteDeck } from '../decks/queries';
import { decks } from '../decks/tables';
import { scheduleMediaCleanup } from '../media/cleanup';
import { lockSource, type SourceReference } from './queries';
import { sources } from './tables';

const NO_ORIGIN = { sourceId: null, excerpt: null, pageNumber: null, seconds: null };

async function isDeckEmpty(transaction: Transaction, deckId: string): Promise<boolean> {
  const sourceCount = await transaction.$count(sources, eq(sources.deckId, deckId));
  const hasNoCards = and(eq(decks.id, deckId), eq(decks.cardCount, 0));
  return sourceCount === 0 && (await transaction.$count(decks, hasNoCards)) === 1;
}

/** Deletes a source with its text and media. Its cards stay unless `shouldDeleteCards` is set. */
export function deleteSource(
  context: ServerContext,
  reference: SourceReference,
  shouldDeleteCards: boolean,
): Promise<{ isDeckDeleted: boolean }> {
  return context.database.transaction(async (transaction) => {
    const source = await lockSource(transaction, reference);
    if (!source) return { isDeckDeleted: false };
    const { deckId } = source;
    const now = context.getNow();

    const sourceCards = await transaction
      .select({ id: cards.id, deckId: cards.deckId })
      .from(cards)
      .where(eq(cards.sourceId, source.id));
    if (shouldDeleteCards) {
      await deleteCards(
        transaction,
        deckId,
        sourceCards.map((card) => card.id),
        now,
      );
    } else {
      for (const card of sourceCards) await updateCard(transaction, card, NO_ORIGIN, now);
    }
    await transaction.delete(sources).where(eq(sources.id, source.id));
    await scheduleMediaCleanup(context, transaction, source.ownerId);

    const isDeckDeleted =
      source.hasOwnDeck && source.awardedXp === 0 && (await isDeckEmpty(transaction, deckId));
    if (isDeckDeleted) await deleteDeck(transaction, deckId);
    return { isDeckDeleted };
  });
}
