import { z } from 'zod';

import { CARD_TYPES } from '../enums';
import {
  MAX_CARD_TEXT_LENGTH,
  MAX_CONCEPT_LENGTH,
  MAX_OPTION_COUNT,
  MAX_OPTION_LENGTH,
  MIN_OPTION_COUNT,
} from '../limits';
import { createDefaultConcept } from './default-concept';

/** Marks the position of the answer in a cloze prompt. */
export const CLOZE_BLANK = '_____';

/** The `message` of each issue that `cardContentSchema` reports for well-typed input. */
export type CardIssueCode =
  | 'required'
  | 'too_long'
  | 'too_few_options'
  | 'too_many_options'
  | 'duplicate_option'
  | 'correct_option_missing';

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, 'too_long');
}

const cardFieldsSchema = z.object({
  type: z.enum(CARD_TYPES),
  prompt: createTextSchema(MAX_CARD_TEXT_LENGTH).min(1, 'required'),
  options: z
    .array(createTextSchema(MAX_OPTION_LENGTH))
    .max(MAX_OPTION_COUNT, 'too_many_options')
    .default([]),
  correctIndex: z.int().nonnegative().nullable().default(null),
  answer: createTextSchema(MAX_CARD_TEXT_LENGTH).default(''),
  explanation: createTextSchema(MAX_CARD_TEXT_LENGTH).nullable().default(null),
  concept: createTextSchema(MAX_CONCEPT_LENGTH).default(''),
});

export type CardContent = z.output<typeof cardFieldsSchema>;
export type CardContentInput = z.input<typeof cardFieldsSchema>;

interface CardIssue {
  path: (string | number)[];
  message: CardIssueCode;
}

function findOptionIssues({ options, correctIndex }: CardContent): CardIssue[] {
  const issues: CardIssue[] = [];
  options.forEach((option, index) => {
    if (option === '') {
      issues.push({ path: ['options', index], message: 'required' });
    } else if (options.indexOf(option) < index) {
      issues.push({ path: ['options', index], message: 'duplicate_option' });
    }
  });
  if (options.length < MIN_OPTION_COUNT) {
    issues.push({ path: ['options'], message: 'too_few_options' });
  }
  if (correctIndex === null || correctIndex >= options.length) {
    issues.push({ path: ['correctIndex'], message: 'correct_option_missing' });
  }
  return issues;
}

function findCardIssues(card: CardContent): CardIssue[] {
  if (card.type === 'mcq') return findOptionIssues(card);
  return card.answer === '' ? [{ path: ['answer'], message: 'required' }] : [];
}

/** Validates the editable fields of a card. Store the result of `normalizeCardContent`. */
export const cardContentSchema = cardFieldsSchema.superRefine((card, context) => {
  for (const issue of findCardIssues(card)) context.addIssue({ code: 'custom', ...issue });
});

/**
 * Derives the dependent fields of a valid card: a choice card's `answer` is its correct option,
 * other types have no options, and an empty `concept` is derived from the prompt.
 */
export function normalizeCardContent(card: CardContent): CardContent {
  const isChoiceCard = card.type === 'mcq';
  return {
    type: card.type,
    prompt: card.prompt,
    options: isChoiceCard ? card.options : [],
    correctIndex: isChoiceCard ? card.correctIndex : null,
    answer: isChoiceCard ? (card.options[card.correctIndex ?? 0] ?? card.answer) : card.answer,
    explanation: card.explanation || null,
    concept: card.concept || createDefaultConcept(card.prompt),
  };
}
