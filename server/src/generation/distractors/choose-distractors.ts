import type { Candidate, Material, Term } from '../candidates/types';
import { toPlural, toSingular } from '../grammar/inflection';
import { containsPhrase } from '../text/contains-phrase';
import { getContentStems, measureOverlap } from '../text/stems';
import { countWords, UNSPACED_SCRIPT } from '../text/words';
import type { PoolTerm } from './term-pool';

const DISTRACTOR_COUNT = 3;
const MIN_DISTRACTOR_COUNT = 2;
const MIN_SIMILARITY = 2;
const NEARBY_DISTANCE = 2_500;

/** Endings of nouns for processes and qualities, as opposed to things. */
const ABSTRACT_ENDING = /(?:ion|sis|ism|ity|ment|[ae]nce|ing|ship|ics|ogy|cy|ness|ure)s?$/;

const LEADING_ADJECTIVE = /^\S+(?:al|ic|ive|[ao]ry|ous|ar|ing|ed|[ae]nt|-term) /;

function getHeadWord({ text }: Term): string {
  return (
    text
      .toLowerCase()
      .split(/ (?:of|to) /)[0]
      ?.split(' ')
      .at(-1) ?? ''
  );
}

/** Returns the term in the grammatical number of the answer, or null if it has no such form. */
function matchNumber(term: Term, answer: Term, { text }: Material): string | null {
  if (term.isPlural === answer.isPlural) return term.text;
  const inflectedText = term.text.replace(/[a-z]+$/, answer.isPlural ? toPlural : toSingular);
  // Only the source can confirm that the form exists: "pons" has no singular.
  const isAttested = text.includes(` ${inflectedText} `) || /^an?$/.test(term.article ?? '');
  return isAttested && inflectedText !== term.text && !/ (?:of|to) /.test(term.text)
    ? inflectedText
    : null;
}

/** A one-word name may be a surname, a town or a people, so it only goes with its like. */
function isSameKind(option: Term, answer: Term): boolean {
  const isLong = ({ text }: Term): boolean => text.includes(' ');
  if (option.category !== answer.category) return false;
  if (answer.category === 'person') return getHeadWord(option) !== getHeadWord(answer);
  return answer.category !== 'name' || isLong(option) === isLong(answer);
}

/** Without grammar, an option fits if it has the answer's shape and follows the same word. */
function hasSameForm(option: PoolTerm, answer: PoolTerm): boolean {
  const getShape = ({ text }: Term): string => `${countWords(text)} ${/^\p{Lu}/u.test(text)}`;
  if (option.rule !== answer.rule) return false;
  const isInflected = answer.rule === 'keyword' && !UNSPACED_SCRIPT.test(answer.term.text);
  return (
    !isInflected ||
    (getShape(option.term) === getShape(answer.term) && option.term.article === answer.term.article)
  );
}

/** Adjectives divide a class ("natural" and "legal" monopoly); nouns may nest ("ion" and "sodium" channel). */
function mayBeSubtype(option: PoolTerm, answer: PoolTerm, { keyTerms }: Material): boolean {
  return (
    option.rule === 'key term' &&
    answer.term.category === 'common' &&
    measureOverlap(getHeadWord(option.term), getHeadWord(answer.term)) === 1 &&
    !keyTerms.get(answer.key)?.siblingKeys.has(option.key) &&
    ![option, answer].every(({ term }) => LEADING_ADJECTIVE.test(term.text))
  );
}

/** A synonym, or a broader or narrower term, would be correct too. */
function mayBeCorrect(
  option: PoolTerm,
  answer: PoolTerm,
  { passage }: Candidate,
  material: Material,
): boolean {
  const [optionText, answerText] = [option.term.text, answer.term.text];
  const aliases = [answer.term, material.keyTerms.get(answer.key)?.term].flatMap(
    (term) => term?.aliases ?? [],
  );
  return (
    option.key === answer.key ||
    measureOverlap(optionText, answerText) === 1 ||
    measureOverlap(answerText, optionText) === 1 ||
    aliases.some((alias) => material.resolveConceptKey(alias) === option.key) ||
    option.term.aliases.some((alias) => material.resolveConceptKey(alias) === answer.key) ||
    mayBeSubtype(option, answer, material) ||
    containsPhrase(passage.excerpt, optionText) ||
    containsPhrase(option.definition.split(' ').slice(0, 7).join(' '), answerText)
  );
}

function measureSimilarity(option: PoolTerm, answer: PoolTerm, { keyTerms }: Material): number {
  const [optionHead, answerHead] = [getHeadWord(option.term), getHeadWord(answer.term)];
  const [optionGenus, answerGenus] = [option, answer].map(({ definition }) =>
    getContentStems(definition).slice(0, 2),
  );
  const signals: [boolean, number][] = [
    [measureOverlap(optionHead, answerHead) === 1, 2.5],
    [keyTerms.get(answer.key)?.siblingKeys.has(option.key) ?? false, 2],
    [keyTerms.get(option.key)?.offsets.length === 1 && option.rule === 'key term', -1],
    [measureOverlap(option.term.text, answer.term.text) > 0, 0.5],
    [optionHead.slice(-3) === answerHead.slice(-3), 0.75],
    [ABSTRACT_ENDING.test(optionHead) === ABSTRACT_ENDING.test(answerHead), 0.75],
    [optionGenus?.some((stem) => answerGenus?.includes(stem)) ?? false, 1],
    [option.rule !== 'key term', 1],
    [option.rule === answer.rule && /line|bullet|keyword|mention/.test(option.rule), 1.5],
    [countWords(option.term.text) === countWords(answer.term.text), 0.5],
    [Math.abs(option.offset - answer.offset) < NEARBY_DISTANCE, 0.5],
    [answer.term.category !== 'common', 1],
    [option.term.article === answer.term.article, 0.25],
  ];
  return signals.reduce((sum, [isPresent, weight]) => sum + (isPresent ? weight : 0), 0);
}

function chooseYears(answer: Term, { passage }: Candidate, material: Material): string[] {
  const years = new Set(material.text.match(/\b(?:1\d|20)\d\d\b/g));
  return [...years]
    .filter((year) => !passage.excerpt.includes(year))
    .sort((first, second) => Math.abs(+first - +answer.text) - Math.abs(+second - +answer.text));
}

function chooseTerms(
  term: Term,
  candidate: Candidate,
  pool: PoolTerm[],
  material: Material,
): string[] {
  const { fact, passage, rule } = candidate;
  const key = material.resolveConceptKey(term.text);
  const answer = {
    term,
    key,
    offset: passage.offset,
    rule,
    definition: fact.kind === 'definition' ? fact.definition : '',
  };
  const options = pool
    .filter(
      (option) =>
        isSameKind(option.term, term) && (material.isEnglish || hasSameForm(option, answer)),
    )
    .map((option) => ({ option, similarity: measureSimilarity(option, answer, material) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity);

  const distractors: string[] = [];
  for (const { option } of options) {
    const text = matchNumber(option.term, term, material);
    if (text === null || mayBeCorrect(option, answer, candidate, material)) continue;
    if (distractors.some((other) => containsPhrase(other, text) || containsPhrase(text, other)))
      continue;
    if (distractors.push(text) === DISTRACTOR_COUNT) break;
  }
  return distractors;
}

/** Stage 5, distractors: returns wrong options of the answer's kind and form, or none. */
export function chooseDistractors(
  term: Term,
  candidate: Candidate,
  pool: PoolTerm[],
  material: Material,
): string[] {
  if (term.category === 'quantity') return [];
  const distractors =
    term.category === 'year'
      ? chooseYears(term, candidate, material).slice(0, DISTRACTOR_COUNT)
      : chooseTerms(term, candidate, pool, material);
  return distractors.length >= MIN_DISTRACTOR_COUNT ? distractors : [];
}
