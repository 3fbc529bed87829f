import { isDefinableNoun } from '../grammar/general-vocabulary';
import { compilePattern, matchAll } from '../grammar/token-pattern';
import { hasTag } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import {
  createTerm,
  getPrecedingArticle,
  hidesArticle,
  isTermLike,
  removeClassifier,
  removeDescriptiveWords,
} from './terms';
import type { Mention, RatedMention } from './types';

const TERM = compilePattern('(?<term> TERM)');

export function createMention(tokens: Token[], clauseTokens: Token[]): Mention {
  const start = clauseTokens.findIndex((token) => token === tokens[0]);
  const term = createTerm(tokens, getPrecedingArticle(clauseTokens, start));
  const isUnknown =
    hasTag(tokens.at(-1), 'ADJECTIVE', 'PAST') ||
    (hidesArticle(clauseTokens[start - 1]) && !term.isPlural);
  return { term: isUnknown ? { ...term, article: null } : term, tokens, start };
}

/** Returns the lower-case words between two mentions of one clause. */
export function renderWordsBetween(first: RatedMention, second: RatedMention): string {
  const [earlier, later] = first.start < second.start ? [first, second] : [second, first];
  return first.clause.tokens
    .slice(earlier.start + earlier.tokens.length, later.start)
    .map(({ word }) => word)
    .join(' ');
}

/** "A function is ..." */
function isDefinableSubject(tokens: Token[], [article, noun]: Token[]): boolean {
  return (
    tokens.length === 1 &&
    tokens[0] === noun &&
    /^an?$/.test(article?.word ?? '') &&
    tokens.every(isDefinableNoun)
  );
}

/** Returns the compound nouns of a clause that can name a concept. */
export function findMentions(clauseTokens: Token[]): Mention[] {
  return matchAll(TERM, clauseTokens)
    .map(({ term = [] }) => removeClassifier(removeDescriptiveWords(term)))
    .filter((tokens) => isTermLike(tokens) || isDefinableSubject(tokens, clauseTokens))
    .map((tokens) => createMention(tokens, clauseTokens));
}
