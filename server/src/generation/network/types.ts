import type { Span } from './spans';

/** A run of words that explains a term: a noun phrase, a whole clause, or the term's predicate. */
export const SPAN_FORMS = ['phrase', 'clause', 'predicate'] as const;
export type SpanForm = (typeof SPAN_FORMS)[number];

/**
 * How a clause explains a term. `previous`: it names what the previous clause describes.
 * `whole`: no part of it explains the term alone. `none`: it only uses the term.
 */
export const EXPLANATION_FORMS = [...SPAN_FORMS, 'previous', 'whole', 'none'] as const;
export type ExplanationForm = (typeof EXPLANATION_FORMS)[number];

/** A clause as the network takes it: each feature is a row index of the embedding matrix. */
export interface EncodedClause {
  /** Starts and ends with a position that is no token. */
  positionFeatures: number[][];
  spans: Span[];
  spanFeatures: number[][];
}

/** Asks where the words are that explain one span of a batch. */
export interface BoundaryQuery {
  clauseIndex: number;
  span: Span;
  /** Counts the spans of all clauses of the batch. */
  spanIndex: number;
  form: SpanForm;
}
