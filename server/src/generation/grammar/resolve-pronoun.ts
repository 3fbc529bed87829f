import { compilePattern, matchFirst } from './token-pattern';
import { hasTag, isNoun } from './tokens';
import type { Token } from './types';

/** Excludes the empty "it" of "it is hard to say" and "it was the heat that". */
const PRONOUN_SUBJECT = compilePattern(`
  ^ (?<pronoun> they | it (?! #BE #ADVERB? (#ADJECTIVE | the WORD+ that) | (seems | appears | takes | turns | follows)))
  also? (?<predicate> #ADVERB? FINITE ANY+)`);

const SIMPLE_SUBJECT = compilePattern(
  '^ (?<subject> #ARTICLE? TERM) (?<verb> FINITE) (?<rest> ANY+)',
);

/** In a short clause, or one that describes its subject, the subject is the likely antecedent. */
const MAX_COMPETING_TOKEN_COUNT = 5;

/** Replaces a leading "it" or "they" with the previous clause's subject, where that is safe. */
export function resolvePronoun(tokens: Token[], previousTokens: Token[]): Token[] | null {
  const { pronoun, predicate } = matchFirst(PRONOUN_SUBJECT, tokens) ?? {};
  if (!pronoun || !predicate) return null;
  const { subject, verb, rest = [] } = matchFirst(SIMPLE_SUBJECT, previousTokens) ?? {};
  if (!subject || !verb) return null;
  const isPlural = pronoun[0]?.word === 'they';
  const agrees = (token: Token): boolean => isNoun(token) && hasTag(token, 'PLURAL') === isPlural;
  const isSafe =
    hasTag(verb[0], 'BE') || rest.length <= MAX_COMPETING_TOKEN_COUNT || !rest.some(agrees);
  return isSafe &&
    subject.some(agrees) &&
    subject.at(-1)?.entity !== 'person' &&
    isPlural === subject.some(({ tag }) => tag === 'PLURAL')
    ? [...subject, ...predicate]
    : null;
}
