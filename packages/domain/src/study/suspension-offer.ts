import type { ReviewState } from './review-state';

const SUSPENSION_OFFER_LAPSE_COUNT = 8;

/** True only for the state produced by the eighth lapse, so a card makes the offer once. */
export function shouldOfferSuspension({
  lapses,
  lastResult,
}: Pick<ReviewState, 'lapses' | 'lastResult'>): boolean {
  return lastResult === 'again' && lapses === SUSPENSION_OFFER_LAPSE_COUNT;
}
