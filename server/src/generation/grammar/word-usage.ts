import { removeInflection } from '../concept-key';
import { incrementCount } from '../text/words';
import { hasTag, isNoun } from './tokens';
import type { Token } from './types';

/** How one document uses its words in the positions where their class is certain. */
export interface WordUsage {
  nounCounts: Map<string, number>;
  verbCounts: Map<string, number>;
  /** Counts of "word word" inside noun phrases, and of "word preposition word". */
  phraseCounts: Map<string, number>;
  /** Words that are the subject of a singular verb. */
  singularWords: Set<string>;
  lowerCaseCounts: Map<string, number>;
  /** Not counting the first word of a sentence. */
  capitalizedCounts: Map<string, number>;
}

export function getPhraseKey(...tokens: (Token | undefined)[]): string {
  return tokens.map((token) => removeInflection(token?.word ?? '')).join(' ');
}

function isCertainNoun(previous: Token | undefined, next: Token | undefined): boolean {
  return (
    next?.word === 'of' ||
    hasTag(next, 'BE', 'AUXILIARY') ||
    (hasTag(previous, 'ARTICLE', 'POSSESSIVE') && !isNoun(next) && !hasTag(next, 'ADJECTIVE'))
  );
}

function isCertainVerb(previous: Token | undefined, next: Token | undefined): boolean {
  return hasTag(previous, 'AUXILIARY', 'PRONOUN') || hasTag(next, 'ARTICLE', 'POSSESSIVE');
}

export function measureWordUsage(sentences: Token[][]): WordUsage {
  const usage: WordUsage = {
    nounCounts: new Map(),
    verbCounts: new Map(),
    phraseCounts: new Map(),
    singularWords: new Set(),
    lowerCaseCounts: new Map(),
    capitalizedCounts: new Map(),
  };
  for (const tokens of sentences) {
    tokens.forEach((token, index) => {
      const [previous, next] = [tokens[index - 1], tokens[index + 1]];
      const key = getPhraseKey(token);
      if (token.text === token.word) incrementCount(usage.lowerCaseCounts, key);
      else if (index > 0) incrementCount(usage.capitalizedCounts, key);

      const isSubject = index === 0 || (index === 1 && hasTag(previous, 'ARTICLE'));
      if (isSubject && /^(?:is|was|has)$/.test(next?.word ?? ''))
        usage.singularWords.add(token.word);
      if (isCertainNoun(previous, next)) incrementCount(usage.nounCounts, key);
      else if (isCertainVerb(previous, next)) incrementCount(usage.verbCounts, key);

      const isHead =
        isNoun(token) || (isCertainNoun(previous, next) && !hasTag(token, 'BE', 'AUXILIARY'));
      if (isHead && (isNoun(previous) || hasTag(previous, 'ADJECTIVE'))) {
        incrementCount(usage.phraseCounts, getPhraseKey(previous, token));
      }
      if (isNoun(previous) && token.tag === 'PAST' && !isCertainVerb(previous, next)) {
        incrementCount(usage.phraseCounts, getPhraseKey(previous, token));
      }
      if (token.tag === 'PREPOSITION') {
        incrementCount(usage.phraseCounts, getPhraseKey(previous, token, next));
      }
    });
  }
  return usage;
}

export function isUsedAsNoun(token: Token, { nounCounts, verbCounts }: WordUsage): boolean {
  const key = getPhraseKey(token);
  return (nounCounts.get(key) ?? 0) > (verbCounts.get(key) ?? 0);
}

export function countPhrase({ phraseCounts }: WordUsage, ...tokens: (Token | undefined)[]): number {
  return phraseCounts.get(getPhraseKey(...tokens)) ?? 0;
}
