import type { ReviewState } from './review-state';

const WEAK_CARD_LAPSE_COUNT = 2;
const SUSPENSION_OFFER_LAPSE_COUNT = 8;

/** A concept is weak when any of its cards is. */
export function isWeakCard({
  state,
  lapses,
  lastResult,
}: Pick<ReviewState, 'state' | 'lapses' | 'lastResult'>): boolean {
  return lastResult === 'again' || (state !== 'mastered' && lapses >= WEAK_CARD_LAPSE_COUNT);
}

/** True only for the state produced by the eighth lapse, so a card makes the offer once. */
export function shouldOfferSuspension({
  lapses,
  lastResult,
}: Pick<ReviewState, 'lapses' | 'lastResult'>): boolean {
  return lastResult === 'again' && lapses === SUSPENSION_OFFER_LAPSE_COUNT;
}
