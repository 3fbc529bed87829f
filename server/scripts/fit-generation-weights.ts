import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { readCorpus } from '../bench/generation/read-corpus';
import { analyzeText } from '../src/generation/candidates/find-candidates';
import { backendReady } from '../src/generation/network/tensor-operations';
import { CARD_MODELS, type CardModel } from '../src/generation/weights/fitted-weights';
import type { Weights } from '../src/generation/weights/linear-model';
import { listBoundaryExamples } from './weights/boundary-examples';
import { listCardExamples, readVerdicts } from './weights/card-examples';
import { fitLogisticRegression, type FitOptions } from './weights/fit-logistic-regression';

const MODELS = ['boundary', ...CARD_MODELS] as const;
const WEIGHTS_DIRECTORY = path.join(import.meta.dirname, '../src/generation/weights');

const CARD_FIT_OPTIONS: Record<CardModel, FitOptions> = {
  sentence: { minOriginCount: 8, penalty: 80 },
  layout: { minOriginCount: 4, penalty: 15 },
};

async function fitBoundaryWeights(corpusDirectory: string): Promise<Weights> {
  const examples = (await readCorpus(corpusDirectory))
    .filter(({ category }) => category === 'captions')
    .flatMap(listBoundaryExamples);
  console.log(`${examples.length} gaps between words`);
  return fitLogisticRegression(examples, { minOriginCount: 15, penalty: 25 });
}

async function fitCardWeights(corpusDirectory: string, model: CardModel): Promise<Weights> {
  const verdicts = await readVerdicts(corpusDirectory);
  const examples = (await readCorpus(corpusDirectory)).flatMap((source) =>
    listCardExamples(source, analyzeText(source.text, source.kind), verdicts, model),
  );
  console.log(`${examples.length} cards`);
  return fitLogisticRegression(examples, CARD_FIT_OPTIONS[model]);
}

const [modelArgument, corpusArgument] = process.argv.slice(2);
const modelName = MODELS.find((name) => name === modelArgument);
if (!modelName || !corpusArgument) {
  console.error(`Usage: npm run fit:generation -- <${MODELS.join(' | ')}> <corpus directory>`);
  process.exit(2);
}

await backendReady;
const corpusDirectory = path.resolve(process.env.INIT_CWD ?? '.', corpusArgument);
const weights =
  modelName === 'boundary'
    ? await fitBoundaryWeights(corpusDirectory)
    : await fitCardWeights(corpusDirectory, modelName);
if (weights.size === 0)
  throw new Error(`Corpus ${corpusArgument} has too few origins for any weight`);
const filePath = path.join(WEIGHTS_DIRECTORY, `${modelName}-weights.json`);
await writeFile(filePath, `${JSON.stringify(Object.fromEntries(weights), null, 2)}\n`);
console.log(`Wrote ${weights.size} weights to ${filePath}`);
