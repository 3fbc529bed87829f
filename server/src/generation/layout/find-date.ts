import { CLOZE_BLANK, MAX_CONCEPT_LENGTH } from '@riffle/domain';

import { hasUnresolvedPronoun } from '../grammar/context-dependence';
import type { LabelledLine } from '../structure/labelled-line';
import type { Passage } from '../structure/types';
import { isDictionaryWord } from '../text/word-rarity';
import { capitalizeText, countWords, removeFinalPunctuation, splitWords } from '../text/words';
import { isEditorialLabel } from './labels';
import { isIncomplete, isVerbal } from './note-text';
import { AUTHORED_CONFIDENCE } from './sum-signals';
import { createLiteralTerm } from '../candidates/terms';
import type { LayoutCandidate, Material } from '../candidates/types';

const YEAR = /^(?:1\d|20)\d\d\.?$/;

export function isTimelineEntry({ label, value }: LabelledLine): boolean {
  return YEAR.test(label) || YEAR.test(value);
}

/** "1066: Battle of Hastings", or the other way round. */
export function findDate(
  { label, value }: LabelledLine,
  passage: Passage,
  { isEnglish, tokenize }: Material,
): LayoutCandidate[] {
  const [year, event] = YEAR.test(label) ? [label, removeFinalPunctuation(value)] : [value, label];
  if (isEditorialLabel(event) || countWords(event) < 2 || !isVerbal(event)) return [];
  // A second year shows that two entries ran together.
  if (
    /\d{4}:/.test(event) ||
    isIncomplete(value) ||
    (isEnglish && hasUnresolvedPronoun(tokenize(event)))
  )
    return [];
  const term = createLiteralTerm(removeFinalPunctuation(year), 'year');
  const prompt = isEnglish
    ? `Which year goes with “${capitalizeText(event)}”?`
    : `${CLOZE_BLANK}: ${event}`;
  // Without a name, an event such as "prices rose" fits many years.
  const hasName = / \p{Lu}|\p{Lo}/u.test(event) || !isDictionaryWord(splitWords(event)[0] ?? '');
  return [
    {
      concept: event.slice(0, MAX_CONCEPT_LENGTH),
      fact: { kind: 'term-question', term, prompt },
      confidence: hasName ? AUTHORED_CONFIDENCE : 0.55,
      passage,
      rule: 'date',
    },
  ];
}
