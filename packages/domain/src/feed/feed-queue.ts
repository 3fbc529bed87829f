/** Why a card is in the queue. `ahead` and `weak` cards are not necessarily due. */
export type QueueReason = 'due' | 'new' | 'retry' | 'ahead' | 'weak';

/** The fields that ordering needs. Card text is loaded only for pages near the screen. */
export interface FeedCard {
  id: string;
  deckId: string;
  concept: string;
  reason: QueueReason;
}

/** A card graded Again that waits for its next presentation. */
export interface PendingRetry {
  card: FeedCard;
  /** The number of other cards presented since the Again. */
  gap: number;
}

export interface FeedQueue {
  cards: readonly FeedCard[];
  /** Ordered by descending `gap`. */
  retries: readonly PendingRetry[];
  /** The concept of the latest presented card; null at the start and after a separator. */
  previousConcept: string | null;
}

export const EMPTY_FEED_QUEUE: FeedQueue = { cards: [], retries: [], previousConcept: null };

export const RETRY_GAP = 5;
export const DAILY_NEW_CARD_LIMIT = 20;
/** The caught-up page and reminders count this many due cards, and word more as "100+". */
export const MAX_COUNTED_DUE_CARDS = 100;

export function countQueuedCards(queue: FeedQueue): number {
  return queue.cards.length + queue.retries.length;
}

/** The form in which concepts are compared. Phones store it, so a change needs a migration. */
export function normalizeConcept(concept: string): string {
  return concept.toLowerCase();
}

export function isSameConcept(concept: string, otherConcept: string | null): boolean {
  return otherConcept !== null && normalizeConcept(concept) === normalizeConcept(otherConcept);
}
