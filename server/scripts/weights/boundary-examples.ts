import type { CorpusText } from '../../bench/generation/read-corpus';
import { hasPunctuation } from '../../src/generation/structure/parse-speech';
import {
  listBoundaryFeatures,
  toSpokenWord,
} from '../../src/generation/structure/sentence-boundaries';
import type { Example } from './fit-logistic-regression';

const SENTENCE_END = /[.?!;]["”]?$/;
/** After a comma, these words start a new thought, where another captioner would end the sentence. */
const THOUGHT_START = /^(?:and (?:so|then|it|this|that|we|you|i|they)|but|so|okay|right)\b/;

/** Labels each gap between two words of a punctuated transcript by whether a sentence starts there. */
export function listBoundaryExamples({ origin, text }: CorpusText): Example[] {
  if (!hasPunctuation(text)) return [];
  const writtenWords = text.split(/\s+/).filter((word) => toSpokenWord(word) !== '');
  const words = writtenWords.map(toSpokenWord);
  return writtenWords.slice(0, -1).map((previous, previousIndex) => {
    const index = previousIndex + 1;
    const startsThought = THOUGHT_START.test(words.slice(index, index + 2).join(' '));
    return {
      features: listBoundaryFeatures(words, index),
      isPositive: SENTENCE_END.test(previous) || (previous.endsWith(',') && startsThought),
      count: 1,
      origin,
    };
  });
}
