import { removeInflection } from '../concept-key';
import { memoizeResults } from './memoize';
import { splitWords, UNSPACED_SCRIPT } from './words';

const normalizeText = memoizeResults(
  (text) => ` ${splitWords(text).map(removeInflection).join(' ')} `,
);

/** Whether `text` contains the words of `phrase` in order, ignoring case, number and article. */
export function containsPhrase(text: string, phrase: string): boolean {
  if (UNSPACED_SCRIPT.test(phrase)) return text.includes(phrase);
  const normalizedPhrase = normalizeText(phrase.replace(/^(?:the|an?)\s+/i, ''));
  return normalizedPhrase.trim() !== '' && normalizeText(text).includes(normalizedPhrase);
}
