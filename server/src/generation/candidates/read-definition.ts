import { isIllustration } from '../grammar/context-dependence';
import { isAbstractNoun } from '../grammar/general-vocabulary';
import { type Captures, compilePattern, hasMatch, matchFirst } from '../grammar/token-pattern';
import { isContentWord, isNarrative, renderTokens } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { containsPhrase } from '../text/contains-phrase';
import { getWordRarity } from '../text/word-rarity';
import { createDefinition, limitPrecision } from './create-definition';
import {
  agreesInNumber,
  extractDefinition,
  isComment,
  isSummary,
  removeTermAnnouncement,
} from './definition-phrase';
import { createSynonymFact } from './find-synonym';
import type { ReadMatch, TermMatch } from './term-match';
import { isBold, isHistorical } from './terms';

const EMPTY_DEFINITION = compilePattern(
  '^ the ((#NOUN | #PLURAL) $ | #ADJECTIVE (name | term) for)',
);
const SHORT_CLASS = compilePattern('^ #ARTICLE MODIFIER? HEAD $');
const FINAL_CONDITION = compilePattern('at (?<determiner> that) #NOUN $');
const ORDINAL = /^(?:first|second|third|fourth)$/;
const FULL_NAME = compilePattern('^ the #NAME{2,} $');
/** A main verb in the present tense: the comma before the phrase ended an introduction. */
const PRESENT_CLAUSE = compilePattern(
  '^ ((?! #RELATIVE | #SUBORDINATOR | #PRONOUN | HEAD #ARTICLE) ANY)+ (?<= HEAD) #PRESENT',
);
const TERM_ONLY = compilePattern('^ #ARTICLE? TERM $');

/** In a definition, "the speed at that moment" means the speed at a given moment. */
function generalizeCondition(definition: Token[]): Token[] {
  const determiner = matchFirst(FINAL_CONDITION, definition)?.determiner?.[0];
  return definition.map((token) =>
    token === determiner ? { ...token, text: 'a given', word: 'a', tag: 'ARTICLE' } : token,
  );
}

function joinDefinition({ definition = [], continuation = [] }: Captures): Token[] {
  return [
    ...generalizeCondition(removeTermAnnouncement(definition)),
    ...continuation.map((token, index) =>
      token.word === 'which' && index === 0 ? { ...token, text: 'that' } : token,
    ),
  ];
}

/** "The party was ...", "The heated gases are ...": the subject points back to an earlier sentence. */
function isBackReference({ term = [], article, qualifier, verb = [] }: Captures): boolean {
  const isEveryday = term.every(({ word, tag }) => tag !== 'NAME' && getWordRarity(word) === 0);
  if (isEveryday && isNarrative(verb)) return true;
  if (article?.[0]?.word !== 'the') return false;
  if (ORDINAL.test(term[0]?.text ?? '') && term.some(isAbstractNoun)) return true;
  return term.length === 1 ? isEveryday && !qualifier : /^[a-z]+ed$/.test(term[0]?.text ?? '');
}

/** Whether a phrase that "is" or a comma ties to the term fails to define it. */
function isDoubtful({ pattern, captures, term, clause }: TermMatch, phrase: Token[]): boolean {
  const isApposed = pattern.construction === 'apposed';
  // "a prize for a race, or a fine for a race" lists alternatives.
  const repeatsTerm = isApposed && containsPhrase(renderTokens(phrase), term.text);
  // "Beavers were extinct in Europe", "The atom is linear": an adjective, tagged as a noun.
  const lacksArticle =
    phrase[0]?.tag !== 'ARTICLE' && !/^(?:any|one)$/.test(phrase[0]?.word ?? '') && !isApposed;
  const isAdjectival =
    lacksArticle && !term.isPlural && Boolean(term.article) && phrase[0]?.tag !== 'PRONOUN';
  return (
    isComment(phrase) ||
    isBackReference(captures) ||
    isIllustration(clause.tokens) ||
    repeatsTerm ||
    phrase.every((token) => token.tag === 'NAME' || !isContentWord(token)) ||
    isAdjectival ||
    (isApposed && hasMatch(PRESENT_CLAUSE, phrase)) ||
    // A comma after a place usually ends a phrase that gives the setting.
    (isApposed && term.category === 'place') ||
    (isApposed && term.category === 'person' && phrase[0]?.word !== 'the') ||
    ((isApposed || (lacksArticle && term.isPlural)) && !agreesInNumber(phrase, term)) ||
    // "Iron is a metal" gives a class, and "the aim is the summit" another name.
    (hasMatch(SHORT_CLASS, phrase) && !isApposed) ||
    (hasMatch(TERM_ONLY, phrase) && phrase[0]?.word === 'the')
  );
}

export const readDefinition: ReadMatch = (match) => {
  const { pattern, captures, term, clause } = match;
  const isMarked = pattern.construction === 'announced' || isBold(term, clause);
  const isExplicit = isMarked || pattern.construction === 'named';
  const content = extractDefinition(joinDefinition(captures), { isMarked });
  if (!content || hasMatch(EMPTY_DEFINITION, content)) return null;
  if (pattern.construction === 'apposed' && isSummary(content, term)) return null;
  const isOtherName =
    pattern.name === 'noun called'
      ? hasMatch(FULL_NAME, content)
      : (pattern.construction === 'named' || pattern.name === 'also called') &&
        hasMatch(TERM_ONLY, content);
  if (isOtherName) return { fact: createSynonymFact(term, renderTokens(content)), content };
  if (
    isExplicit
      ? captures.continuation && !agreesInNumber(content, term)
      : isDoubtful(match, content)
  )
    return null;

  const isPast = captures.verb ? isNarrative(captures.verb) : isHistorical(term, clause.tokens);
  const qualifier = renderTokens(captures.qualifier ?? []);
  // The verb shows the number better than the ending does: "physics is", "stomata are".
  const verb = pattern.construction === 'equated' ? captures.verb?.[0]?.word : undefined;
  const isPlural = verb ? verb === 'are' || verb === 'were' : term.isPlural;
  const fact = createDefinition({ ...term, isPlural }, content, { qualifier, isPast });
  // "a gas called argon" names the term without saying much about it.
  if (pattern.name === 'noun called' && fact.precision === 'loose') return null;
  return { fact: pattern.construction === 'apposed' ? limitPrecision(fact) : fact, content };
};
