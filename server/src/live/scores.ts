import { getReviewXp, isCorrectResult } from '@riffle/domain';

import type { LiveScore } from './schemas';
import type { LiveAnswerRow } from './tables';

type ScoredAnswer = Pick<LiveAnswerRow, 'userId' | 'result' | 'msToAnswer'>;

interface Total extends Omit<LiveScore, 'rank'> {
  correctAnswerMs: number;
}

function compareTotals(first: Total, second: Total): number {
  return second.correctCount - first.correctCount || first.correctAnswerMs - second.correctAnswerMs;
}

/** Ranks by correct answers, then by the time that those took. Equal totals share a rank. */
export function calculateScores(userIds: string[], answers: ScoredAnswer[]): LiveScore[] {
  const totalsByUserId = new Map<string, Total>(
    userIds.map((userId) => [userId, { userId, correctCount: 0, xp: 0, correctAnswerMs: 0 }]),
  );
  for (const { userId, result, msToAnswer } of answers) {
    const total = totalsByUserId.get(userId);
    if (!total) continue;
    total.xp += getReviewXp(result);
    if (isCorrectResult(result)) {
      total.correctCount += 1;
      total.correctAnswerMs += msToAnswer;
    }
  }
  const totals = [...totalsByUserId.values()].sort(compareTotals);
  return totals.map((total) => ({
    userId: total.userId,
    rank: totals.findIndex((other) => compareTotals(other, total) === 0) + 1,
    correctCount: total.correctCount,
    xp: total.xp,
  }));
}

/** Orders the answers to one question: correct ones first, then by speed. */
export function compareAnswers(first: ScoredAnswer, second: ScoredAnswer): number {
  const correctness =
    Number(isCorrectResult(second.result)) - Number(isCorrectResult(first.result));
  return correctness || first.msToAnswer - second.msToAnswer;
}
