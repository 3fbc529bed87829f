import { truncateTitle } from '@riffle/domain';
import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../database/client';
import { decks } from '../decks/tables';
import type { SourceSummary } from './queries';

/** The title of a video's new deck until the video's own title is known. */
export function getProvisionalDeckTitle(videoUrl: string): string {
  return truncateTitle(new URL(videoUrl).hostname.replace(/^www\./, ''));
}

/** Leaves a title that the user has chosen, before or since the import started. */
export async function replaceProvisionalDeckTitle(
  transaction: Transaction,
  { deckId, url, hasOwnDeck }: SourceSummary,
  videoTitle: string,
  now: Date,
): Promise<void> {
  const title = truncateTitle(videoTitle);
  if (!url || !hasOwnDeck || title === '') return;
  await transaction
    .update(decks)
    .set({ title, updatedAt: now })
    .where(and(eq(decks.id, deckId), eq(decks.title, getProvisionalDeckTitle(url))));
}
