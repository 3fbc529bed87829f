import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';

/**
 * Await it before using a tensor. A top-level await would keep a worker thread from loading this
 * module from its TypeScript source.
 */
export const backendReady: Promise<unknown> = tf.setBackend('wasm');

export type Matrix = tf.Tensor2D;

/** The backend multiplies a transposed matrix 8 times slower, so the gradient transposes first. */
export function multiplyMatrices(left: Matrix, right: Matrix): Matrix {
  return tf.customGrad<Matrix>((_left, _right, save) => {
    // Keeps both operands from being disposed before the gradient is computed.
    (save as tf.GradSaveFunc)([left, right]);
    return {
      value: tf.matMul(left, right),
      gradFunc: (gradient, [savedLeft = left, savedRight = right]) => [
        tf.matMul(gradient, tf.transpose(savedRight)),
        tf.matMul(tf.transpose(savedLeft), gradient),
      ],
    };
  })(left, right);
}

function addRow(
  target: Float32Array,
  targetRow: number,
  source: Float32Array,
  sourceRow: number,
  width: number,
): void {
  const targetOffset = targetRow * width;
  const sourceOffset = sourceRow * width;
  for (let column = 0; column < width; column += 1) {
    target[targetOffset + column] =
      (target[targetOffset + column] ?? 0) + (source[sourceOffset + column] ?? 0);
  }
}

/** Returns a row for each of `indexLists`: the sum of those rows of `matrix`. */
export function sumRows(matrix: Matrix, indexLists: number[][]): Matrix {
  const width = matrix.shape[1];
  return tf.customGrad<Matrix>(() => {
    const values = matrix.dataSync<'float32'>();
    const sums = new Float32Array(indexLists.length * width);
    indexLists.forEach((indexes, row) => {
      for (const index of indexes) addRow(sums, row, values, index, width);
    });
    const gradFunc = (gradient: Matrix): Matrix => {
      const sumGradients = gradient.dataSync<'float32'>();
      const valueGradients = new Float32Array(matrix.size);
      indexLists.forEach((indexes, row) => {
        for (const index of indexes) addRow(valueGradients, index, sumGradients, row, width);
      });
      return tf.tensor2d(valueGradients, matrix.shape);
    };
    return { value: tf.tensor2d(sums, [indexLists.length, width]), gradFunc };
  })(matrix);
}
