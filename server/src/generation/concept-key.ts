import { splitWords } from './text/words';

const PLURAL_ENDINGS: [RegExp, string][] = [
  [/(?<=..)ies$/, 'y'],
  [/(?<=..[^su])s$/, ''],
];

/** Unify the remaining pairs: bacterium and bacteria, nucleus and nuclei, box and boxes. */
const IRREGULAR_ENDINGS: [RegExp, string][] = [
  [/(?<=...)(?:um|ae|(?<=ri|en)on)$/, 'a'],
  [/(?<=...)use?$/, 'i'],
  [/(?<=..s)i$|(?<=.[sxzh])e$/, ''],
];

function replaceEnding(word: string, endings: [RegExp, string][]): string {
  const rule = endings.find(([ending]) => ending.test(word));
  return rule ? word.replace(rule[0], rule[1]) : word;
}

/** Returns a form that a word shares with its plural. The result need not be a word. */
export function removeInflection(word: string): string {
  return replaceEnding(replaceEnding(word, PLURAL_ENDINGS), IRREGULAR_ENDINGS);
}

/** Equal for concepts that differ only in case, article, number, hyphens or a final aside. */
export function getConceptKey(concept: string): string {
  const name = concept
    .replace(/\s\(.*\)$|(?<=\S \S+) of \d{4}$/, '')
    .replace(/^(?:the|an?)\s+(?=\S)/i, '');
  return splitWords(name).map(removeInflection).join(' ') || name;
}
