import type { CardContent } from '@riffle/domain';

import { getConceptKey } from '../concept-key';
import { containsPhrase } from '../text/contains-phrase';
import { countWords } from '../text/words';

/** Generators aim at 200 characters; this is the limit past which a card is dropped. */
const MAX_PROMPT_LENGTH = 240;
const MAX_TYPED_WORD_COUNT = 3;
const MAX_OPTION_LENGTH_RATIO = 2;
const MAX_OPTION_LENGTH_DIFFERENCE = 15;

const SOURCE_REFERENCE =
  /\b(?:fig(?:ure|\.)|table|slide|page|chapter|diagram)\s+\d|\b(?:the|this) (?:passage|excerpt|source text)\b|\baccording to the (?:text|material|author)\b/i;

/** Whether no answer format can make the card usable. */
export function hasDefectivePrompt({ prompt, answer }: CardContent): boolean {
  return (
    prompt.length > MAX_PROMPT_LENGTH ||
    SOURCE_REFERENCE.test(prompt) ||
    containsPhrase(prompt, answer)
  );
}

function hasConspicuousAnswer({ options, answer }: CardContent): boolean {
  const distractorLength = Math.max(
    ...options.filter((option) => option !== answer).map((option) => option.length),
  );
  return (
    answer.length > distractorLength * MAX_OPTION_LENGTH_RATIO &&
    answer.length > distractorLength + MAX_OPTION_LENGTH_DIFFERENCE
  );
}

function hasEquivalentOptions({ options }: CardContent): boolean {
  const keys = options.map((option) => (/\d/.test(option) ? option : getConceptKey(option)));
  return new Set(keys).size < options.length;
}

/** Whether the card's options or typed answer are unfair, although its prompt may be sound. */
export function hasDefectiveAnswerFormat(card: CardContent): boolean {
  if (card.type === 'mcq') return hasConspicuousAnswer(card) || hasEquivalentOptions(card);
  return card.type === 'short' && countWords(card.answer) > MAX_TYPED_WORD_COUNT;
}
