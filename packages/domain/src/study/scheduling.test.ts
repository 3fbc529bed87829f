import fc from 'fast-check';

import { REVIEW_RESULTS } from '../enums';
import type { ReviewState } from './review-state';
import { getLastReviewedAt, NEW_REVIEW_STATE, scheduleReview } from './scheduling';

const now = Date.parse('2027-05-10T12:00:00Z');

function buildReviewState(overrides: Partial<ReviewState> = {}): ReviewState {
  return {
    state: 'review',
    ease: 2.5,
    intervalDays: 10,
    dueAt: now,
    reps: 3,
    lapses: 0,
    lastResult: 'good',
    ...overrides,
  };
}

describe('scheduleReview', () => {
  it('acceptance check 5: Good on interval 10 and ease 2.5 gives 25 days and masters the card', () => {
    const nextState = scheduleReview(buildReviewState(), 'good', now);

    expect(nextState).toEqual({
      state: 'mastered',
      ease: 2.5,
      intervalDays: 25,
      dueAt: Date.parse('2027-06-04T12:00:00Z'),
      reps: 4,
      lapses: 0,
      lastResult: 'good',
    });
  });

  it.each([
    { result: 'hard', intervalDays: 0.5, ease: 2.5, state: 'learning' },
    { result: 'good', intervalDays: 1, ease: 2.5, state: 'review' },
    { result: 'easy', intervalDays: 3.25, ease: 2.65, state: 'review' },
  ] as const)('gives a new card $intervalDays days on $result', ({ result, ...expected }) => {
    expect(scheduleReview(NEW_REVIEW_STATE, result, now)).toMatchObject(expected);
  });

  it('returns a mastered card to learning for 10 minutes on Again', () => {
    const mastered = buildReviewState({ state: 'mastered', intervalDays: 40 });

    expect(scheduleReview(mastered, 'again', now)).toMatchObject({
      state: 'learning',
      dueAt: Date.parse('2027-05-10T12:10:00Z'),
      ease: 2.3,
      lapses: 1,
    });
  });

  it('counts Again on a new card as a lapse', () => {
    expect(scheduleReview(NEW_REVIEW_STATE, 'again', now).lapses).toBe(1);
  });

  it('keeps ease at 1.3 or more', () => {
    expect(scheduleReview(buildReviewState({ ease: 1.4 }), 'again', now).ease).toBe(1.3);
  });

  it('multiplies the interval by 1.2 on Hard', () => {
    expect(scheduleReview(buildReviewState(), 'hard', now)).toMatchObject({
      intervalDays: 12,
      ease: 2.5,
    });
  });

  it('uses the ease from before the bonus on Easy', () => {
    expect(scheduleReview(buildReviewState(), 'easy', now)).toMatchObject({
      intervalDays: 32.5,
      ease: 2.65,
    });
  });

  it('gives 10 minutes times ease on Good after Again', () => {
    const lapsed = scheduleReview(buildReviewState(), 'again', now);

    expect(scheduleReview(lapsed, 'good', now).dueAt).toBe(Date.parse('2027-05-10T12:23:00Z'));
  });

  it.each([
    { intervalDays: 10.4, expected: 'review' },
    { intervalDays: 10.5, expected: 'mastered' },
  ])('is $expected when $intervalDays days double', ({ intervalDays, expected }) => {
    const current = buildReviewState({ intervalDays, ease: 2 });

    expect(scheduleReview(current, 'good', now).state).toBe(expected);
  });

  it('caps the interval at 36,500 days', () => {
    const current = buildReviewState({ intervalDays: 30_000 });

    expect(scheduleReview(current, 'easy', now).intervalDays).toBe(36_500);
  });
});

describe('scheduleReview after any history', () => {
  const parameters = { seed: 1, numRuns: 300 };
  const reviewStateArbitrary = fc
    .array(fc.constantFrom(...REVIEW_RESULTS), { minLength: 1, maxLength: 200, size: 'max' })
    .map((results) =>
      results.reduce((state, result) => scheduleReview(state, result, now), NEW_REVIEW_STATE),
    );

  it('keeps the interval positive and at most 36,500 days', () => {
    const property = fc.property(reviewStateArbitrary, ({ intervalDays }) => {
      expect(intervalDays).toBeGreaterThan(0);
      expect(intervalDays).toBeLessThanOrEqual(36_500);
    });

    fc.assert(property, parameters);
  });

  it('orders the intervals by grade', () => {
    const property = fc.property(reviewStateArbitrary, (state) => {
      const intervals = REVIEW_RESULTS.map(
        (result) => scheduleReview(state, result, now).intervalDays,
      );

      expect(intervals).toEqual([...intervals].sort((first, second) => first - second));
    });

    fc.assert(property, parameters);
  });

  it('leaves the review time recoverable from the state', () => {
    const property = fc.property(reviewStateArbitrary, (state) => {
      expect(getLastReviewedAt(state)).toBe(now);
    });

    fc.assert(property, parameters);
  });
});
