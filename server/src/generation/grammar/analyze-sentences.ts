import { removeInflection } from '../concept-key';
import { joinPassages } from '../structure/split-sentences';
import type { Sentence, SourceDocument } from '../structure/types';
import { sampleEvenly } from '../text/sample-evenly';
import { getWordRarity } from '../text/word-rarity';
import { repairTags } from './repair-tags';
import { resolveDemonstrative } from './resolve-demonstrative';
import { resolveNoun } from './resolve-noun';
import { resolvePronoun } from './resolve-pronoun';
import { type ClauseTokens, splitClauses } from './split-clauses';
import { tokenizeSentence } from './tokenize';
import { hasTag, isContentWord, isNoun } from './tokens';
import type { Clause, Token } from './types';
import { getPhraseKey, measureWordUsage, type WordUsage } from './word-usage';

const MAX_SENTENCE_LENGTH = 450;
/** Bounds the backtracking of the sentence patterns. */
const MAX_TOKEN_COUNT = 80;
/** Tagging takes most of the time, so a long source is tagged in part. */
const MAX_SENTENCE_COUNT = 400;
const MAX_BOLD_TERM_WORD_COUNT = 3;
/** How many earlier clauses of the paragraph are searched for a second possible antecedent. */
const RIVAL_CLAUSE_COUNT = 4;
const DEFINITION_CUE =
  /\b(?:called|known as|defined|refers? to|termed|(?:is|are) (?:an?|the))\b|: /;

export interface Analysis {
  clauses: Clause[];
  /** Tags a heading, a label or other text that is not a sentence of the document. */
  tokenize: (text: string) => Token[];
}

function preselectSentences(sentences: Sentence[]): Sentence[] {
  const shortSentences = sentences.filter(
    ({ text }) =>
      text.length <= MAX_SENTENCE_LENGTH && (text.match(/[ ,—]/g)?.length ?? 0) <= MAX_TOKEN_COUNT,
  );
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

/** Tags a short bold phrase as one noun phrase, since the author marked it as a term. */
function tagBoldTerm(tokens: Token[], boldTerm: string): void {
  const words = boldTerm.toLowerCase().split(' ');
  const start = tokens.findIndex((_, index) =>
    words.every((word, offset) => tokens[index + offset]?.word === word),
  );
  const span = start < 0 ? [] : tokens.slice(start, start + words.length);
  const isLink = ({ word }: Token, index: number): boolean =>
    index === 1 && words.length === 3 && /^(?:and|of|to)$/.test(word);
  if (
    span.length > MAX_BOLD_TERM_WORD_COUNT ||
    !span.every((token, index) => isContentWord(token) || isLink(token, index))
  )
    return;
  if (hasTag(span.at(-1), 'PAST') || (span.length > 1 && !span.some(isNoun))) return;
  span.forEach((token, index) => {
    if (isLink(token, index)) token.tag = 'LINK';
    else if (!isNoun(token)) token.tag = 'NOUN';
  });
}

function repairSentence(tokens: Token[], usage: WordUsage, boldTerms: string[] = []): Token[] {
  repairTags(tokens, usage);
  for (const boldTerm of boldTerms) tagBoldTerm(tokens, boldTerm);
  const [first] = tokens;
  const isName = first?.tag === 'NAME' || first?.text === 'I';
  const isNameGenitive =
    first?.tag === 'GENITIVE' &&
    (usage.capitalizedCounts.has(getPhraseKey(first)) ||
      (!usage.lowerCaseCounts.has(removeInflection(first.word.slice(0, -2))) &&
        getWordRarity(first.word.slice(0, -2)) > 0));
  // Any part of the sentence can then be quoted inside a question.
  if (first && !isName && !isNameGenitive) first.text = first.text.toLowerCase();
  return tokens;
}

function listRecentTokens(clause: Clause | null, clauseCount: number): Token[] {
  return clause && clauseCount > 0
    ? [...listRecentTokens(clause.previous, clauseCount - 1), ...clause.tokens]
    : [];
}

/** Creates a clause whose references to the previous clause are resolved, where that is safe. */
function createClause(
  clauseTokens: ClauseTokens,
  sentence: Sentence,
  previous: Clause | null,
  text: string,
): Clause {
  const clause = {
    ...clauseTokens,
    tokens: resolveDemonstrative(clauseTokens.tokens),
    writtenTokens: clauseTokens.tokens,
    sentence,
    passage: sentence,
    previous,
    next: null,
  };
  const tokens =
    previous &&
    (resolvePronoun(clause.tokens, previous.tokens) ??
      resolveNoun(clause.tokens, previous.tokens, listRecentTokens(previous, RIVAL_CLAUSE_COUNT)));
  return tokens
    ? { ...clause, tokens, passage: joinPassages(text, previous.passage, sentence) }
    : clause;
}

/** Tags the sentences of an English document and splits them into clauses. */
export function analyzeSentences({
  text,
  sentences,
  isEnglish,
  isSpeech,
}: SourceDocument): Analysis {
  const tokensBySentence = new Map(
    preselectSentences(isEnglish ? sentences : []).map((sentence) => [
      sentence,
      tokenizeSentence(sentence.text),
    ]),
  );
  const usage = measureWordUsage([...tokensBySentence.values()]);
  const clauses: Clause[] = [];
  let previous: Clause | null = null;
  for (const sentence of sentences) {
    const tokens = tokensBySentence.get(sentence);
    if (!tokens || previous?.sentence.block !== sentence.block) previous = null;
    if (!tokens) continue;
    const isUnpunctuated = isSpeech && !/[,.?]./.test(sentence.excerpt);
    repairSentence(tokens, usage, sentence.boldTerms);
    for (const clauseTokens of splitClauses(tokens, isUnpunctuated)) {
      const clause = createClause(clauseTokens, sentence, previous, text);
      if (previous) previous.next = clause;
      clauses.push(clause);
      previous = clause;
    }
  }
  return {
    clauses,
    tokenize: (phrase) =>
      repairSentence(tokenizeSentence(phrase.slice(0, MAX_SENTENCE_LENGTH)), usage),
  };
}
