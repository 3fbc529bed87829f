import type { CardContent } from '@riffle/domain';

import type { Candidate, Material } from '../candidates/types';
import type { Variant } from '../questions/write-variants';
import { CARD_WEIGHTS, type CardModel } from '../weights/fitted-weights';
import { type Features, sumWeights, toProbability } from '../weights/linear-model';
import { listLayoutFeatures } from '../layout/layout-features';
import { ratePriority } from './rate-priority';
import { listFactFeatures } from './sentence-features';
import { listVariantFeatures } from './variant-features';

export interface RatedCard {
  card: CardContent;
  /** The probability that a tutor would accept the card. */
  usability: number;
}

/** A candidate with each card that could ask it. */
export interface Draft {
  candidate: Candidate;
  conceptKey: string;
  cards: RatedCard[];
  /** That of the best of `cards`. */
  usability: number;
  /** `usability`, adjusted for the form of the card and the importance of its concept. */
  priority: number;
}

export function getCardModel(candidate: Candidate): CardModel {
  return 'confidence' in candidate ? 'layout' : 'sentence';
}

/** Returns the features of each of `variants`. */
export function listCardFeatures(
  variants: Variant[],
  candidate: Candidate,
  material: Material,
): Features[] {
  if ('confidence' in candidate)
    return variants.map((variant) => listLayoutFeatures(variant, candidate, material));
  const factFeatures = listFactFeatures(candidate, material);
  return variants.map((variant) => {
    const features = [...factFeatures, ...listVariantFeatures(variant, candidate)];
    // The second weight of a feature is how much more it counts in speech.
    return material.isSpeech
      ? [...features, 'speech', ...features.map((name) => `speech ${name}`)]
      : features;
  });
}

/** Stage 5, ranking: rates each way to ask each fact, and orders the facts, best first. */
export function rankDrafts(
  variantsByCandidate: Map<Candidate, Variant[]>,
  material: Material,
): Draft[] {
  return [...variantsByCandidate]
    .filter(([, variants]) => variants.length > 0)
    .map(([candidate, variants]) => {
      const features = listCardFeatures(variants, candidate, material);
      const weights = CARD_WEIGHTS[getCardModel(candidate)];
      const cards = variants.map(({ card }, index) => ({
        card,
        usability: toProbability(sumWeights(features[index] ?? [], weights)),
      }));
      const usability = Math.max(...cards.map((card) => card.usability));
      const conceptKey = material.resolveConceptKey(candidate.concept);
      return {
        candidate,
        conceptKey,
        cards,
        usability,
        priority: ratePriority(candidate, usability, material),
      };
    })
    .sort(
      (first, second) => second.priority - first.priority || second.usability - first.usability,
    );
}
