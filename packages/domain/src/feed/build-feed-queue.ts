import type { FeedCard, FeedQueue, PendingRetry } from './feed-queue';
import {
  moveDeferredCardsLast,
  promoteSiblings,
  removeDuplicateCards,
  selectNewCards,
  sortDueCards,
  type DueCard,
} from './queue-stages';

export interface FeedCandidates {
  dueCards: readonly DueCard[];
  /** In source order within each deck. */
  newCards: readonly FeedCard[];
  /** Study-ahead or weak-concept cards, already ordered. They follow the scheduled cards. */
  practiceCards: readonly FeedCard[];
  retries: readonly PendingRetry[];
  /** Due or new cards that share a concept with a card in `retries`. */
  siblings: readonly FeedCard[];
}

export interface FeedQueueContext {
  now: number;
  /** New cards already introduced on this local day, on any device. */
  introducedCount: number;
  /** Skipped and undone cards, oldest first. */
  deferredIds: ReadonlySet<string>;
  previousConcept: string | null;
}

/** Orders the candidates. `takeNextEntry` then interleaves the retries and separates concepts. */
export function buildFeedQueue(candidates: FeedCandidates, context: FeedQueueContext): FeedQueue {
  const { now, introducedCount, deferredIds, previousConcept } = context;
  const retries = candidates.retries.filter(({ card }) => !deferredIds.has(card.id));
  const retryIds = new Set(retries.map(({ card }) => card.id));

  const orderedCards = removeDuplicateCards([
    ...sortDueCards(candidates.dueCards, now),
    ...selectNewCards(candidates.newCards, introducedCount),
    ...candidates.practiceCards,
    ...candidates.retries.map(({ card }) => card),
  ]);
  const promotedCards = promoteSiblings(orderedCards, candidates.siblings);
  const cardsWithoutRetries = promotedCards.filter((card) => !retryIds.has(card.id));

  return {
    cards: moveDeferredCardsLast(cardsWithoutRetries, deferredIds),
    retries,
    previousConcept,
  };
}
