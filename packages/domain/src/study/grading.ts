import type { ReviewResult } from '../enums';

const SLOW_ANSWER_MS = 10_000;

/** Grades a choice or typed answer. A flashcard takes the grade that the user chooses. */
export function gradeAnswer(isCorrect: boolean, msToAnswer: number): ReviewResult {
  if (!isCorrect) return 'again';
  return msToAnswer < SLOW_ANSWER_MS ? 'good' : 'hard';
}

export function isCorrectResult(result: ReviewResult): boolean {
  return result !== 'again';
}
