import { removeInflection } from '../concept-key';
import type { SourceDocument } from '../structure/types';
import { splitWords } from '../text/words';
import { tagUtterances } from './tag-utterances';
import type { Utterance } from './types';

/** One use of a phrase, with the words around it. */
export interface PhraseUse {
  sentenceIndex: number;
  wordsBefore: string;
  wordsAfter: string;
}

export interface Talk extends SourceDocument {
  utterances: Utterance[];
  /** Lists the uses of a phrase, in the singular or the plural. */
  listUses: (phrase: string) => PhraseUse[];
}

const CONTEXT_WORD_COUNT = 3;

function createPhraseIndex({ sentences }: SourceDocument): Talk['listUses'] {
  const startsByKey = new Map<
    string,
    { sentenceIndex: number; words: string[]; start: number }[]
  >();
  sentences.forEach(({ text }, sentenceIndex) => {
    const words = splitWords(text);
    words.forEach((word, start) => {
      const key = removeInflection(word);
      const starts = startsByKey.get(key) ?? [];
      starts.push({ sentenceIndex, words, start });
      startsByKey.set(key, starts);
    });
  });
  const usesByPhrase = new Map<string, PhraseUse[]>();
  const findUses = (phrase: string): PhraseUse[] => {
    const keys = splitWords(phrase).map(removeInflection);
    return (startsByKey.get(keys[0] ?? '') ?? [])
      .filter(({ words, start }) =>
        keys.every(
          (key, index) => index === 0 || removeInflection(words[start + index] ?? '') === key,
        ),
      )
      .map(({ sentenceIndex, words, start }) => ({
        sentenceIndex,
        wordsBefore: words.slice(Math.max(start - CONTEXT_WORD_COUNT, 0), start).join(' '),
        wordsAfter: words
          .slice(start + keys.length, start + keys.length + CONTEXT_WORD_COUNT)
          .join(' '),
      }));
  };
  return (phrase) => {
    const uses = usesByPhrase.get(phrase) ?? findUses(phrase);
    usesByPhrase.set(phrase, uses);
    return uses;
  };
}

export function analyzeTalk(document: SourceDocument): Talk {
  return {
    ...document,
    utterances: tagUtterances(document),
    listUses: createPhraseIndex(document),
  };
}
