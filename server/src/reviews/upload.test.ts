import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestUser } from '../../test/factories';
import {
  buildLogBodies,
  buildLogBody,
  createTestLearner,
  syncReviews,
} from '../../test/review-factories';
import { startTestServer } from '../../test/test-server';
import { getUser } from '../users/queries';
import { reviewLogs } from './tables';

const server = await startTestServer();
const { database } = server.context;

function listLogs(userId: string) {
  return database
    .select()
    .from(reviewLogs)
    .where(eq(reviewLogs.userId, userId))
    .orderBy(reviewLogs.at);
}

describe('POST /reviews/sync: upload', () => {
  it('returns the state of the log, due its interval after `at`', async () => {
    const { user, cardId } = await createTestLearner(server);

    const page = await syncReviews(user, [
      buildLogBody({ cardId, at: '2025-05-10T10:00:00.123Z' }),
    ]);

    expect(page.reviewStates).toEqual([
      {
        cardId,
        state: 'review',
        ease: 2.5,
        intervalDays: 1,
        dueAt: '2025-05-11T10:00:00.123Z',
        reps: 1,
        lapses: 0,
        lastResult: 'good',
        lastReviewedAt: '2025-05-10T10:00:00.123Z',
      },
    ]);
  });

  it('adds the logs to their day, with at most 60 s of each', async () => {
    const user = await createTestUser(server);
    const logs = [buildLogBody({ msToAnswer: 90_000 }), buildLogBody({ result: 'again' })];

    const page = await syncReviews(user, logs);

    expect(page.dailySummaries).toEqual([
      {
        date: '2025-05-10',
        reviewCount: 2,
        correctCount: 1,
        newCardCount: 2,
        studyMs: 63_000,
        xp: 13,
      },
    ]);
  });

  it('stores 5 logs and 50 XP when the upload is retried', async () => {
    const user = await createTestUser(server);
    const logs = buildLogBodies(5);
    await syncReviews(user, logs);

    await syncReviews(user, logs);

    expect(await listLogs(user.id)).toHaveLength(5);
    expect((await getUser(database, user.id)).xp).toBe(50);
  });

  it('counts each log once when overlapping batches arrive concurrently', async () => {
    const { user, cardId } = await createTestLearner(server);
    const logs = buildLogBodies(12, { cardId });

    await Promise.all([4, 8, 12, 12, 8].map((count) => syncReviews(user, logs.slice(0, count))));

    expect(await getUser(database, user.id)).toMatchObject({ xp: 120, streakDays: 1 });
  });

  it('counts a log once when a batch holds it twice', async () => {
    const user = await createTestUser(server);
    const log = buildLogBody();

    const page = await syncReviews(user, [log, log]);

    expect(page.dailySummaries).toMatchObject([{ reviewCount: 1, xp: 10 }]);
  });

  it('stores a log whose id another user has used', async () => {
    const user = await createTestUser(server);
    const log = buildLogBody();
    await syncReviews(await createTestUser(server), [log]);

    await syncReviews(user, [log]);

    expect(await listLogs(user.id)).toHaveLength(1);
  });

  it('keeps the state of the later log when the earlier one arrives last', async () => {
    const { user, cardId } = await createTestLearner(server);
    await syncReviews(user, [
      buildLogBody({ cardId, result: 'again', at: '2025-05-10T10:05:00Z' }),
    ]);

    const page = await syncReviews(user, [buildLogBody({ cardId, at: '2025-05-10T10:00:00Z' })]);

    expect(page.reviewStates).toMatchObject([{ state: 'learning' }]);
    expect(await listLogs(user.id)).toHaveLength(2);
  });

  it('breaks a tie in `at` by the greater id', async () => {
    const { user, cardId } = await createTestLearner(server);
    const greaterId = 'ffffffff-0000-4000-8000-000000000000';
    const lesserId = '00000000-0000-4000-8000-000000000000';
    await syncReviews(user, [buildLogBody({ id: greaterId, cardId, result: 'easy' })]);

    const page = await syncReviews(user, [buildLogBody({ id: lesserId, cardId, result: 'hard' })]);

    expect(page.reviewStates).toMatchObject([{ lastResult: 'easy' }]);
  });

  it('clamps future logs to the server time and keeps their order', async () => {
    server.setNow('2025-05-10T10:00:00Z');
    const user = await createTestUser(server);

    await syncReviews(user, [
      buildLogBody({ result: 'hard', at: '2026-05-10T10:00:00Z' }),
      buildLogBody({ result: 'easy', at: '2026-05-10T10:00:05Z' }),
    ]);

    expect(await listLogs(user.id)).toMatchObject([
      { result: 'hard', at: new Date('2025-05-10T09:59:59.999Z') },
      { result: 'easy', at: new Date('2025-05-10T10:00:00.000Z') },
    ]);
  });

  it('lets a later log win over one from a clock that is a year ahead', async () => {
    server.setNow('2025-05-10T10:00:00Z');
    const { user, cardId } = await createTestLearner(server);
    await syncReviews(user, [buildLogBody({ cardId, at: '2026-05-10T10:00:00Z' })]);
    server.setNow('2025-05-10T10:01:00Z');

    const page = await syncReviews(user, [
      buildLogBody({ cardId, result: 'again', at: '2025-05-10T10:01:00Z' }),
    ]);

    expect(page.reviewStates).toMatchObject([{ lastResult: 'again' }]);
  });

  it("awards XP but stores no state for a card of another user's private deck", async () => {
    const { cardId } = await createTestLearner(server);
    const user = await createTestUser(server);

    const page = await syncReviews(user, [buildLogBody({ cardId })]);

    expect(page).toMatchObject({ reviewStates: [], dailySummaries: [{ xp: 10 }] });
  });

  it('keeps XP and logs when their deck is deleted', async () => {
    const { user, deck, cardId } = await createTestLearner(server);
    await syncReviews(user, [buildLogBody({ cardId })]);

    await user.api.delete(`/decks/${deck.id}`).expect(204);

    expect(await syncReviews(user)).toMatchObject({
      reviewStates: [],
      dailySummaries: [{ xp: 10 }],
    });
    expect(await listLogs(user.id)).toHaveLength(1);
  });

  it.each([
    ['id', { id: '7' }],
    ['result', { result: 'perfect' }],
    ['msToAnswer', { msToAnswer: -1 }],
    ['at', { at: 'yesterday' }],
    ['at', { at: '0001-01-01T00:00:00Z' }],
    ['utcOffsetMinutes', { utcOffsetMinutes: 2_000 }],
    ['reviewState.ease', { reviewState: { ...buildLogBody().reviewState, ease: null } }],
  ])('refuses the batch with a 400 that names logs.1.%s', async (field, overrides) => {
    const user = await createTestUser(server);
    const logs = [buildLogBody(), { ...buildLogBody(), ...overrides }];

    const response = await user.api.post('/reviews/sync').send({ logs });

    expect(response.status).toBe(400);
    expect(response.body.fields).toContain(`logs.1.${field}`);
    expect(await listLogs(user.id)).toEqual([]);
  });

  it('refuses more than 500 logs', async () => {
    const user = await createTestUser(server);

    const response = await user.api.post('/reviews/sync').send({ logs: buildLogBodies(501) });

    expect(response.body).toMatchObject({ code: 'invalid_input', fields: ['logs'] });
  });

  it('refuses a request without a token', async () => {
    const response = await server.api.post('/reviews/sync').send({ logs: [] });

    expect(response.status).toBe(401);
  });
});
