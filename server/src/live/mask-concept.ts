import { CLOZE_BLANK, type CardContent } from '@riffle/domain';

/** With fewer words left, an answer such as "Lake Victoria" would not survive its masking. */
const MIN_REMAINING_WORD_COUNT = 4;

/** Kept out of each phrase's own pattern, where it would take a millisecond to compile. */
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** Replaces `phrase` and its regular plural where they stand as whole words. */
function blankPhrase(text: string, phrase: string): string {
  const escapedPhrase = phrase.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
  return text.replace(new RegExp(`${escapedPhrase}s?`, 'gi'), (match, offset: number) => {
    const neighbors = text.charAt(offset - 1) + text.charAt(offset + match.length);
    return WORD_CHARACTER.test(neighbors) ? match : CLOZE_BLANK;
  });
}

/**
 * Returns a flashcard's answer without the concept that its prompt names. As an option, the answer
 * would otherwise show which prompt it belongs to.
 */
export function maskConcept({ prompt, answer, concept }: CardContent): string {
  if (blankPhrase(prompt, concept) === prompt) return answer;
  const maskedAnswer = blankPhrase(answer, concept);
  const remainingWordCount = maskedAnswer.match(/[\p{L}\p{N}]+/gu)?.length ?? 0;
  return remainingWordCount >= MIN_REMAINING_WORD_COUNT ? maskedAnswer : answer;
}
