import { createSeededRandom, shuffleItems } from '@riffle/domain';

import {
  type Features,
  toProbability,
  type Weights,
} from '../../src/generation/weights/linear-model';

export interface Example {
  features: Features;
  isPositive: boolean;
  /** How many examples this one stands for. */
  count: number;
  /** The book or course that the example is from. */
  origin: string;
}

export interface FitOptions {
  /** A feature that occurs in fewer origins could be particular to a subject, and is left out. */
  minOriginCount: number;
  /** The strength of the L2 penalty, which pulls the weights of rare features towards 0. */
  penalty: number;
}

interface Parameter {
  weight: number;
  squaredGradientSum: number;
  exampleCount: number;
  origins: Set<string>;
}

const EPOCH_COUNT = 25;
const LEARNING_RATE = 0.1;
const MIN_STORED_WEIGHT = 0.07;

/** Fits weights by AdaGrad. The same examples give the same weights. */
export function fitLogisticRegression(
  examples: Example[],
  { minOriginCount, penalty }: FitOptions,
): Weights {
  const parametersByFeature = new Map<string, Parameter>();
  const registerFeature = (feature: string, origin: string): Parameter => {
    const parameter = parametersByFeature.get(feature) ?? {
      weight: 0,
      squaredGradientSum: 1,
      exampleCount: 0,
      origins: new Set(),
    };
    parameter.exampleCount += 1;
    parameter.origins.add(origin);
    parametersByFeature.set(feature, parameter);
    return parameter;
  };
  const rows = examples.map(({ features, isPositive, count, origin }) => ({
    parameters: ['bias', ...features].map((feature) => registerFeature(feature, origin)),
    isPositive,
    count,
  }));
  for (const row of rows) {
    row.parameters = row.parameters.filter(({ origins }) => origins.size >= minOriginCount);
  }

  const random = createSeededRandom(1);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const { parameters, isPositive, count } of shuffleItems(rows, random)) {
      const logOdds = parameters.reduce((sum, { weight }) => sum + weight, 0);
      const error = count * (toProbability(logOdds) - Number(isPositive));
      for (const parameter of parameters) {
        const gradient = error + (penalty * parameter.weight) / parameter.exampleCount;
        parameter.squaredGradientSum += gradient ** 2;
        parameter.weight -= (LEARNING_RATE * gradient) / Math.sqrt(parameter.squaredGradientSum);
      }
    }
  }
  return new Map(
    [...parametersByFeature]
      .filter(([, { weight }]) => Math.abs(weight) >= MIN_STORED_WEIGHT)
      .sort(([first], [second]) => (first < second ? -1 : 1))
      .map(([feature, { weight }]) => [feature, Number(weight.toFixed(2))]),
  );
}
