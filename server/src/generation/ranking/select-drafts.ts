import {
  MAX_GENERATED_CARD_COUNT,
  MIN_GENERATED_CARD_COUNT,
  type CardContent,
} from '@riffle/domain';

import { incrementCount } from '../text/words';
import type { RankedCandidate } from './rank-candidates';

/** A candidate with each form of card that could ask it. */
export interface Draft {
  candidate: RankedCandidate;
  variants: CardContent[];
}

interface SelectionOptions {
  textLength: number;
  minScore: number;
  /** Whether one sentence may yield several cards that it does not define. */
  canShareSentence: boolean;
}

type WriteVariants = (candidate: RankedCandidate, allowsFallback: boolean) => CardContent[];

const GOOD_SCORE = 1;
const FAIR_SCORE = 0.95;
/** Below this score, a self-graded cloze on an important term is the better way to fill a deck. */
const WEAK_SCORE = 0.7;
/** Fair candidates fill a deck to 8 cards for 2,000 characters, and to 24 for 20,000. */
const FAIR_CARD_DENSITY = 1 / 6;

/** A sentence yields a further card only for a term that it clearly defines. */
const MIN_SHARING_CONFIDENCE = 0.6;

const SECTION_COUNT = 10;
const SECTION_SHARE = MAX_GENERATED_CARD_COUNT / SECTION_COUNT;
/** What each card beyond its section's share subtracts from the score of the section's next card. */
const CROWDING_PENALTY = 0.03;

function isRedundant(
  candidate: RankedCandidate,
  drafts: Draft[],
  canShareSentence: boolean,
): boolean {
  const { passage, fact, conceptKey, confidence } = candidate;
  return drafts.some(({ candidate: other }) => {
    if (other.conceptKey === conceptKey || other.fact === fact) return true;
    const isSameSentence =
      other.passage.offset === passage.offset && other.passage.excerpt === passage.excerpt;
    const isDefined = confidence >= MIN_SHARING_CONFIDENCE && candidate.rule !== 'keyword';
    return isSameSentence && !canShareSentence && !isDefined;
  });
}

function getSection({ passage }: RankedCandidate, textLength: number): number {
  return Math.floor((passage.offset / textLength) * SECTION_COUNT);
}

function getMaxDraftCount(score: number, textLength: number): number {
  if (score >= GOOD_SCORE) return Infinity;
  const expectedCount =
    score >= FAIR_SCORE
      ? Math.min(Math.sqrt(textLength) * FAIR_CARD_DENSITY, MAX_GENERATED_CARD_COUNT)
      : 0;
  return Math.max(expectedCount, MIN_GENERATED_CARD_COUNT);
}

/** Lists the candidates that are not weak, then all again as fillers, which may lack distractors. */
function listAttempts(
  candidates: RankedCandidate[],
  minScore: number,
): { candidate: RankedCandidate; isFiller: boolean }[] {
  const eligible = candidates.filter(({ score }) => score >= minScore);
  return [
    ...eligible
      .filter(({ score }) => score >= WEAK_SCORE)
      .map((candidate) => ({ candidate, isFiller: false })),
    ...eligible.map((candidate) => ({ candidate, isFiller: true })),
  ];
}

/** Chooses the best drafts such that every part of the source is represented. */
function spreadDrafts(drafts: Draft[], textLength: number): Draft[] {
  const cardCounts = new Array<number>(SECTION_COUNT).fill(0);
  return drafts
    .map((draft) => {
      const section = getSection(draft.candidate, textLength);
      const cardCount = cardCounts[section] ?? 0;
      cardCounts[section] = cardCount + 1;
      return {
        draft,
        score:
          draft.candidate.score - Math.max(cardCount + 1 - SECTION_SHARE, 0) * CROWDING_PENALTY,
      };
    })
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_GENERATED_CARD_COUNT)
    .map(({ draft }) => draft);
}

/**
 * Selects one draft for each concept, in source order. Candidates below `FAIR_SCORE` only fill a
 * deck up to its minimum size.
 */
export function selectDrafts(
  candidates: RankedCandidate[],
  writeVariants: WriteVariants,
  { textLength, minScore, canShareSentence }: SelectionOptions,
): Draft[] {
  const drafts: Draft[] = [];
  const draftCounts = new Map<number, number>();
  for (const { candidate, isFiller } of listAttempts(candidates, minScore)) {
    const maxDraftCount = isFiller
      ? MIN_GENERATED_CARD_COUNT
      : getMaxDraftCount(candidate.score, textLength);
    if (drafts.length >= maxDraftCount) break;
    const section = getSection(candidate, textLength);
    if (
      (draftCounts.get(section) ?? 0) >= MAX_GENERATED_CARD_COUNT ||
      isRedundant(candidate, drafts, canShareSentence)
    )
      continue;
    const variants = writeVariants(candidate, isFiller);
    if (variants.length === 0) continue;
    drafts.push({ candidate, variants });
    incrementCount(draftCounts, section);
  }
  return spreadDrafts(drafts, textLength).sort(
    (first, second) => first.candidate.passage.offset - second.candidate.passage.offset,
  );
}
