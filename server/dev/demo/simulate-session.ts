import { randomUUID } from 'node:crypto';

import {
  applyReview,
  gradeAnswer,
  shuffleItems,
  type RandomSource,
  type ReviewState,
} from '@riffle/domain';

import type { ReviewLog } from '../../src/reviews/review-log';

export const MS_PER_REVIEW = 15_000;
const NEW_CARDS_PER_SESSION = 3;
const PRACTICE_CARD_COUNT = 5;

export interface SimulatedCard {
  id: string;
  /** The probability of a wrong answer. */
  difficulty: number;
  reviewState: ReviewState;
}

interface Session {
  startsAt: number;
  utcOffsetMinutes: number;
  reviewCount: number;
}

/** Orders a session: a few new cards, the due ones, then rounds of the least known. */
function planSession(
  cards: SimulatedCard[],
  { startsAt, reviewCount }: Session,
  random: RandomSource,
): SimulatedCard[] {
  const newCards = cards.filter((card) => card.reviewState.state === 'new');
  const knownCards = cards.filter((card) => card.reviewState.state !== 'new');
  const introducedCards = newCards.slice(0, Math.min(NEW_CARDS_PER_SESSION, reviewCount / 4));
  const dueCards = knownCards
    .filter((card) => card.reviewState.dueAt <= startsAt)
    .sort((first, second) => first.reviewState.dueAt - second.reviewState.dueAt);
  const practiceCards = [...introducedCards, ...knownCards]
    .sort((first, second) => first.reviewState.intervalDays - second.reviewState.intervalDays)
    .slice(0, PRACTICE_CARD_COUNT);
  const practiceRounds = Array.from({ length: reviewCount }, () =>
    shuffleItems(practiceCards, random),
  );
  return [...introducedCards, ...dueCards, ...practiceRounds.flat()].slice(0, reviewCount);
}

/** Returns the logs of one study session, and updates the state of each reviewed card. */
export function simulateSession(
  cards: SimulatedCard[],
  session: Session,
  random: RandomSource,
): ReviewLog[] {
  const { startsAt, utcOffsetMinutes } = session;
  return planSession(cards, session, random).map((card, index) => {
    const at = startsAt + index * MS_PER_REVIEW;
    const msToAnswer = Math.round(3_000 + random() * 9_000);
    const result = gradeAnswer(random() >= card.difficulty, msToAnswer);
    // With one session a day, the standard pace would keep every missed card in learning for days.
    const context = { now: at, utcOffsetMinutes, reviewPace: 'relaxed' } as const;
    card.reviewState = applyReview(card.reviewState, result, context);
    const { id: cardId, reviewState } = card;
    return { id: randomUUID(), cardId, result, msToAnswer, at, utcOffsetMinutes, reviewState };
  });
}
