import { getConceptKey } from '../concept-key';
import { memoizeResults } from './memoize';
import { splitWords } from './words';

const PARENTHESIZED_ABBREVIATION = /\((\p{Lu}[\p{L}&]{0,5}\p{Lu})s?[,;)]/gu;
const MAX_LONG_FORM_LENGTH = 80;

function isSubsequence(letters: string, text: string): boolean {
  let letterIndex = 0;
  for (const character of text) if (character === letters[letterIndex]) letterIndex += 1;
  return letterIndex === letters.length;
}

/** Returns the final words of `precedingText` that `abbreviation` stands for. */
function findLongForm(abbreviation: string, precedingText: string): string | undefined {
  const letters = abbreviation.toLowerCase().replace('&', '');
  const words = splitWords(precedingText).slice(-(letters.length + 2));
  const longForms = words
    .map((_, index) => words.slice(-(index + 1)))
    .filter((longForm) => longForm[0]?.[0] === letters[0]);
  const getInitials = (longForm: string[]): string => longForm.map((word) => word[0]).join('');
  return (
    longForms.find((longForm) => isSubsequence(letters, getInitials(longForm))) ??
    longForms.find((longForm) => isSubsequence(letters, longForm.join('')))
  )?.join(' ');
}

export function isAbbreviationOf(abbreviation: string, longForm: string): boolean {
  const words = splitWords(longForm);
  return (
    /^\p{Lu}{2,6}$/u.test(abbreviation) && findLongForm(abbreviation, longForm) === words.join(' ')
  );
}

export type ResolveConceptKey = (concept: string) => string;

/** Extends `getConceptKey`: an abbreviation that `text` introduces gets the key of its long form. */
export function createConceptKeyResolver(text: string): ResolveConceptKey {
  const longFormKeys = new Map<string, string>();
  for (const { 1: abbreviation = '', index } of text.matchAll(PARENTHESIZED_ABBREVIATION)) {
    const precedingText = text.slice(Math.max(0, index - MAX_LONG_FORM_LENGTH), index);
    const longForm = findLongForm(abbreviation, precedingText);
    if (longForm) longFormKeys.set(abbreviation, getConceptKey(longForm));
  }
  return memoizeResults(
    (concept) => longFormKeys.get(concept.replace(/s$/, '')) ?? getConceptKey(concept),
  );
}
