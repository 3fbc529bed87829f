import type { CardContent, CardType } from '@riffle/domain';

import type { Draft } from '../ranking/select-drafts';
import { incrementCount } from '../text/words';

const TARGET_SHARES: Record<CardType, number> = { mcq: 0.4, short: 0.25, flash: 0.35 };

/** Chooses one variant of each draft, so that the deck approaches `TARGET_SHARES`. */
export function mixCardTypes(drafts: Draft[]): Map<Draft, CardContent> {
  const typeCounts = new Map<CardType, number>();
  const measureLoad = ({ type }: CardContent): number =>
    (typeCounts.get(type) ?? 0) / TARGET_SHARES[type];
  const cards = new Map<Draft, CardContent>();
  // The drafts with fewest variants choose first; the others then even out the mix.
  for (const draft of drafts.toSorted(
    (first, second) => first.variants.length - second.variants.length,
  )) {
    const card = draft.variants.reduce((best, variant) =>
      measureLoad(variant) < measureLoad(best) ? variant : best,
    );
    incrementCount(typeCounts, card.type);
    cards.set(draft, card);
  }
  return cards;
}
