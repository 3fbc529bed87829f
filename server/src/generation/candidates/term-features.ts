import { isAbstractNoun } from '../grammar/general-vocabulary';
import { containsPhrase } from '../text/contains-phrase';
import { countUses, listSenses } from '../text/lexicon';
import { getWordRarity, isDictionaryWord } from '../text/word-rarity';
import { COUNT_BOUNDS, type Features, listFeatures, roundDown } from '../weights/linear-model';
import { getHead } from './terms';
import type { Occurrence } from './types';

export interface DocumentContext {
  /** The concept keys of the headings, and of their parts between commas and conjunctions. */
  headingKeys: Set<string>;
  /** The text of all headings. */
  headingText: string;
  wordCounts: Map<string, number>;
}

const FREQUENCY_BOUNDS = [0, 1, 2, 4, 10, 30, 100];

function countAllUses(word: string): number {
  return countUses(word, 'noun') + countUses(word, 'adjective') + countUses(word, 'verb');
}

/** Describes a term by its words and by how the whole document uses it. */
export function listTermFeatures(
  key: string,
  occurrences: Occurrence[],
  { headingKeys, headingText, wordCounts }: DocumentContext,
): Features {
  const [first] = occurrences;
  if (!first) return [];
  const { term, tokens } = first;
  const [firstWord = '', headWord = ''] = [tokens[0]?.word, getHead(tokens)?.word];
  const size = tokens.length === 1 ? 'word' : 'phrase';
  const count = (isMatch: (occurrence: Occurrence) => boolean): number | undefined =>
    roundDown(occurrences.filter(isMatch).length, COUNT_BOUNDS);
  const rarestWordCount = Math.min(...tokens.map(({ word }) => wordCounts.get(word) ?? 1));
  const senses = listSenses(term.text);
  return listFeatures({
    tags: tokens.length < 4 ? tokens.map(({ tag }) => tag).join(' ') : 'many',
    category: `${term.category} ${size}`,
    [`${size}Count`]: count(() => true),
    [`${term.category}Count`]: count(({ span }) => span === 'whole'),
    subjectCount: count(({ start }) => start <= 1),
    paragraphCount: roundDown(
      new Set(occurrences.map(({ clause }) => clause.sentence.block)).size,
      COUNT_BOUNDS,
    ),
    isAlwaysPart: occurrences.every(({ span }) => span === 'start' || span === 'end'),
    [`${size}Cohesion`]:
      occurrences.length > 1 && roundDown(occurrences.length / rarestWordCount, [0, 0.3, 0.6, 0.9]),
    [`${size}InHeading`]: headingKeys.has(key) ? 'whole' : containsPhrase(headingText, term.text),
    [`${size}SenseCount`]: roundDown(senses.length, COUNT_BOUNDS),
    [`${size}HeadRarity`]: isDictionaryWord(headWord) ? getWordRarity(headWord) : 'unknown',
    [`${size}HeadFrequency`]: roundDown(countAllUses(headWord), FREQUENCY_BOUNDS),
    [`${size}HeadCategory`]: (senses[0] ?? listSenses(headWord)[0])?.category,
    [`${size}HeadEnding`]: headWord.replace(/s$/, '').slice(-3),
    hasAbstractHead: isAbstractNoun({ word: headWord }),
    modifierRarity: tokens.length > 1 && getWordRarity(firstWord),
    modifierFrequency: tokens.length > 1 && roundDown(countAllUses(firstWord), FREQUENCY_BOUNDS),
    modifierEnding: tokens.length > 1 && firstWord.slice(-2),
    hasHyphen: term.text.includes('-'),
    hasAlias: occurrences.some((occurrence) => occurrence.term.aliases.length > 0),
  });
}
