import layoutWeights from './layout-weights.json';
import type { Weights } from './linear-model';
import mentionWeights from './mention-weights.json';
import sentenceWeights from './sentence-weights.json';

/** Each origin of a fact has its own model of which cards are usable. */
export const CARD_MODELS = ['sentence', 'layout'] as const;
export type CardModel = (typeof CARD_MODELS)[number];

// `npm run fit:generation` writes these files.
export const MENTION_WEIGHTS: Weights = new Map(Object.entries(mentionWeights));
export const CARD_WEIGHTS: Record<CardModel, Weights> = {
  sentence: new Map(Object.entries(sentenceWeights)),
  layout: new Map(Object.entries(layoutWeights)),
};
