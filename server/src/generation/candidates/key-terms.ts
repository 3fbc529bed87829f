import { isAbstractNoun, isSubjectiveAdjective } from '../grammar/general-vocabulary';
import { compilePattern, matchAll } from '../grammar/token-pattern';
import type { Clause, Token } from '../grammar/types';
import type { SourceDocument } from '../structure/types';
import type { ResolveConceptKey } from '../text/abbreviations';
import { getWordRarity } from '../text/word-rarity';
import { createTerm, getPrecedingArticle, isTermLike } from './terms';
import type { KeyTerm, Term } from './types';

const TERM_PATTERN = compilePattern('(?<term> TERM)');

/** The number of mentions at which frequency stops adding to importance. */
const SATURATING_MENTION_COUNT = 6;
const SPECIFICITY_BY_RARITY = [0.3, 0.65, 0.8, 0.9];
const HEADING_BONUS = 0.3;
const BOLD_BONUS = 0.5;
const ALIAS_BONUS = 0.3;

export interface Mention {
  term: Term;
  tokens: Token[];
  /** The index of the term's first token in the clause. */
  start: number;
}

/** Returns the noun phrases of a clause that can name a concept. */
export function findMentions(clauseTokens: Token[]): Mention[] {
  return matchAll(TERM_PATTERN, clauseTokens).flatMap(({ term: phrase = [] }) => {
    const tokens = phrase.slice(phrase.findLastIndex(isSubjectiveAdjective) + 1);
    if (!isTermLike(tokens)) return [];
    const start = clauseTokens.findIndex((token) => token === tokens[0]);
    const article = getPrecedingArticle(clauseTokens, start - (phrase.length - tokens.length));
    return { term: createTerm(tokens, article), tokens, start };
  });
}

function measureTermSpecificity({ term, tokens }: Mention): number {
  if (term.category === 'place') return 0.3;
  const rarity = Math.max(...tokens.map(({ word }) => getWordRarity(word)));
  if (tokens.length === 1) return SPECIFICITY_BY_RARITY[rarity] ?? 0;
  const head = tokens.at(-1);
  if (term.category !== 'common') return 1.15;
  return head && isAbstractNoun(head) ? 0.7 : 1;
}

/** Collects the terms of a document, and rates each by frequency, rarity and emphasis. */
export function collectKeyTerms(
  document: SourceDocument,
  clauses: Clause[],
  resolveConceptKey: ResolveConceptKey,
): Map<string, KeyTerm> {
  const mentionsByKey = new Map<string, { mention: Mention; offsets: number[] }>();
  for (const { tokens, sentence } of clauses) {
    for (const mention of findMentions(tokens)) {
      const key = resolveConceptKey(mention.term.text);
      const entry = mentionsByKey.get(key) ?? { mention, offsets: [] };
      entry.mention.term.aliases.push(...(entry.mention === mention ? [] : mention.term.aliases));
      entry.offsets.push(sentence.offset);
      mentionsByKey.set(key, entry);
    }
  }

  const headingKeys = new Set(
    document.blocks
      .filter(({ kind }) => kind === 'heading')
      .flatMap(({ text }) => text.split(/[,:?]| (?:and|vs\.?) /i))
      .map((part) => resolveConceptKey(part.trim())),
  );
  const boldKeys = new Set(
    document.sentences.flatMap(({ boldTerms }) => boldTerms.map(resolveConceptKey)),
  );
  return new Map(
    [...mentionsByKey].map(([key, { mention, offsets }]) => {
      const frequency = Math.min(
        Math.log(offsets.length + 0.5) / Math.log(SATURATING_MENTION_COUNT),
        1,
      );
      const importance =
        frequency * measureTermSpecificity(mention) * 0.8 +
        (headingKeys.has(key) ? HEADING_BONUS : 0) +
        (boldKeys.has(key) ? BOLD_BONUS : 0) +
        (mention.term.aliases.length > 0 ? ALIAS_BONUS : 0);
      return [key, { term: mention.term, importance: Math.min(importance, 1), offsets }];
    }),
  );
}
