import { createLiteralTerm } from '../candidates/terms';
import type { LayoutCandidate, Material } from '../candidates/types';
import { parseLabelledLine } from '../structure/labelled-line';
import type { Sentence } from '../structure/types';
import { sampleEvenly } from '../text/sample-evenly';
import { countWords, UNSPACED_SCRIPT } from '../text/words';
import { ARTICLE, DEFINING_VERB, NAMING_VERB, NON_TERM_START } from './foreign-vocabulary';
import { isEditorialLabel } from './labels';
import { isVerbal } from './note-text';
import { getTitle } from './outline-context';
import {
  findKeywords,
  isSubject,
  type KeywordUsage,
  measureKeywordUsage,
  rateKeyword,
} from './rate-keyword';
import { type Signal, sumSignals } from './sum-signals';

const MAX_SENTENCE_COUNT = 1_000;
const MAX_SENTENCE_LENGTH = 200;
const MAX_ANSWER_WORD_COUNT = 3;
const MAX_SUBJECT_LENGTH = 45;
const MAX_SENTENCE_KEYWORD_COUNT = 2;
const MIN_CONTEXT_WORD_COUNT = 4;
const MIN_UNSPACED_CONTEXT_LENGTH = 10;
const MIN_CLUE_WORD_COUNT = 8;
const TERM_CONFIDENCE = 0.75;
const BOLD_CONFIDENCE = 0.56;
/** From this many sentences with bold terms, the author has marked what matters. */
const MIN_BOLD_SENTENCE_COUNT = 5;

function createWordCloze(sentence: Sentence, word: string, confidence: number): LayoutCandidate[] {
  const [before = '', after, ...rest] = sentence.text.split(word);
  if (after === undefined || rest.length > 0 || countWords(word) > MAX_ANSWER_WORD_COUNT) return [];
  const context = before + after;
  const hasContext = UNSPACED_SCRIPT.test(context)
    ? context.length >= MIN_UNSPACED_CONTEXT_LENGTH
    : countWords(context) >= MIN_CONTEXT_WORD_COUNT;
  const splitsWord = /\p{LC}/u.test(before.slice(-1) + after.charAt(0));
  const isYear = /^\d{4}$/.test(word);
  if (!hasContext || splitsWord || (!isYear && isEditorialLabel(word))) return [];
  // In many languages, the word before a noun shows its gender and case, as a distractor should.
  const article = before.trimEnd().split(' ').at(-1)?.toLowerCase() ?? '';
  const term = { ...createLiteralTerm(word, isYear ? 'year' : 'common'), article };
  const fact = { kind: 'cloze', term, before, after, isUnambiguous: true } as const;
  return [{ concept: word, fact, confidence, passage: sentence, rule: 'keyword' }];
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

/** Returns the subject of a sentence such as "La erosión es un proceso ...". */
function findDefinedTerm(text: string): string | undefined {
  const start = ARTICLE.exec(text)?.[0].length ?? 0;
  const end = text
    .slice(0, MAX_SUBJECT_LENGTH)
    .split('')
    .findIndex((_, index) => index > start && DEFINING_VERB.test(text.slice(index)));
  const subject = text.slice(start, Math.max(end, 0));
  const isName = /^[\p{L}\p{M} -]{3,}$/u.test(subject) && !NON_TERM_START.test(subject);
  return isName ? subject : undefined;
}

/** Returns the title above the sentence, as the sentence spells it, if it is the subject. */
function findTitleSubject({ text, block }: Sentence): string | undefined {
  const title = block.parent?.children[0] === block ? getTitle(block.parent) : '';
  const index = text.toLowerCase().indexOf(title.toLowerCase());
  const mention = text.slice(index, index + title.length);
  return title !== '' && index >= 0 && isSubject(mention, text) ? mention : undefined;
}

/** Finds the term that a sentence defines or names. */
function findTermCloze(sentence: Sentence): LayoutCandidate[] {
  const { text, boldTerms } = sentence;
  const words = [
    findTitleSubject(sentence),
    findDefinedTerm(text),
    boldTerms.find((word) => NAMING_VERB.test(text.slice(0, text.indexOf(word)))),
  ].filter((word) => word !== undefined);
  const [word] = words;
  if (word === undefined) return [];
  const confidence = sumSignals(TERM_CONFIDENCE, [
    ...listSentenceSignals(sentence),
    [words.length > 1 || boldTerms.includes(word), 0.15],
  ]);
  const rule = 'defined word';
  return createWordCloze(sentence, word, confidence).map((cloze) => ({ ...cloze, rule }));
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
    ]);
    return createWordCloze(sentence, word, confidence);
  });
}

function findKeywordClozes(
  sentence: Sentence,
  usage: KeywordUsage,
  hasBoldTerms: boolean,
): LayoutCandidate[] {
  const { text, block } = sentence;
  const signals: Signal[] = [
    ...listSentenceSignals(sentence),
    [block.kind !== 'paragraph' || hasBoldTerms, -0.12],
  ];
  return findKeywords(text)
    .flatMap((word) =>
      createWordCloze(sentence, word, sumSignals(rateKeyword(word, text, usage), signals)),
    )
    .sort((first, second) => second.confidence - first.confidence)
    .slice(0, MAX_SENTENCE_KEYWORD_COUNT);
}

/** A line that starts with a short label is asked as a label with its value. */
function isEntry({ text }: Sentence): boolean {
  const label = parseLabelledLine(text)?.label;
  return label !== undefined && countWords(label) <= MAX_ANSWER_WORD_COUNT && !/\d{4}/.test(label);
}

/** Finds clozes without grammar, for languages other than English. */
export function findWordClozes({ sentences, isEnglish }: Material): LayoutCandidate[] {
  if (isEnglish) return [];
  const statements = sampleEvenly(
    sentences.filter(
      (sentence) =>
        sentence.text.length <= MAX_SENTENCE_LENGTH &&
        !/[?？]|[:：]$/.test(sentence.text) &&
        !isEntry(sentence),
    ),
    MAX_SENTENCE_COUNT,
  );
  const usage = measureKeywordUsage(statements);
  const hasBoldTerms =
    sentences.filter(({ boldTerms }) => boldTerms.length > 0).length >= MIN_BOLD_SENTENCE_COUNT;
  return statements.flatMap((sentence) => {
    const termClozes = findTermCloze(sentence);
    return termClozes.length > 0
      ? termClozes
      : [...findBoldClozes(sentence), ...findKeywordClozes(sentence, usage, hasBoldTerms)];
  });
}
