import type { Clause, Token } from '../grammar/types';
import { countUses, listSenses, type WordClass } from '../text/lexicon';
import { countDefiningWords } from '../text/meanings';
import { memoizeResults } from '../text/memoize';
import { getWordRarity, isDictionaryWord } from '../text/word-rarity';
import { countWords } from '../text/words';
import { COUNT_BOUNDS, type Features, listFeatures, roundDown } from '../weights/linear-model';
import { type DocumentStatistics, getHeadingKey, getSpanKey } from './document-statistics';
import { listSpans, type Span } from './spans';
import type { EncodedClause } from './types';

const WORD_CLASSES: WordClass[] = ['noun', 'verb', 'adjective'];
const USE_BOUNDS = [0, 1, 3, 10, 40];

const listWordFeatures = memoizeResults((word): Readonly<Features> => [
  ...WORD_CLASSES.map((name) => `${name}Uses=${roundDown(countUses(word, name), USE_BOUNDS)}`),
  ...listFeatures({
    word,
    ending: word.length > 4 && word.replace(/s$/, '').slice(-3),
    rarity: isDictionaryWord(word) ? getWordRarity(word) : 'unknown',
    category: listSenses(word)[0]?.category,
    hasHyphen: word.includes('-'),
  }),
]);

function describeAside(aside: string): string {
  if (/^\p{Lu}\S*\p{Lu}s?$/u.test(aside)) return 'abbreviation';
  if (/\d/.test(aside)) return 'reference';
  if (/^(?:e\.g\.|such as|for example)/.test(aside)) return 'example';
  return countWords(aside) > 2 ? 'phrase' : 'word';
}

function describeDistance(clause: Clause, other: Clause | undefined): string {
  if (!other) return 'none';
  if (other === clause) return 'same clause';
  if (other === clause.previous || other === clause.next) return 'adjacent';
  return other.sentence.block === clause.sentence.block ? 'same paragraph' : 'far';
}

/** Describes where else the document uses the phrase of `key`. */
function listUsageFeatures(key: string, clause: Clause, statistics: DocumentStatistics): Features {
  const clauses = statistics.clausesByKey.get(key);
  if (!clauses) return [];
  const index = clauses.indexOf(clause);
  return listFeatures({
    earlierCount: roundDown(index, COUNT_BOUNDS),
    laterCount: roundDown(clauses.length - index - 1, COUNT_BOUNDS),
    previousUse: describeDistance(clause, clauses[index - 1]),
    nextUse: describeDistance(clause, clauses[index + 1]),
    isInHeading: statistics.headingKeys.includes(` ${key} `),
    isInOwnHeading: getHeadingKey(clause.sentence.block.parent?.text ?? '').includes(` ${key} `),
  });
}

function listTokenFeatures(token: Token, clause: Clause, statistics: DocumentStatistics): Features {
  return [
    ...listWordFeatures(token.word),
    ...listUsageFeatures(getSpanKey([token]), clause, statistics),
    ...listFeatures({
      tag: token.tag,
      entity: token.entity ?? false,
      isAcronym: /^.+\p{Lu}/u.test(token.text),
      opensQuote: /[“"]/.test(token.prefix),
      closesQuote: token.suffix !== '',
      aside: token.aside !== null && describeAside(token.aside),
    }),
  ];
}

/** Returns the features of each token, between those of the clause's start and of its end. */
function listPositionFeatures(clause: Clause, statistics: DocumentStatistics): Features[] {
  const { tokens, sentence, previous, next } = clause;
  return [
    listFeatures({
      start: previous
        ? previous.sentence === sentence
          ? 'clause'
          : 'sentence'
        : sentence.block.kind,
      isContrast: clause.isContrast,
    }),
    ...tokens.map((token) => listTokenFeatures(token, clause, statistics)),
    listFeatures({
      end: next?.writtenTokens[0]?.tag ?? 'none',
      endMark: /[.:?]$/.exec(sentence.text)?.[0],
    }),
  ];
}

/** Describes a phrase as a whole. Its features are apart from those of tokens. */
function listSpanFeatures(
  { start, end }: Span,
  clause: Clause,
  statistics: DocumentStatistics,
): Features {
  const tokens = clause.tokens.slice(start, end);
  const key = getSpanKey(tokens);
  const text = tokens.map(({ word }) => word).join(' ');
  const countOccurrences = (spanKey: string): number =>
    statistics.clausesByKey.get(spanKey)?.length ?? 0;
  const occurrenceCount = countOccurrences(key);
  const isAlwaysInside = (outerTokens: Token[]): boolean =>
    occurrenceCount > 1 && countOccurrences(getSpanKey(outerTokens)) >= occurrenceCount;
  const definingWordCount = countDefiningWords(text, clause.sentence.text);
  const size = tokens.length === 1 ? 'word' : 'phrase';
  return [
    ...listUsageFeatures(key, clause, statistics),
    ...listFeatures({
      length: tokens.length,
      tags: tokens.length < 4 && tokens.map(({ tag }) => tag).join(' '),
      isHeading: statistics.headingKeys.includes(`\n ${key} \n`),
      definingWordCount: definingWordCount !== undefined && Math.min(definingWordCount, 4),
      extendsLeft: start > 0 && isAlwaysInside(clause.tokens.slice(start - 1, end)),
      extendsRight:
        end < clause.tokens.length && isAlwaysInside(clause.tokens.slice(start, end + 1)),
    }),
  ].map((feature) => `${size} ${feature}`);
}

/** `getIndex` returns undefined for a feature that the network does not know. */
export function encodeClause(
  clause: Clause,
  statistics: DocumentStatistics,
  getIndex: (feature: string) => number | undefined,
): EncodedClause {
  const encodeFeatures = (features: Features): number[] =>
    features.map(getIndex).filter((index) => index !== undefined);
  const spans = listSpans(clause.tokens);
  return {
    positionFeatures: listPositionFeatures(clause, statistics).map(encodeFeatures),
    spans,
    spanFeatures: spans.map((span) => encodeFeatures(listSpanFeatures(span, clause, statistics))),
  };
}
