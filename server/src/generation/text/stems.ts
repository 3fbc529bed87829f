import { removeInflection } from '../concept-key';
import { FUNCTION_WORD_TAGS } from '../grammar/function-words';
import { memoizeResults } from './memoize';
import { splitWords } from './words';

const STEM_LENGTH = 6;

/** Returns one stem for each content word, so that "depolarize" matches "depolarization". */
export const getContentStems = memoizeResults((text): readonly string[] =>
  splitWords(text)
    .filter((word) => !FUNCTION_WORD_TAGS.has(word))
    .map((word) =>
      removeInflection(word.replace(/(?<=.{4})(?:ing|ed)$/, '')).slice(0, STEM_LENGTH),
    ),
);

/** Returns the share, from 0 to 1, of the content words of `text` that `otherText` contains. */
export function measureOverlap(text: string, otherText: string): number {
  const stems = getContentStems(text);
  const otherStems = getContentStems(otherText);
  return stems.filter((stem) => otherStems.includes(stem)).length / Math.max(stems.length, 1);
}
