import { isDefinableNoun } from '../grammar/general-vocabulary';
import { compilePattern, matchAll } from '../grammar/token-pattern';
import { hasTag, isNoun } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { getWordRarity } from '../text/word-rarity';
import {
  createTerm,
  getPrecedingArticle,
  hidesArticle,
  isTermLike,
  removeClassifier,
  removeDescriptiveWords,
} from './terms';
import type { Mention } from './types';

const TERM = compilePattern('(?<term> TERM)');

/** Phrases that are terms now and then, although they are no compound nouns. */
const OTHER_SPANS = [
  // "standard of living", "theory of the forms"
  ['extended', '(?<! MODIFIER) (?= (?<term> COMPOUND of the? COMPOUND) (?! HEAD))'],
  // "checks and balances"
  ['coordinated', '(?<! MODIFIER | ,) (?= (?<term> (MODIFIER | #PLURAL) and COMPOUND) (?! HEAD))'],
  // "Such animals are nocturnal."
  ['adjective', '(?<= (#BE | be | as) #ADVERB?) (?<term> #ADJECTIVE) (?! MODIFIER | HEAD)'],
] as const;

const COMPILED_SPANS = OTHER_SPANS.map(([span, source]) => [span, compilePattern(source)] as const);

function createMention(tokens: Token[], span: Mention['span'], clauseTokens: Token[]): Mention {
  const start = clauseTokens.findIndex((token) => token === tokens[0]);
  const term = createTerm(tokens, getPrecedingArticle(clauseTokens, start));
  const isUnknown =
    span === 'adjective' || (hidesArticle(clauseTokens[start - 1]) && !term.isPlural);
  return { term: isUnknown ? { ...term, article: null } : term, tokens, start, span };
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

/** Returns the noun phrases of a clause that can name a concept. */
export function findMentions(clauseTokens: Token[]): Mention[] {
  return matchAll(TERM, clauseTokens)
    .map(({ term = [] }) => removeClassifier(removeDescriptiveWords(term)))
    .filter((tokens) => isTermLike(tokens) || isDefinableSubject(tokens, clauseTokens))
    .map((tokens) => createMention(tokens, 'whole', clauseTokens));
}

/** "English privateers" has the end "privateers", and "civil service reform" the start "civil service". */
function listParts({ tokens }: Mention): [Mention['span'], Token[]][] {
  const start = tokens.slice(0, -1);
  const parts: [Mention['span'], Token[]][] = [
    ['end', tokens.slice(1)],
    ['end', tokens.slice(2)],
  ];
  const isTechnicalAdjective =
    start.length === 1 &&
    hasTag(start[0], 'ADJECTIVE') &&
    getWordRarity(start[0]?.word ?? '') === 3;
  if (isNoun(start.at(-1)) || isTechnicalAdjective) parts.push(['start', start]);
  const isName = tokens.every((token) => hasTag(token, 'NAME', 'LINK'));
  return isName ? [] : parts.filter(([, part]) => part[0]?.tag !== 'LINK');
}

/** Returns the longer and shorter phrases that may be the term instead of one of `mentions`. */
export function findAlternativeMentions(mentions: Mention[], clauseTokens: Token[]): Mention[] {
  return [
    ...mentions.flatMap(listParts),
    ...COMPILED_SPANS.flatMap(([span, expression]) =>
      matchAll(expression, clauseTokens).map(({ term = [] }) => [span, term] as const),
    ),
  ]
    .filter(([, tokens]) => isTermLike(tokens) && removeClassifier(tokens) === tokens)
    .map(([span, tokens]) => createMention(tokens, span, clauseTokens));
}
