import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { MAX_GENERATED_CARD_COUNT } from '@riffle/domain';
import { and, eq, inArray } from 'drizzle-orm';

import { type CardRow, cards } from '../cards/tables';
import { deleteCards, insertCards, type NewCard, updateCard } from '../cards/writes';
import type { Transaction } from '../database/client';
import { getConceptKey } from '../generation/concept-key';
import type { GeneratedCard, Locator } from '../generation/types';
import { generatedConcepts, type SourceRow } from './tables';

export type LocatedCard = GeneratedCard & Locator;
type Source = Pick<SourceRow, 'id' | 'deckId' | 'firstCardPosition'>;

/** Maps each concept that the source has produced to its card, or to null if the user deleted it. */
async function findEarlierCards(
  transaction: Transaction,
  source: Source,
): Promise<Map<string, CardRow | null>> {
  const rows = await transaction
    .select({ conceptKey: generatedConcepts.conceptKey, card: cards })
    .from(generatedConcepts)
    .leftJoin(cards, eq(cards.id, generatedConcepts.cardId))
    .where(eq(generatedConcepts.sourceId, source.id));
  return new Map(rows.map(({ conceptKey, card }) => [conceptKey, card]));
}

async function removeCards(
  transaction: Transaction,
  source: Source,
  cardIds: string[],
  now: Date,
): Promise<void> {
  if (cardIds.length === 0) return;
  // Forgetting the concepts first keeps these from counting as cards that the user deleted.
  await transaction
    .delete(generatedConcepts)
    .where(
      and(eq(generatedConcepts.sourceId, source.id), inArray(generatedConcepts.cardId, cardIds)),
    );
  await deleteCards(transaction, source.deckId, cardIds, now);
}

async function addCards(
  transaction: Transaction,
  source: Source,
  additions: NewCard[],
  now: Date,
): Promise<void> {
  if (additions.length === 0) return;
  const newCards = additions.map((card) => ({ ...card, id: randomUUID(), sourceId: source.id }));
  await insertCards(transaction, source.deckId, newCards, now);
  await transaction.insert(generatedConcepts).values(
    newCards.map(({ id, sourceId, concept }) => {
      return { cardId: id, sourceId, conceptKey: getConceptKey(concept) };
    }),
  );
}

/**
 * Makes `locatedCards` the source's cards. A concept that remains keeps its card's id and so its
 * review state; an edited card stays as it is; a concept whose card was deleted stays out.
 */
export async function saveGeneratedCards(
  transaction: Transaction,
  source: Source,
  locatedCards: LocatedCard[],
  now: Date,
): Promise<void> {
  const earlierCards = await findEarlierCards(transaction, source);
  const cardByConcept = new Map(locatedCards.map((card) => [getConceptKey(card.concept), card]));

  const obsoleteCardIds: string[] = [];
  for (const [conceptKey, card] of earlierCards) {
    if (!card || card.isEdited) continue;
    const replacement = cardByConcept.get(conceptKey);
    if (!replacement) obsoleteCardIds.push(card.id);
    else if (!isDeepStrictEqual(card, { ...card, ...replacement })) {
      await updateCard(transaction, card, replacement, now);
    }
  }
  await removeCards(transaction, source, obsoleteCardIds, now);

  const keptCount = [...earlierCards.values()].filter(Boolean).length - obsoleteCardIds.length;
  const additions = [...cardByConcept]
    .filter(([conceptKey]) => !earlierCards.has(conceptKey))
    .map(([, card]) => card)
    .slice(0, Math.max(0, MAX_GENERATED_CARD_COUNT - keptCount));
  const isFirstGeneration = earlierCards.size === 0;
  const newCards = isFirstGeneration
    ? additions.map((card, index) => ({ ...card, position: source.firstCardPosition + index }))
    : additions;
  await addCards(transaction, source, newCards, now);
}
