import { createEmptyDailySummary, type DailySummary } from './daily-summary';
import { summarizeProgress } from './progress-summary';

const wednesday = '2027-05-12';

function buildSummary(date: string, overrides: Partial<DailySummary>): DailySummary {
  return { ...createEmptyDailySummary(date), ...overrides };
}

describe('summarizeProgress', () => {
  it('has no accuracy and zero totals for a new user', () => {
    expect(summarizeProgress([], wednesday)).toMatchObject({
      xp: 0,
      streakDays: 0,
      accuracy: null,
      previousAccuracy: null,
    });
  });

  it('lists 30 days that end today, with zeros for days without reviews', () => {
    const { recentDays } = summarizeProgress(
      [buildSummary(wednesday, { reviewCount: 7 })],
      wednesday,
    );

    expect(recentDays).toHaveLength(30);
    expect(recentDays[0]).toMatchObject({ date: '2027-04-13', reviewCount: 0 });
    expect(recentDays[29]).toMatchObject({ date: '2027-05-12', reviewCount: 7 });
  });

  it('splits accuracy between the last 30 days and the 30 before', () => {
    const summaries = [
      buildSummary('2027-04-12', { reviewCount: 10, correctCount: 5 }),
      buildSummary('2027-04-13', { reviewCount: 10, correctCount: 9 }),
    ];

    expect(summarizeProgress(summaries, wednesday)).toMatchObject({
      accuracy: 0.9,
      previousAccuracy: 0.5,
    });
  });

  it('lists the current week from Monday', () => {
    const summaries = [
      buildSummary('2027-05-09', { xp: 300 }),
      buildSummary('2027-05-10', { xp: 120 }),
    ];

    const { weekDays } = summarizeProgress(summaries, wednesday);

    expect(weekDays.map(({ xp }) => xp)).toEqual([120, 0, 0, 0, 0, 0, 0]);
  });
});
