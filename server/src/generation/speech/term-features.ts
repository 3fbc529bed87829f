import { FUNCTION_WORD_TAGS } from '../grammar/function-words';
import { isAbstractNoun } from '../grammar/general-vocabulary';
import { countUses, listSenses } from '../text/lexicon';
import { getWordRarity, isDictionaryWord } from '../text/word-rarity';
import { incrementCount } from '../text/words';
import { type Features, listFeatures, listThresholds } from '../weights/linear-model';
import type { PhraseUse, Talk } from './talk';
import type { SpokenTerm } from './types';

const NAMING_CUE = /\b(?:called|call (?:it|this|that|them)|term|word)(?: an?| the)?$/;
const TOPIC_CUE =
  /\b(?:what (?:is|are)|about|(?:idea|concept|notion|definition|types?) of|by)(?: an?)?$/;
const POINTING_CUE = /\b(?:this|these|that|our|my|your)$/;
const SYMBOL = /^(?:.|sub|alpha|beta|gamma|delta|lambda|mu|sigma|theta|omega)$|[\d./]/;
const TERM_ENDING = /(?:tion|sion|ity|ism|sis|ance|ence|ment|ing|[eo]r)s?$/;

/** Returns the share of `words` that its most frequent content word has. */
function measureDominance(words: string[]): number {
  const counts = new Map<string, number>();
  for (const word of words) {
    if (word !== '' && !FUNCTION_WORD_TAGS.has(word) && word !== 'called')
      incrementCount(counts, word);
  }
  const count = Math.max(0, ...counts.values());
  return count > 1 ? count / words.length : 0;
}

/** Grows with the uses of a word in the talk, and shrinks with its uses in general English. */
export function measureKeyness(word: string, talk: Talk): number {
  const rarity = getWordRarity(word);
  const generalCount = listSenses(word).reduce((sum, { frequency }) => sum + frequency, 0);
  return Math.log(
    1 + (talk.listUses(word).length * (1 + Math.min(rarity, 2))) / Math.sqrt(1 + generalCount),
  );
}

function listUseFeatures(uses: PhraseUse[], size: string): Features {
  const measureShare = (cue: RegExp): number =>
    uses.filter(({ wordsBefore }) => cue.test(wordsBefore)).length / Math.max(uses.length, 1);
  // "feedback" is a part of a term where it is mostly followed by "loop".
  const extension = Math.max(
    measureDominance(uses.map(({ wordsBefore }) => wordsBefore.replace(/.* /, ''))),
    measureDominance(uses.map(({ wordsAfter }) => wordsAfter.replace(/ .*/, ''))),
  );
  return [
    ...listThresholds(`${size} useCount`, uses.length, [2, 3, 5, 10, 25]),
    ...listThresholds('extension', extension, [0.3, 0.6]),
    ...listThresholds('pointingShare', measureShare(POINTING_CUE), [0.1, 0.3]),
    ...listThresholds('definiteShare', measureShare(/\bthe$/), [0.3, 0.7]),
    ...listFeatures({
      isNamed: measureShare(NAMING_CUE) > 0,
      isTopic: measureShare(TOPIC_CUE) > 0,
    }),
  ];
}

/** Describes how much the term looks like a concept that the talk teaches. */
export function listTermFeatures(
  { text, tokens, article, isPlural }: SpokenTerm,
  talk: Talk,
): Features {
  const size = tokens.length === 1 ? 'word' : 'phrase';
  const head = tokens.at(-1)?.word ?? '';
  return [
    ...listUseFeatures(talk.listUses(text), size),
    ...listThresholds(`${size} generalFrequency`, countUses(head, 'noun'), [1, 4, 12, 40]),
    ...listThresholds(
      'termKeyness',
      Math.max(...tokens.map(({ word }) => measureKeyness(word, talk))),
      [0.7, 1.5, 2.3, 3.2],
    ),
    ...listFeatures({
      termLength: tokens.length,
      article: `${size} ${article[0] ?? 'none'} ${isPlural ? 'plural' : 'singular'}`,
      [`${size} rarity`]: Math.max(...tokens.map(({ word }) => getWordRarity(word))),
      [`${size} inDictionary`]: listSenses(text).some(({ wordClass }) => wordClass === 'noun'),
      termFirstTag: `${size} ${tokens[0]?.tag}`,
      termEnding: TERM_ENDING.exec(head)?.[0].replace(/s$/, ''),
      isAbbreviation: /^\p{Lu}{2,}s?$/u.test(text),
      hasAbstractNoun: tokens.some(isAbstractNoun),
      hasOrdinal: /^(?:first|second|third|fourth|fifth|new)$/.test(tokens[0]?.word ?? ''),
      isPerson: tokens.some(({ entity }) => entity === 'person'),
      isUnknownWord:
        tokens.length === 1 && !isDictionaryWord(head) && listSenses(head).length === 0,
      hasLink: tokens.some(({ word }) => FUNCTION_WORD_TAGS.has(word)),
      termHasSymbol: tokens.some(({ word }) => SYMBOL.test(word)),
      termRepeatsWord: new Set(tokens.map(({ word }) => word)).size < tokens.length,
    }),
  ];
}
