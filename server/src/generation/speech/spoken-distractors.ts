import { getConceptKey } from '../concept-key';
import { toPlural, toSingular } from '../grammar/inflection';
import { renderTokens } from '../grammar/tokens';
import type { ResolveConceptKey } from '../text/abbreviations';
import { containsPhrase } from '../text/contains-phrase';
import { listSenses } from '../text/lexicon';
import { isKindOf } from '../text/meanings';
import { measureOverlap } from '../text/stems';
import type { RatedFact } from './rate-spoken-facts';
import type { Talk } from './talk';
import type { SpokenFact, SpokenTerm } from './types';

/** A term that can be an option, with what the talk says about it. */
export interface OptionTerm {
  term: SpokenTerm;
  /** The usability of the best card about the term. */
  usability: number;
  /** The best first. */
  facts: RatedFact[];
}

const DISTRACTOR_COUNT = 3;
const MIN_OPTION_USABILITY = 0.03;
const MAX_OPTION_TERM_COUNT = 100;
/** From this share of shared words, what the talk says about two terms fits either. */
const MIN_CONFUSABLE_OVERLAP = 0.5;

/** Lists the terms of `facts`, which come best first, with all that the talk says about each. */
export function collectOptionTerms(
  facts: RatedFact[],
  resolveConceptKey: ResolveConceptKey,
): OptionTerm[] {
  const termsByConcept = new Map<string, OptionTerm>();
  for (const fact of facts) {
    const { term, usability } = fact;
    const conceptKey = resolveConceptKey(term.text);
    const optionTerm = termsByConcept.get(conceptKey);
    if (optionTerm) optionTerm.facts.push(fact);
    else if (
      usability >= MIN_OPTION_USABILITY &&
      termsByConcept.size < MAX_OPTION_TERM_COUNT &&
      !/^\d/.test(term.text)
    )
      termsByConcept.set(conceptKey, { term, usability, facts: [fact] });
  }
  return [...termsByConcept.values()];
}

function getHead({ tokens }: SpokenTerm): string {
  return getConceptKey(tokens.at(-1)?.word ?? '');
}

function isName({ tokens }: SpokenTerm): boolean {
  return tokens.every(({ tag }) => tag === 'NAME');
}

/** Whether the option could be a synonym, a class or a member of the answer, or fit its clue. */
function mayBeCorrect({ term, facts }: OptionTerm, fact: SpokenFact): boolean {
  const [option, answer] = [term.text, fact.term.text];
  const clue = renderTokens(fact.content);
  return (
    measureOverlap(option, answer) === 1 ||
    measureOverlap(answer, option) === 1 ||
    containsPhrase(fact.clause.utterance.sentence.text, option) ||
    isKindOf(option, answer) ||
    isKindOf(answer, option) ||
    facts.some(
      ({ content }) => measureOverlap(clue, renderTokens(content)) >= MIN_CONFUSABLE_OVERLAP,
    )
  );
}

function ratePlausibility({ term, usability }: OptionTerm, answer: SpokenTerm): number {
  const [category, answerCategory] = [term, answer].map(
    (each) => listSenses(getHead(each))[0]?.category,
  );
  const matches = [
    getHead(term) === getHead(answer),
    category === answerCategory,
    term.tokens.length > 1 === answer.tokens.length > 1,
    isName(term) === isName(answer),
    term.isPlural === answer.isPlural,
  ];
  return matches.filter(Boolean).length + usability * 3;
}

/** Returns the option in the grammatical number of the answer, or null if the talk lacks that form. */
function matchNumber(
  { text, isPlural, article }: SpokenTerm,
  answer: SpokenTerm,
  talk: Talk,
): string | null {
  if (isPlural === answer.isPlural) return text;
  const inflectedText = text.replace(/[a-z]+$/, answer.isPlural ? toPlural : toSingular);
  const isAttested = /^an?$/.test(article) || talk.text.includes(` ${inflectedText} `);
  return isAttested && inflectedText !== text && !text.includes(' of ') ? inflectedText : null;
}

/** Returns up to three other terms of the talk that are plausible, but wrong, answers to `fact`. */
export function chooseSpokenDistractors(
  fact: SpokenFact,
  pool: OptionTerm[],
  talk: Talk,
): string[] {
  const rankedOptions = pool
    .map((option) => ({ option, plausibility: ratePlausibility(option, fact.term) }))
    .sort((first, second) => second.plausibility - first.plausibility);
  const distractors: string[] = [];
  for (const { option } of rankedOptions) {
    const text = matchNumber(option.term, fact.term, talk);
    if (text === null || mayBeCorrect(option, fact)) continue;
    if (distractors.some((other) => containsPhrase(other, text) || containsPhrase(text, other)))
      continue;
    distractors.push(text);
    if (distractors.length === DISTRACTOR_COUNT) break;
  }
  return distractors;
}
