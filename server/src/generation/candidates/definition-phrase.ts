import { removeInflection } from '../concept-key';
import {
  hasOutsideReference,
  hasUnresolvedPronoun,
  measureSpecificity,
} from '../grammar/context-dependence';
import { isSubjectiveAdjective } from '../grammar/general-vocabulary';
import { compilePattern, hasMatch, matchFirst } from '../grammar/token-pattern';
import { isNoun } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { createWordSet } from '../text/words';

const MIN_SPECIFICITY = 1.5;

/** Where a defining phrase ends and a comment on it begins. */
const COMMENT_START = compilePattern(`
  ^ (?<phrase> ANY{2,}?)
  ( — | : | ; | ,? (because | although | whereas) | ,? and #ADVERB? #BE
  | , (such as | like | including | which | but | so | as | while | where | with | for (example | instance)
      | e.g. | i.e. | that is | #ADVERB (#PREPOSITION | #PAST | #GERUND) | #GERUND (?! , | and | or)
      | and (#AUXILIARY | #PRONOUN | #DEMONSTRATIVE | so) | #BE | #AUXILIARY) )`);

const INCOMPLETE_END = compilePattern(
  '(#ARTICLE | #CONJUNCTION | #SUBORDINATOR | #RELATIVE | #LINK | of) $',
);

/** A noun phrase that runs into a main verb is a clause. */
const CLAUSE_START = compilePattern(
  '^ PHRASE OF_PHRASE* #ADVERB? (#BE | #AUXILIARY | #PRESENT | #VERB)',
);

/** "X is a consequence of Y" relates X to something without saying what X is. */
const RELATIONAL_NOUNS = new Set(
  [
    ...createWordSet(`
      advantage aspect attempt basis beginning case cause challenge concern consequence constituent
      example exception factor feature focus generalization goal issue key matter opposite problem
      question reason restatement result reverse sign subject success thing time topic`),
  ].map(removeInflection),
);

/** Returns the defining phrase at the start of `tokens`, or null if it cannot stand alone. */
export function extractDefinition(tokens: Token[]): Token[] | null {
  const phrase = matchFirst(COMMENT_START, tokens)?.phrase ?? tokens;
  const isUsable =
    measureSpecificity(phrase) >= MIN_SPECIFICITY &&
    !hasOutsideReference(phrase) &&
    !hasUnresolvedPronoun(phrase) &&
    !hasMatch(INCOMPLETE_END, phrase) &&
    !hasMatch(CLAUSE_START, phrase);
  return isUsable ? phrase : null;
}

/** Whether the phrase judges or relates its subject instead of saying what it is. */
export function isComment(definition: Token[]): boolean {
  const headIndex = definition.findIndex(
    (token, index) => isNoun(token) && !isNoun(definition[index + 1]),
  );
  const modifiers = definition.slice(0, Math.max(headIndex, 0));
  return (
    RELATIONAL_NOUNS.has(removeInflection(definition[headIndex]?.word ?? '')) ||
    modifiers.some(
      (token) => isSubjectiveAdjective(token) || /^(?:not|no|very|another|also)$/.test(token.word),
    )
  );
}
