import {
  normalizeAnswer,
  shuffleItems,
  shuffleOptionIndexes,
  type CardContent,
  type RandomSource,
} from '@riffle/domain';

import { maskConcept } from './mask-concept';
import type { LiveQuestionRow } from './tables';

const DISTRACTOR_COUNT = 3;

type DeckCard = CardContent & { id: string };
/** `option` is the answer as a choice shows it; equivalent options share an `optionKey`. */
type Card = DeckCard & { option: string; optionKey: string };
type Choices = Pick<LiveQuestionRow, 'options' | 'correctIndex'>;
type NewQuestion = Omit<LiveQuestionRow, 'liveSessionId'>;

const TYPED_ANSWER: Choices = { options: [], correctIndex: null };

function shuffleChoices({ options, correctIndex }: Choices, random: RandomSource): Choices {
  const optionIndexes = shuffleOptionIndexes(options, random);
  return {
    options: optionIndexes.map((optionIndex) => options[optionIndex] ?? ''),
    correctIndex: optionIndexes.findIndex((optionIndex) => optionIndex === correctIndex),
  };
}

/** Picks other cards' answers of similar length, so that the length is no clue. */
function selectDistractors(card: Card, deckCards: Card[], random: RandomSource): string[] {
  const answersByKey = new Map(
    deckCards
      .filter((other) => other.prompt !== card.prompt)
      .map(({ option, optionKey }) => [optionKey, option]),
  );
  answersByKey.delete(normalizeAnswer(card.answer));
  answersByKey.delete(card.optionKey);
  const getLengthDifference = (text: string): number => Math.abs(text.length - card.answer.length);
  return shuffleItems([...answersByKey.values()], random)
    .sort((first, second) => getLengthDifference(first) - getLengthDifference(second))
    .slice(0, DISTRACTOR_COUNT);
}

function buildChoices(card: Card, deckCards: Card[], random: RandomSource): Choices {
  if (card.type === 'short') return TYPED_ANSWER;
  if (card.type === 'mcq') return shuffleChoices(card, random);
  const distractors = selectDistractors(card, deckCards, random);
  if (distractors.length === 0) return TYPED_ANSWER;
  return shuffleChoices({ options: [card.option, ...distractors], correctIndex: 0 }, random);
}

/** Turns the first `questionCount` cards into questions; all of them supply wrong options. */
export function buildQuestions(
  deckCards: DeckCard[],
  questionCount: number,
  random: RandomSource,
): NewQuestion[] {
  const cards = deckCards.map((card) => {
    const option = maskConcept(card);
    return { ...card, option, optionKey: normalizeAnswer(option) };
  });
  return cards.slice(0, questionCount).map((card, questionIndex) => ({
    questionIndex,
    cardId: card.id,
    prompt: card.prompt,
    answer: card.answer,
    explanation: card.explanation,
    ...buildChoices(card, cards, random),
  }));
}
