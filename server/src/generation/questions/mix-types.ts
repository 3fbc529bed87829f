import type { CardContent, CardType } from '@riffle/domain';

import type { Draft, RatedCard } from '../ranking/rank-drafts';
import { incrementCount } from '../text/words';

const TARGET_SHARES: Record<CardType, number> = { mcq: 0.4, short: 0.25, flash: 0.35 };
/** How much usability a card may give up to supply a type that the deck lacks. */
const DEFICIT_WEIGHT = 0.09;

/** Chooses one card of each draft, so that the deck approaches `TARGET_SHARES`. */
export function mixCardTypes(drafts: Draft[]): Map<Draft, CardContent> {
  const typeCounts = new Map<CardType, number>();
  const cards = new Map<Draft, CardContent>();
  const rateChoice = ({ card: { type }, usability }: RatedCard): number => {
    const deficit = 1 - (typeCounts.get(type) ?? 0) / (TARGET_SHARES[type] * (cards.size + 1));
    return usability + Math.max(deficit, -1) * DEFICIT_WEIGHT;
  };
  // The drafts with fewest cards choose first; the others then even out the mix.
  for (const draft of drafts.toSorted(
    (first, second) => first.cards.length - second.cards.length,
  )) {
    const { card } = draft.cards.reduce((best, other) =>
      rateChoice(other) > rateChoice(best) ? other : best,
    );
    incrementCount(typeCounts, card.type);
    cards.set(draft, card);
  }
  return cards;
}
