import { beforeAll, describe, expect, it } from 'vitest';

import { fitNetwork } from './fit-network';
import { listTermExamples } from './term-examples';
import { TrainingSet } from './training-set';
import { backendReady } from '../../src/generation/network/tensor-operations';

const EXPLANATIONS = {
  'a delta is a plain of sediment at the mouth of a river': [
    { term: 'delta', form: 'phrase', words: 'a plain of sediment at the mouth of a river' },
  ],
};
const DEFINITION = 'A **delta** is a plain of sediment at the mouth of a river.';

function listExamples(text, getIndex) {
  return listTermExamples({ text, kind: 'note', keyTerms: ['delta'] }, EXPLANATIONS, getIndex);
}

beforeAll(() => backendReady);

describe('listTermExamples', () => {
  it('labels a bold term with the span of its explanation', () => {
    const [{ labels }] = listExamples(DEFINITION, () => 0);

    expect(labels.filter(({ isIntroduced }) => isIntroduced)).toEqual([
      {
        isIntroduced: true,
        isInGlossary: true,
        isExplained: true,
        form: 'phrase',
        explanation: { start: 3, end: 13 },
      },
    ]);
  });
});

describe('fitNetwork', () => {
  it('lowers the loss', () => {
    const trainingSet = new TrainingSet();
    const getIndex = (feature) => trainingSet.registerFeature(feature, 'geography');
    for (const example of listExamples(DEFINITION, getIndex)) trainingSet.addExample(example);
    const featureCount = trainingSet.pruneFeatures(1).size;
    const losses = [];

    fitNetwork(trainingSet, { featureCount, epochCount: 20 }, (loss) => losses.push(loss));

    expect(losses.at(-1)).toBeLessThan(losses[0] / 2);
  });
});
