import { getImportance } from '../candidates/key-terms';
import type { Material, Term } from '../candidates/types';
import { listSenses } from '../text/lexicon';
import { memoizeResults } from '../text/memoize';
import { measureOverlap } from '../text/stems';
import { countWords, UNSPACED_SCRIPT } from '../text/words';
import type { PoolTerm } from './term-pool';

const NEARBY_DISTANCE = 2_500;
const TAUGHT_IMPORTANCE = 0.3;
/** Later senses of a word are too rare to say what kind of thing a term is. */
const USUAL_SENSE_COUNT = 3;

/** Endings of nouns for processes and qualities, as opposed to things. */
const ABSTRACT_ENDING = /(?:ion|sis|ism|ity|ment|[ae]nce|ing|ship|ics|ogy|cy|ness|ure)s?$/;
const PRACTITIONER_ENDING = /(?:ist|ician|people)s?$/;
const EPONYM = /['’]s /;

/** What is compared of two terms. Each term of a pool meets each answer, so this is cached. */
interface Traits {
  head: string;
  headEnding: string;
  wordCount: number;
  isAbstract: boolean;
  isEponym: boolean;
  isPractitioner: boolean;
  /** The dictionary's categories, such as substance or act. */
  categories: number[];
}

const getTraits = memoizeResults((text): Readonly<Traits> => {
  const [mainPhrase = ''] = text.toLowerCase().split(/ (?:of|to) /);
  const head = mainPhrase.split(' ').at(-1) ?? '';
  return {
    head,
    headEnding: head.slice(-3),
    wordCount: countWords(text),
    isAbstract: ABSTRACT_ENDING.test(head),
    isEponym: EPONYM.test(text),
    isPractitioner: PRACTITIONER_ENDING.test(text),
    categories: [...listSenses(text), ...listSenses(head)]
      .filter(({ wordClass }) => wordClass === 'noun')
      .slice(0, USUAL_SENSE_COUNT)
      .map(({ category }) => category),
  };
});

export function haveSameHead(first: Term, second: Term): boolean {
  return measureOverlap(getTraits(first.text).head, getTraits(second.text).head) === 1;
}

/** Returns null if the dictionary lacks one of the terms. */
function compareCategories(first: Traits, second: Traits): boolean | null {
  if (first.categories.length === 0 || second.categories.length === 0) return null;
  return first.categories.some((category) => second.categories.includes(category));
}

/** Without grammar, an option fits if it has the answer's shape and follows the same word. */
function hasSameShape(option: PoolTerm, answer: PoolTerm): boolean {
  const getShape = ({ text, article }: Term): string =>
    `${article} ${countWords(text)} ${/^\p{Lu}/u.test(text)}`;
  const isInflected = answer.rule === 'keyword' && !UNSPACED_SCRIPT.test(answer.term.text);
  return (
    option.rule === answer.rule && (!isInflected || getShape(option.term) === getShape(answer.term))
  );
}

export function isSameKind(option: PoolTerm, answer: PoolTerm, { isEnglish }: Material): boolean {
  if (option.term.category !== answer.term.category) return false;
  if (!isEnglish) return hasSameShape(option, answer);

  const agreeOn = (getTrait: (term: Term) => boolean): boolean =>
    getTrait(option.term) === getTrait(answer.term);
  const isLong = ({ text }: Term): boolean => text.includes(' ');
  switch (answer.term.category) {
    case 'person':
      return agreeOn(isLong) && !haveSameHead(option.term, answer.term);
    case 'name':
      return agreeOn(isLong) && agreeOn(({ article }) => article === 'the');
    default:
      return (
        (agreeOn(({ text }) => getTraits(text).isEponym) &&
          agreeOn(({ text }) => getTraits(text).isPractitioner)) ||
        haveSameHead(option.term, answer.term)
      );
  }
}

/** Rates how easily a student who does not know the answer would take the option for it. */
export function measureSimilarity(option: PoolTerm, answer: PoolTerm, material: Material): number {
  const { keyTerms } = material;
  const optionTraits = getTraits(option.term.text);
  const answerTraits = getTraits(answer.term.text);

  const isTaught =
    option.rule !== 'key term' || getImportance(option.term.text, material) >= TAUGHT_IMPORTANCE;
  const sharesCategory = compareCategories(optionTraits, answerTraits);
  const signals: [boolean, number][] = [
    [haveSameHead(option.term, answer.term), 2.5],
    [keyTerms.get(answer.key)?.siblingKeys.has(option.key) ?? false, 2],
    [option.rule === answer.rule && /line|bullet|keyword|mention|cell/.test(option.rule), 1],
    [answer.genus !== '' && option.genus === answer.genus, 2],
    [isTaught, 0.75],
    [sharesCategory === true, 1],
    [sharesCategory === false, -0.75],
    [answer.term.category !== 'common', 1],
    [optionTraits.isAbstract === answerTraits.isAbstract, 1],
    [optionTraits.headEnding === answerTraits.headEnding, 0.75],
    [Math.abs(option.offset - answer.offset) < NEARBY_DISTANCE, 0.5],
    [Math.abs(option.offset - answer.offset) < NEARBY_DISTANCE / 10, 0.5],
    [optionTraits.wordCount === answerTraits.wordCount, 0.5],
    // "the liver", "an enzyme" and "saliva" are different kinds of thing.
    [option.term.article?.[0] === answer.term.article?.[0], 0.5],
    [!isTaught && keyTerms.get(option.key)?.mentions.length === 1, -1],
  ];
  return signals.reduce((sum, [isPresent, weight]) => sum + (isPresent ? weight : 0), 0);
}
