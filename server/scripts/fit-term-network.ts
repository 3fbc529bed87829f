import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { readCorpus } from '../bench/generation/read-corpus';
import { serializeNetwork } from '../src/generation/network/stored-network';
import { backendReady } from '../src/generation/network/tensor-operations';
import { fitNetwork } from './weights/fit-network';
import { listTermExamples, readExplanations } from './weights/term-examples';
import { TrainingSet } from './weights/training-set';

const FILE_PATH = path.join(import.meta.dirname, '../src/generation/weights/term-network.json');
const MIN_ORIGIN_COUNT = 10;
const EPOCH_COUNT = 7;

const [corpusArgument] = process.argv.slice(2);
if (!corpusArgument) {
  console.error('Usage: npm run fit:network -- <corpus directory>');
  process.exit(2);
}

await backendReady;
const corpusDirectory = path.resolve(process.env.INIT_CWD ?? '.', corpusArgument);
const explanations = await readExplanations(corpusDirectory);
const trainingSet = new TrainingSet();
for (const source of await readCorpus(corpusDirectory)) {
  const getIndex = (feature: string): number => trainingSet.registerFeature(feature, source.origin);
  for (const example of listTermExamples(source, explanations, getIndex))
    trainingSet.addExample(example);
}
const featureIndexes = trainingSet.pruneFeatures(MIN_ORIGIN_COUNT);
if (featureIndexes.size === 0)
  throw new Error(`Corpus ${corpusArgument} has fewer than ${MIN_ORIGIN_COUNT} origins`);
console.log(`${trainingSet.examples.length} clauses, ${featureIndexes.size} features`);

const weights = fitNetwork(
  trainingSet,
  { featureCount: featureIndexes.size, epochCount: EPOCH_COUNT },
  (meanLoss) => {
    console.log(`Mean loss of the epoch: ${meanLoss.toFixed(3)}`);
  },
);
await writeFile(
  FILE_PATH,
  `${JSON.stringify(serializeNetwork({ featureIndexes, weights }), null, 2)}\n`,
);
console.log(`Wrote ${FILE_PATH}`);
