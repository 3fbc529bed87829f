import type { Sentence } from '../structure/types';
import { sampleEvenly } from '../text/sample-evenly';
import { countWords, incrementCount, UNSPACED_SCRIPT } from '../text/words';
import { createLiteralTerm } from './terms';
import type { Candidate, Material } from './types';

const MAX_SENTENCE_COUNT = 1_000;
const MAX_SENTENCE_LENGTH = 200;
const MIN_CONTEXT_WORD_COUNT = 5;
const MIN_UNSPACED_CONTEXT_LENGTH = 10;

/** Runs of kanji or of katakana, capitalized phrases, years, and words too long to be particles. */
const KEYWORD =
  /\p{sc=Han}{2,}|[\p{sc=Katakana}ー]{3,}|\p{sc=Hangul}{3,}|(?<![\p{L}\p{M}\d-])(?:\p{Lu}\p{Ll}{3,}(?:[ -]\p{Lu}\p{Ll}+)*|\d{4}|[\p{Ll}\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Devanagari}\p{M}]{6,})(?![\p{L}\p{M}\d-])/gu;

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** Chinese and Thai mark no word boundaries, so a dictionary has to find them. */
function findKeywords(text: string): string[] {
  if (!UNSPACED_SCRIPT.test(text) || /\p{sc=Hiragana}/u.test(text))
    return text.match(KEYWORD) ?? [];
  return [...wordSegmenter.segment(text)]
    .filter(({ isWordLike, segment }) => isWordLike && segment.length > 1)
    .map(({ segment }) => segment);
}

function createWordCloze(sentence: Sentence, word: string, confidence: number): Candidate[] {
  const [before = '', after, ...rest] = sentence.text.split(word);
  if (after === undefined || rest.length > 0 || word.length > 50 || countWords(word) > 4) return [];
  const context = before + after;
  const hasContext = UNSPACED_SCRIPT.test(context)
    ? context.length >= MIN_UNSPACED_CONTEXT_LENGTH
    : countWords(context) >= MIN_CONTEXT_WORD_COUNT;
  if (!hasContext) return [];
  // In many languages, the word before a noun shows its gender and case, as a distractor should.
  const article = before.trimEnd().split(' ').at(-1)?.toLowerCase() ?? '';
  const term = { ...createLiteralTerm(word, /^\d{4}$/.test(word) ? 'year' : 'common'), article };
  const fact = { kind: 'cloze', term, before, after, isUnambiguous: true } as const;
  return [{ concept: word, fact, confidence, passage: sentence, rule: 'keyword' }];
}

/** A keyword is long, recurs without being everywhere, or is capitalized inside a sentence. */
function rateKeyword(
  word: string,
  sentence: Sentence,
  sentenceShare: number,
  count: number,
): number {
  const isCapitalized = /^\p{Lu}/u.test(word);
  const isFirst = sentence.text.startsWith(word);
  const length = word.length * (UNSPACED_SCRIPT.test(word) ? 3 : 1);
  return (
    0.4 +
    Math.min(length, 14) * 0.025 +
    (count > 1 && sentenceShare < 0.5 ? 0.15 : 0) +
    (isCapitalized && !isFirst ? 0.15 : 0) +
    (/^\d/.test(word) ? 0.3 : 0) +
    (sentence.text.indexOf(word) <= 4 && count > 1 ? 0.1 : 0) -
    (isCapitalized && isFirst && count === 1 ? 0.2 : 0)
  );
}

/** Finds clozes without grammar, for any language: bold terms first, then likely keywords. */
export function findWordClozes({ sentences, isEnglish }: Material): Candidate[] {
  if (isEnglish) return [];
  const shortSentences = sampleEvenly(
    sentences.filter(({ text }) => text.length <= MAX_SENTENCE_LENGTH && !/[?？:：]$/.test(text)),
    MAX_SENTENCE_COUNT,
  );
  const keywords = shortSentences.map(({ text }) => [...new Set(findKeywords(text))]);
  const counts = new Map<string, number>();
  for (const word of keywords.flat()) incrementCount(counts, word.toLowerCase());
  const hasBoldTerms = sentences.filter(({ boldTerms }) => boldTerms.length > 0).length >= 5;

  return shortSentences.flatMap((sentence, index) => [
    ...sentence.boldTerms.flatMap((word) =>
      createWordCloze(sentence, word, 1.1 - 0.12 * (countWords(word) - 1)),
    ),
    ...(keywords[index] ?? []).flatMap((word) => {
      const count = counts.get(word.toLowerCase()) ?? 1;
      const rating = rateKeyword(word, sentence, count / shortSentences.length, count);
      const isProse = sentence.block.kind === 'paragraph' && !hasBoldTerms;
      return createWordCloze(sentence, word, isProse ? rating : rating - 0.3);
    }),
  ]);
}
