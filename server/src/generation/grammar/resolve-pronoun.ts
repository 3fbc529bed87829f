import { compilePattern, matchFirst } from './token-pattern';
import { hasTag, isNoun } from './tokens';
import type { Token } from './types';

/** Excludes the empty "it" of "it is hard to say" and "it was the heat that". */
const PRONOUN_SUBJECT = compilePattern(`
  ^ (?<opening> in #NAME? #NUMBER ,)?
  (?<pronoun> he | she | they
    | it (?! #BE #ADVERB? (#ADJECTIVE | CALLED | the WORD+ that) | seems | appears | takes | turns | follows))
  also? (?<predicate> #ADVERB? FINITE ANY+)`);

const SIMPLE_SUBJECT = compilePattern(
  '^ (in #NAME? #NUMBER ,)? (?<subject> #ARTICLE? TERM) (?<verb> FINITE) (?<rest> ANY+)',
);

/** In a clause this short, the subject is the antecedent even if another noun agrees too. */
const MAX_SHORT_PREDICATE_LENGTH = 5;

function agreesWith(pronoun: string, token: Token | undefined): boolean {
  const isPerson = token?.tag === 'NAME' && token.entity === 'person';
  if (pronoun === 'he' || pronoun === 'she') return isPerson;
  return isNoun(token) && !isPerson && hasTag(token, 'PLURAL') === (pronoun === 'they');
}

/** Replaces a pronoun subject with the previous clause's subject, where that is safe. */
export function resolvePronoun(tokens: Token[], previousTokens: Token[]): Token[] | null {
  const { opening = [], pronoun, predicate } = matchFirst(PRONOUN_SUBJECT, tokens) ?? {};
  const word = pronoun?.[0]?.word;
  if (!word || !predicate) return null;
  const { subject, verb, rest = [] } = matchFirst(SIMPLE_SUBJECT, previousTokens) ?? {};
  if (!subject || !verb) return null;

  const linkIndex = subject.findIndex(({ tag }) => tag === 'LINK');
  const head = linkIndex > 0 ? subject[linkIndex - 1] : subject.at(-1);
  const hasNoRival =
    hasTag(verb[0], 'BE') ||
    rest.length <= MAX_SHORT_PREDICATE_LENGTH ||
    !rest.some((token) => agreesWith(word, token));
  if (!hasNoRival || !agreesWith(word, head)) return null;
  return [
    ...opening,
    ...subject.map((token) => ({ ...token, prefix: ' ', suffix: '' })),
    ...predicate,
  ];
}
