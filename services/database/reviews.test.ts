import {
  buildDailySummary,
  buildReviewLog,
  buildSyncedCard,
  buildSyncedReviewState,
  buildSyncPage,
  openSeededDatabase,
  seedLocalDatabase,
} from '@/test/local-data';

import { readAchievements } from './achievements';
import { readCards } from './cards';
import type { LocalDatabase } from './local-database';
import { readUndoableLog, startUpload } from './outbox';
import { recordReview, replaceReview, undoReview } from './reviews';
import { applySyncPage } from './sync-page';
import { readStudyTotals } from './totals';

const cards = [buildSyncedCard()];
const masteredState = buildSyncedReviewState({ state: 'mastered', intervalDays: 25 });

/** 390 XP, a streak of 2 that ends yesterday, and 9 reviews today. */
function openDatabaseBeforeMilestones(): Promise<LocalDatabase> {
  return openSeededDatabase({
    cards,
    reviewStates: [buildSyncedReviewState({ dueAt: Date.parse('2027-01-09T09:00:00Z'), reps: 4 })],
    dailySummaries: [
      buildDailySummary('2027-01-08', { reviewCount: 15, xp: 150 }),
      buildDailySummary('2027-01-09', { reviewCount: 15, xp: 150 }),
      buildDailySummary('2027-01-10', { reviewCount: 9, xp: 90 }),
    ],
  });
}

async function readCard(database: LocalDatabase) {
  return (await database.read((connection) => readCards(connection, ['card-1'])))[0];
}

function readTotals(database: LocalDatabase) {
  return database.read((connection) => readStudyTotals(connection, '2027-01-10'));
}

describe('recordReview', () => {
  it("stores the card's new schedule", async () => {
    const database = await openSeededDatabase({ cards });

    await recordReview(database, buildReviewLog({ result: 'again' }));

    expect((await readCard(database))?.reviewState).toMatchObject({
      state: 'learning',
      lapses: 1,
      dueAt: Date.parse('2027-01-10T09:10:00Z'),
    });
  });

  it('reports the level, streak and achievement that a review reaches', async () => {
    const database = await openDatabaseBeforeMilestones();

    const outcome = await recordReview(database, buildReviewLog());

    expect(outcome).toMatchObject({
      reachedLevel: 2,
      extendedStreakDays: 3,
      unlockedAchievementCodes: ['streak_3'],
    });
  });

  it('does not report them again for the next review', async () => {
    const database = await openDatabaseBeforeMilestones();
    await recordReview(database, buildReviewLog());

    const outcome = await recordReview(database, buildReviewLog({ id: 'log-2' }));

    expect(outcome).toMatchObject({
      reachedLevel: null,
      extendedStreakDays: null,
      unlockedAchievementCodes: [],
    });
  });

  it('unlocks the tenth mastered card', async () => {
    const cardIds = Array.from({ length: 9 }, (_, index) => `mastered-${index}`);
    const database = await openSeededDatabase({
      cards: [...cards, ...cardIds.map((id) => buildSyncedCard({ id }))],
      reviewStates: cardIds.map((cardId) => ({ ...masteredState, cardId })),
    });

    const outcome = await recordReview(database, buildReviewLog({ reviewState: masteredState }));

    expect(outcome.unlockedAchievementCodes).toEqual(['mastered_10']);
  });

  it("dates a log after its card's unsent log when the clock has moved back", async () => {
    const database = await openSeededDatabase({ cards });
    await recordReview(database, buildReviewLog({ at: 5_000_000 }));

    await recordReview(
      database,
      buildReviewLog({ id: 'log-2', at: 1_400_000, msToAnswer: -3_600_000 }),
    );

    expect(await database.read(readUndoableLog)).toMatchObject({ at: 5_000_001, msToAnswer: 0 });
  });

  it("dates a log after another phone's review of the same card", async () => {
    const reviewStates = [buildSyncedReviewState({ lastReviewedAt: 5_000_000 })];
    const database = await openSeededDatabase({ cards, reviewStates });

    await recordReview(database, buildReviewLog({ at: 4_000_000 }));

    expect((await readCard(database))?.lastReviewedAt).toBe(5_000_001);
  });
});

describe('a review that follows one dated a month ahead', () => {
  const reviewedAt = Date.parse('2027-01-10T09:00:00Z');

  async function recordBothReviews(): Promise<LocalDatabase> {
    const database = await openDatabaseBeforeMilestones();
    const at = Date.parse('2027-02-10T09:00:00Z');
    await recordReview(database, buildReviewLog({ id: 'ahead', cardId: 'card-2', at }));
    await recordReview(database, buildReviewLog({ id: 'later', at: reviewedAt }));
    return database;
  }

  it('extends the streak on its own date', async () => {
    const database = await recordBothReviews();

    expect(await readTotals(database)).toMatchObject({ streakDays: 3, today: { reviewCount: 10 } });
  });

  it('is the one that can be undone', async () => {
    const database = await recordBothReviews();

    expect(await database.read(readUndoableLog)).toMatchObject({ id: 'later', at: reviewedAt });
  });

  it('is uploaded second', async () => {
    const database = await recordBothReviews();

    const logs = await startUpload(database, { maxLogCount: 2, releasedLogId: 'later' });

    expect(logs.map(({ id }) => id)).toEqual(['ahead', 'later']);
  });
});

describe('undoReview', () => {
  it('restores XP, daily count, streak, achievements and schedule', async () => {
    const database = await openDatabaseBeforeMilestones();
    const cardBefore = await readCard(database);
    await recordReview(database, buildReviewLog());

    await undoReview(database, 'log-1');

    expect(await readTotals(database)).toMatchObject({
      totalXp: 390,
      streakDays: 2,
      today: { reviewCount: 9 },
    });
    expect(await database.read(readAchievements)).toEqual([]);
    expect(await readCard(database)).toEqual(cardBefore);
  });

  it('falls back to an earlier unsent review of the card', async () => {
    const database = await openSeededDatabase({ cards });
    await recordReview(database, buildReviewLog({ result: 'again' }));
    await recordReview(database, buildReviewLog({ id: 'log-2', result: 'easy' }));

    await undoReview(database, 'log-2');

    expect((await readCard(database))?.reviewState.lastResult).toBe('again');
  });

  it('falls back to a state that was pulled after the review', async () => {
    const database = await openSeededDatabase({ cards });
    await recordReview(database, buildReviewLog());
    await seedLocalDatabase(database, { reviewStates: [masteredState] });

    await undoReview(database, 'log-1');

    expect((await readCard(database))?.reviewState.state).toBe('mastered');
  });

  it('refuses a review that is not the latest', async () => {
    const database = await openSeededDatabase({ cards });
    await recordReview(database, buildReviewLog());
    await recordReview(database, buildReviewLog({ id: 'log-2' }));

    expect(await undoReview(database, 'log-1')).toBe(false);
  });

  it('refuses a review whose upload has started', async () => {
    const database = await openSeededDatabase({ cards });
    await recordReview(database, buildReviewLog());
    await startUpload(database, { maxLogCount: 1, releasedLogId: 'log-1' });

    expect(await undoReview(database, 'log-1')).toBe(false);
  });
});

describe('replaceReview', () => {
  it('counts the new result in place of the old one', async () => {
    const database = await openSeededDatabase({ cards });
    await recordReview(database, buildReviewLog({ result: 'again' }));

    await replaceReview(database, buildReviewLog({ result: 'good' }));

    expect(await readTotals(database)).toMatchObject({ totalXp: 10, today: { reviewCount: 1 } });
  });
});

describe('applySyncPage', () => {
  it('keeps the schedule of an unsent review', async () => {
    const database = await openSeededDatabase({ cards });
    await recordReview(database, buildReviewLog({ result: 'again' }));

    await seedLocalDatabase(database, { cards, reviewStates: [masteredState] });

    expect((await readCard(database))?.reviewState.state).toBe('learning');
  });

  it('removes the cards of a deck that is no longer listed, but keeps their XP', async () => {
    const database = await openSeededDatabase({ cards });
    await recordReview(database, buildReviewLog());

    await seedLocalDatabase(database, { decks: [] });

    expect(await readCard(database)).toBeUndefined();
    expect((await readTotals(database)).totalXp).toBe(10);
  });

  it('reports no change to decks, cards or schedules when it acknowledges a review', async () => {
    const database = await openSeededDatabase({ cards });
    const log = buildReviewLog();
    await recordReview(database, log);
    const listener = jest.fn();
    database.subscribe(['decks', 'cards', 'remoteSchedules'], listener);

    await applySyncPage(
      database,
      buildSyncPage({ reviewStates: [buildSyncedReviewState()] }),
      [log],
      0,
    );

    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps an achievement earned offline that the server confirms', async () => {
    const database = await openDatabaseBeforeMilestones();
    const log = buildReviewLog();
    await recordReview(database, log);
    const achievements = [{ code: 'streak_3', unlockedAt: 7 } as const];

    await applySyncPage(database, buildSyncPage({ achievements }), [log], 0);

    expect(await database.read(readAchievements)).toEqual([{ code: 'streak_3', unlockedAt: 7 }]);
  });
});
