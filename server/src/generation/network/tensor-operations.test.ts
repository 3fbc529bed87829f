import * as tf from '@tensorflow/tfjs-core';
import { beforeAll, describe, expect, it } from 'vitest';

import { backendReady, multiplyMatrices, sumRows } from './tensor-operations';

const MATRIX = [
  [1, 2],
  [10, 20],
  [100, 200],
];

beforeAll(() => backendReady);

describe('sumRows', () => {
  it('sums the listed rows, and gives zeros for an empty list', () => {
    expect(sumRows(tf.tensor2d(MATRIX), [[0, 2], []]).arraySync()).toEqual([
      [101, 202],
      [0, 0],
    ]);
  });

  it('gives each row the gradients of all sums that use it', () => {
    const computeGradient = tf.grad((matrix) => sumRows(matrix, [[0, 2], [2]]));

    expect(
      computeGradient(
        tf.tensor2d(MATRIX),
        tf.tensor2d([
          [1, 2],
          [3, 4],
        ]),
      ).arraySync(),
    ).toEqual([
      [1, 2],
      [0, 0],
      [4, 6],
    ]);
  });
});

describe('multiplyMatrices', () => {
  it('has the gradients of a matrix product', () => {
    const computeGradients = tf.grads(multiplyMatrices);

    const gradients = computeGradients(
      [tf.tensor2d([[1, 2]]), tf.tensor2d([[3], [4]])],
      tf.tensor2d([[10]]),
    );

    expect(gradients.map((gradient) => gradient.arraySync())).toEqual([[[30, 40]], [[10], [20]]]);
  });
});
