import type { LayoutCandidate } from '../candidates/types';
import { AUTHORED_CONFIDENCE } from './sum-signals';

/** From this usability, a fact of the layout becomes a card. Its model already weighs importance. */
const MIN_USABILITY = 0.65;

/** Returns how far the candidate is above the cut-off for a card; negative if it is below. */
export function measureLayoutMargin({ confidence }: LayoutCandidate, usability: number): number {
  const margin = usability - MIN_USABILITY;
  return confidence === AUTHORED_CONFIDENCE ? Math.max(margin, 0) : margin;
}
