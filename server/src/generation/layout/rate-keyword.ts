import type { Sentence } from '../structure/types';
import { incrementCount, UNSPACED_SCRIPT } from '../text/words';
import { ARTICLE, NAMING_VERB } from './foreign-vocabulary';
import { sumSignals } from './sum-signals';

const MAX_NAME_SHARE = 0.2;
const MAX_KEYWORD_CONFIDENCE = 0.75;

const WORD_FORMS = [
  String.raw`\p{Lu}\p{Ll}{2,}(?:[ -]\p{Lu}\p{Ll}+)+`,
  String.raw`\p{Lu}\p{Ll}{4,}`,
  String.raw`[\p{Ll}\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Devanagari}\p{M}]{6,}`,
  String.raw`\d{4}`,
];

/** Runs of kanji or katakana, names, years, and words that are too long to be particles. */
const KEYWORD = new RegExp(
  String.raw`\p{sc=Han}{2,}|[\p{sc=Katakana}ー]{3,}|\p{sc=Hangul}{3,}|(?<![\p{L}\p{M}\d'’-])(?:${WORD_FORMS.join('|')})(?![\p{L}\p{M}\d-])`,
  'gu',
);

/** In these scripts, the last word of a sentence is its verb. */
const VERB_FINAL_SCRIPT = /[\p{sc=Hangul}\p{sc=Devanagari}]/u;

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** How a source uses its words. */
export interface KeywordUsage {
  /** In how many sentences each lower-case keyword occurs other than as the first word. */
  sentenceCounts: Map<string, number>;
  /** In German, a capital marks any noun and not only a name. */
  capitalizesNouns: boolean;
}

/** Chinese and Thai mark no word boundaries, so a dictionary has to find them. */
export function findKeywords(text: string): string[] {
  const words =
    !UNSPACED_SCRIPT.test(text) || /\p{sc=Hiragana}/u.test(text)
      ? (text.match(KEYWORD) ?? [])
      : [...wordSegmenter.segment(text)]
          .filter(({ isWordLike, segment }) => isWordLike && segment.length > 1)
          .map(({ segment }) => segment);
  // "Der Standort" is a noun with its article, and not a name.
  return [...new Set(words.map((word) => word.replace(ARTICLE, '')))];
}

export function measureKeywordUsage(sentences: Sentence[]): KeywordUsage {
  const sentenceCounts = new Map<string, number>();
  for (const { text } of sentences)
    for (const word of findKeywords(text))
      if (!text.startsWith(word)) incrementCount(sentenceCounts, word.toLowerCase());
  const words = sentences.flatMap(({ text }) => text.split(' ').slice(1));
  const capitalizedCount = words.filter((word) => /^\p{Lu}/u.test(word)).length;
  return { sentenceCounts, capitalizesNouns: capitalizedCount > words.length * MAX_NAME_SHARE };
}

/** Whether at most an article precedes `word`. */
export function isSubject(word: string, text: string): boolean {
  return /^\p{L}{0,3}[ '’]?$/u.test(text.slice(0, text.indexOf(word)));
}

/** In any language, a term tends to be long, to recur, and to be a subject or a last word. */
export function rateKeyword(word: string, text: string, usage: KeywordUsage): number {
  const index = text.indexOf(word);
  const length = word.length * (UNSPACED_SCRIPT.test(word) ? 3 : 1);
  const isLast = index + word.length >= text.length - 1;
  const sentenceCount = usage.sentenceCounts.get(word.toLowerCase()) ?? 0;
  const rating = sumSignals(0.34 + Math.min(length, 13) * 0.016, [
    // A word that only ever starts a sentence is a connective or a verb.
    [isSubject(word, text), sentenceCount > 0 ? 0.1 : -0.2],
    [isLast, VERB_FINAL_SCRIPT.test(word) ? -0.3 : 0.08],
    [!usage.capitalizesNouns && /^\p{Lu}/u.test(word) && index > 0, 0.15],
    [usage.capitalizesNouns && /^\p{Ll}/u.test(word), -0.2],
    [/^(?:1\d|20)\d\d$/.test(word), 0.3],
    [NAMING_VERB.test(text.slice(0, index)), 0.25],
    [/^[,;] /.test(text.slice(index + word.length)), 0.04],
    [sentenceCount > 1, 0.04],
  ]);
  return Math.min(rating, MAX_KEYWORD_CONFIDENCE);
}
