import nlp from 'compromise/two';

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

const verbCache = new Map<string, boolean>();
const MAX_CACHE_SIZE = 20_000;

/** Whether the word, or its form without a final -s, can be a verb. */
export function canBeVerb(word: string): boolean {
  const cachedResult = verbCache.get(word);
  if (cachedResult !== undefined) return cachedResult;
  if (verbCache.size >= MAX_CACHE_SIZE) verbCache.clear();
  const result = nlp(`${word.endsWith('s') ? 'it' : 'they'} ${word} the rest`)
    .terms()
    .eq(1)
    .has('#Verb');
  verbCache.set(word, result);
  return result;
}
