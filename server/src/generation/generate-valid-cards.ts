import { MIN_GENERATED_CARD_COUNT } from '@riffle/domain';

import { GenerationError } from './generation-error';
import type { GenerateCards, GeneratedCard, GenerationRequest } from './types';
import { validateCards } from './validation/validate-cards';

const MAX_ATTEMPT_COUNT = 2;

/**
 * Returns 5 to 40 valid cards in source order. When fewer than 5 are valid, `generateCards` is
 * called once more, and the valid cards of both calls count.
 *
 * @throws GenerationError with code `insufficient_cards` when the retry also leaves too few.
 */
export async function generateValidCards(
  generateCards: GenerateCards,
  { kind, text }: Omit<GenerationRequest, 'attempt'>,
): Promise<GeneratedCard[]> {
  let validCards: GeneratedCard[] = [];
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    const cards = await generateCards({ kind, text, attempt });
    validCards = validateCards([...validCards, ...cards], text);
    if (validCards.length >= MIN_GENERATED_CARD_COUNT) return validCards;
  }
  throw new GenerationError(
    'insufficient_cards',
    `Expected at least ${MIN_GENERATED_CARD_COUNT} valid cards after ${MAX_ATTEMPT_COUNT} attempts, received ${validCards.length}`,
  );
}
