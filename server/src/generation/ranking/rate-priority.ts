import { getImportance } from '../candidates/key-terms';
import type { Candidate, Fact, Material, SentenceCandidate } from '../candidates/types';
import { isNoteFragment } from '../layout/is-note-fragment';
import { measureLayoutMargin } from '../layout/layout-margin';
import { countDefiningWords, isKindOf } from '../text/meanings';

/** From this priority, a draft becomes a card. */
export const MIN_CARD_PRIORITY = 0.96;

/** A deck should cover the key terms, even where their cards are less surely usable. */
const IMPORTANCE_WEIGHT = 0.6;
const MAX_IMPORTANCE = 0.7;
/** Between equally usable cards, a question is better than a blank, and a blank than a quotation. */
const FORM_PENALTIES: Partial<Record<Fact['kind'], number>> = { cloze: 0.08, quotation: 0.1 };
/** A term has many mentions that no pattern matches, so the best-rated of them is overrated. */
const UNSUPPORTED_PENALTY = 0.04;
const MIN_CERTAIN_USABILITY = 0.65;
const MIN_DEFINED_IMPORTANCE = 0.25;
const MIN_CONFIRMING_WORD_COUNT = 2;

/** Whether the fact is worth a card even if its concept does not look like a key term. */
function isPlainlyTaught({ concept, fact }: SentenceCandidate): boolean {
  if (fact.kind !== 'definition') return fact.kind === 'open-question';
  const definingWordCount = countDefiningWords(concept, fact.definition) ?? 0;
  // The dictionary confirms the definition.
  return isKindOf(concept, fact.genus) || definingWordCount >= MIN_CONFIRMING_WORD_COUNT;
}

/** An author or a speaker rarely says "X is a ..." or "X occurs when ..." except to define it. */
function isFullDefinition({ rule, fact }: SentenceCandidate): boolean {
  if (rule === 'occurs when') return true;
  return (
    rule === 'copula' &&
    fact.kind === 'definition' &&
    fact.precision !== 'loose' &&
    fact.term.article !== 'the' &&
    /^an? /.test(fact.definition)
  );
}

/** Adjusts the `usability` of a card for its form and for the importance of its concept. */
export function ratePriority(candidate: Candidate, usability: number, material: Material): number {
  if ('confidence' in candidate)
    return MIN_CARD_PRIORITY + measureLayoutMargin(candidate, usability);
  // Such a card only keeps a source from failing.
  if (isNoteFragment(candidate)) return usability - 1;

  const { concept, fact, supportingRule } = candidate;
  const importance = getImportance(concept, material);
  const priority =
    usability +
    Math.min(importance, MAX_IMPORTANCE) * IMPORTANCE_WEIGHT -
    (FORM_PENALTIES[fact.kind] ?? 0) -
    (supportingRule === null ? UNSUPPORTED_PENALTY : 0);
  // The network is fitted on written text, and underrates the terms of a talk.
  const isProbableTerm = material.isSpeech || importance >= MIN_DEFINED_IMPORTANCE;
  const isCertain =
    (usability >= MIN_CERTAIN_USABILITY && isPlainlyTaught(candidate)) ||
    (isProbableTerm && isFullDefinition(candidate));
  return isCertain ? Math.max(priority, MIN_CARD_PRIORITY) : priority;
}
