import { parseLabelledLine } from '../structure/labelled-line';
import type { Block } from '../structure/types';
import { listSenses } from '../text/lexicon';
import { isDictionaryWord } from '../text/word-rarity';
import { countWords, removeFinalPunctuation, splitWords } from '../text/words';
import { isVerbal } from './note-text';
import { createLiteralTerm } from './terms';
import type { Candidate, Fact, Material } from './types';

const MIN_PAIR_COUNT = 5;
const MAX_WORD_COUNT = 4;
/** The share of English entries is above this in one column, and below it in the other. */
const ENGLISH_SHARE_THRESHOLD = 0.6;

interface Pair {
  block: Block;
  sides: string[];
}

function readPair(block: Block): Pair[] {
  const line = block.kind === 'heading' ? null : parseLabelledLine(block.text);
  const lineSides = line ? [line.label, removeFinalPunctuation(line.value)] : [];
  const sides = block.parent?.kind === 'row' ? block.cells : lineSides;
  const isWordPair =
    sides.length === 2 &&
    sides.every(
      (side) => countWords(side) <= MAX_WORD_COUNT && isVerbal(side) && !/\p{Lu}{2}|\d/u.test(side),
    );
  return isWordPair ? [{ block, sides }] : [];
}

function isEnglishColumn(pairs: Pair[], columnIndex: number): boolean {
  const englishPairs = pairs.filter(({ sides }) =>
    splitWords(sides[columnIndex] ?? '').every(
      (word) => isDictionaryWord(word) || (word.length > 3 && listSenses(word).length > 0),
    ),
  );
  return englishPairs.length > pairs.length * ENGLISH_SHARE_THRESHOLD;
}

function findInList(pairs: Pair[], { isEnglish }: Material): Candidate[] {
  if (pairs.length < MIN_PAIR_COUNT) return [];
  const startsWithEnglish = isEnglishColumn(pairs, 0);
  if (startsWithEnglish && isEnglishColumn(pairs, 1)) return [];
  const hasEnglish = startsWithEnglish || isEnglishColumn(pairs, 1);
  if (isEnglish && !hasEnglish) return [];

  return pairs.map(({ block, sides }) => {
    const [word = '', meaning = ''] = startsWithEnglish ? sides.toReversed() : sides;
    const fact: Fact = hasEnglish
      ? { kind: 'open-question', prompt: `What does “${word}” mean?`, answer: meaning }
      : { kind: 'description', term: createLiteralTerm(word), description: meaning, topic: '' };
    const passage = block.sentences[0] ?? block;
    return {
      concept: word,
      fact,
      confidence: hasEnglish ? 0.9 : 0.75,
      passage,
      rule: 'translation',
    };
  });
}

/** Finds vocabulary lists: lines or table rows that pair a foreign word with its meaning. */
export function findTranslations(material: Material): Candidate[] {
  const pairs = material.blocks.flatMap(readPair);
  const parents = new Set(pairs.map(({ block }) => block.parent));
  return [...parents].flatMap((parent) =>
    findInList(
      pairs.filter(({ block }) => block.parent === parent),
      material,
    ),
  );
}
