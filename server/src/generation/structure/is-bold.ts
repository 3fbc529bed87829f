import { getConceptKey } from '../concept-key';
import type { Sentence } from './types';

/** Whether the sentence has `phrase` in bold type, in the singular or the plural. */
export function isBoldIn({ boldTerms }: Sentence, phrase: string): boolean {
  return boldTerms.some((boldTerm) => getConceptKey(boldTerm) === getConceptKey(phrase));
}
