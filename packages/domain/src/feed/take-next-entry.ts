import {
  countQueuedCards,
  isSameConcept,
  RETRY_GAP,
  type FeedCard,
  type FeedQueue,
} from './feed-queue';
import { markCardPresented } from './queue-updates';

/** A `summary` separates two cards of one concept, or ends the feed when the queue is empty. */
export type FeedEntry = { kind: 'card'; card: FeedCard } | { kind: 'summary' };

function selectNextCard({ cards, retries, previousConcept }: FeedQueue): FeedCard | undefined {
  const canFollowPrevious = (card: FeedCard): boolean =>
    !isSameConcept(card.concept, previousConcept);
  const retry = retries.find(({ card }) => canFollowPrevious(card));
  if (retry && retry.gap >= RETRY_GAP) return retry.card;

  // The card directly before a retry must have another concept, or it would delay that retry.
  const imminentRetry = retries.find(({ gap }) => gap >= RETRY_GAP - 1);
  const imminentConcept = imminentRetry?.card.concept ?? null;
  const card = cards.find(
    (candidate) =>
      canFollowPrevious(candidate) && !isSameConcept(candidate.concept, imminentConcept),
  );
  return card ?? retry?.card;
}

export function takeNextEntry(queue: FeedQueue): { entry: FeedEntry; queue: FeedQueue } {
  const card = selectNextCard(queue);
  if (!card) return { entry: { kind: 'summary' }, queue: { ...queue, previousConcept: null } };
  return { entry: { kind: 'card', card }, queue: markCardPresented(queue, card) };
}

/** Returns up to `count` next entries, stopping after the summary that ends the feed. */
export function previewEntries(queue: FeedQueue, count: number): FeedEntry[] {
  if (count <= 0) return [];
  const next = takeNextEntry(queue);
  if (countQueuedCards(queue) === 0) return [next.entry];
  return [next.entry, ...previewEntries(next.queue, count - 1)];
}
