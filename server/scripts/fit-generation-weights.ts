import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { readCorpus } from '../bench/generation/read-corpus';
import { analyzeText } from '../src/generation/candidates/find-candidates';
import { CARD_MODELS, type CardModel } from '../src/generation/weights/fitted-weights';
import type { Weights } from '../src/generation/weights/linear-model';
import { listCardExamples, readVerdicts } from './weights/card-examples';
import { fitLogisticRegression } from './weights/fit-logistic-regression';

const WEIGHTS_DIRECTORY = path.join(import.meta.dirname, '../src/generation/weights');

async function fitCardWeights(corpusDirectory: string, model: CardModel): Promise<Weights> {
  const verdicts = await readVerdicts(corpusDirectory);
  const examples = (await readCorpus(corpusDirectory)).flatMap((source) =>
    listCardExamples(source, analyzeText(source.text, source.kind), verdicts, model),
  );
  console.log(`${examples.length} cards`);
  return fitLogisticRegression(examples, { minOriginCount: 8, penalty: 50 });
}

const [modelArgument, corpusArgument] = process.argv.slice(2);
const modelName = CARD_MODELS.find((name) => name === modelArgument);
if (!modelName || !corpusArgument) {
  console.error(`Usage: npm run fit:generation -- <${CARD_MODELS.join(' | ')}> <corpus directory>`);
  process.exit(2);
}

const corpusDirectory = path.resolve(process.env.INIT_CWD ?? '.', corpusArgument);
const weights = await fitCardWeights(corpusDirectory, modelName);
if (weights.size === 0)
  throw new Error(`Corpus ${corpusArgument} has too few origins for any weight`);
const filePath = path.join(WEIGHTS_DIRECTORY, `${modelName}-weights.json`);
await writeFile(filePath, `${JSON.stringify(Object.fromEntries(weights), null, 2)}\n`);
console.log(`Wrote ${weights.size} weights to ${filePath}`);
