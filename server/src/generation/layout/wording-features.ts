import { getImportance } from '../candidates/key-terms';
import type { Material } from '../candidates/types';
import { FUNCTION_WORD_TAGS } from '../grammar/function-words';
import { isAbstractNoun } from '../grammar/general-vocabulary';
import { countUses, listSenses, type WordClass } from '../text/lexicon';
import { countDefiningWords } from '../text/meanings';
import { measureOverlap } from '../text/stems';
import { getWordRarity } from '../text/word-rarity';
import { hasPluralEnding, splitWords } from '../text/words';
import { type Features, listFeatures, listThresholds } from '../weights/linear-model';
import { isAspectNoun } from './labels';

const WORD_CLASSES: WordClass[] = ['noun', 'verb', 'adjective', 'adverb'];

const MAIN_VERB =
  /^(?:(?!\b(?:that|which|who|whe\w+|how|if)\b).)+ (?:is|are|was|were|can|will|may|should|must|has|have) /i;

/** Returns the usual class of a word, without the cost of tagging its sentence. */
function guessWordClass(word: string): string {
  const tag = FUNCTION_WORD_TAGS.get(word);
  if (tag) return tag;
  if (/\d/.test(word)) return 'number';
  const ending = /(?<=\w{3})(?:ing|ed)$/.exec(word)?.[0];
  const wordClass = WORD_CLASSES.reduce((best, other) =>
    countUses(word, other) > countUses(word, best) ? other : best,
  );
  return ending ?? (countUses(word, wordClass) > 0 ? wordClass : 'unknown');
}

/** Describes the English term or list title that a card is about. */
export function listTermFeatures(concept: string, material: Material): Features {
  const words = splitWords(concept.replace(/^.*: /, ''));
  const head = splitWords(concept.replace(/^.*: | (?:of|in|for|to) .*/g, '')).at(-1) ?? '';
  return [
    ...listThresholds('importance', getImportance(concept, material), [0.02, 0.1, 0.3, 0.6]),
    ...listFeatures({
      rarity: Math.max(0, ...words.map(getWordRarity)),
      termStart: guessWordClass(words[0] ?? ''),
      termHead: guessWordClass(head),
      isDictionaryPhrase: words.length > 1 && listSenses(concept).length > 0,
      isEverydayWord: words.length === 1 && getWordRarity(head) === 0,
      hasAbstractHead: isAbstractNoun({ word: head }),
      hasAspectHead: isAspectNoun(head),
      isPlural: hasPluralEnding(head),
      isCoordinated: /\b(?:and|or|vs|versus)\b|&/i.test(concept),
    }),
  ];
}

/** Describes what a note says in English about `concept`. */
export function listClueFeatures(concept: string, clue: string): Features {
  const words = splitWords(clue);
  const functionWordShare =
    words.filter((word) => FUNCTION_WORD_TAGS.has(word)).length / words.length;
  const nameCount = clue.match(/(?<=\p{Ll},? )\p{Lu}/gu)?.length ?? 0;
  return [
    ...listThresholds('definingWordCount', countDefiningWords(concept, clue) ?? -1, [0, 1, 2]),
    ...listThresholds('functionWordShare', functionWordShare, [0.1, 0.25, 0.35, 0.45]),
    ...listThresholds('conceptOverlap', measureOverlap(concept, clue), [0.1, 1]),
    ...listThresholds('nameCount', nameCount, [1, 3]),
    ...listFeatures({
      clueStart: guessWordClass(words[0] ?? ''),
      endsInFunctionWord: FUNCTION_WORD_TAGS.has(words.at(-1) ?? ''),
      hasMainVerb: MAIN_VERB.test(clue),
      hasRelativeClause: /\b(?:that|which|who|where|when)\b/i.test(clue),
      addressesReader: words.some((word) => /^(?:i|we|you|your|our|let)$/.test(word)),
      hasJudgement: /\b(?:important|very|many|lots?|several|good|also|too|should|needs?)\b/i.test(
        clue,
      ),
    }),
  ];
}
