import { SOURCE_KINDS } from '@riffle/domain';
import { and, eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  createTestCard,
  createTestDeck,
  createTestUser,
  type TestUser,
} from '../../test/factories';
import {
  buildLogBodies,
  buildLogBody,
  createTestLearner,
  syncReviews,
  type LogBody,
} from '../../test/review-factories';
import { startTestServer } from '../../test/test-server';
import { activities } from '../activities/tables';
import type { DeckRow } from '../decks/tables';
import { sources } from '../sources/tables';
import { recordSourceReady } from './rewards';
import { writeLogs } from './write-logs';

const server = await startTestServer();
const { database } = server.context;

const MASTERED_STATE = {
  state: 'mastered',
  ease: 2.5,
  intervalDays: 25,
  reps: 5,
  lapses: 0,
} as const;

/** Ten logs at noon UTC on each of the days of May 2025. */
function buildStreakLogs(daysOfMonth: number[]): LogBody[] {
  return daysOfMonth.flatMap((day) =>
    buildLogBodies(10, { at: new Date(Date.UTC(2025, 4, day, 12)).toISOString() }),
  );
}

async function getAccount(user: TestUser, now = '2025-05-10T23:00:00Z') {
  server.setNow(now);
  return (await user.api.get('/me').expect(200)).body as Record<string, unknown>;
}

function listActivities(user: TestUser, kind: (typeof activities.$inferSelect)['kind']) {
  return database
    .select()
    .from(activities)
    .where(and(eq(activities.userId, user.id), eq(activities.kind, kind)))
    .orderBy(activities.at, activities.level);
}

async function listAchievementCodes(user: TestUser): Promise<string[]> {
  return (await syncReviews(user)).achievements.map(({ code }) => code).sort();
}

function markSourceReady(deck: DeckRow, at = '2025-05-10T12:00:00Z'): Promise<number> {
  return database.transaction((transaction) => recordSourceReady(transaction, deck, new Date(at)));
}

describe('XP and level', () => {
  it('acceptance check 6: one correct answer takes 390 XP to 400 XP and level 2', async () => {
    const user = await createTestUser(server);
    await syncReviews(user, buildLogBodies(39));

    await syncReviews(user, [buildLogBody()]);

    expect(await getAccount(user)).toMatchObject({ xp: 400, level: 2 });
  });

  it('writes one activity for each level that a batch passes', async () => {
    const user = await createTestUser(server);

    await syncReviews(user, buildLogBodies(45));

    expect(await listActivities(user, 'levelUp')).toMatchObject([{ level: 1 }, { level: 2 }]);
  });

  it('awards the 50 XP of a deck only for its first source', async () => {
    const { user, deck } = await createTestLearner(server);
    await markSourceReady(deck);

    const awardedXp = await markSourceReady(deck);

    expect(awardedXp).toBe(0);
    expect(await getAccount(user)).toMatchObject({ xp: 50 });
  });

  it("delivers a deck's XP on the owner's local date", async () => {
    const user = await createTestUser(server, { timezone: 'Asia/Tokyo' });
    const { cursor } = await syncReviews(user);

    await markSourceReady(await createTestDeck(server, user), '2025-05-10T20:00:00Z');

    expect((await syncReviews(user, [], cursor)).dailySummaries).toMatchObject([
      { date: '2025-05-11', reviewCount: 0, xp: 50 },
    ]);
  });
});

describe('days and streaks', () => {
  it('acceptance check 7: ten reviews today extend a streak of 3 to 4', async () => {
    const user = await createTestUser(server);
    await syncReviews(user, buildStreakLogs([7, 8, 9]));

    for (const log of buildStreakLogs([10])) await syncReviews(user, [log]);

    expect(await getAccount(user)).toMatchObject({ streakDays: 4, lastStudyDate: '2025-05-10' });
  });

  it('acceptance check 7: a day of nine reviews ends the streak at midnight', async () => {
    const user = await createTestUser(server);

    await syncReviews(user, buildStreakLogs([7, 8, 9, 10]).slice(0, 39));

    expect(await getAccount(user, '2025-05-10T23:59:00Z')).toMatchObject({ streakDays: 3 });
    expect(await getAccount(user, '2025-05-11T00:00:00Z')).toMatchObject({ streakDays: 0 });
  });

  it('counts a 23-hour day', async () => {
    server.setNow('2027-03-29T11:00:00Z');
    const user = await createTestUser(server, { timezone: 'Europe/Berlin' });

    await syncReviews(user, [
      ...buildLogBodies(10, { at: '2027-03-27T22:30:00Z', utcOffsetMinutes: 60 }),
      ...buildLogBodies(10, { at: '2027-03-28T21:30:00Z', utcOffsetMinutes: 120 }),
      ...buildLogBodies(10, { at: '2027-03-29T10:00:00Z', utcOffsetMinutes: 120 }),
    ]);

    expect(await getAccount(user, '2027-03-29T11:00:00Z')).toMatchObject({ streakDays: 3 });
  });

  it('keeps both ends of a 25-hour day on one date', async () => {
    server.setNow('2027-11-01T11:00:00Z');
    const user = await createTestUser(server, { timezone: 'Europe/Berlin' });

    const page = await syncReviews(user, [
      ...buildLogBodies(5, { at: '2027-10-30T22:30:00Z', utcOffsetMinutes: 120 }),
      ...buildLogBodies(5, { at: '2027-10-31T22:30:00Z', utcOffsetMinutes: 60 }),
    ]);

    expect(page.dailySummaries).toMatchObject([
      { date: '2027-10-31', reviewCount: 10, newCardCount: 10 },
    ]);
  });

  it.each([
    ['2025-05-11T06:00:00Z', 4],
    ['2025-05-11T18:00:00Z', 5],
  ])('after a streak of 4 and a flight west, reviews at %s make it %i', async (at, streakDays) => {
    const user = await createTestUser(server, { timezone: 'America/Los_Angeles' });
    await syncReviews(user, buildStreakLogs([7, 8, 9, 10]));

    await syncReviews(user, buildLogBodies(10, { at, utcOffsetMinutes: -420 }));

    expect(await getAccount(user, at)).toMatchObject({ streakDays });
  });

  it('keeps reviews from Los Angeles on their date for a user now in Tokyo', async () => {
    const user = await createTestUser(server, { timezone: 'Asia/Tokyo' });

    const page = await syncReviews(user, [
      buildLogBody({ at: '2025-05-11T03:00:00Z', utcOffsetMinutes: -420 }),
    ]);

    expect(page.dailySummaries).toMatchObject([{ date: '2025-05-10' }]);
  });

  it('repairs the streak when the missing day is uploaded late', async () => {
    const user = await createTestUser(server);
    await syncReviews(user, buildStreakLogs([3, 4, 5, 6, 7, 8, 10]));

    await syncReviews(user, buildStreakLogs([9]));

    expect(await getAccount(user)).toMatchObject({ streakDays: 8 });
  });
});

describe('achievements', () => {
  it('stores the milestones on the retry of an upload that failed after its logs', async () => {
    const user = await createTestUser(server);
    const logs = buildStreakLogs([8, 9, 10]);
    await writeLogs(
      database,
      user.id,
      logs.map((log) => ({ ...log, at: Date.parse(log.at) })),
    );

    await syncReviews(user, logs);

    expect(await getAccount(user)).toMatchObject({ xp: 300, streakDays: 3 });
    expect(await listActivities(user, 'levelUp')).toMatchObject([{ level: 1 }]);
    expect(await listAchievementCodes(user)).toEqual(['streak_3']);
  });

  it('unlocks the first deck once', async () => {
    const { user } = await createTestLearner(server);

    await createTestDeck(server, user);

    expect(await listActivities(user, 'achievement')).toMatchObject([
      { achievementCode: 'first_deck' },
    ]);
  });

  it('unlocks those for streak, review count and level', async () => {
    const user = await createTestUser(server);

    await syncReviews(user, [...buildStreakLogs([7, 8, 9]), ...buildLogBodies(220)]);

    expect(await listAchievementCodes(user)).toEqual(['level_5', 'reviews_100', 'streak_3']);
  });

  it('unlocks 10 mastered cards', async () => {
    const { user, deck } = await createTestLearner(server);
    const cards = await Promise.all(Array.from({ length: 10 }, () => createTestCard(server, deck)));

    await syncReviews(
      user,
      cards.map(({ id }) => buildLogBody({ cardId: id, reviewState: MASTERED_STATE })),
    );

    expect(await listAchievementCodes(user)).toEqual(['first_deck', 'mastered_10']);
  });

  it('unlocks 10 mastered cards when the last one arrives in a later upload', async () => {
    const { user, deck, cardId } = await createTestLearner(server);
    const cards = await Promise.all(Array.from({ length: 9 }, () => createTestCard(server, deck)));
    const logs = cards.map(({ id }) => buildLogBody({ cardId: id, reviewState: MASTERED_STATE }));
    await syncReviews(user, [...logs, buildLogBody()]);

    await syncReviews(user, [buildLogBody({ cardId, reviewState: MASTERED_STATE })]);

    expect(await listAchievementCodes(user)).toEqual(['first_deck', 'mastered_10']);
  });

  it('counts a mastered card once however often it is reviewed', async () => {
    const { user, cardId } = await createTestLearner(server);
    await syncReviews(user, [buildLogBody()]);

    await syncReviews(user, buildLogBodies(10, { cardId, reviewState: MASTERED_STATE }));

    expect(await listAchievementCodes(user)).toEqual(['first_deck']);
  });

  it.each([
    ['ready', ['all_source_kinds', 'first_deck']],
    ['failed', ['first_deck']],
  ] as const)(
    'with four ready source kinds and a fifth that is %s, unlocks %j',
    async (status, codes) => {
      const { user, deck } = await createTestLearner(server);
      const source = { ownerId: user.id, deckId: deck.id, name: 'Chapter 1' };
      await database
        .insert(sources)
        .values([
          ...SOURCE_KINDS.slice(1).map((kind) => ({ ...source, kind, status: 'ready' as const })),
          { ...source, kind: SOURCE_KINDS[0], status },
        ]);

      await markSourceReady(deck);

      expect(await listAchievementCodes(user)).toEqual(codes);
    },
  );

  it('unlocks the recovery of a card with 3 lapses', async () => {
    const { user, cardId } = await createTestLearner(server);

    await syncReviews(user, [
      buildLogBody({ cardId, reviewState: { ...MASTERED_STATE, lapses: 3 } }),
    ]);

    expect(await listAchievementCodes(user)).toEqual(['first_deck', 'recovered_card']);
  });
});

describe('studied activities', () => {
  it('grows one entry for a deck and day', async () => {
    const { user, deck, cardId } = await createTestLearner(server);
    await syncReviews(user, buildLogBodies(2, { cardId }));

    await syncReviews(user, [
      buildLogBody({ cardId, result: 'again', at: '2025-05-10T15:00:00Z' }),
    ]);

    expect(await listActivities(user, 'studied')).toMatchObject([
      { deckId: deck.id, reviewCount: 3, correctCount: 2, at: new Date('2025-05-10T15:00:00Z') },
    ]);
  });

  it('starts a new entry on the next day', async () => {
    const { user, cardId } = await createTestLearner(server);

    await syncReviews(user, [
      buildLogBody({ cardId }),
      buildLogBody({ cardId, at: '2025-05-11T10:00:00Z' }),
    ]);

    expect(await listActivities(user, 'studied')).toMatchObject([
      { date: '2025-05-10' },
      { date: '2025-05-11' },
    ]);
  });
});
