import * as tf from '@tensorflow/tfjs-core';

import { renderTokens } from '../grammar/tokens';
import type { Clause, Token } from '../grammar/types';
import { isBoldIn } from '../structure/is-bold';
import type { Block } from '../structure/types';
import storedNetwork from '../weights/term-network.json';
import { splitIntoBatches } from './batches';
import { measureDocument } from './document-statistics';
import { findBestSpan } from './find-best-span';
import { encodeClause } from './input-features';
import {
  type Activations,
  type NetworkWeights,
  rateBoundaries,
  rateSpans,
  runNetwork,
} from './network';
import type { Span } from './spans';
import { type Network, parseNetwork } from './stored-network';
import {
  type EncodedClause,
  EXPLANATION_FORMS,
  type ExplanationForm,
  SPAN_FORMS,
  type SpanForm,
} from './types';

/** The words of a clause that explain a term. */
export interface Explanation {
  form: SpanForm;
  tokens: Token[];
  /** The probability of this form and exactly these tokens, given that the span is a term. */
  probability: number;
}

/** What the network says about one span. All numbers are probabilities. */
export interface SpanRating {
  /** That the author introduces the span here as a key term. */
  introduction: number;
  /** That the glossary of the source lists it. */
  glossary: number;
  /** That it is a term and the clause explains it well enough for a card. */
  explanation: number;
  /** Of each form of explanation, given that it is a term. */
  forms: Partial<Record<ExplanationForm, number>>;
  explanations: Explanation[];
}

export interface RatedSpan extends Span {
  clause: Clause;
  rating: SpanRating;
}

const BATCH_SIZE = 64;
/** Explanations are searched only for spans and forms of at least these probabilities. */
const MIN_TERM_PROBABILITY = 0.02;
const MIN_FORM_PROBABILITY = 0.12;

let cachedNetwork: Network | undefined;

export function mayBeTerm({ clause, start, end, rating }: RatedSpan): boolean {
  if (Math.max(rating.introduction, rating.explanation) >= MIN_TERM_PROBABILITY) return true;
  const { sentence, tokens } = clause;
  return (
    sentence.boldTerms.length > 0 && isBoldIn(sentence, renderTokens(tokens.slice(start, end)))
  );
}

function addExplanations(
  weights: NetworkWeights,
  ratedSpans: (RatedSpan & { clauseIndex: number })[],
  activations: Activations,
): void {
  const queries = ratedSpans.flatMap((span, spanIndex) =>
    mayBeTerm(span)
      ? SPAN_FORMS.filter((form) => (span.rating.forms[form] ?? 0) >= MIN_FORM_PROBABILITY).map(
          (form) => ({
            clauseIndex: span.clauseIndex,
            span,
            spanIndex,
            form,
          }),
        )
      : [],
  );
  if (queries.length === 0) return;

  const rows = tf.softmax(rateBoundaries(weights, activations, queries)).arraySync();
  queries.forEach(({ span, form }, index) => {
    const { clause, rating } = span;
    const [firstProbabilities = [], lastProbabilities = []] = rows
      .slice(2 * index, 2 * index + 2)
      .map((row) => row.slice(1, clause.tokens.length + 1));
    const best = findBestSpan(firstProbabilities, lastProbabilities, span);
    if (!best) return;
    const tokens = clause.tokens.slice(best.start, best.end);
    rating.explanations.push({
      form,
      tokens: tokens[0]?.tag === 'PUNCTUATION' ? tokens.slice(1) : tokens,
      probability: (rating.forms[form] ?? 0) * best.probability,
    });
  });
}

function rateBatch(
  weights: NetworkWeights,
  batch: (EncodedClause & { clause: Clause })[],
): RatedSpan[] {
  const activations = runNetwork(weights, batch);
  const [ratingLogOdds, formLogits] = rateSpans(weights, activations);
  const ratingRows = tf.sigmoid(ratingLogOdds).arraySync();
  const formRows = tf.softmax(formLogits).arraySync();
  const ratedSpans = batch
    .flatMap(({ clause, spans }, clauseIndex) =>
      spans.map(({ start, end }) => ({ start, end, clause, clauseIndex })),
    )
    .map((span, spanIndex) => {
      const [introduction = 0, glossary = 0, explanation = 0] = ratingRows[spanIndex] ?? [];
      const forms = Object.fromEntries(
        EXPLANATION_FORMS.map((form, index) => [form, formRows[spanIndex]?.[index]]),
      );
      return { ...span, rating: { introduction, glossary, explanation, forms, explanations: [] } };
    });
  addExplanations(weights, ratedSpans, activations);
  return ratedSpans;
}

/** Rates each span of each clause as a term, and finds the words that explain the probable ones. */
export function rateClauses(blocks: Block[], clauses: Clause[]): Map<Clause, RatedSpan[]> {
  cachedNetwork ??= parseNetwork(storedNetwork);
  const { featureIndexes, weights } = cachedNetwork;
  const statistics = measureDocument(blocks, clauses);
  const encodedClauses = clauses
    .map((clause) => ({
      ...encodeClause(clause, statistics, (feature) => featureIndexes.get(feature)),
      clause,
    }))
    .filter(({ spans }) => spans.length > 0);
  const spansByClause = new Map(clauses.map((clause): [Clause, RatedSpan[]] => [clause, []]));
  for (const batch of splitIntoBatches(
    encodedClauses,
    BATCH_SIZE,
    ({ clause }) => clause.tokens.length,
  )) {
    tf.tidy(() => {
      for (const span of rateBatch(weights, batch)) spansByClause.get(span.clause)?.push(span);
    });
  }
  return spansByClause;
}
