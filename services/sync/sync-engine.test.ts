import { createApiFake } from '@/test/api-fake';
import { buildReviewLog, buildSyncedCard, buildSyncedDeck } from '@/test/local-data';
import { openTestConnection } from '@/test/sqlite-connection';

import { createApiClient, type SendRequest } from '../api/client';
import { openLocalDatabase } from '../database/local-database';
import { recordReview, undoReview } from '../database/reviews';
import { readSyncState } from '../database/sync-page';
import { readLifetimeTotals } from '../database/totals';
import { deviceClock } from '../device/clock';
import { startSyncEngine } from './sync-engine';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function createErrorResponse(status: number, code: string, fields: string[] = []): Response {
  return new Response(JSON.stringify({ code, message: code, fields }), { status });
}

/** A phone after its first sync. `sendRequest` is a mock that passes requests to the API fake. */
async function createPhone() {
  const fake = createApiFake();
  fake.study.decks.push(buildSyncedDeck());
  fake.study.cards.push(buildSyncedCard());
  const network = { isOnline: true };
  const sendRequest = jest.fn<ReturnType<SendRequest>, Parameters<SendRequest>>(fake.fetch);
  const api = createApiClient({ apiUrl: 'http://api.test', fetch: sendRequest });
  const database = await openLocalDatabase(openTestConnection());
  const startEngine = () =>
    startSyncEngine({ api, database, clock: deviceClock, isOnline: () => network.isOnline });
  const engine = startEngine();
  await engine.syncNow();
  sendRequest.mockClear();

  let answerCount = 0;
  async function answerCards(count: number): Promise<void> {
    for (let index = 0; index < count; index += 1) {
      answerCount += 1;
      await recordReview(database, buildReviewLog({ id: `log-${answerCount}` }));
    }
  }

  return {
    fake,
    network,
    sendRequest,
    database,
    engine,
    startEngine,
    answerCards,
    listUploadedIds: () => fake.study.logs.map(({ id }) => id),
    readXp: async () => (await database.read(readLifetimeTotals)).totalXp,
    readRejectedCount: async () => (await database.read(readSyncState)).rejectedReviewCount,
    readUnsentCount: async () => (await database.read(readSyncState)).unsentReviewCount,
  };
}

describe('after answers', () => {
  it('uploads them in one request 15 s after the last', async () => {
    const phone = await createPhone();
    await phone.answerCards(3);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(phone.listUploadedIds()).toEqual(['log-1', 'log-2', 'log-3']);
    expect(phone.sendRequest).toHaveBeenCalledTimes(1);
  });

  it('uploads all but the latest after 30 s of steady answering', async () => {
    const phone = await createPhone();

    for (let index = 0; index < 3; index += 1) {
      await phone.answerCards(1);
      await jest.advanceTimersByTimeAsync(10_000);
    }

    expect(phone.listUploadedIds()).toEqual(['log-1', 'log-2']);
  });

  it('never uploads a review that was undone during its hold', async () => {
    const phone = await createPhone();
    await phone.answerCards(1);
    await jest.advanceTimersByTimeAsync(14_999);
    await phone.engine.syncNow();

    await undoReview(phone.database, 'log-1');

    await phone.engine.flushOutbox();
    expect(phone.listUploadedIds()).toEqual([]);
  });

  it('keeps the latest review undoable while offline', async () => {
    const phone = await createPhone();
    phone.network.isOnline = false;
    await phone.answerCards(1);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await undoReview(phone.database, 'log-1')).toBe(true);
  });
});

describe('flushOutbox', () => {
  it('acceptance check 8: uploads 5 reviews that were made offline', async () => {
    const phone = await createPhone();
    phone.network.isOnline = false;
    await phone.answerCards(5);
    await jest.advanceTimersByTimeAsync(60_000);
    phone.network.isOnline = true;

    await phone.engine.flushOutbox();

    expect(phone.listUploadedIds()).toHaveLength(5);
    expect(await phone.readUnsentCount()).toBe(0);
  });

  it('uploads a long outbox in batches of 100', async () => {
    const phone = await createPhone();
    await phone.answerCards(250);

    await phone.engine.flushOutbox();

    expect(phone.sendRequest).toHaveBeenCalledTimes(3);
    expect(phone.listUploadedIds()).toHaveLength(250);
  });

  it('never lowers the XP when answers are made while a request is in flight', async () => {
    const phone = await createPhone();
    await phone.answerCards(2);
    const xpReadings: Promise<number>[] = [];
    phone.database.subscribe(['totals'], () => xpReadings.push(phone.readXp()));
    phone.sendRequest.mockImplementationOnce(async (url, init) => {
      await phone.answerCards(3);
      return phone.fake.fetch(url, init);
    });

    await phone.engine.flushOutbox();

    expect(await Promise.all(xpReadings)).toEqual([30, 40, 50, 50]);
  });
});

describe('failures', () => {
  it('counts 5 logs once when the response is lost and the upload retried', async () => {
    const phone = await createPhone();
    await phone.answerCards(5);
    phone.sendRequest.mockImplementationOnce(async (url, init) => {
      await phone.fake.fetch(url, init);
      throw new TypeError('Network request failed');
    });
    await phone.engine.flushOutbox();

    await jest.advanceTimersByTimeAsync(5_000);

    expect(await phone.readUnsentCount()).toBe(0);
    expect(await phone.readXp()).toBe(50);
  });

  it('doubles the delay after each server error', async () => {
    const phone = await createPhone();
    phone.sendRequest.mockImplementation(async () => createErrorResponse(500, 'internal_error'));
    await phone.engine.syncNow();

    await jest.advanceTimersByTimeAsync(5_000 + 10_000 + 20_000 + 39_999);

    expect(phone.sendRequest).toHaveBeenCalledTimes(4);
    expect(phone.engine.activity.getState().error).toMatchObject({ kind: 'server' });
  });

  it('uploads the other logs when the server names one as malformed', async () => {
    const phone = await createPhone();
    await phone.answerCards(12);
    phone.sendRequest.mockResolvedValueOnce(
      createErrorResponse(400, 'invalid_input', ['logs.1.at']),
    );

    await phone.engine.flushOutbox();

    expect(phone.listUploadedIds()).toHaveLength(11);
    expect(phone.listUploadedIds()).not.toContain('log-2');
    expect(await phone.readUnsentCount()).toBe(0);
    expect(await phone.readRejectedCount()).toBe(1);
  });

  it('offers a refused log again at the next launch', async () => {
    const phone = await createPhone();
    await phone.answerCards(1);
    phone.sendRequest.mockResolvedValueOnce(
      createErrorResponse(400, 'invalid_input', ['logs.0.at']),
    );
    await phone.engine.flushOutbox();
    phone.engine.stop();

    await phone.startEngine().flushOutbox();

    expect(phone.listUploadedIds()).toEqual(['log-1']);
  });

  it('keeps every log when a 400 names none of them', async () => {
    const phone = await createPhone();
    await phone.answerCards(3);
    phone.sendRequest.mockResolvedValueOnce(createErrorResponse(400, 'invalid_input', ['cursor']));

    await phone.engine.flushOutbox();

    expect(await phone.readUnsentCount()).toBe(3);
  });

  it('uploads the logs of an expired session after the next sign-in', async () => {
    const phone = await createPhone();
    await phone.answerCards(3);
    phone.sendRequest.mockResolvedValueOnce(createErrorResponse(401, 'unauthenticated'));
    await phone.engine.flushOutbox();
    phone.engine.stop();

    await phone.startEngine().flushOutbox();

    expect(phone.listUploadedIds()).toEqual(['log-1', 'log-2', 'log-3']);
  });
});

it('answers the calls made during a sync with one further sync', async () => {
  const phone = await createPhone();
  const laterCalls: Promise<void>[] = [];
  phone.sendRequest.mockImplementationOnce((url, init) => {
    laterCalls.push(phone.engine.syncNow(), phone.engine.syncNow());
    return phone.fake.fetch(url, init);
  });

  await phone.engine.syncNow();

  await Promise.all(laterCalls);
  expect(phone.sendRequest).toHaveBeenCalledTimes(2);
});
