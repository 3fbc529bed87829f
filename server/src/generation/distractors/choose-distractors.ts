import type { Material, Term } from '../candidates/types';
import { toPlural, toSingular } from '../grammar/inflection';
import { containsPhrase } from '../text/contains-phrase';
import { mayBeCorrect } from './may-be-correct';
import { isSameKind, measureSimilarity } from './similarity';
import type { PoolTerm } from './term-pool';

interface Distractor {
  text: string;
  similarity: number;
}

const DISTRACTOR_COUNT = 3;
const MIN_DISTRACTOR_COUNT = 2;
const MAX_CONSIDERED_COUNT = 20;
const MIN_SIMILARITY = 2.5;
const MAX_SIMILARITY_SPREAD = 2.5;

/** Returns the term in the grammatical number of the answer, or null if it has no such form. */
function matchNumber(term: Term, answer: Term, { text }: Material): string | null {
  if (term.isPlural === answer.isPlural) return term.text;
  if (term.category !== 'common' || / (?:of|to|and) /.test(term.text)) return null;
  const inflectedText = term.text.replace(/[a-z]+$/, answer.isPlural ? toPlural : toSingular);
  // Only the source can confirm that the form exists: "pons" has no singular.
  const isAttested = /^an?$/.test(term.article ?? '') || text.includes(` ${inflectedText} `);
  return isAttested && inflectedText !== term.text ? inflectedText : null;
}

function chooseYears({ term, excerpt }: PoolTerm, material: Material): Distractor[] {
  const measureDistance = (year: string): number => Math.abs(Number(year) - Number(term.text));
  return [...new Set(material.text.match(/\b(?:1\d|20)\d\d\b/g))]
    .filter((year) => !excerpt.includes(year))
    .sort((first, second) => measureDistance(first) - measureDistance(second))
    .slice(0, DISTRACTOR_COUNT)
    .map((text) => ({ text, similarity: Infinity }));
}

function chooseTerms(answer: PoolTerm, pool: PoolTerm[], material: Material): Distractor[] {
  const options = pool
    .filter((option) => isSameKind(option, answer, material))
    .map((option) => ({ option, similarity: measureSimilarity(option, answer, material) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_CONSIDERED_COUNT);

  const distractors: Distractor[] = [];
  const bestSimilarity = options.find(({ option }) => option.key !== answer.key)?.similarity ?? 0;
  for (const { option, similarity } of options) {
    // An option that is far less plausible than the others only adds reading.
    if (
      distractors.length >= MIN_DISTRACTOR_COUNT &&
      similarity < bestSimilarity - MAX_SIMILARITY_SPREAD
    )
      break;
    if (mayBeCorrect(option, answer, material)) continue;
    const text = matchNumber(option.term, answer.term, material);
    if (text === null) continue;
    if (
      distractors.some(
        ({ text: other }) =>
          containsPhrase(other, text) ||
          containsPhrase(text, other) ||
          (answer.term.category === 'person' && other.endsWith(text.slice(text.lastIndexOf(' ')))),
      )
    )
      continue;
    distractors.push({ text, similarity });
    if (distractors.length === DISTRACTOR_COUNT) break;
  }
  return distractors;
}

/** Stage 4, distractors: returns wrong options of the answer's kind and form, or none. */
export function chooseDistractors(
  answer: PoolTerm,
  pool: PoolTerm[],
  material: Material,
): Distractor[] {
  const { category } = answer.term;
  if (category === 'quantity') return [];
  const distractors =
    category === 'year' ? chooseYears(answer, material) : chooseTerms(answer, pool, material);
  return distractors.length >= MIN_DISTRACTOR_COUNT ? distractors : [];
}
