import { FUNCTION_WORD_TAGS } from '../grammar/function-words';
import { countUses, type WordClass } from '../text/lexicon';
import { memoizeResults } from '../text/memoize';
import { createWordSet } from '../text/words';
import boundaryWeights from '../weights/boundary-weights.json';
import { type Features, sumWeights, toProbability, type Weights } from '../weights/linear-model';

const BOUNDARY_WEIGHTS: Weights = new Map(Object.entries(boundaryWeights));

/** Words that organize speech in any subject. With the function words, only these are features. */
const DISCOURSE_WORDS = createWordSet(`
  actually alright basically call called course example fact finally first get go going gonna
  imagine kind know let look make maybe mean means need next notice oh ok okay one remember right
  said say second see sort suppose take talk thing things think time two uh um use want way well
  yeah yes`);

const WORD_CLASSES: WordClass[] = ['noun', 'verb', 'adjective', 'adverb'];
/** A class counts for a word when it has this share of the word's uses. */
const MIN_CLASS_SHARE = 0.25;

const CLAUSE_MARKER = /^(?:BE|AUXILIARY|RELATIVE|SUBORDINATOR|CONJUNCTION|PRONOUN|verb-s?)$/;
const MARKER_WINDOW_LENGTH = 10;
const MAX_MARKER_DISTANCE = 5;

const describeClass = memoizeResults((word): string => {
  const functionTag = FUNCTION_WORD_TAGS.get(word);
  if (functionTag) return functionTag;
  if (/^\d/.test(word)) return 'NUMBER';
  const counts = WORD_CLASSES.map((wordClass) => countUses(word, wordClass));
  const minCount = counts.reduce((sum, count) => sum + count) * MIN_CLASS_SHARE;
  const classes = WORD_CLASSES.filter((_, index) => (counts[index] ?? 0) > minCount);
  const ending = /(?:ing|ed|[^sui]s)$/.exec(word)?.[0].replace(/.s/, 's') ?? '';
  return `${classes.join('/')}-${ending}`;
});

function describeWord(word: string): string {
  return FUNCTION_WORD_TAGS.has(word) || DISCOURSE_WORDS.has(word) ? word : describeClass(word);
}

/** Returns `text` as automatic captions would write it: in lower case and without marks. */
export function toSpokenWord(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/[^\p{L}\p{N}'-]/gu, '');
}

/** Returns the first of `words` that shows the structure of a clause, as its class and index. */
function describeClauseMarker(words: string[]): string {
  const index = words.findIndex((word) => CLAUSE_MARKER.test(describeClass(word)));
  return `${describeClass(words[index] ?? '')} ${Math.min(index, MAX_MARKER_DISTANCE)}`;
}

/** Describes the gap before `words[index]` by the words on each side. */
export function listBoundaryFeatures(words: string[], index: number): Features {
  const window = [-3, -2, -1, 0, 1, 2].map((distance) => words[index + distance] ?? '');
  const [left3, left2, left1, right1, right2, right3] = window.map(describeWord);
  const classes = window.map(describeClass);
  const start = Math.max(index - MARKER_WINDOW_LENGTH, 0);
  const leftMarker = describeClauseMarker(words.slice(start, index).reverse());
  const rightMarker = describeClauseMarker(words.slice(index, index + MARKER_WINDOW_LENGTH));
  return [
    `markers=${leftMarker} ${rightMarker}`,
    `leftMarker=${leftMarker} ${classes[2]}`,
    `rightMarker=${classes[3]} ${rightMarker}`,
    `gapMarker=${classes[2]} ${rightMarker}`,
    `left3=${left3}`,
    `left2=${left2}`,
    `left1=${left1}`,
    `right1=${right1}`,
    `right2=${right2}`,
    `right3=${right3}`,
    `left=${left2} ${left1}`,
    `gap=${left1} ${right1}`,
    `right=${right1} ${right2}`,
    `laterRight=${right2} ${right3}`,
    `leftClasses=${classes.slice(0, 3).join(' ')}`,
    `gapClasses=${classes.slice(2, 5).join(' ')}`,
    `rightClasses=${classes.slice(3).join(' ')}`,
    ...(window[2] === window[3] ? [`repeats=${classes[2]}`] : []),
  ];
}

/** Returns the probability that a sentence starts at `words[index]`. */
export function rateBoundary(words: string[], index: number): number {
  return toProbability(sumWeights(listBoundaryFeatures(words, index), BOUNDARY_WEIGHTS));
}
