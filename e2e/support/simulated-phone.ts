import { randomUUID } from 'node:crypto';

import { applyReview, type ReviewResult } from '@riffle/domain';

import { createApiClient } from '@/services/api/client';
import { readAchievements } from '@/services/database/achievements';
import { readCardList } from '@/services/database/card-list';
import { readCards } from '@/services/database/cards';
import { openLocalDatabase } from '@/services/database/local-database';
import { readUndoableLog, type ReviewLog } from '@/services/database/outbox';
import { recordReview, undoReview } from '@/services/database/reviews';
import { readDailySummaries, readStreakRecord } from '@/services/database/totals';
import { deviceClock } from '@/services/device/clock';
import { runSync } from '@/services/sync/run-sync';
import { openTestConnection } from '@/test/sqlite-connection';

import { API_URL } from './environment';

const MAX_CARD_COUNT = 1_000;

export const NETWORK_FAULTS = ['lostRequest', 'lostResponse', 'repeated', 'delayed'] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

export type SimulatedPhone = Awaited<ReturnType<typeof createSimulatedPhone>>;

/** The app's database and sync code, without screens, on a network whose faults the test chooses. */
export async function createSimulatedPhone(token: string) {
  const database = await openLocalDatabase(openTestConnection());
  const delayedRequests: (() => Promise<Response>)[] = [];
  let currentFault: NetworkFault | null = null;

  async function sendWithFault(url: string, init: RequestInit): Promise<Response> {
    const sendRequest = () => fetch(url, init);
    if (currentFault === null) return sendRequest();
    if (currentFault === 'repeated') return (await Promise.all([sendRequest(), sendRequest()]))[0];
    if (currentFault === 'lostResponse') await sendRequest();
    if (currentFault === 'delayed') delayedRequests.push(sendRequest);
    throw new TypeError(`Simulated network fault: ${currentFault}`);
  }

  const api = createApiClient({ apiUrl: API_URL, fetch: sendWithFault, token });

  async function syncNow(): Promise<void> {
    const latestLog = await database.read(readUndoableLog);
    await runSync({ api, database, clock: deviceClock }, latestLog?.id ?? null);
  }

  await syncNow();

  return {
    database,
    syncNow,

    async syncWithFault(fault: NetworkFault): Promise<void> {
      currentFault = fault;
      await Promise.allSettled([syncNow()]);
      currentFault = null;
    },

    /** The server receives the delayed requests, newest first, and nobody reads its responses. */
    async deliverDelayedRequests(): Promise<void> {
      for (const sendRequest of delayedRequests.splice(0).reverse()) await sendRequest();
    },

    /** Returns the stored log, or null when the phone does not have the card. */
    async answerCard(cardId: string, result: ReviewResult, at: number): Promise<ReviewLog | null> {
      const [card] = await database.read((connection) => readCards(connection, [cardId]));
      if (!card) return null;
      const context = { now: at, utcOffsetMinutes: 0, reviewPace: 'standard' } as const;
      const reviewState = applyReview(card.reviewState, result, context);
      const log = { id: randomUUID(), cardId, result, at, reviewState };
      await recordReview(database, { ...log, msToAnswer: 3_000, utcOffsetMinutes: 0 });
      return database.read(readUndoableLog);
    },

    /** Returns the id of the log that was undone, if any. */
    async undoLatestReview(): Promise<string | null> {
      const log = await database.read(readUndoableLog);
      return log && (await undoReview(database, log.id)) ? log.id : null;
    },

    readContent: (deckId: string) =>
      database.read(async (connection) => {
        const entries = await readCardList(
          connection,
          { deckId, status: 'all', searchText: '' },
          MAX_CARD_COUNT,
        );
        return {
          cards: await readCards(
            connection,
            entries.map(({ id }) => id),
          ),
          dailySummaries: await readDailySummaries(connection),
          streak: await readStreakRecord(connection),
          achievements: await readAchievements(connection),
        };
      }),
  };
}
