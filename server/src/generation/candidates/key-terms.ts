import { isAbstractNoun } from '../grammar/general-vocabulary';
import { compilePattern, matchAll } from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import type { Clause, Token } from '../grammar/types';
import type { SourceDocument } from '../structure/types';
import type { ResolveConceptKey } from '../text/abbreviations';
import { getWordRarity } from '../text/word-rarity';
import {
  createTerm,
  getPrecedingArticle,
  isTermLike,
  removeClassifier,
  removeDescriptiveWords,
} from './terms';
import type { KeyTerm, Material, Term } from './types';

const TERM_PATTERN = compilePattern('(?<term> TERM)');

const NAMED_TERM = compilePattern('(CALLED | the term | call) #ARTICLE? (?<term> TERM)');

/** Frequency stops adding to importance at a number of mentions that grows with the text. */
const MAX_SATURATING_COUNT = 6;
const CLAUSES_PER_MENTION = 25;
const SPECIFICITY_BY_RARITY = [0.3, 0.65, 0.8, 0.9];
const HEADING_BONUS = 0.3;
const BOLD_BONUS = 0.5;
const NAMING_BONUS = 0.2;
const ALIAS_BONUS = 0.3;

export interface Mention {
  term: Term;
  tokens: Token[];
  /** The index of the term's first token in the clause. */
  start: number;
}

function areListedTogether(first: Mention, second: Mention, clauseTokens: Token[]): boolean {
  const between = clauseTokens.slice(first.start + first.tokens.length, second.start);
  return /^(?:, )?(?:and|or|than|versus)(?: the| an?)?$|^,$/.test(
    between.map(({ word }) => word).join(' '),
  );
}

/** Returns the noun phrases of a clause that can name a concept. */
export function findMentions(clauseTokens: Token[]): Mention[] {
  return matchAll(TERM_PATTERN, clauseTokens).flatMap(({ term: phrase = [] }) => {
    const tokens = removeClassifier(removeDescriptiveWords(phrase));
    if (!isTermLike(tokens)) return [];
    const start = clauseTokens.findIndex((token) => token === tokens[0]);
    const isClassified = clauseTokens[start - 1]?.word === 'of';
    const article = isClassified
      ? ''
      : getPrecedingArticle(clauseTokens, start - (phrase.length - tokens.length));
    return { term: createTerm(tokens, article), tokens, start };
  });
}

function measureTermSpecificity({ term, tokens }: Mention): number {
  if (term.category === 'place') return 0.3;
  const rarity = Math.max(...tokens.map(({ word }) => getWordRarity(word)));
  if (tokens.length === 1) return SPECIFICITY_BY_RARITY[rarity] ?? 0;
  const head = tokens.at(-1);
  if (term.category !== 'common')
    return term.category === 'name' && term.article === 'the' ? 1.4 : 1.1;
  return rarity === 0 || (head && isAbstractNoun(head)) ? 0.8 : 1;
}

/** Collects the terms of a document, and rates each by frequency, rarity and emphasis. */
export function collectKeyTerms(
  document: SourceDocument,
  clauses: Clause[],
  resolveConceptKey: ResolveConceptKey,
): Map<string, KeyTerm> {
  const mentionsByKey = new Map<
    string,
    { mention: Mention; offsets: number[]; siblingKeys: Set<string> }
  >();
  for (const { tokens, sentence } of clauses) {
    const mentions = findMentions(tokens);
    for (const [index, mention] of mentions.entries()) {
      const key = resolveConceptKey(mention.term.text);
      const entry = mentionsByKey.get(key) ?? {
        mention,
        offsets: [],
        siblingKeys: new Set<string>(),
      };
      const previous = mentions[index - 1];
      if (previous && areListedTogether(previous, mention, tokens)) {
        const previousKey = resolveConceptKey(previous.term.text);
        entry.siblingKeys.add(previousKey);
        mentionsByKey.get(previousKey)?.siblingKeys.add(key);
      }
      entry.mention.term.aliases.push(...(entry.mention === mention ? [] : mention.term.aliases));
      entry.offsets.push(sentence.offset);
      mentionsByKey.set(key, entry);
    }
  }

  const saturatingCount = Math.min(
    1.5 + clauses.length / CLAUSES_PER_MENTION,
    MAX_SATURATING_COUNT,
  );
  const headingKeys = new Set(
    document.blocks
      .filter(({ kind }) => kind === 'heading')
      .flatMap(({ text }) => text.split(/[,:?]| (?:and|vs\.?) /i))
      .map((part) => resolveConceptKey(part.trim())),
  );
  const namedKeys = new Set(
    clauses
      .flatMap(({ tokens }) => matchAll(NAMED_TERM, tokens))
      .map(({ term = [] }) => resolveConceptKey(renderTokens(removeClassifier(term)))),
  );
  const boldKeys = new Set(
    document.sentences.flatMap(({ boldTerms }) => boldTerms.map(resolveConceptKey)),
  );
  return new Map(
    [...mentionsByKey].map(([key, { mention, offsets, siblingKeys }]) => {
      const frequency = Math.min(Math.log(offsets.length + 1) / Math.log(saturatingCount + 1), 1);
      const importance =
        frequency * measureTermSpecificity(mention) * 0.8 +
        (headingKeys.has(key) ? HEADING_BONUS : 0) +
        (boldKeys.has(key) ? BOLD_BONUS : 0) +
        (namedKeys.has(key) ? NAMING_BONUS : 0) +
        (mention.term.aliases.length > 0 ? ALIAS_BONUS : 0);
      return [
        key,
        { term: mention.term, importance: Math.min(importance, 1), offsets, siblingKeys },
      ];
    }),
  );
}

export function countMentions({ text }: Term, { keyTerms, resolveConceptKey }: Material): number {
  return keyTerms.get(resolveConceptKey(text))?.offsets.length ?? 0;
}
