import { parseLabelledLine } from '../structure/labelled-line';
import type { Block } from '../structure/types';
import { listSenses } from '../text/lexicon';
import { isDictionaryWord } from '../text/word-rarity';
import { countWords, removeFinalPunctuation, splitWords } from '../text/words';
import { isVerbal } from './note-text';
import { AUTHORED_CONFIDENCE } from './sum-signals';
import { createLiteralTerm } from '../candidates/terms';
import type { LayoutCandidate, Fact, Material } from '../candidates/types';

const MIN_PAIR_COUNT = 5;
const MAX_WORD_COUNT = 4;
/** The shares of English words in a column. Some foreign words are spelled like English ones. */
const MIN_ENGLISH_SHARE = 0.8;
const MAX_FOREIGN_SHARE = 0.4;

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

function measureEnglishShare(pairs: Pair[], columnIndex: number): number {
  const words = pairs.flatMap(({ sides }) => splitWords(sides[columnIndex] ?? ''));
  const englishWords = words.filter(
    (word) => isDictionaryWord(word) || (word.length > 4 && listSenses(word).length > 0),
  );
  return englishWords.length / words.length;
}

function findInList(pairs: Pair[], { isEnglish }: Material): LayoutCandidate[] {
  if (pairs.length < MIN_PAIR_COUNT) return [];
  const [firstShare, secondShare] = [measureEnglishShare(pairs, 0), measureEnglishShare(pairs, 1)];
  const startsWithEnglish = firstShare >= MIN_ENGLISH_SHARE;
  const hasEnglish = startsWithEnglish || secondShare >= MIN_ENGLISH_SHARE;
  if (Math.min(firstShare, secondShare) > MAX_FOREIGN_SHARE || (isEnglish && !hasEnglish))
    return [];

  return pairs.map(({ block, sides }) => {
    const [word = '', meaning = ''] = startsWithEnglish ? sides.toReversed() : sides;
    const fact: Fact = hasEnglish
      ? { kind: 'open-question', prompt: `What does “${word}” mean?`, answer: meaning }
      : { kind: 'description', term: createLiteralTerm(word), description: meaning, topic: '' };
    const passage = block.sentences[0] ?? block;
    return {
      concept: word,
      fact,
      confidence: hasEnglish ? AUTHORED_CONFIDENCE : 0.75,
      passage,
      rule: 'translation',
    };
  });
}

/** Finds vocabulary lists: lines or table rows that pair a foreign word with its meaning. */
export function findTranslations(material: Material): LayoutCandidate[] {
  const pairs = material.blocks.flatMap(readPair);
  const parents = new Set(pairs.map(({ block }) => block.parent));
  return [...parents].flatMap((parent) =>
    findInList(
      pairs.filter(({ block }) => block.parent === parent),
      material,
    ),
  );
}
