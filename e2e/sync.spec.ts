import { getLocalDate, REVIEW_RESULTS, sumStudyTotals, type ReviewResult } from '@riffle/domain';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

import { unwrapResponse } from '@/services/api/client';
import type { ReviewLog } from '@/services/database/outbox';
import { readStudyTotals } from '@/services/database/totals';

import { expect, test } from './support/fixtures';
import {
  createSimulatedPhone,
  NETWORK_FAULTS,
  type SimulatedPhone,
} from './support/simulated-phone';
import { createUser, type TestUser } from './support/users';

const CARD_COUNT = 3;
/** Reviews are dated from midnight, so that the time of the run does not decide their days. */
const TODAY = getLocalDate(Date.now(), 0);
const XP_BY_RESULT = { again: 3, hard: 10, good: 10, easy: 10 };

/** A new deck of `user`, and two phones that have pulled it. */
async function createTwoPhones(user: TestUser) {
  const deck = await unwrapResponse(user.api.POST('/decks', { body: { title: 'Latin' } }));
  const cardIds: string[] = [];
  for (let index = 0; index < CARD_COUNT; index += 1) {
    const body = { deckId: deck.id, type: 'flash', prompt: `Word ${index}`, answer: 'A' } as const;
    cardIds.push((await unwrapResponse(user.api.POST('/cards', { body }))).id);
  }
  const phoneA = await createSimulatedPhone(user.token);
  const phoneB = await createSimulatedPhone(user.token);
  return { user, deckId: deck.id, cardIds, cardId: String(cardIds[0]), phoneA, phoneB };
}

type Scenario = Awaited<ReturnType<typeof createTwoPhones>>;

async function syncInOrder(...phones: SimulatedPhone[]): Promise<void> {
  for (const phone of phones) await phone.syncNow();
}

function getMidnight(daysAgo: number): number {
  return Date.parse(TODAY) - daysAgo * millisecondsInDay;
}

function getAccount({ api }: TestUser) {
  return unwrapResponse(api.GET('/me'));
}

function editPrompt({ api }: TestUser, id: string, prompt: string) {
  const body = { type: 'flash', prompt, answer: 'A' } as const;
  return api.PUT('/cards/{id}', { params: { path: { id } }, body });
}

async function answerTenTimes(phone: SimulatedPhone, cardId: string, at: number): Promise<void> {
  for (let count = 0; count < 10; count += 1) await phone.answerCard(cardId, 'good', at);
}

test('a review and an edit that the server received first both survive', async () => {
  const { user, deckId, cardId, phoneA, phoneB } = await createTwoPhones(await createUser());
  await phoneA.answerCard(cardId, 'good', Date.now() - millisecondsInHour);
  await editPrompt(user, cardId, 'Edited');

  await syncInOrder(phoneB, phoneA, phoneB);

  const expectedCard = { prompt: 'Edited', reviewState: { intervalDays: 1 } };
  expect((await phoneA.readContent(deckId)).cards[0]).toMatchObject(expectedCard);
  expect((await phoneB.readContent(deckId)).cards[0]).toMatchObject(expectedCard);
});

test('a review and an edit that the server received later both survive', async () => {
  const { user, deckId, cardId, phoneA, phoneB } = await createTwoPhones(await createUser());
  await phoneA.answerCard(cardId, 'good', Date.now() - millisecondsInHour);
  await phoneA.syncNow();
  await editPrompt(user, cardId, 'Edited');

  await syncInOrder(phoneB, phoneA);

  const expectedCard = { prompt: 'Edited', reviewState: { intervalDays: 1 } };
  expect((await phoneA.readContent(deckId)).cards[0]).toMatchObject(expectedCard);
  expect((await phoneB.readContent(deckId)).cards[0]).toMatchObject(expectedCard);
});

test("one phone's new cards count towards the other's daily limit", async () => {
  const { deckId, cardIds, phoneA, phoneB } = await createTwoPhones(await createUser());
  const noonYesterday = getMidnight(1) + 12 * millisecondsInHour;
  for (const cardId of cardIds) await phoneA.answerCard(cardId, 'good', noonYesterday);

  await syncInOrder(phoneA, phoneB);

  expect((await phoneB.readContent(deckId)).dailySummaries).toMatchObject([{ newCardCount: 3 }]);
});

test('a later Again wins on both phones over a clock that is a year ahead', async () => {
  const { deckId, cardId, phoneA, phoneB } = await createTwoPhones(await createUser());
  await phoneA.answerCard(cardId, 'good', Date.now() + 365 * millisecondsInDay);
  await syncInOrder(phoneA, phoneB);
  await phoneB.answerCard(cardId, 'again', Date.now());

  await syncInOrder(phoneB, phoneA);

  const { cards } = await phoneA.readContent(deckId);
  expect(cards[0]?.reviewState.lastResult).toBe('again');
  expect(cards[0]?.lastReviewedAt).toBeLessThanOrEqual(Date.now());
  expect((await phoneB.readContent(deckId)).cards).toEqual(cards);
});

test("yesterday's late upload repairs the streak on both phones and the server", async () => {
  const { user, cardId, phoneA, phoneB } = await createTwoPhones(await createUser());
  for (const daysAgo of [7, 6, 5, 4, 3, 2])
    await answerTenTimes(phoneA, cardId, getMidnight(daysAgo));
  await syncInOrder(phoneA, phoneB);
  await answerTenTimes(phoneA, cardId, getMidnight(1));
  await answerTenTimes(phoneB, cardId, getMidnight(0));

  await syncInOrder(phoneB, phoneA, phoneB);

  const readTotals = ({ database }: SimulatedPhone) =>
    database.read((connection) => readStudyTotals(connection, TODAY));
  const results = [await readTotals(phoneA), await readTotals(phoneB), await getAccount(user)];
  expect(results.map(({ streakDays }) => streakDays)).toEqual([8, 8, 8]);
});

test('a log that the real server refuses does not block the others', async () => {
  const { user, cardId, phoneA } = await createTwoPhones(await createUser());
  await answerTenTimes(phoneA, cardId, Date.now() - millisecondsInHour);
  await phoneA.database.write((connection) =>
    connection.runAsync("UPDATE outbox SET result = 'corrupt' WHERE sequence = 4", []),
  );

  await phoneA.syncNow();

  expect((await getAccount(user)).xp).toBe(90);
});

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 8, arbitrary: fc.constant('answer') },
    { weight: 5, arbitrary: fc.constantFrom('sync', ...NETWORK_FAULTS) },
    { weight: 3, arbitrary: fc.constantFrom('undo', 'deliver', 'edit', 'suspend', 'delete') },
  ),
  phoneName: fc.constantFrom('phoneA', 'phoneB'),
  cardIndex: fc.nat(CARD_COUNT - 1),
  result: fc.constantFrom<ReviewResult>(...REVIEW_RESULTS),
  // Independent of the order of steps, so the clocks also disagree and move back.
  minutesAgo: fc.integer({ min: 10, max: 4 * 24 * 60 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns the logs that were recorded and not undone. */
async function runSteps(scenario: Scenario, steps: Step[]): Promise<ReviewLog[]> {
  const { api } = scenario.user;
  const deletedCardIds = new Set<string>();
  let logs: ReviewLog[] = [];

  for (const { action, phoneName, cardIndex, result, minutesAgo } of steps) {
    const phone = scenario[phoneName];
    const id = String(scenario.cardIds[cardIndex]);
    const params = { path: { id } };
    const isDeleted = deletedCardIds.has(id);
    switch (action) {
      case 'answer': {
        const log = await phone.answerCard(
          id,
          result,
          getMidnight(0) - minutesAgo * millisecondsInMinute,
        );
        if (log) logs.push(log);
        break;
      }
      case 'undo': {
        const undoneId = await phone.undoLatestReview();
        logs = logs.filter((log) => log.id !== undoneId);
        break;
      }
      case 'edit':
        if (!isDeleted) await editPrompt(scenario.user, id, `Edit ${minutesAgo}`);
        break;
      case 'suspend': {
        const body = { isSuspended: result !== 'again' };
        if (!isDeleted) await api.PUT('/cards/{id}/suspension', { params, body });
        break;
      }
      case 'delete':
        if (!isDeleted) await api.DELETE('/cards/{id}', { params });
        deletedCardIds.add(id);
        break;
      case 'deliver':
        await phone.deliverDelayedRequests();
        break;
      case 'sync':
        await phone.syncNow();
        break;
      default:
        await phone.syncWithFault(action);
    }
  }
  return logs;
}

function findLatestLog(logs: ReviewLog[], cardId: string): ReviewLog | undefined {
  return logs
    .filter((log) => log.cardId === cardId)
    .sort((first, second) => first.at - second.at || (first.id < second.id ? -1 : 1))
    .at(-1);
}

test('two phones converge on the server after any order of answers and faulty syncs', async () => {
  const user = await createUser();
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 40, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const scenario = await createTwoPhones(user);
    const { deckId, phoneA, phoneB } = scenario;
    const xpBefore = (await getAccount(user)).xp;

    const logs = await runSteps(scenario, steps);
    await syncInOrder(phoneA, phoneB, phoneA);
    await phoneA.deliverDelayedRequests();
    await phoneB.deliverDelayedRequests();

    const serverContent = await (await createSimulatedPhone(user.token)).readContent(deckId);
    expect(await phoneA.readContent(deckId)).toEqual(serverContent);
    expect(await phoneB.readContent(deckId)).toEqual(serverContent);

    const expectedXp = logs.reduce((xp, log) => xp + XP_BY_RESULT[log.result], xpBefore);
    expect((await getAccount(user)).xp).toBe(expectedXp);
    expect(sumStudyTotals(serverContent.dailySummaries).xp).toBe(expectedXp);
    for (const { id, reviewState } of serverContent.cards) {
      expect(reviewState.dueAt).toBe(findLatestLog(logs, id)?.reviewState.dueAt ?? 0);
    }
  });

  await fc.assert(property, { seed: 20_270_110, numRuns: 25 });
});
