import { MAX_GENERATED_CARD_COUNT, MIN_GENERATED_CARD_COUNT } from '@riffle/domain';

import type { Passage } from '../structure/types';
import { measureOverlap } from '../text/stems';
import type { Draft } from './rank-drafts';
import { MIN_CARD_PRIORITY } from './rate-priority';

interface SelectionOptions {
  textLength: number;
  /** The lowest usability of a card that only fills a deck up to its minimum size. */
  minFillerUsability: number;
  /** Whether a card of any usability may reuse the words of another. */
  canShareWords: boolean;
}

/** From this usability, a card may reuse the words of another. */
const MIN_SHARING_USABILITY = 0.55;

const SECTION_COUNT = 10;
const SECTION_SHARE = MAX_GENERATED_CARD_COUNT / SECTION_COUNT;
/** Times the square of a section's cards beyond its share: a few matter little, and many a lot. */
const CROWDING_PENALTY = 0.003;

function getEnd({ offset, excerpt }: Passage): number {
  return offset + excerpt.length;
}

/** Whether the cards would teach the same thing. */
function isRepetition(draft: Draft, other: Draft, canShareWords: boolean): boolean {
  const [first, second] = [draft.candidate, other.candidate];
  if (draft.conceptKey === other.conceptKey || first.fact === second.fact) return true;
  const sharesText =
    first.passage.offset < getEnd(second.passage) && second.passage.offset < getEnd(first.passage);
  if (!sharesText) return false;
  if (!('clause' in first && 'clause' in second))
    return !canShareWords && (first.rule === 'keyword' || 'clause' in first);

  // "civil service" and "civil service reform" are two readings of the same words.
  const isSameTerm =
    Math.max(
      measureOverlap(first.concept, second.concept),
      measureOverlap(second.concept, first.concept),
    ) === 1;
  const sharesContent = first.content.some((token) => second.content.includes(token));
  // A blank in a list that another card asks for as a whole adds nothing.
  const isInsideAnswer = first.rule === 'mention' && second.fact.kind === 'open-question';
  return (
    (isSameTerm && first.clause === second.clause) ||
    (sharesContent && !canShareWords && (isInsideAnswer || draft.usability < MIN_SHARING_USABILITY))
  );
}

function locateConcept({ candidate: { passage, concept } }: Draft): number {
  return passage.offset + Math.max(passage.excerpt.replace(/\s/g, ' ').indexOf(concept), 0);
}

function getSection({ candidate }: Draft, textLength: number): number {
  return Math.floor((candidate.passage.offset / textLength) * SECTION_COUNT);
}

/** Chooses the best drafts such that every part of the source is represented. */
function spreadDrafts(drafts: Draft[], textLength: number): Draft[] {
  const cardCounts = new Array<number>(SECTION_COUNT).fill(0);
  return drafts
    .map((draft) => {
      const section = getSection(draft, textLength);
      const cardCount = cardCounts[section] ?? 0;
      cardCounts[section] = cardCount + 1;
      const excessCount = Math.max(cardCount + 1 - SECTION_SHARE, 0);
      return { draft, score: draft.priority - excessCount ** 2 * CROWDING_PENALTY };
    })
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_GENERATED_CARD_COUNT)
    .map(({ draft }) => draft);
}

/** Selects one of the `rankedDrafts` for each concept, in source order. */
export function selectDrafts(
  rankedDrafts: Draft[],
  { textLength, minFillerUsability, canShareWords }: SelectionOptions,
): Draft[] {
  const drafts: Draft[] = [];
  for (const draft of rankedDrafts) {
    const isFiller =
      drafts.length < MIN_GENERATED_CARD_COUNT && draft.usability >= minFillerUsability;
    if (draft.priority < MIN_CARD_PRIORITY && !isFiller) continue;
    if (!drafts.some((other) => isRepetition(draft, other, canShareWords))) drafts.push(draft);
  }
  return spreadDrafts(drafts, textLength).sort(
    (first, second) => locateConcept(first) - locateConcept(second),
  );
}
