import type { Candidate, Material } from '../candidates/types';

export interface RankedCandidate extends Candidate {
  conceptKey: string;
  /** From 1, the candidate is worth a card. */
  score: number;
}

/** How much the importance of the concept adds to the confidence in the wording. */
const IMPORTANCE_WEIGHT = 0.7;
/** By the number of earlier mentions: an author explains a term soon after it first appears. */
const MENTION_BONUSES = [0.12, 0.1, 0.05];

/** Stage 3, ranking: orders the candidates, best first. */
export function rankCandidates(candidates: Candidate[], material: Material): RankedCandidate[] {
  return candidates
    .map((candidate) => {
      const conceptKey = material.resolveConceptKey(candidate.concept);
      const { importance = 0, offsets = [] } = material.keyTerms.get(conceptKey) ?? {};
      const score =
        candidate.confidence +
        importance * IMPORTANCE_WEIGHT +
        (MENTION_BONUSES[offsets.filter((offset) => offset < candidate.passage.offset).length] ??
          0);
      return { ...candidate, conceptKey, score };
    })
    .sort((first, second) => second.score - first.score);
}
