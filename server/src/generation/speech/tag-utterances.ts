import { repairTags } from '../grammar/repair-tags';
import { tokenizeSentence } from '../grammar/tokenize';
import { hasTag } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { measureWordUsage } from '../grammar/word-usage';
import type { Sentence, SourceDocument } from '../structure/types';
import { sampleEvenly } from '../text/sample-evenly';
import { hasPunctuation } from './parse-speech';
import { rateBoundary } from './sentence-boundaries';
import type { Utterance } from './types';

/** Tagging takes most of the time, so a long talk is tagged in part. */
const MAX_SENTENCE_COUNT = 900;
const MAX_SENTENCE_LENGTH = 450;
/** Bounds the backtracking of the patterns. */
const MAX_TOKEN_COUNT = 80;
const DEFINITION_CUE = /\b(?:call(?:ed)?|means?|defined?|refers?|(?:is|are) (?:an?|the|when))\b/;

function selectSentences(sentences: Sentence[]): Set<Sentence> {
  const shortSentences = sentences.filter(
    ({ text }) =>
      text.length <= MAX_SENTENCE_LENGTH && (text.match(/[ ,—]/g)?.length ?? 0) <= MAX_TOKEN_COUNT,
  );
  const selection = new Set(
    sampleEvenly(
      shortSentences.filter(({ text }) => DEFINITION_CUE.test(text)),
      MAX_SENTENCE_COUNT,
    ),
  );
  const otherSentences = shortSentences.filter((sentence) => !selection.has(sentence));
  return new Set([
    ...selection,
    ...sampleEvenly(otherSentences, MAX_SENTENCE_COUNT - selection.size),
  ]);
}

function rateTokenBoundaries(tokens: Token[]): Map<Token, number> {
  const words = tokens.map(({ word }) => word);
  return new Map(
    tokens.map((token, index) => [token, index === 0 ? 1 : rateBoundary(words, index)]),
  );
}

export function tagUtterances({ sentences, text }: SourceDocument): Utterance[] {
  const isPunctuated = hasPunctuation(text);
  const selection = selectSentences(sentences);
  const utterances: Utterance[] = [];
  sentences.forEach((sentence, index) => {
    if (!selection.has(sentence)) return;
    const last = utterances.at(-1);
    const previous = last?.index === index - 1 ? last : null;
    const tokens = tokenizeSentence(sentence.text);
    const boundaryProbabilities = rateTokenBoundaries(isPunctuated ? [] : tokens);
    utterances.push({ sentence, index, tokens, previous, isPunctuated, boundaryProbabilities });
  });
  const usage = measureWordUsage(utterances.map(({ tokens }) => tokens));
  for (const { tokens } of utterances) {
    repairTags(tokens, usage);
    const [first] = tokens;
    // Any part of the sentence can then be quoted inside a question.
    if (first && !hasTag(first, 'NAME', 'GENITIVE')) first.text = first.word;
  }
  return utterances;
}
