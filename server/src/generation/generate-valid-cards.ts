import { MIN_GENERATED_CARD_COUNT } from '@riffle/domain';

import { GenerationError } from './generation-error';
import type { GenerateCards, GeneratedCard, GenerationRequest } from './types';
import { validateCards } from './validation/validate-cards';

/**
 * Returns 5 to 40 valid cards in source order. When fewer than 5 are valid, `generateCards` is
 * called once more, and the cards of the first call make up what the retry lacks.
 *
 * @throws GenerationError with code `insufficient_cards` when the retry also leaves too few.
 */
export async function generateValidCards(
  generateCards: GenerateCards,
  { kind, text }: Omit<GenerationRequest, 'attempt'>,
): Promise<GeneratedCard[]> {
  const firstCards = validateCards(await generateCards({ kind, text, attempt: 1 }), text);
  if (firstCards.length >= MIN_GENERATED_CARD_COUNT) return firstCards;

  const retryCards = validateCards(await generateCards({ kind, text, attempt: 2 }), text);
  if (retryCards.length >= MIN_GENERATED_CARD_COUNT) return retryCards;

  const allCards = validateCards([...firstCards, ...retryCards], text);
  if (allCards.length >= MIN_GENERATED_CARD_COUNT) return allCards;
  throw new GenerationError(
    'insufficient_cards',
    `Expected at least ${MIN_GENERATED_CARD_COUNT} valid cards after 2 attempts, received ${allCards.length}`,
  );
}
