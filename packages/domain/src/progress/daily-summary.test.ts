import {
  createEmptyDailySummary,
  mergeDailySummaries,
  summarizeReviews,
  type CountedReview,
} from './daily-summary';

function buildReview(overrides: Partial<CountedReview> = {}): CountedReview {
  return {
    result: 'good',
    msToAnswer: 4_000,
    at: Date.parse('2027-05-10T12:00Z'),
    utcOffsetMinutes: 0,
    reviewState: { reps: 2 },
    ...overrides,
  };
}

describe('summarizeReviews', () => {
  it('totals the reviews of one date', () => {
    const reviews = [buildReview({ result: 'again', reviewState: { reps: 1 } }), buildReview()];

    expect(summarizeReviews(reviews)).toEqual([
      {
        date: '2027-05-10',
        reviewCount: 2,
        correctCount: 1,
        newCardCount: 1,
        studyMs: 8_000,
        xp: 13,
      },
    ]);
  });

  it('counts at most 60 s of one review as study time', () => {
    expect(summarizeReviews([buildReview({ msToAnswer: 600_000 })])).toMatchObject([
      { studyMs: 60_000 },
    ]);
  });

  it('keeps a review on the date of the timezone where it was made', () => {
    const review = buildReview({ at: Date.parse('2027-05-11T05:00Z'), utcOffsetMinutes: -420 });

    expect(summarizeReviews([review])).toMatchObject([{ date: '2027-05-10' }]);
  });

  it('treats a 25-hour day as one date with one count of new cards', () => {
    const reviewState = { reps: 1 };
    const reviews = [
      buildReview({ at: Date.parse('2027-10-30T22:30Z'), utcOffsetMinutes: 120, reviewState }),
      buildReview({ at: Date.parse('2027-10-31T22:30Z'), utcOffsetMinutes: 60, reviewState }),
    ];

    expect(summarizeReviews(reviews)).toMatchObject([
      { date: '2027-10-31', reviewCount: 2, newCardCount: 2 },
    ]);
  });
});

describe('mergeDailySummaries', () => {
  it('adds equal dates and sorts by date', () => {
    const merged = mergeDailySummaries([
      { ...createEmptyDailySummary('2027-05-11'), xp: 10 },
      { ...createEmptyDailySummary('2027-05-10'), xp: 3 },
      { ...createEmptyDailySummary('2027-05-11'), xp: 50 },
    ]);

    expect(merged).toMatchObject([
      { date: '2027-05-10', xp: 3 },
      { date: '2027-05-11', xp: 60 },
    ]);
  });
});
