import { CLOZE_BLANK, type CardContent } from '@riffle/domain';

/** With fewer words left, an answer such as "Lake Victoria" would not survive its masking. */
const MIN_REMAINING_WORD_COUNT = 4;

/**
 * Returns a flashcard's answer without the concept that its prompt names. As an option, the answer
 * would otherwise show which prompt it belongs to.
 */
export function maskConcept({ prompt, answer, concept }: CardContent): string {
  if (!answer.toLowerCase().includes(concept.toLowerCase())) return answer;
  const escapedConcept = concept.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
  const pattern = new RegExp(`(?<![\\p{L}\\p{N}])${escapedConcept}s?(?![\\p{L}\\p{N}])`, 'giu');
  if (prompt.search(pattern) === -1) return answer;
  const maskedAnswer = answer.replace(pattern, CLOZE_BLANK);
  const remainingWordCount = maskedAnswer.match(/[\p{L}\p{N}]+/gu)?.length ?? 0;
  return remainingWordCount >= MIN_REMAINING_WORD_COUNT ? maskedAnswer : answer;
}
