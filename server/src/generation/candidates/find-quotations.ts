import {
  hasOutsideReference,
  hasSourceReference,
  hasUnresolvedPronoun,
} from '../grammar/context-dependence';
import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { isFiniteVerb, renderTokens } from '../grammar/tokens';
import type { Clause, Token } from '../grammar/types';
import { joinPassages } from '../structure/split-sentences';
import { formatSentence } from '../text/words';
import { isHistorical } from './terms';
import type { Material, RatedMention, SentenceCandidate } from './types';

const MAX_QUOTATION_LENGTH = 330;

const CONTINUATION = compilePattern(
  '^ (#PREPOSITION? (this | these | such) | it | they | its | their)',
);

/** One or two clauses that may explain a term. */
interface Run {
  rule: string;
  parts: Token[][];
  first: Clause;
  last: Clause;
}

function standsAlone(tokens: Token[]): boolean {
  return !hasOutsideReference(tokens) && !hasUnresolvedPronoun(tokens);
}

/** In "These tidal glaciers end in the sea", the term itself says what is meant. */
function removeDemonstrative({ term, start, tokens, clause }: RatedMention): Token[] {
  const isRedundant =
    start === 1 && clause.tokens[0]?.tag === 'DEMONSTRATIVE' && term.isPlural && tokens.length > 1;
  return isRedundant ? clause.tokens.slice(1) : clause.tokens;
}

function listRuns(mention: RatedMention): Run[] {
  const { clause } = mention;
  const { previous, next, writtenTokens } = clause;
  const tokens = removeDemonstrative(mention);
  const runs: Run[] = [{ rule: 'quotation', parts: [tokens], first: clause, last: clause }];
  if (previous && !standsAlone(clause.tokens)) {
    const parts = [previous.tokens, writtenTokens];
    runs.push({ rule: 'quotation with the previous clause', parts, first: previous, last: clause });
  }
  if (next && hasMatch(CONTINUATION, next.writtenTokens)) {
    const parts = [tokens, next.writtenTokens];
    runs.push({ rule: 'quotation with the next clause', parts, first: clause, last: next });
  }
  return runs;
}

function isQuotable({ parts, last }: Run): boolean {
  return (
    standsAlone(parts[0] ?? []) &&
    // "where m is the mass" continues a formula.
    parts[0]?.[0]?.word !== 'where' &&
    parts.every((tokens) => tokens.some(isFiniteVerb) && !hasSourceReference(tokens)) &&
    !/[:?]$/.test(last.sentence.text)
  );
}

/** Finds the author's own words on a term, for a flashcard where no pattern isolates a definition. */
export function findQuotations(mention: RatedMention, { text }: Material): SentenceCandidate[] {
  const { term, tokens, clause } = mention;
  const isPast = isHistorical(term, clause.tokens);
  return listRuns(mention)
    .filter(isQuotable)
    .flatMap(({ rule, parts, first, last }) => {
      const quotation = parts.map((part) => formatSentence(renderTokens(part))).join(' ');
      if (quotation.length > MAX_QUOTATION_LENGTH) return [];
      return {
        concept: term.text,
        fact: { kind: 'quotation', term, quotation, isPast },
        clause,
        content: parts.flat().filter((token) => !tokens.includes(token)),
        passage: joinPassages(text, first.passage, last.passage),
        rule,
      };
    });
}
