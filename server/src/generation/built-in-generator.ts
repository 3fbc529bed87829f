import { analyzeDocument, findCandidates } from './candidates/find-candidates';
import { collectTermPool } from './distractors/term-pool';
import { mixCardTypes } from './questions/mix-types';
import { writeExplanation } from './questions/write-explanation';
import { writeVariants } from './questions/write-variants';
import { rankCandidates } from './ranking/rank-candidates';
import { selectDrafts } from './ranking/select-drafts';
import { parseDocument } from './structure/parse-document';
import { createConceptKeyResolver } from './text/abbreviations';
import type { GenerateCards, GeneratedCard, GenerationRequest } from './types';

/** In speech, a sentence with a lower score is narration, and no card is better than its card. */
const MIN_SPEECH_SCORE = -0.3;

function generateCards({ kind, text, attempt }: GenerationRequest): GeneratedCard[] {
  // The retry accepts several cards from one sentence.
  const isRetry = attempt > 1;
  const material = analyzeDocument(parseDocument(text, kind), createConceptKeyResolver(text));
  const candidates = rankCandidates(findCandidates(material), material);
  const termPool = collectTermPool(candidates, material);
  const drafts = selectDrafts(
    candidates,
    (candidate, allowsFallback) => writeVariants(candidate, termPool, material, allowsFallback),
    {
      textLength: text.length,
      minScore: material.isSpeech ? MIN_SPEECH_SCORE : -Infinity,
      canShareSentence: isRetry && !material.isSpeech,
    },
  );
  return [...mixCardTypes(drafts)].map(([{ candidate }, card]) => ({
    ...card,
    explanation: writeExplanation(candidate, `${card.prompt} ${card.answer}`, material),
    excerpt: candidate.passage.excerpt,
  }));
}

/** Generates cards by rules, without a model or a network. It blocks its thread while it runs. */
export const generateBuiltInCards: GenerateCards = (request) =>
  Promise.resolve(generateCards(request));
