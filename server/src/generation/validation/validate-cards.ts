import { cardContentSchema, MAX_GENERATED_CARD_COUNT, normalizeCardContent } from '@riffle/domain';

import { createConceptKeyResolver } from '../text/abbreviations';
import { sampleEvenly } from '../text/sample-evenly';
import type { GeneratedCard } from '../types';
import { hasDefectiveAnswerFormat, hasDefectivePrompt } from './card-defects';

const OPTION_REFERENCE = /\b(?:the following|of these)\b/i;

/** Returns the normalized card, as a flashcard if only its answer format is defective, or null. */
function validateCard(card: GeneratedCard, sourceText: string): GeneratedCard | null {
  const result = cardContentSchema.safeParse(card);
  const { excerpt } = card;
  if (!result.success || excerpt.trim() === '' || !sourceText.includes(excerpt)) return null;

  const content = normalizeCardContent(result.data);
  if (hasDefectivePrompt(content)) return null;
  if (!hasDefectiveAnswerFormat(content)) return { ...content, excerpt };
  if (OPTION_REFERENCE.test(content.prompt)) return null;
  return { ...normalizeCardContent({ ...content, type: 'flash' }), excerpt };
}

/** Returns the valid cards in source order: one per concept and prompt, and at most 40. */
export function validateCards(cards: GeneratedCard[], sourceText: string): GeneratedCard[] {
  const resolveConceptKey = createConceptKeyResolver(sourceText);
  const cardsByConcept = new Map<string, GeneratedCard>();
  const prompts = new Set<string>();
  for (const card of cards) {
    const validCard = validateCard(card, sourceText);
    if (!validCard) continue;
    const conceptKey = resolveConceptKey(validCard.concept);
    if (cardsByConcept.has(conceptKey) || prompts.has(validCard.prompt)) continue;
    cardsByConcept.set(conceptKey, validCard);
    prompts.add(validCard.prompt);
  }
  const orderedCards = [...cardsByConcept.values()]
    .map((card) => ({ card, offset: sourceText.indexOf(card.excerpt) }))
    .sort((first, second) => first.offset - second.offset)
    .map(({ card }) => card);
  return sampleEvenly(orderedCards, MAX_GENERATED_CARD_COUNT);
}
