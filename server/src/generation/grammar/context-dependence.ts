import { getWordRarity } from '../text/word-rarity';
import { isAbstractNoun } from './general-vocabulary';
import { compilePattern, hasMatch, matchAll } from './token-pattern';
import { isContentWord, isNarrative, isNoun } from './tokens';
import type { Token } from './types';
import { getPhraseKey } from './word-usage';

/** Wording that points to the source, its author or its reader. */
const SOURCE_REFERENCE = compilePattern(`
  (?= #PRONOUN) i | me | my | here | let's | we'll | you'll | we're | we've | i'm | i'll | i've | gonna | wanna
  | (we | you) #ADVERB? (will | have? (#PAST | been) | may? recall | #BE going | (can | shall)? (see | discuss | look))
  | (figure | table | chapter | section | example | slide | page | equation) #NUMBER
  | (this | next | previous | preceding | last | later | earlier) #NOUN? (chapter | section | module | book | course | lecture | video)
  | the (following | above | figure | diagram | graph | table | picture)
  | (above | below | earlier | previously) ($ | #PUNCTUATION)
  | (as | just) (will be)? #ADVERB? (discussed | described | noted | shown | mentioned | detailed)
  | (discussed | described) (thus | so) far | such as (#PUNCTUATION | $)`);

/** Wording that points to an earlier sentence. */
const BACK_REFERENCE = compilePattern(`
  (this | these) (?! COMPOUND) | (?<! no) such (?! as | that | a way) | ^ those (?! who)
  | those (?! COMPOUND | who | that | of | in | with | without | we | #PAST)
  | (^ | #BE) that (#NOUN | #BE) | that ($ | ,) | (to | #AUXILIARY) #VERB that #NOUN (#PREPOSITION | $) | (do | call) that
  | the (former | latter) | again ($ | #PUNCTUATION) | the (first | second | other | most #ADJECTIVE) (FINITE | ,)
  | ^ there #BE another | ^ (another | other | others | both | each of | similar | a related | one of the #ADJECTIVE #BE
    | one (#ADJECTIVE? #NOUN (?! of | #LINK) | FINITE) | a (second | third | final)
    | the (other | same | two | (second | third) (?! HEAD of the) | remaining | residual | resulting))`);

/** A supposition, an illustration or a question, which asserts no general fact. */
const NON_ASSERTION = compilePattern(`
  ^ (suppose | imagine | consider | assume | let | say | for (example | instance) | as (an | another) example | e.g. | #VERB | #RELATIVE | #AUXILIARY | #BE)
  | , for (example | instance) (, | $) | ^ (if so | to illustrate) | ^ if ANY+ (would | could | were)`);

/** "at that speed" and "these cells" are clear only after an earlier mention of the noun. */
const DEMONSTRATIVE_PHRASE = compilePattern(
  '(this | these | those (?! COMPOUND #RELATIVE) | (#PREPOSITION | #LINK) that) (?<phrase> COMPOUND)',
);

const PRONOUN = compilePattern(`
  (?<pronoun> it | its | they | their | them | he | his | him | she | her | it's | they're | that's)`);

/** "the measure" without a modifier that says which one. */
const BARE_DEFINITE = compilePattern(`
  the (?<noun> #NOUN | #PLURAL) (?! HEAD | #LINK | #RELATIVE | of | between | to | for | #GERUND)`);

/** The noun of an opening phrase is not the antecedent of the subject: "In a vein, it may ...". */
const PRONOUN_AFTER_OPENING = compilePattern('^ #PREPOSITION PHRASE , (it | they) (?! #BE)');

export function hasUnresolvedPronoun(tokens: Token[]): boolean {
  if (hasMatch(PRONOUN_AFTER_OPENING, tokens)) return true;
  return matchAll(PRONOUN, tokens).some((captures) => {
    const pronoun = captures.pronoun?.[0];
    const precedingTokens = tokens.slice(
      0,
      tokens.findIndex((token) => token === pronoun),
    );
    if (/^(?:he|his|him|she|her)$/.test(pronoun?.word ?? '')) {
      return !precedingTokens.some(({ tag, entity }) => tag === 'NAME' && entity !== 'place');
    }
    const isPlural = pronoun?.word.startsWith('the');
    return !precedingTokens.some((token) =>
      isPlural
        ? token.tag === 'PLURAL' ||
          /^(?:someone|(?:person|individual)(?:['’]s)?)$/.test(token.word) ||
          (isNoun(token) && token.word.endsWith('s'))
        : isNoun(token) && !isAbstractNoun(token),
    );
  });
}

export function hasSourceReference(tokens: Token[]): boolean {
  return hasMatch(SOURCE_REFERENCE, tokens);
}

export function hasOutsideReference(tokens: Token[]): boolean {
  const isNewNoun = (noun: Token | undefined): boolean =>
    tokens.find((token) => getPhraseKey(token) === getPhraseKey(noun)) === noun;
  return (
    hasSourceReference(tokens) ||
    hasMatch(BACK_REFERENCE, tokens) ||
    matchAll(DEMONSTRATIVE_PHRASE, tokens).some(({ phrase = [] }) => isNewNoun(phrase.at(-1))) ||
    tokens.some(({ word }) => word === '?')
  );
}

export function isIllustration(tokens: Token[]): boolean {
  return hasMatch(NON_ASSERTION, tokens);
}

/** Whether a reader who has not seen the source can understand the clause. */
export function isSelfContained(tokens: Token[]): boolean {
  return !hasOutsideReference(tokens) && !isIllustration(tokens) && !hasUnresolvedPronoun(tokens);
}

/** Counts the phrases such as "the measure" that probably refer to an earlier sentence. */
export function countVagueReferences(tokens: Token[]): number {
  const isStory = isNarrative(tokens);
  return matchAll(BARE_DEFINITE, tokens)
    .flatMap(({ noun = [] }) => noun)
    .reduce((count, noun) => {
      const isSubject = noun === tokens[1] && (isStory || getWordRarity(noun.word) === 0);
      if (isAbstractNoun(noun) || isSubject) return count + 1;
      return isStory ? count + 0.5 : count;
    }, 0);
}

/** Estimates how much `tokens` say: technical words and names count more than common words. */
export function measureSpecificity(tokens: Token[]): number {
  const measureWord = (token: Token): number => {
    if (isAbstractNoun(token)) return 0.25;
    return token.tag === 'NAME' || getWordRarity(token.word) > 0 ? 1 : 0.5;
  };
  return tokens.filter(isContentWord).reduce((sum, token) => sum + measureWord(token), 0);
}
