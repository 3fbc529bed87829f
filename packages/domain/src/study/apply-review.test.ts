import fc from 'fast-check';

import { REVIEW_PACES, REVIEW_RESULTS, type ReviewPace } from '../enums';
import {
  applyReview,
  previewIntervals,
  shouldOfferRelaxedPace,
  type ReviewContext,
} from './apply-review';
import type { ReviewState } from './review-state';
import { NEW_REVIEW_STATE } from './scheduling';

function buildContext(time: string, reviewPace: ReviewPace = 'standard'): ReviewContext {
  return { now: Date.parse(time), utcOffsetMinutes: 120, reviewPace };
}

const answeredOnMay10: ReviewState = {
  state: 'review',
  ease: 2.5,
  intervalDays: 10,
  dueAt: Date.parse('2027-05-20T08:00+02:00'),
  reps: 3,
  lapses: 0,
  lastResult: 'good',
};
const lapsedOnMay10 = applyReview(answeredOnMay10, 'again', buildContext('2027-05-10T09:00+02:00'));

describe('applyReview on the day of a correct answer', () => {
  it('counts five more Good answers without growing the interval', () => {
    const finalState = ['10', '12', '14', '16', '18'].reduce(
      (state, hour) => applyReview(state, 'good', buildContext(`2027-05-10T${hour}:00+02:00`)),
      answeredOnMay10,
    );

    expect(finalState).toMatchObject({ intervalDays: 10, state: 'review', reps: 8 });
  });

  it('keeps the ease on Easy', () => {
    const context = buildContext('2027-05-10T23:59+02:00');

    expect(applyReview(answeredOnMay10, 'easy', context).ease).toBe(2.5);
  });

  it('still lapses on Again', () => {
    expect(lapsedOnMay10).toMatchObject({ state: 'learning', lapses: 1 });
  });

  it('grows the interval again from local midnight', () => {
    const context = buildContext('2027-05-11T00:00+02:00');

    expect(applyReview(answeredOnMay10, 'good', context).intervalDays).toBe(25);
  });

  it('grows the interval of a card that has fallen due since', () => {
    const morningState = applyReview(NEW_REVIEW_STATE, 'hard', buildContext('2027-05-10T08:00Z'));

    const eveningState = applyReview(morningState, 'good', buildContext('2027-05-10T20:00Z'));

    expect(eveningState.intervalDays).toBe(1.25);
  });
});

describe('applyReview after Again', () => {
  it('grows the interval although the card returned before it was due', () => {
    const nextState = applyReview(lapsedOnMay10, 'good', buildContext('2027-05-10T09:01+02:00'));

    expect(nextState.dueAt).toBe(Date.parse('2027-05-10T09:24+02:00'));
  });

  it('leaves learning on Good at the relaxed pace', () => {
    const context = buildContext('2027-05-10T09:01+02:00', 'relaxed');

    expect(applyReview(lapsedOnMay10, 'good', context)).toMatchObject({
      state: 'review',
      dueAt: Date.parse('2027-05-11T09:01+02:00'),
    });
  });
});

describe('previewIntervals', () => {
  it('applies the minimum intervals of the relaxed pace', () => {
    const context = buildContext('2027-05-10T09:01+02:00', 'relaxed');

    expect(previewIntervals(lapsedOnMay10, context)).toEqual({
      again: 10 / 1440,
      hard: 0.5,
      good: 1,
      easy: 1,
    });
  });

  it('orders the intervals by grade after any history, at either pace', () => {
    const reviewArbitrary = fc.record({
      result: fc.constantFrom(...REVIEW_RESULTS),
      elapsedMs: fc.nat({ max: 2 * 86_400_000 }),
    });
    const property = fc.property(
      fc.array(reviewArbitrary, { maxLength: 30 }),
      fc.constantFrom(...REVIEW_PACES),
      (reviews, reviewPace) => {
        const context = buildContext('2027-05-10T09:00Z', reviewPace);
        const state = reviews.reduce((current, { result, elapsedMs }) => {
          context.now += elapsedMs;
          return applyReview(current, result, context);
        }, NEW_REVIEW_STATE);

        const { again, hard, good, easy } = previewIntervals(state, context);

        const intervals = [again, hard, good, easy];
        expect(intervals).toEqual([...intervals].sort((first, second) => first - second));
      },
    );

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('shouldOfferRelaxedPace', () => {
  it.each([
    { reviewPace: 'standard', learningCardCount: 30, expected: false },
    { reviewPace: 'standard', learningCardCount: 31, expected: true },
    { reviewPace: 'relaxed', learningCardCount: 31, expected: false },
  ] as const)(
    'is $expected at the $reviewPace pace with $learningCardCount learning cards',
    ({ reviewPace, learningCardCount, expected }) => {
      expect(shouldOfferRelaxedPace(reviewPace, learningCardCount)).toBe(expected);
    },
  );
});
