import type { Sentence } from '../structure/types';
import { sampleEvenly } from '../text/sample-evenly';
import { repairTags } from './repair-tags';
import { splitClauses } from './split-clauses';
import { tokenizeSentence } from './tokenize';
import type { Clause, Token } from './types';
import { measureWordUsage, type WordUsage } from './word-usage';

const MAX_SENTENCE_LENGTH = 450;
/** Tagging takes most of the time, so a long source is tagged in part. */
const MAX_SENTENCE_COUNT = 1_000;
const DEFINITION_CUE =
  /\b(?:called|known as|defined|refers? to|termed|(?:is|are) (?:an?|the))\b|: /;

export interface Analysis {
  clauses: Clause[];
  /** Tags a heading, a label or other text that is not a sentence of the document. */
  tokenize: (text: string) => Token[];
}

function preselectSentences(sentences: Sentence[]): Sentence[] {
  const shortSentences = sentences.filter(({ text }) => text.length <= MAX_SENTENCE_LENGTH);
  const selection = new Set(
    sampleEvenly(
      shortSentences.filter(
        ({ text, boldTerms }) => boldTerms.length > 0 || DEFINITION_CUE.test(text),
      ),
      MAX_SENTENCE_COUNT * 0.7,
    ),
  );
  const otherSentences = shortSentences.filter((sentence) => !selection.has(sentence));
  for (const sentence of sampleEvenly(otherSentences, MAX_SENTENCE_COUNT - selection.size)) {
    selection.add(sentence);
  }
  return shortSentences.filter((sentence) => selection.has(sentence));
}

function repairSentence(tokens: Token[], usage: WordUsage): Token[] {
  repairTags(tokens, usage);
  const [first] = tokens;
  const isName = first?.tag === 'NAME' || first?.text === 'I';
  const isNameGenitive =
    first?.tag === 'GENITIVE' && !usage.lowerCaseWords.has(first.word.slice(0, -2));
  // Any part of the sentence can then be quoted inside a question.
  if (first && !isName && !isNameGenitive) first.text = first.text.toLowerCase();
  return tokens;
}

/** Tags English sentences and splits them into clauses. */
export function analyzeSentences(sentences: Sentence[]): Analysis {
  const taggedSentences = preselectSentences(sentences).map((sentence) => ({
    sentence,
    tokens: tokenizeSentence(sentence.text),
  }));
  const usage = measureWordUsage(taggedSentences.map(({ tokens }) => tokens));
  return {
    clauses: taggedSentences.flatMap(({ sentence, tokens }) =>
      splitClauses(repairSentence(tokens, usage)).map((clauseTokens, index) => ({
        tokens: clauseTokens,
        sentence,
        index,
      })),
    ),
    tokenize: (text) => repairSentence(tokenizeSentence(text.slice(0, MAX_SENTENCE_LENGTH)), usage),
  };
}
