import type { CardContent } from '@riffle/domain';

import { arrangeOptions } from '../distractors/arrange-options';
import { renderTokens } from '../grammar/tokens';
import type { Question } from '../questions/write-questions';
import type { RatedCard } from '../ranking/rank-drafts';
import { getContentStems, measureOverlap } from '../text/stems';
import { capitalizeText, formatSentence } from '../text/words';
import { hasDefectiveAnswerFormat, hasDefectivePrompt } from '../validation/card-defects';
import type { RatedFact } from './rate-spoken-facts';
import { chooseSpokenDistractors, type OptionTerm } from './spoken-distractors';
import type { Talk } from './talk';

/** A fact with each card that could ask it. */
export interface SpokenDraft {
  fact: RatedFact;
  cards: RatedCard[];
  explanation: string | null;
}

const MAX_PROMPT_LENGTH = 200;
const MIN_DISTRACTOR_COUNT = 2;
const MIN_EXPLANATION_USABILITY = 0.3;
/** A statement that shares more of its words with the card repeats the card. */
const MAX_EXPLANATION_OVERLAP = 0.5;

/** Whether the words of the prompt lead to the term without any knowledge of it. */
function revealsTerm({ type, prompt, answer }: Question, distractors: string[]): boolean {
  const promptStems = getContentStems(prompt);
  const stems = getContentStems(answer);
  return stems.some((stem, index) => {
    if (!promptStems.includes(stem)) return false;
    if (type === 'short') return stems.length === 1 || index < stems.length - 1;
    return !distractors.some((option) => getContentStems(option).includes(stem));
  });
}

function isFair(question: Question, distractors: string[]): boolean {
  if (question.prompt.length > MAX_PROMPT_LENGTH) return false;
  if (question.type === 'mcq' && distractors.length < MIN_DISTRACTOR_COUNT) return false;
  return question.type === 'flash' || !revealsTerm(question, distractors);
}

function createCard(
  { type, prompt, answer }: Question,
  concept: string,
  distractors: string[],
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
  const option = capitalizeText(answer);
  return { ...card, answer: option, ...arrangeOptions(option, distractors.map(capitalizeText)) };
}

/** Returns the best other statement that the speaker makes about the term, or null. */
function writeExplanation(fact: RatedFact, optionTerms: OptionTerm[]): string | null {
  const clue = renderTokens(fact.content);
  const other = optionTerms
    .find(({ facts }) => facts.includes(fact))
    ?.facts.find(
      ({ term, clause, content, usability }) =>
        usability >= MIN_EXPLANATION_USABILITY &&
        clause.tokens.slice(0, 2).some((token) => token === term.tokens[0]) &&
        measureOverlap(renderTokens(content), clue) <= MAX_EXPLANATION_OVERLAP,
    );
  if (!other) return null;
  const { tokens } = other.clause;
  const end = tokens.findLastIndex((token) => other.content.includes(token));
  return formatSentence(renderTokens(tokens.slice(0, end + 1)));
}

export function writeSpokenDraft(
  fact: RatedFact,
  optionTerms: OptionTerm[],
  talk: Talk,
): SpokenDraft {
  const distractors = chooseSpokenDistractors(fact, optionTerms, talk);
  const cards = fact.questions
    .filter((question) => isFair(question, distractors))
    .map((question) => ({
      card: createCard(question, fact.term.text, distractors),
      usability: question.usability,
    }))
    .filter(({ card }) => !hasDefectivePrompt(card) && !hasDefectiveAnswerFormat(card));
  return { fact, cards, explanation: writeExplanation(fact, optionTerms) };
}
