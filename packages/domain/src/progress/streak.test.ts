import { summarizeReviews, type CountedReview } from './daily-summary';
import { listLocalDates } from './local-date';
import { calculateStreakRecord, getCurrentStreakDays } from './streak';

function buildReviews(reviewCount: number, time: string, utcOffsetMinutes = 0): CountedReview[] {
  return Array.from({ length: reviewCount }, () => ({
    result: 'good',
    msToAnswer: 4_000,
    at: Date.parse(time),
    utcOffsetMinutes,
    reviewState: { reps: 2 },
  }));
}

function buildStreak(firstDate: string, dayCount: number): CountedReview[] {
  return listLocalDates(firstDate, dayCount).flatMap((date) => buildReviews(10, `${date}T12:00Z`));
}

function calculateStreakDays(reviews: CountedReview[], today: string): number {
  return getCurrentStreakDays(calculateStreakRecord(summarizeReviews(reviews)), today);
}

describe('the current streak', () => {
  const streakUntilMay10 = buildStreak('2027-05-08', 3);

  it('is 0 without reviews', () => {
    expect(calculateStreakDays([], '2027-05-10')).toBe(0);
  });

  it('acceptance check 7: 10 reviews today extend a streak of 3 to 4', () => {
    const reviews = [...streakUntilMay10, ...buildReviews(10, '2027-05-11T09:00Z')];

    expect(calculateStreakDays(reviews, '2027-05-11')).toBe(4);
  });

  it('acceptance check 7: a skipped day resets the streak to 0', () => {
    expect(calculateStreakDays(streakUntilMay10, '2027-05-12')).toBe(0);
  });

  it.each([
    ['2027-05-11', 3],
    ['2027-05-12', 0],
  ])('after only 9 reviews on 11 May is, on %s, %i', (today, expected) => {
    const reviews = [...streakUntilMay10, ...buildReviews(9, '2027-05-11T09:00Z')];

    expect(calculateStreakDays(reviews, today)).toBe(expected);
  });

  it('continues through a 23-hour day', () => {
    const reviews = [
      ...buildReviews(10, '2027-03-27T22:30Z', 60),
      ...buildReviews(10, '2027-03-28T21:30Z', 120),
      ...buildReviews(10, '2027-03-29T10:00Z', 120),
    ];

    expect(calculateStreakDays(reviews, '2027-03-29')).toBe(3);
  });

  it('counts reviews at both ends of a 25-hour day as one qualifying day', () => {
    const reviews = [
      ...buildReviews(5, '2027-10-30T22:30Z', 120),
      ...buildReviews(5, '2027-10-31T22:30Z', 60),
    ];

    expect(calculateStreakDays(reviews, '2027-10-31')).toBe(1);
  });

  it('is repaired by a late upload', () => {
    const reviews = [
      ...buildStreak('2027-05-05', 6),
      ...buildReviews(10, '2027-05-12T09:00Z'),
      ...buildReviews(10, '2027-05-11T09:00Z'),
    ];

    expect(calculateStreakDays(reviews, '2027-05-12')).toBe(8);
  });

  describe('after travelling west', () => {
    const reviews = [
      ...buildStreak('2027-05-07', 4),
      ...buildReviews(10, '2027-05-11T06:00Z', -420),
    ];

    it('does not count a repeated date twice', () => {
      expect(calculateStreakDays(reviews, '2027-05-10')).toBe(4);
    });

    it('grows on the next date', () => {
      const nextReviews = [...reviews, ...buildReviews(10, '2027-05-11T18:00Z', -420)];

      expect(calculateStreakDays(nextReviews, '2027-05-11')).toBe(5);
    });

    it('stays alive when the last qualifying date is tomorrow', () => {
      expect(calculateStreakDays(reviews, '2027-05-09')).toBe(4);
    });
  });
});

describe('calculateStreakRecord', () => {
  it('keeps the longest run beside the latest', () => {
    const reviews = [...buildStreak('2027-04-01', 5), ...buildStreak('2027-05-01', 2)];

    expect(calculateStreakRecord(summarizeReviews(reviews))).toEqual({
      streakDays: 2,
      longestStreakDays: 5,
      lastStudyDate: '2027-05-02',
    });
  });
});
