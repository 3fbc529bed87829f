import type { SourceKind } from '@riffle/domain';

import type { ServerContext } from '../../context';
import { ExtractionError, type FailureCode } from '../../extraction/extraction-error';
import { generateValidCards } from '../../generation/generate-valid-cards';
import { GenerationError } from '../../generation/generation-error';
import { getSourceText, type SourceSummary } from '../queries';
import type { LocatedCard } from '../save-cards';
import { locateExcerpt } from '../source-text';

function getFailureCode(error: GenerationError, kind: SourceKind, text: string): FailureCode {
  if (error.code === 'model_unavailable') return 'generator_unavailable';
  // A transcript without sentence ends fails for its recognition, not for a lack of facts.
  const isRawTranscript = kind === 'audio' && !/[.?!。]$/m.test(text);
  return isRawTranscript ? 'speech_unclear' : 'generation_failed';
}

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
    throw new ExtractionError(getFailureCode(error, kind, content.text), error.message);
  }
}
