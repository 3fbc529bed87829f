import { splitWords } from './text/words';

const PLURAL_ENDINGS: [RegExp, string][] = [
  [/(?<=..)ies$/, 'y'],
  [/(?<=ss|sh|ch|x|z)es$/, ''],
  [/(?<=..[^su])s$/, ''],
];

/** Endings that differ between a Latin or Greek singular and its plural: nucleus, nuclei. */
const CLASSICAL_ENDING = /(?<=.{4})(?:uses|us|um|on|ae|a|i|e)$/;

/** Returns a form that a word shares with its plural. The result need not be a word. */
export function removeInflection(word: string): string {
  const rule = PLURAL_ENDINGS.find(([ending]) => ending.test(word));
  const singular = rule ? word.replace(rule[0], rule[1]) : word;
  return /[st]ion$/.test(singular) ? singular : singular.replace(CLASSICAL_ENDING, '');
}

/** Equal for concepts that differ only in case, article, number, hyphens or a parenthesis. */
export function getConceptKey(concept: string): string {
  const name = concept.replace(/\s\(.*\)$/, '').replace(/^(?:the|an?)\s+(?=\S)/i, '');
  return splitWords(name).map(removeInflection).join(' ') || name;
}
