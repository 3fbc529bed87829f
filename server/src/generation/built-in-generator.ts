import { analyzeText, findCandidates } from './candidates/find-candidates';
import { backendReady } from './network/tensor-operations';
import { mixCardTypes } from './questions/mix-types';
import { writeExplanation } from './questions/write-explanation';
import { writeAllVariants } from './questions/write-variants';
import { rankDrafts } from './ranking/rank-drafts';
import { selectDrafts } from './ranking/select-drafts';
import type { GenerateCards, GeneratedCard, GenerationRequest } from './types';

/** Below this, a spoken sentence is a fragment, and no deck is better than one of such cards. */
const MIN_SPEECH_USABILITY = 0.15;

function generateCards({ kind, text, attempt }: GenerationRequest): GeneratedCard[] {
  const material = analyzeText(text, kind);
  const variantsByCandidate = writeAllVariants(findCandidates(material), material);
  const drafts = selectDrafts(rankDrafts(variantsByCandidate, material), {
    textLength: text.length,
    minFillerUsability: material.isSpeech ? MIN_SPEECH_USABILITY : 0,
    canShareWords: attempt > 1 && !material.isSpeech,
  });
  return [...mixCardTypes(drafts)].map(([{ candidate }, card]) => ({
    ...card,
    explanation: writeExplanation(candidate, `${card.prompt} ${card.answer}`, material),
    excerpt: candidate.passage.excerpt,
  }));
}

/** Generates cards without a language model or a network. It blocks its thread while it runs. */
export const generateBuiltInCards: GenerateCards = async (request) => {
  await backendReady;
  return generateCards(request);
};
