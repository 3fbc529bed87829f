import type { FeedCard, FeedQueue } from './feed-queue';
import { promoteSiblings } from './queue-stages';

export function removeQueuedCard(queue: FeedQueue, cardId: string): FeedQueue {
  return {
    ...queue,
    cards: queue.cards.filter((card) => card.id !== cardId),
    retries: queue.retries.filter(({ card }) => card.id !== cardId),
  };
}

/** Removes `card` from the queue and counts it towards the gap of every pending retry. */
export function markCardPresented(queue: FeedQueue, card: FeedCard): FeedQueue {
  const { cards, retries } = removeQueuedCard(queue, card.id);
  return {
    cards,
    retries: retries.map((retry) => ({ ...retry, gap: retry.gap + 1 })),
    previousConcept: card.concept,
  };
}

/** Moves a skipped or undone card to the end of the queue. */
export function deferCard(queue: FeedQueue, card: FeedCard): FeedQueue {
  const remainingQueue = removeQueuedCard(queue, card.id);
  return { ...remainingQueue, cards: [...remainingQueue.cards, card] };
}

/** Applies an Again: `card` returns after `RETRY_GAP` other cards and `siblings` move forward. */
export function scheduleRetry(
  queue: FeedQueue,
  card: FeedCard,
  siblings: readonly FeedCard[],
): FeedQueue {
  const { cards, retries, previousConcept } = removeQueuedCard(queue, card.id);
  const retryIds = new Set([card.id, ...retries.map((retry) => retry.card.id)]);
  const waitingSiblings = siblings.filter((sibling) => !retryIds.has(sibling.id));
  return {
    cards: promoteSiblings(cards, waitingSiblings),
    retries: [...retries, { card: { ...card, reason: 'retry' }, gap: 0 }],
    previousConcept,
  };
}
