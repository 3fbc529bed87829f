import type { CardState } from '../enums';

export type CardStateCounts = Record<CardState, number>;

export function sumCardStateCounts(counts: readonly CardStateCounts[]): CardStateCounts {
  return counts.reduce(
    (total, count) => ({
      new: total.new + count.new,
      learning: total.learning + count.learning,
      review: total.review + count.review,
      mastered: total.mastered + count.mastered,
    }),
    { new: 0, learning: 0, review: 0, mastered: 0 },
  );
}

export function countCards(counts: CardStateCounts): number {
  return counts.new + counts.learning + counts.review + counts.mastered;
}

/** Returns an integer percentage, rounded down so that 100 means every card. */
export function calculateMasteryPercent(masteredCardCount: number, cardCount: number): number {
  return cardCount === 0 ? 0 : Math.floor((masteredCardCount * 100) / cardCount);
}
