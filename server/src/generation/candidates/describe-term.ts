import { hasOutsideReference } from '../grammar/context-dependence';
import { canBeVerb } from '../grammar/inflection';
import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { isAbbreviationOf } from '../text/abbreviations';
import { removeFinalPunctuation } from '../text/words';
import { createDefinition } from './create-definition';
import { extractDefinition, removeComment } from './definition-phrase';
import type { Fact, Material, Term } from './types';

const MIN_DESCRIPTION_LENGTH = 8;
const MAX_DESCRIPTION_LENGTH = 300;

/** An address, a question, code or a formula. */
const NOT_A_DESCRIPTION = /https?:|www\.|\w@\w|[?？]$| [<>] |\w\(.*\)$/;
const CHAPTER_REFERENCE = /\s\((?:see |chapters? |p\. ).*\)/i;
const SHORT_ITEM_LIST = /^(?:[\w-]+(?: [\w-]+){0,2}, ){2,}[\w .-]{1,30}$/;

const NOUN_PHRASE_START = compilePattern(
  '^ (#ARTICLE | PHRASE ,? (#RELATIVE | #PREPOSITION | #LINK | #PAST)) (?<! #GERUND ANY*)',
);
const VERB_AFTER_PHRASE = compilePattern(
  '^ PHRASE OF_PHRASE* (#ADVERB? (#PRESENT | #VERB) (?! ,) | , #RELATIVE WORD+ , FINITE)',
);
/** A second verb shows that the first word was a plural noun: "forces that attract". */
const PREDICATE_START = compilePattern(
  '^ #ADVERB? (#PRESENT | #BE | #AUXILIARY) (?! of | vs. | #PUNCTUATION | #BE | #AUXILIARY | #VERB | that | which)',
);

/** Reads "produces two cells" as what the term does. */
function readPredicate(description: string, material: Material): Token[] | null {
  const firstWord = description.split(' ')[0]?.toLowerCase() ?? '';
  // With a subject before it, the tagger recognizes "stores" as a verb.
  const predicate = removeComment(
    material.tokenize(`It ${firstWord}${description.slice(firstWord.length)}`).slice(1),
  );
  const isPredicate =
    hasMatch(PREDICATE_START, predicate) &&
    (predicate[0]?.tag !== 'PRESENT' || canBeVerb(firstWord));
  return isPredicate && !hasOutsideReference(predicate) ? predicate : null;
}

function createStatement(term: Term, tokens: Token[]): Fact {
  const predicate = renderTokens(tokens);
  const subject = [term.article, term.text].filter(Boolean).join(' ');
  const reverse =
    tokens[0]?.tag === 'PRESENT'
      ? { prompt: `What does ${subject} do?`, answer: `it ${predicate}` }
      : null;
  return { kind: 'statement', term, predicate, reverse };
}

function readDefinition(description: string, material: Material): Token[] | null {
  const tokens = material.tokenize(description);
  const isNounPhrase = hasMatch(NOUN_PHRASE_START, tokens) && !hasMatch(VERB_AFTER_PHRASE, tokens);
  return isNounPhrase ? extractDefinition(tokens) : null;
}

/**
 * Returns the fact in a note's phrase or sentence about `term`. `topic` is the title under which
 * the note stands, or an empty string.
 */
export function describeTerm(
  term: Term,
  text: string,
  topic: string,
  material: Material,
): Fact | null {
  const description = removeFinalPunctuation(text.replace(CHAPTER_REFERENCE, ''));
  const minLength = material.isEnglish ? MIN_DESCRIPTION_LENGTH : 2;
  if (description.length < minLength || description.length > MAX_DESCRIPTION_LENGTH) return null;
  if (NOT_A_DESCRIPTION.test(description)) return null;
  if (!material.isEnglish) return { kind: 'description', term, description, topic };

  if (isAbbreviationOf(term.text, description)) {
    return {
      kind: 'open-question',
      prompt: `What does ${term.text} stand for?`,
      answer: description,
    };
  }
  if (term.isPlural && SHORT_ITEM_LIST.test(description)) {
    return { kind: 'open-question', prompt: `Give examples of ${term.text}.`, answer: description };
  }
  const predicate = readPredicate(description, material);
  if (predicate) return createStatement(term, predicate);
  const definition = readDefinition(description, material);
  return definition
    ? createDefinition(term, definition, { isFragment: definition[0]?.tag !== 'ARTICLE' })
    : { kind: 'description', term, description, topic };
}
