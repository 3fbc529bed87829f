import { hasOutsideReference } from '../grammar/context-dependence';
import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import { removeFinalPunctuation } from '../text/words';
import { extractDefinition } from './definition-phrase';
import type { Fact, Material, Term } from './types';

const MIN_DESCRIPTION_LENGTH = 8;
const MAX_DESCRIPTION_LENGTH = 300;

const NOUN_PHRASE_START = compilePattern(
  '^ (?= #ARTICLE) PHRASE (#RELATIVE | #PREPOSITION | #LINK | #PAST | #GERUND)',
);
const PREDICATE_START = compilePattern('^ #ADVERB? (#PRESENT | #BE | #AUXILIARY) (?! of)');

/** Returns the fact in a note's text about `term`, which is a phrase or a sentence. */
export function describeTerm(term: Term, text: string, material: Material): Fact | null {
  const description = removeFinalPunctuation(text);
  const minLength = material.isEnglish ? MIN_DESCRIPTION_LENGTH : 2;
  if (description.length < minLength || description.length > MAX_DESCRIPTION_LENGTH) return null;
  if (/https?:|www\.|[?？]$/.test(description)) return null;
  if (!material.isEnglish) return { kind: 'description', term, description };

  const tokens = material.tokenize(description);
  const definition = hasMatch(NOUN_PHRASE_START, tokens) && extractDefinition(tokens);
  if (definition) {
    return {
      kind: 'definition',
      term,
      definition: renderTokens(definition),
      qualifier: '',
      isPast: false,
    };
  }
  // With a subject before it, the tagger recognizes "produces" and "stores" as verbs.
  const predicate = material
    .tokenize(`It ${description.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase())}`)
    .slice(1);
  if (
    hasMatch(PREDICATE_START, predicate) &&
    !hasMatch(SECOND_VERB, predicate) &&
    !hasOutsideReference(predicate)
  ) {
    return { kind: 'statement', term, predicate: renderTokens(predicate) };
  }
  return { kind: 'description', term, description };
}

const SECOND_VERB = compilePattern('^ #PRESENT (#BE | #AUXILIARY | #VERB | #PAST | that | which)');
