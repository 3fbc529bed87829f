import { getImportance } from '../candidates/key-terms';
import type { Candidate, Fact, Material, SentenceCandidate } from '../candidates/types';
import { isNoteFragment } from '../layout/is-note-fragment';
import { measureLayoutMargin } from '../layout/layout-margin';
import { countDefiningWords, isKindOf } from '../text/meanings';

/** From this priority, a draft becomes a card. */
export const MIN_CARD_PRIORITY = 0.85;

/** A deck should cover the key terms, even where their cards are less surely usable. */
const IMPORTANCE_WEIGHT = 0.8;
const MAX_IMPORTANCE = 0.5;
/** Between equally usable cards, a question is better than a blank, and a blank than a quotation. */
const FORM_PENALTIES: Partial<Record<Fact['kind'], number>> = { cloze: 0.06, quotation: 0.08 };
/** A term has many mentions that no pattern matches, so the best-rated of them is overrated. */
const UNSUPPORTED_PENALTY = 0.11;

const MIN_CONFIRMING_WORD_COUNT = 2;
/** These patterns give sound cards whether or not their concept looks like a key term. */
const CERTAIN_RULES = [
  'occurs when',
  'states that',
  'there are',
  'has parts',
  'purpose',
  'provision',
  'we call',
  'called',
  'this is called',
];

function isConfirmedByDictionary({ concept, fact }: SentenceCandidate): boolean {
  if (fact.kind !== 'definition' || fact.precision === 'loose' || fact.term.category !== 'common')
    return false;
  const definingWordCount = countDefiningWords(concept, fact.definition) ?? 0;
  return isKindOf(concept, fact.genus) || definingWordCount >= MIN_CONFIRMING_WORD_COUNT;
}

/** Whether the author so plainly teaches the fact that a student would miss its card. */
function isCertain(candidate: SentenceCandidate): boolean {
  return CERTAIN_RULES.includes(candidate.rule) || isConfirmedByDictionary(candidate);
}

/** Adjusts the `usability` of a card for its form and for the importance of its concept. */
export function ratePriority(candidate: Candidate, usability: number, material: Material): number {
  if ('confidence' in candidate)
    return MIN_CARD_PRIORITY + measureLayoutMargin(candidate, usability);
  // Such a card only keeps a source from failing.
  if (isNoteFragment(candidate)) return usability - 1;
  const importance = getImportance(candidate.concept, material);
  const isUnsupported = candidate.supportingRule === null;
  const priority =
    usability +
    Math.min(importance, MAX_IMPORTANCE) * IMPORTANCE_WEIGHT -
    (FORM_PENALTIES[candidate.fact.kind] ?? 0) -
    (isUnsupported ? UNSUPPORTED_PENALTY : 0);
  return isCertain(candidate) ? Math.max(priority, MIN_CARD_PRIORITY) : priority;
}
