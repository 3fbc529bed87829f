import cardWeights from './card-weights.json';
import type { Weights } from './linear-model';
import mentionWeights from './mention-weights.json';

// `npm run fit:generation` writes both files.
export const MENTION_WEIGHTS: Weights = new Map(Object.entries(mentionWeights));
export const CARD_WEIGHTS: Weights = new Map(Object.entries(cardWeights));
