import nlp from 'compromise/two';

import { getWordRarity } from '../text/word-rarity';

interface LibraryMethods {
  two: {
    transform: {
      verb: {
        toInfinitive: (word: string, model: object, tense: string) => string;
      };
      noun: Record<'toPlural' | 'toSingular', (word: string, model: object) => string>;
    };
  };
}

const { verb, noun } = (nlp.methods() as LibraryMethods).two.transform;

export function toInfinitive(word: string, tag: 'PAST' | 'PRESENT'): string {
  return verb.toInfinitive(word, nlp.model(), tag === 'PAST' ? 'PastTense' : 'PresentTense');
}

export function toPlural(word: string): string {
  return noun.toPlural(word, nlp.model());
}

export function toSingular(word: string): string {
  return noun.toSingular(word, nlp.model());
}

interface LibraryModel {
  one: { lexicon: Record<string, string | string[] | undefined> };
  /** The classes of each ambiguous word, such as "Noun|Verb". */
  two: { switches: Record<string, string | undefined> };
}

const {
  one: { lexicon },
  two: { switches },
} = nlp.model() as LibraryModel;

function getBaseForm(word: string): string {
  return word.endsWith('s') ? toInfinitive(word, 'PRESENT') : word;
}

function hasCommonPastTense(baseForm: string): boolean {
  const pastTenses = [`${baseForm.replace(/e$/, '')}ed`, `${baseForm}${baseForm.slice(-1)}ed`];
  return pastTenses.some((pastTense) => getWordRarity(pastTense) < 2);
}

/** Whether the word is a present-tense verb and nothing else, as "refers" is and "uses" is not. */
export function isOnlyVerb(word: string): boolean {
  const baseForm = getBaseForm(word);
  if (switches[baseForm] !== undefined) return false;
  return lexicon[baseForm] === undefined
    ? hasCommonPastTense(baseForm)
    : lexicon[baseForm] === 'Infinitive';
}

export function canBeVerb(word: string): boolean {
  const baseForm = getBaseForm(word);
  return (
    isOnlyVerb(word) ||
    /Verb|Present/.test(String(switches[baseForm])) ||
    hasCommonPastTense(baseForm)
  );
}
