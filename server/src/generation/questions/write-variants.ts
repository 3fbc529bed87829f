import type { CardContent } from '@riffle/domain';

import type { Candidate, Material, Term } from '../candidates/types';
import { arrangeOptions } from '../distractors/arrange-options';
import { chooseDistractors } from '../distractors/choose-distractors';
import { fitsClue } from '../distractors/may-be-correct';
import { haveSameHead } from '../distractors/similarity';
import { collectTermPool, createPoolTerm, type PoolTerm } from '../distractors/term-pool';
import { containsPhrase } from '../text/contains-phrase';
import { getContentStems } from '../text/stems';
import { capitalizeText } from '../text/words';
import { hasDefectiveAnswerFormat, hasDefectivePrompt } from '../validation/card-defects';
import { addTopic } from './add-topic';
import { type Question, writeQuestions } from './write-questions';

/** One way to ask a fact. */
export interface Variant {
  card: CardContent;
  /** How plausible the second-best distractor is; 0 for a card without options. */
  distractorSimilarity: number;
}

const MAX_PROMPT_LENGTH = 220;
const TYPEABLE_ANSWER = /^[\p{L}\p{M}\d '’.,%-]+$/u;

/** Whether the words of the prompt lead to the term without any knowledge of it. */
function revealsTerm({ type, prompt }: Question, term: Term, distractors: string[]): boolean {
  if (term.aliases.some((alias) => /^\p{Lu}+$/u.test(alias) && containsPhrase(prompt, alias)))
    return true;
  const promptStems = new Set(getContentStems(prompt));
  const stems = getContentStems(term.text);
  const revealedStems = stems.filter((stem) => promptStems.has(stem));
  if (type !== 'mcq')
    return revealedStems.some((stem) => stems.length === 1 || stem !== stems.at(-1));
  return revealedStems.some(
    (stem) => !distractors.some((option) => getContentStems(option).includes(stem)),
  );
}

function isFair(question: Question, term: Term, distractors: string[]): boolean {
  if (question.answer !== term.text) return true;
  if (question.type === 'mcq' && distractors.length === 0) return false;
  // A student who types the other name of a term would be marked wrong.
  if (
    question.type === 'short' &&
    (term.aliases.some((alias) => !containsPhrase(question.prompt, alias)) ||
      !TYPEABLE_ANSWER.test(term.text))
  )
    return false;
  return !revealsTerm(question, term, distractors);
}

function createCard(
  { type, prompt, answer }: Question,
  concept: string,
  distractors: string[],
  isEnglish: boolean,
): CardContent {
  const card = {
    type,
    prompt,
    answer,
    concept,
    options: [],
    correctIndex: null,
    explanation: null,
  };
  if (type !== 'mcq') return card;
  const formatOption = isEnglish ? capitalizeText : (option: string): string => option;
  return {
    ...card,
    answer: formatOption(answer),
    ...arrangeOptions(formatOption(answer), distractors.map(formatOption)),
  };
}

/** Returns the valid cards that could ask the candidate's fact, at most one of each type. */
function writeVariants(candidate: Candidate, pool: PoolTerm[], material: Material): Variant[] {
  const { fact, concept } = candidate;
  const answer = createPoolTerm(candidate, material);
  const options = answer ? chooseDistractors(answer, pool, material) : [];
  const distractors = options.map(({ text }) => text);
  // A parallel term that the clue fits too would be a fair typed answer.
  const hasRival =
    answer !== null &&
    fact.kind === 'definition' &&
    pool.some(
      (other) =>
        other.key !== answer.key &&
        other.offset !== answer.offset &&
        haveSameHead(other.term, answer.term) &&
        fitsClue(other, answer),
    );
  const createCards = (questions: Question[]): CardContent[] =>
    questions
      .filter(({ type }) => type !== 'short' || !hasRival)
      .map((question) =>
        fact.kind === 'cloze' ? addTopic(question, candidate, material) : question,
      )
      .filter(
        (question) =>
          question.prompt.length <= MAX_PROMPT_LENGTH &&
          (!answer || isFair(question, answer.term, distractors)),
      )
      .map((question) => createCard(question, concept, distractors, material.isEnglish))
      .filter((card) => !hasDefectivePrompt(card) && !hasDefectiveAnswerFormat(card));

  return createCards(writeQuestions(fact, material.isEnglish)).map((card) => ({
    card,
    distractorSimilarity: card.type === 'mcq' ? (options[1]?.similarity ?? 0) : 0,
  }));
}

export function writeAllVariants(
  candidates: Candidate[],
  material: Material,
): Map<Candidate, Variant[]> {
  const pool = collectTermPool(candidates, material);
  return new Map(
    candidates.map((candidate) => [candidate, writeVariants(candidate, pool, material)]),
  );
}
