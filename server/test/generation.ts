import type { SourceKind } from '@riffle/domain';

import { analyzeText, findCandidates } from '../src/generation/candidates/find-candidates';
import { backendReady } from '../src/generation/network/tensor-operations';
import { writeQuestions } from '../src/generation/questions/write-questions';
import type { GeneratedCard } from '../src/generation/types';

await backendReady;

export function buildGeneratedCard(overrides: Partial<GeneratedCard> = {}): GeneratedCard {
  return {
    type: 'flash',
    prompt: 'What does a lever multiply?',
    options: [],
    correctIndex: null,
    answer: 'Force',
    explanation: null,
    concept: 'lever',
    excerpt: 'A lever multiplies force.',
    ...overrides,
  };
}

/** Returns concept, prompt and answer of the first question of each fact that `rule` finds. */
export function listQuestions(text: string, rule: string, kind: SourceKind = 'note'): string[][] {
  const material = analyzeText(text, kind);
  return findCandidates(material)
    .filter((candidate) => candidate.rule === rule)
    .flatMap(({ concept, fact }) =>
      writeQuestions(fact, material.isEnglish)
        .slice(0, 1)
        .map(({ prompt, answer }) => [concept, prompt, answer]),
    );
}
