import type { ServerContext } from '../../context';
import { ExtractionError } from '../../extraction/extraction-error';
import { generateValidCards } from '../../generation/generate-valid-cards';
import { GenerationError } from '../../generation/generation-error';
import { getSourceText, type SourceSummary } from '../queries';
import type { LocatedCard } from '../save-cards';
import { locateExcerpt } from '../source-text';

const FAILURE_CODE_BY_GENERATION_CODE = {
  insufficient_cards: 'generation_failed',
  model_unavailable: 'generator_unavailable',
} as const;

/** Generates cards from the source's stored text, each with the page or time of its excerpt. */
export async function generateLocatedCards(
  { database, contentProcessor }: ServerContext,
  { id, kind }: SourceSummary,
): Promise<LocatedCard[]> {
  const content = await getSourceText(database, id);
  try {
    const request = { kind, text: content.text };
    const cards = await generateValidCards(contentProcessor.generateCards, request);
    return cards.map((card) => ({ ...card, ...locateExcerpt(content, card.excerpt) }));
  } catch (error) {
    if (!(error instanceof GenerationError)) throw error;
    throw new ExtractionError(FAILURE_CODE_BY_GENERATION_CODE[error.code], error.message);
  }
}
