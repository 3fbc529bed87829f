import type { CardContent } from '@riffle/domain';

import { arrangeOptions } from '../distractors/arrange-options';
import type { Question } from '../questions/write-questions';
import type { RatedCard } from '../ranking/rank-drafts';
import { getContentStems } from '../text/stems';
import { capitalizeText } from '../text/words';
import { hasDefectiveAnswerFormat, hasDefectivePrompt } from '../validation/card-defects';
import type { RatedFact } from './rate-spoken-facts';
import { chooseSpokenDistractors, type OptionTerm } from './spoken-distractors';
import type { Talk } from './talk';

/** A fact with each card that could ask it. */
export interface SpokenDraft {
  fact: RatedFact;
  cards: RatedCard[];
}

const MAX_PROMPT_LENGTH = 200;
const MIN_DISTRACTOR_COUNT = 2;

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

function createCard({ type, prompt, answer }: Question, concept: string, distractors: string[]): CardContent {
  const card = { type, prompt, answer, concept, options: [], correctIndex: null, explanation: null };
  if (type !== 'mcq') return card;
  const option = capitalizeText(answer);
  return { ...card, answer: option, ...arrangeOptions(option, distractors.map(capitalizeText)) };
}

export function writeSpokenDraft(fact: RatedFact, optionTerms: OptionTerm[], talk: Talk): SpokenDraft {
  const distractors = chooseSpokenDistractors(fact, optionTerms, talk);
  const cards = fact.questions
    .filter((question) => isFair(question, distractors))
    .map((question) => ({
      card: createCard(question, fact.term.text, distractors),
      usability: question.usability,
    }))
    .filter(({ card }) => !hasDefectivePrompt(card) && !hasDefectiveAnswerFormat(card));
  return { fact, cards };
}
