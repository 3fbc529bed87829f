import { millisecondsInDay } from 'date-fns/constants';

import type { SyncedCard } from '@/services/database/cards';
import type { SyncedReviewState } from '@/services/database/sync-page';

import { buildSyncedCard, buildSyncedReviewState } from './local-data';

/** A Wednesday morning. */
export const FEED_NOW = new Date('2027-05-12T09:00').getTime();

/** Choice cards `c0`, `c1`, ... in source order, each with its own concept. */
export function buildChoiceCards(count: number, overrides: Partial<SyncedCard> = {}): SyncedCard[] {
  return Array.from({ length: count }, (_, position) =>
    buildSyncedCard({
      id: `c${position}`,
      position,
      type: 'mcq',
      options: ['Right', 'Wrong'],
      correctIndex: 0,
      answer: 'Right',
      ...overrides,
    }),
  );
}

/** States that make `cards` due at `FEED_NOW`, in their given order. */
export function buildDueStates(
  cards: readonly SyncedCard[],
  overrides: Partial<SyncedReviewState> = {},
): SyncedReviewState[] {
  return cards.map((card, index) =>
    buildSyncedReviewState({
      cardId: card.id,
      dueAt: FEED_NOW - millisecondsInDay + index,
      ...overrides,
    }),
  );
}
