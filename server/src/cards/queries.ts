import type { CardContent } from '@riffle/domain';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { cards } from './tables';

/** Lists a deck's cards in order, without their ids, sources or excerpts. */
export function listCardContents(database: Queryable, deckId: string): Promise<CardContent[]> {
  const { type, prompt, options, correctIndex, answer, explanation, concept } = cards;
  return database
    .select({ type, prompt, options, correctIndex, answer, explanation, concept })
    .from(cards)
    .where(eq(cards.deckId, deckId))
    .orderBy(cards.position);
}
