import type { ReviewResult } from '../enums';
import { DAILY_NEW_CARD_LIMIT, type FeedCard, type PendingRetry } from './feed-queue';

export interface DueCard extends FeedCard {
  dueAt: number;
  lapses: number;
}

export interface ReviewedCard extends FeedCard {
  lastResult: ReviewResult;
}

function calculatePriority(card: DueCard, now: number): number {
  return (now - card.dueAt) * (1 + card.lapses);
}

/** Sorts by overdueness × (1 + lapses), highest first; ties by id. */
export function sortDueCards(cards: readonly DueCard[], now: number): DueCard[] {
  return cards
    .map((card) => ({ card, priority: calculatePriority(card, now) }))
    .sort((a, b) => b.priority - a.priority || (a.card.id < b.card.id ? -1 : 1))
    .map(({ card }) => card);
}

function calculateNewCardAllowance(introducedCount: number): number {
  return Math.max(0, DAILY_NEW_CARD_LIMIT - introducedCount);
}

/**
 * Takes what remains of the daily limit, alternating between decks and keeping the order of `cards`
 * within a deck. The rotation starts at deck `introducedCount`, so that one-card visits do not
 * always draw from the first deck.
 */
export function selectNewCards(cards: readonly FeedCard[], introducedCount: number): FeedCard[] {
  const deckIds = [...new Set(cards.map((card) => card.deckId))];
  const firstDeckIndex = introducedCount % deckIds.length;
  const rotation = [...deckIds.slice(firstDeckIndex), ...deckIds.slice(0, firstDeckIndex)];
  const deckRanks = new Map(rotation.map((deckId, index) => [deckId, index]));
  const nextRounds = new Map<string, number>();

  return cards
    .map((card) => {
      const round = nextRounds.get(card.deckId) ?? 0;
      nextRounds.set(card.deckId, round + 1);
      return { card, rank: round * rotation.length + (deckRanks.get(card.deckId) ?? 0) };
    })
    .sort((a, b) => a.rank - b.rank)
    .slice(0, calculateNewCardAllowance(introducedCount))
    .map(({ card }) => card);
}

/** Derives pending retries from `recentCards` (newest first), so that they survive a restart. */
export function restoreRetries(recentCards: readonly ReviewedCard[]): PendingRetry[] {
  return recentCards
    .map((card, gap) => ({ card, gap }))
    .filter(({ card }) => card.lastResult === 'again')
    .reverse();
}

/**
 * Moves `siblings` to the front. A new sibling that was not queued displaces the last new card, so
 * the number of new cards never grows.
 */
export function promoteSiblings(
  cards: readonly FeedCard[],
  siblings: readonly FeedCard[],
): readonly FeedCard[] {
  if (siblings.length === 0) return cards;
  const promotedCards = removeDuplicateCards([...siblings, ...cards]);
  const newCardCount = cards.filter(isNewCard).length;
  const surplusCards = new Set(promotedCards.filter(isNewCard).slice(newCardCount));
  return promotedCards.filter((card) => !surplusCards.has(card));
}

/** Moves the cards in `deferredIds` to the end, in the order of `deferredIds`. */
export function moveDeferredCardsLast(
  cards: readonly FeedCard[],
  deferredIds: ReadonlySet<string>,
): readonly FeedCard[] {
  if (deferredIds.size === 0) return cards;
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  return [
    ...cards.filter((card) => !deferredIds.has(card.id)),
    ...[...deferredIds].flatMap((id) => cardsById.get(id) ?? []),
  ];
}

/** Keeps the first occurrence of each id. */
export function removeDuplicateCards(cards: readonly FeedCard[]): FeedCard[] {
  const seenIds = new Set<string>();
  return cards.filter((card) => {
    const isFirstOccurrence = !seenIds.has(card.id);
    seenIds.add(card.id);
    return isFirstOccurrence;
  });
}

function isNewCard(card: FeedCard): boolean {
  return card.reason === 'new';
}
