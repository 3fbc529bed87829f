import { describe, expect, it } from 'vitest';

import { sumWeights, toProbability } from '../../src/generation/weights/linear-model';
import { fitLogisticRegression } from './fit-logistic-regression';

function buildExamples(feature: string, positiveCount: number, origins: string[]) {
  return origins.flatMap((origin) =>
    Array.from({ length: 100 }, (_, index) => ({
      features: [feature],
      isPositive: index < positiveCount,
      count: 1,
      origin,
    })),
  );
}

const EXAMPLES = [
  ...buildExamples('defined', 80, ['biology', 'law']),
  ...buildExamples('mentioned', 10, ['biology', 'law']),
];

describe('fitLogisticRegression', () => {
  it('predicts the share of positive examples', () => {
    const weights = fitLogisticRegression(EXAMPLES, { minOriginCount: 2, penalty: 0 });

    expect(toProbability(sumWeights(['defined'], weights))).toBeCloseTo(0.8, 1);
  });

  it('leaves out a feature of too few origins', () => {
    const examples = [...EXAMPLES, ...buildExamples('enzyme', 100, ['biology'])];

    const weights = fitLogisticRegression(examples, { minOriginCount: 2, penalty: 0 });

    expect(weights.has('enzyme')).toBe(false);
  });
});
