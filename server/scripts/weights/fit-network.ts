// Registers the gradients of the core operations.
import '@tensorflow/tfjs-layers';

import { createSeededRandom, shuffleItems } from '@riffle/domain';
import * as tf from '@tensorflow/tfjs-core';

import {
  countPositions,
  LAYER_SHAPES,
  type NetworkWeights,
  rateBoundaries,
  rateSpans,
  runNetwork,
  WIDTH,
} from '../../src/generation/network/network';
import { mapValues } from '../../src/generation/network/stored-network';
import type { Matrix } from '../../src/generation/network/tensor-operations';
import { EXPLANATION_FORMS, SPAN_FORMS } from '../../src/generation/network/types';
import { splitIntoBatches } from '../../src/generation/network/batches';
import type { TermExample } from './term-examples';
import type { TrainingSet } from './training-set';

type Random = () => number;

const BATCH_SIZE = 48;
const LEARNING_RATE = 0.005;
const INITIAL_DEVIATION = 0.08;
const FEATURE_DROPOUT_RATE = 0.25;
const STATE_DROPOUT_RATE = 0.2;
/** Each epoch leaves out most of the clauses that have neither a bold term nor an explanation label. */
const PLAIN_CLAUSE_SHARE = 0.03;
const GLOSSARY_LOSS_WEIGHT = 0.5;
/** How much of the running average of the weights remains after each step. */
const AVERAGE_DECAY = 0.998;

function drawSeed(random: Random): number {
  return Math.floor(random() * 2 ** 31);
}

function dropFeatures(example: TermExample, random: Random): TermExample {
  const positionFeatures = example.positionFeatures.map((features) =>
    features.filter(() => random() >= FEATURE_DROPOUT_RATE),
  );
  return { ...example, positionFeatures };
}

function createOneHotRows(indexes: number[], width: number): Matrix {
  return tf.tensor2d(
    indexes.map((hotIndex) =>
      Array.from({ length: width }, (_, index) => Number(index === hotIndex)),
    ),
  );
}

function computeLoss(weights: NetworkWeights, batch: TermExample[], random: Random): tf.Scalar {
  const activations = runNetwork(
    weights,
    batch,
    (states) => tf.dropout(states, STATE_DROPOUT_RATE, undefined, drawSeed(random)) as Matrix,
  );
  const [ratingLogOdds, formLogits] = rateSpans(weights, activations);
  const labels = batch.flatMap((example) => example.labels);
  const losses = [
    tf.losses.sigmoidCrossEntropy(
      labels.map(({ isIntroduced, isInGlossary, isExplained }) =>
        [isIntroduced, isInGlossary, isExplained].map(Number),
      ),
      ratingLogOdds,
      labels.map(({ isInGlossary, isExplained }) => [
        1,
        isInGlossary === null ? 0 : GLOSSARY_LOSS_WEIGHT,
        isExplained === null ? 0 : 1,
      ]),
      0,
      tf.Reduction.SUM,
    ),
    tf.losses.softmaxCrossEntropy(
      createOneHotRows(
        labels.map(({ form }) => EXPLANATION_FORMS.indexOf(form ?? 'none')),
        EXPLANATION_FORMS.length,
      ),
      formLogits,
      labels.map(({ form }) => (form ? 1 : 0)),
      0,
      tf.Reduction.SUM,
    ),
  ];

  const queries = batch
    .flatMap(({ spans }, clauseIndex) => spans.map((span) => ({ clauseIndex, span })))
    .flatMap((query, spanIndex) => {
      const explanation = labels[spanIndex]?.explanation;
      const form = SPAN_FORMS.find((spanForm) => spanForm === labels[spanIndex]?.form);
      return explanation && form ? [{ ...query, spanIndex, form, explanation }] : [];
    });
  if (queries.length > 0) {
    const positions = queries.flatMap(({ explanation }) => [
      explanation.start + 1,
      explanation.end,
    ]);
    losses.push(
      tf.losses.softmaxCrossEntropy(
        createOneHotRows(positions, countPositions(batch)),
        rateBoundaries(weights, activations, queries),
        undefined,
        0,
        tf.Reduction.SUM,
      ),
    );
  }
  return tf.addN(losses) as tf.Scalar;
}

/** Fits the network by Adam, and returns the running average of its weights. The fit is seeded. */
export function fitNetwork(
  trainingSet: TrainingSet,
  { featureCount, epochCount }: { featureCount: number; epochCount: number },
  onEpochEnd: (meanLoss: number, weights: NetworkWeights) => void,
): NetworkWeights {
  const random = createSeededRandom(1);
  const shapes = { ...LAYER_SHAPES, embeddings: [featureCount, WIDTH] as [number, number] };
  const weights = mapValues(shapes, (shape) =>
    tf.variable(
      tf.randomNormal<tf.Rank.R2>(shape, 0, INITIAL_DEVIATION, 'float32', drawSeed(random)),
    ),
  );
  const averages = mapValues(weights, (matrix) => tf.variable(tf.zerosLike(matrix), false));
  const optimizer = tf.train.adam(LEARNING_RATE);

  let stepCount = 0;
  for (let epoch = 0; epoch < epochCount; epoch += 1) {
    const sample = trainingSet.examples.filter(
      ({ isPlain }) => !isPlain || random() < PLAIN_CLAUSE_SHARE,
    );
    let lossSum = 0;
    const batches = splitIntoBatches(
      shuffleItems(sample, random),
      BATCH_SIZE,
      ({ positionCount }) => positionCount,
    );
    for (const batch of shuffleItems(batches, random)) {
      stepCount += 1;
      tf.tidy(() => {
        const noisyBatch = batch.map((example) =>
          dropFeatures(trainingSet.parseExample(example), random),
        );
        lossSum +=
          optimizer
            .minimize(() => computeLoss(weights, noisyBatch, random), true, Object.values(weights))
            ?.arraySync() ?? 0;
        for (const name of Object.keys(weights) as (keyof NetworkWeights)[])
          averages[name].assign(
            tf.movingAverage(averages[name], weights[name], AVERAGE_DECAY, stepCount),
          );
      });
    }
    onEpochEnd(lossSum / sample.length, averages);
  }
  return averages;
}
