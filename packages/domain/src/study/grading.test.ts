import { gradeAnswer } from './grading';

describe('gradeAnswer', () => {
  it.each([
    { isCorrect: false, msToAnswer: 500, expected: 'again' },
    { isCorrect: false, msToAnswer: 20_000, expected: 'again' },
    { isCorrect: true, msToAnswer: 9_999, expected: 'good' },
    { isCorrect: true, msToAnswer: 10_000, expected: 'hard' },
  ])(
    'grades isCorrect=$isCorrect after $msToAnswer ms as $expected',
    ({ isCorrect, msToAnswer, expected }) => {
      expect(gradeAnswer(isCorrect, msToAnswer)).toBe(expected);
    },
  );
});
