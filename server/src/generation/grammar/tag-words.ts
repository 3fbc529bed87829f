import compromise from 'compromise/two';
import winkModel from 'wink-eng-lite-web-model';
import createWink from 'wink-nlp';

import { countUses, type WordClass } from '../text/lexicon';
import { isDictionaryWord } from '../text/word-rarity';
import { hasPluralEnding } from '../text/words';
import type { Tag, Token } from './types';

interface CompromiseTerm {
  tags: string[];
  offset: { start: number; length: number };
}

type TagWord = (text: string, start: number) => Pick<Token, 'tag' | 'entity'>;

/** In order of precedence. */
const COMPROMISE_TAGS: [string, Tag, WordClass][] = [
  ['Adverb', 'ADVERB', 'adverb'],
  ['Adjective', 'ADJECTIVE', 'adjective'],
  ['Gerund', 'GERUND', 'verb'],
  ['PastTense', 'PAST', 'verb'],
  ['Participle', 'PAST', 'verb'],
  ['Infinitive', 'VERB', 'verb'],
  ['PresentTense', 'PRESENT', 'verb'],
  ['Verb', 'VERB', 'verb'],
  ['Plural', 'PLURAL', 'noun'],
];

const WINK_CLASSES: Partial<Record<string, WordClass>> = {
  NOUN: 'noun',
  PROPN: 'noun',
  VERB: 'verb',
  ADJ: 'adjective',
  ADV: 'adverb',
};

/** Of the two libraries, wink is more often right. */
const WINK_WEIGHT = 2;

const wink = createWink(winkModel, ['pos']);

/** wink retains each new word for good, so a rare one is reduced to its length and its ending. */
function maskRareWords(sentence: string): string {
  return sentence.replace(/\d/g, '0').replace(/\p{L}+/gu, (word) => {
    const ending = /[a-z]{0,2}$/.exec(word)?.[0] ?? '';
    return isDictionaryWord(word.toLowerCase()) ? word : ending.padStart(word.length, 'x');
  });
}

function listWinkWords(sentence: string): { start: number; wordClass?: WordClass }[] {
  const tokens = wink.readDoc(sentence).tokens();
  const tags = tokens.out(wink.its.pos);
  let end = 0;
  return tokens.out().map((text, index) => {
    const start = sentence.indexOf(text, end);
    end = start + text.length;
    return { start, wordClass: WINK_CLASSES[tags[index] ?? ''] };
  });
}

/** Returns the tag that the ending of `word` shows within `wordClass`. */
function tagByEnding(word: string, wordClass: WordClass): Tag {
  if (wordClass === 'adjective') return 'ADJECTIVE';
  if (wordClass === 'adverb') return 'ADVERB';
  const endsInS = hasPluralEnding(word);
  if (wordClass === 'noun') return endsInS ? 'PLURAL' : 'NOUN';
  if (endsInS) return 'PRESENT';
  return countUses(word, 'verb') > 0 ? 'VERB' : 'PAST';
}

function chooseTag(word: string, compromiseTags: string[], winkClass?: WordClass): Tag {
  if (compromiseTags.includes('Ordinal')) return 'ADJECTIVE';
  if (compromiseTags.includes('Value')) return 'NUMBER';
  const [, tag = 'NOUN', wordClass = 'noun'] =
    COMPROMISE_TAGS.find(([name]) => compromiseTags.includes(name)) ?? [];
  // The dictionary lists no participles.
  const isParticiple = tag === 'PAST' || /(?:ed|ing)$/.test(word);
  if (!winkClass || winkClass === wordClass || isParticiple) return tag;
  const prefersWink = countUses(word, winkClass) * WINK_WEIGHT >= countUses(word, wordClass);
  return prefersWink ? tagByEnding(word, winkClass) : tag;
}

function getEntity(compromiseTags: string[]): Token['entity'] {
  if (compromiseTags.includes('Person')) return 'person';
  return compromiseTags.includes('Place') ? 'place' : null;
}

/**
 * Tags `sentence` with two libraries, which make different errors. Where they disagree, a word gets
 * the class that is more usual for it.
 */
export function createWordTagger(sentence: string): TagWord {
  const compromiseTerms = (
    compromise(sentence).json({ offset: true }) as { terms: CompromiseTerm[] }[]
  ).flatMap(({ terms }) => terms);
  const winkWords = listWinkWords(maskRareWords(sentence));
  return (text, start) => {
    // The last part of a hyphenated word determines its class.
    const end = start + text.length;
    const { tags = [] } =
      compromiseTerms.findLast(({ offset }) => offset.length > 0 && offset.start < end) ?? {};
    // wink tags the parts of a hyphenated word as if they stood alone.
    const winkClass = text.includes('-')
      ? undefined
      : winkWords.findLast((winkWord) => winkWord.start < end)?.wordClass;
    return { tag: chooseTag(text.toLowerCase(), tags, winkClass), entity: getEntity(tags) };
  };
}
