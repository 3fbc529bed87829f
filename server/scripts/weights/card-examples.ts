import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import type { CorpusText } from '../../bench/generation/read-corpus';
import { findCandidates } from '../../src/generation/candidates/find-candidates';
import type { Material } from '../../src/generation/candidates/types';
import { writeAllVariants } from '../../src/generation/questions/write-variants';
import { getCardModel, listCardFeatures } from '../../src/generation/ranking/rank-drafts';
import type { CardModel } from '../../src/generation/weights/fitted-weights';
import type { Example } from './fit-logistic-regression';

/** A false card does more harm than one that is merely weak. */
const FALSE_CARD_WEIGHT = 3;

const verdictSchema = z.object({
  type: z.string(),
  prompt: z.string(),
  answer: z.string(),
  verdict: z.enum(['usable', 'weak', 'false']),
});

type JudgedCard = z.infer<typeof verdictSchema>;
type Verdicts = Map<string, JudgedCard['verdict']>;

function getCardKey({ type, prompt, answer }: Omit<JudgedCard, 'verdict'>): string {
  return JSON.stringify([type, prompt, answer]);
}

export async function readVerdicts(corpusDirectory: string): Promise<Verdicts> {
  const json = await readFile(path.join(corpusDirectory, 'verdicts.json'), 'utf8');
  const cards = verdictSchema.array().parse(JSON.parse(json));
  return new Map(cards.map((card) => [getCardKey(card), card.verdict]));
}

/** Labels each card of `model` that the generator can write for `material` and that has a verdict. */
export function listCardExamples(
  { origin }: CorpusText,
  material: Material,
  verdicts: Verdicts,
  model: CardModel,
): Example[] {
  return [...writeAllVariants(findCandidates(material), material)].flatMap(
    ([candidate, variants]) =>
      variants.flatMap((variant) => {
        const verdict = verdicts.get(getCardKey(variant.card));
        if (!verdict || getCardModel(candidate) !== model) return [];
        const [features = []] = listCardFeatures([variant], candidate, material);
        const count = verdict === 'false' ? FALSE_CARD_WEIGHT : 1;
        return { features, isPositive: verdict === 'usable', count, origin };
      }),
  );
}
