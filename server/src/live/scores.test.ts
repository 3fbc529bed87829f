import { expect, it } from 'vitest';

import { calculateScores } from './scores';

it('ranks the faster of two members with equal correct answers first', () => {
  const scores = calculateScores(
    ['slow', 'fast'],
    [
      { userId: 'slow', result: 'hard', msToAnswer: 12_000 },
      { userId: 'fast', result: 'good', msToAnswer: 2_000 },
    ],
  );

  expect(scores).toEqual([
    { userId: 'fast', rank: 1, correctCount: 1, xp: 10 },
    { userId: 'slow', rank: 2, correctCount: 1, xp: 10 },
  ]);
});

it('gives members without a correct answer the same rank', () => {
  const scores = calculateScores(
    ['wrong', 'unanswered'],
    [{ userId: 'wrong', result: 'again', msToAnswer: 2_000 }],
  );

  expect(scores).toEqual([
    { userId: 'wrong', rank: 1, correctCount: 0, xp: 3 },
    { userId: 'unanswered', rank: 1, correctCount: 0, xp: 0 },
  ]);
});
