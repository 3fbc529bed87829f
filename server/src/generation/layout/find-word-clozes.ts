import { parseLabelledLine } from '../structure/labelled-line';
import type { Sentence } from '../structure/types';
import { sampleEvenly } from '../text/sample-evenly';
import { countWords, incrementCount, UNSPACED_SCRIPT } from '../text/words';
import { isVerbal } from './note-text';
import { type Signal, sumSignals } from './sum-signals';
import { createLiteralTerm } from '../candidates/terms';
import type { LayoutCandidate, Material } from '../candidates/types';

const MAX_SENTENCE_COUNT = 1_000;
const MAX_SENTENCE_LENGTH = 200;
const MAX_ANSWER_WORD_COUNT = 3;
const MIN_CONTEXT_WORD_COUNT = 4;
const MIN_UNSPACED_CONTEXT_LENGTH = 10;
const MIN_CLUE_WORD_COUNT = 8;
const MAX_NAME_SHARE = 0.2;
const BOLD_CONFIDENCE = 0.56;
const MAX_KEYWORD_CONFIDENCE = 0.75;
/** From this many sentences with bold terms, the author has marked what matters. */
const MIN_BOLD_SENTENCE_COUNT = 5;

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

/** Chinese and Thai mark no word boundaries, so a dictionary has to find them. */
function findKeywords(text: string): string[] {
  if (!UNSPACED_SCRIPT.test(text) || /\p{sc=Hiragana}/u.test(text))
    return text.match(KEYWORD) ?? [];
  return [...wordSegmenter.segment(text)]
    .filter(({ isWordLike, segment }) => isWordLike && segment.length > 1)
    .map(({ segment }) => segment);
}

function createWordCloze(sentence: Sentence, word: string, confidence: number): LayoutCandidate[] {
  const [before = '', after, ...rest] = sentence.text.split(word);
  if (after === undefined || rest.length > 0 || countWords(word) > MAX_ANSWER_WORD_COUNT) return [];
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

/** Whether at most an article precedes `word`. */
function isSubject(word: string, text: string): boolean {
  return /^\p{L}{0,3}[ '’]?$/u.test(text.slice(0, text.indexOf(word)));
}

/** In any language, a term tends to be long, and to be its sentence's subject or last word. */
function rateKeyword(
  word: string,
  text: string,
  sentenceCount: number,
  capitalizesNouns: boolean,
): number {
  const index = text.indexOf(word);
  const length = word.length * (UNSPACED_SCRIPT.test(word) ? 3 : 1);
  const isLast = index + word.length >= text.length - 1;
  const rating = sumSignals(0.34 + Math.min(length, 13) * 0.016, [
    [isSubject(word, text), 0.1],
    [isLast, VERB_FINAL_SCRIPT.test(word) ? -0.3 : 0.08],
    [!capitalizesNouns && /^\p{Lu}/u.test(word) && (index > 0 || word.includes(' ')), 0.15],
    [/^\d/.test(word), 0.3],
    [/^[,;] /.test(text.slice(index + word.length)), 0.04],
    [sentenceCount > 1, 0.04],
  ]);
  return Math.min(rating, MAX_KEYWORD_CONFIDENCE);
}

/** In German, a capital marks any noun and not only a name. */
function hasCapitalizedNouns(sentences: Sentence[]): boolean {
  const words = sentences.flatMap(({ text }) => text.split(' ').slice(1));
  return words.filter((word) => /^\p{Lu}/u.test(word)).length > words.length * MAX_NAME_SHARE;
}

/** Lists what makes a blank in `sentence` hard to fill, whichever word it replaces. */
function listSentenceSignals({ text, block }: Sentence): Signal[] {
  const isShort = !/\p{Lo}/u.test(text) && countWords(text) < MIN_CLUE_WORD_COUNT;
  return [
    [isShort, -0.15],
    // A nested bullet continues the thought of its parent.
    [block.parent?.kind === 'item', -0.15],
    [!isVerbal(text), -0.5],
  ];
}

function findBoldClozes(sentence: Sentence): LayoutCandidate[] {
  const { text, boldTerms, block } = sentence;
  return boldTerms.flatMap((word) => {
    const confidence = sumSignals(BOLD_CONFIDENCE, [
      ...listSentenceSignals(sentence),
      [isSubject(word, text), 0.2],
      // A sentence that ends with a term, or glosses it, usually introduces it.
      [/^(?:[.,:。、，]| \(|$)/.test(text.slice(text.indexOf(word) + word.length)), 0.1],
      // A later sentence often refers to an earlier one.
      [block.sentences[0] === sentence, 0.08],
      // The sentence is complete without the word, so it gives no clue to it.
      [text.includes(`(${word})`) || text.includes(`, ${word},`), -0.2],
      // The line is asked as a label with its value.
      [parseLabelledLine(text)?.label === word, -0.3],
    ]);
    return createWordCloze(sentence, word, confidence);
  });
}

/** Finds clozes without grammar, for languages other than English: bold terms, then keywords. */
export function findWordClozes({ sentences, isEnglish }: Material): LayoutCandidate[] {
  if (isEnglish) return [];
  const shortSentences = sampleEvenly(
    sentences.filter(
      ({ text }) => text.length <= MAX_SENTENCE_LENGTH && !/[?？]|[:：]$/.test(text),
    ),
    MAX_SENTENCE_COUNT,
  );
  const keywords = shortSentences.map(({ text }) => [...new Set(findKeywords(text))]);
  const sentenceCounts = new Map<string, number>();
  for (const word of keywords.flat()) incrementCount(sentenceCounts, word.toLowerCase());
  const capitalizesNouns = hasCapitalizedNouns(shortSentences);
  const hasBoldTerms =
    sentences.filter(({ boldTerms }) => boldTerms.length > 0).length >= MIN_BOLD_SENTENCE_COUNT;

  return shortSentences.flatMap((sentence, index) => {
    const signals: Signal[] = [
      ...listSentenceSignals(sentence),
      [sentence.block.kind !== 'paragraph' || hasBoldTerms, -0.12],
    ];
    const keywordClozes = (keywords[index] ?? []).flatMap((word) => {
      const rating = rateKeyword(
        word,
        sentence.text,
        sentenceCounts.get(word.toLowerCase()) ?? 1,
        capitalizesNouns,
      );
      return createWordCloze(sentence, word, sumSignals(rating, signals));
    });
    return [...findBoldClozes(sentence), ...keywordClozes];
  });
}
