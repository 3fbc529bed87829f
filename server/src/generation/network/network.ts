import * as tf from '@tensorflow/tfjs-core';

import type { Span } from './spans';
import { type Matrix, multiplyMatrices, sumRows } from './tensor-operations';
import { type BoundaryQuery, type EncodedClause, EXPLANATION_FORMS, SPAN_FORMS } from './types';

/*
 * A bidirectional LSTM reads the summed feature embeddings of a clause's tokens. One hidden layer
 * rates each span as a term, and another finds the first and last token of its explanation.
 */

export const WIDTH = 48;
const GATE_COUNT = 4;

/** Each token is projected once for each role that it can have towards a span. */
const ROLES = { before: 0, first: 1, last: 2, after: 3, boundary: 4 };
const ROLE_COUNT = Object.keys(ROLES).length;

/** The upper bounds of the distances between a term and a token that share an embedding. */
const DISTANCE_BOUNDS = [
  -24,
  -16,
  -11,
  -7,
  -5,
  -4,
  -3,
  -2,
  -1,
  0,
  1,
  2,
  3,
  4,
  6,
  10,
  15,
  23,
  Infinity,
];

/** The first outputs of a span, each a log-odds. One for each of `EXPLANATION_FORMS` follows. */
const RATING_COUNT = 3;

/** The matrices of the network, except for the embeddings, which have a row for each feature. */
export const LAYER_SHAPES = {
  forward: [2 * WIDTH, GATE_COUNT * WIDTH],
  backward: [2 * WIDTH, GATE_COUNT * WIDTH],
  roles: [2 * WIDTH, ROLE_COUNT * WIDTH],
  spanOutput: [WIDTH, RATING_COUNT + EXPLANATION_FORMS.length],
  query: [WIDTH, WIDTH],
  distances: [SPAN_FORMS.length * DISTANCE_BOUNDS.length, WIDTH],
  boundaryOutput: [WIDTH, 2],
} satisfies Record<string, [number, number]>;

export type NetworkWeights = Record<keyof typeof LAYER_SHAPES | 'embeddings', Matrix>;

/** The hidden layers for a batch of clauses. */
export interface Activations {
  batch: EncodedClause[];
  /** `ROLE_COUNT` rows for each position of each clause, padded to the longest clause. */
  roleVectors: Matrix;
  /** A row for each span of each clause. */
  spanVectors: Matrix;
}

export function countPositions(batch: EncodedClause[]): number {
  return Math.max(...batch.map(({ positionFeatures }) => positionFeatures.length));
}

function listRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Returns the state at each position of each clause. In either direction, the padding comes last. */
function runLstm(
  weights: NetworkWeights,
  batch: EncodedClause[],
  direction: 'forward' | 'backward',
): Matrix {
  const steps = listRange(countPositions(batch));
  // Maps a step to its position, and a position to its step.
  const orient = ({ positionFeatures: { length } }: EncodedClause, index: number): number =>
    direction === 'backward' && index < length ? length - 1 - index : index;
  const inputs = sumRows(
    weights.embeddings,
    steps.flatMap((step) =>
      batch.map((clause) => clause.positionFeatures[orient(clause, step)] ?? []),
    ),
  );

  let state: Matrix = tf.zeros([batch.length, WIDTH]);
  let cell = state;
  const states = tf.split<Matrix>(inputs, steps.length).map((stepInputs) => {
    const gates = multiplyMatrices(tf.concat([stepInputs, state], 1), weights[direction]);
    const [input, forget, update, output] = tf.split(gates, GATE_COUNT, 1) as [
      Matrix,
      Matrix,
      Matrix,
      Matrix,
    ];
    cell = tf.add(tf.mul(tf.sigmoid(forget), cell), tf.mul(tf.sigmoid(input), tf.tanh(update)));
    state = tf.mul(tf.sigmoid(output), tf.tanh(cell));
    return state;
  });
  return sumRows(
    tf.concat(states),
    batch.flatMap((clause, index) =>
      steps.map((position) => [orient(clause, position) * batch.length + index]),
    ),
  );
}

/** `applyDropout` is for fitting. */
export function runNetwork(
  weights: NetworkWeights,
  batch: EncodedClause[],
  applyDropout = (states: Matrix): Matrix => states,
): Activations {
  const states = tf.concat(
    [runLstm(weights, batch, 'forward'), runLstm(weights, batch, 'backward')],
    1,
  );
  const roleVectors: Matrix = tf.reshape(multiplyMatrices(applyDropout(states), weights.roles), [
    -1,
    WIDTH,
  ]);

  const positionCount = countPositions(batch);
  const roleRows = batch.flatMap(({ spans }, clauseIndex) => {
    const getRow = (position: number, role: number): number =>
      (clauseIndex * positionCount + position) * ROLE_COUNT + role;
    // A token's position is its index plus 1.
    return spans.map(({ start, end }) => [
      getRow(start, ROLES.before),
      getRow(start + 1, ROLES.first),
      getRow(end, ROLES.last),
      getRow(end + 1, ROLES.after),
    ]);
  });
  const spanEmbeddings = sumRows(
    weights.embeddings,
    batch.flatMap(({ spanFeatures }) => spanFeatures),
  );
  const spanVectors = tf.relu(tf.add<Matrix>(sumRows(roleVectors, roleRows), spanEmbeddings));
  return { batch, roleVectors, spanVectors };
}

/** Returns for each span the log-odds of its ratings, and the logits of its forms. */
export function rateSpans(weights: NetworkWeights, { spanVectors }: Activations): [Matrix, Matrix] {
  const outputs = multiplyMatrices(spanVectors, weights.spanOutput);
  return tf.split(outputs, [RATING_COUNT, EXPLANATION_FORMS.length], 1) as [Matrix, Matrix];
}

function getDistanceIndex(tokenIndex: number, { start, end }: Span): number {
  const distance = Math.min(tokenIndex - start, 0) + Math.max(tokenIndex - end + 1, 0);
  return DISTANCE_BOUNDS.findIndex((bound) => distance <= bound);
}

/** Returns two rows for each query: the logits of each position being the first and the last. */
export function rateBoundaries(
  weights: NetworkWeights,
  { batch, roleVectors, spanVectors }: Activations,
  queries: BoundaryQuery[],
): Matrix {
  const positions = listRange(countPositions(batch));
  const mapPositions = (
    getRow: (query: BoundaryQuery, position: number, queryIndex: number) => number,
  ): number[][] =>
    queries.flatMap((query, queryIndex) =>
      positions.map((position) => [getRow(query, position, queryIndex)]),
    );

  const queryVectors = multiplyMatrices(
    sumRows(
      spanVectors,
      queries.map(({ spanIndex }) => [spanIndex]),
    ),
    weights.query,
  );
  const hiddenVectors = tf.addN([
    sumRows(
      queryVectors,
      mapPositions((_query, _position, queryIndex) => queryIndex),
    ),
    sumRows(
      roleVectors,
      mapPositions(
        ({ clauseIndex }, position) =>
          (clauseIndex * positions.length + position) * ROLE_COUNT + ROLES.boundary,
      ),
    ),
    sumRows(
      weights.distances,
      mapPositions(
        ({ span, form }, position) =>
          SPAN_FORMS.indexOf(form) * DISTANCE_BOUNDS.length + getDistanceIndex(position - 1, span),
      ),
    ),
  ]);
  const logits = multiplyMatrices(tf.relu(hiddenVectors), weights.boundaryOutput);
  return tf.reshape(tf.transpose(tf.reshape(logits, [queries.length, -1, 2]), [0, 2, 1]), [
    -1,
    positions.length,
  ]);
}
