import * as tf from '@tensorflow/tfjs-core';

import type { NetworkWeights } from './network';
import type { Matrix } from './tensor-operations';

export interface Network {
  /** The row of each feature in the embedding matrix. */
  featureIndexes: Map<string, number>;
  weights: NetworkWeights;
}

interface StoredMatrix {
  rowCount: number;
  /** The weight that a stored value of 1 stands for. */
  scale: number;
  /** One signed byte for each weight, row by row, in Base64. */
  values: string;
}

export interface StoredNetwork {
  features: string[];
  matrices: Record<keyof NetworkWeights, StoredMatrix>;
}

const MAX_STORED_VALUE = 127;

export function mapValues<Key extends string, Input, Output>(
  record: Record<Key, Input>,
  convert: (value: Input) => Output,
): Record<Key, Output> {
  const entries = Object.entries<Input>(record).map(([key, value]) => [key, convert(value)]);
  return Object.fromEntries(entries) as Record<Key, Output>;
}

function serializeMatrix(matrix: Matrix): StoredMatrix {
  const weights = matrix.dataSync<'float32'>();
  const scale =
    weights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0) / MAX_STORED_VALUE;
  const values = Int8Array.from(weights, (weight) => Math.round(weight / scale));
  return { rowCount: matrix.shape[0], scale, values: Buffer.from(values).toString('base64') };
}

function parseMatrix({ rowCount, scale, values }: StoredMatrix): Matrix {
  const weights = Float32Array.from(
    new Int8Array(Buffer.from(values, 'base64')),
    (value) => value * scale,
  );
  return tf.tensor2d(weights, [rowCount, weights.length / rowCount]);
}

export function serializeNetwork({ featureIndexes, weights }: Network): StoredNetwork {
  return { features: [...featureIndexes.keys()], matrices: mapValues(weights, serializeMatrix) };
}

export function parseNetwork({ features, matrices }: StoredNetwork): Network {
  return {
    featureIndexes: new Map(features.map((feature, index) => [feature, index])),
    weights: mapValues(matrices, parseMatrix),
  };
}
