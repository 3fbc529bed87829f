import {
  buildSyncedCard,
  buildSyncedDeck,
  buildSyncedReviewState,
  openSeededDatabase,
} from '@/test/local-data';

import { readOwnProgress } from './progress';
import type { SyncedReviewState, SyncPage } from './sync-page';

/** Seeds one card for each state, with the id and concept `card-<index>`. */
async function readProgressFor(states: Partial<SyncedReviewState>[], page: Partial<SyncPage> = {}) {
  const database = await openSeededDatabase({
    cards: states.map((_, index) =>
      buildSyncedCard({ id: `card-${index}`, concept: `card-${index}` }),
    ),
    reviewStates: states.map((state, index) =>
      buildSyncedReviewState({ ...state, cardId: `card-${index}` }),
    ),
    ...page,
  });
  return database.read((connection) => readOwnProgress(connection, '2027-01-10'));
}

function getLocalTime(dayOfJanuary: number, hour: number): number {
  return new Date(2027, 0, dayOfJanuary, hour).getTime();
}

it('splits due cards at local midnight, with overdue ones under today', async () => {
  const dueTimes = [
    getLocalTime(2, 9),
    getLocalTime(10, 23),
    getLocalTime(11, 0),
    getLocalTime(17, 23),
    getLocalTime(18, 0),
  ];

  const progress = await readProgressFor(dueTimes.map((dueAt) => ({ dueAt })));

  expect(progress.dueTodayCount).toBe(2);
  expect(progress.dueForecast.map(({ dueCount }) => dueCount)).toEqual([1, 0, 0, 0, 0, 0, 1]);
});

it.each([
  ['suspended', { suspensions: [{ cardId: 'card-0', isSuspended: true }] }],
  ['paused', { decks: [buildSyncedDeck({ isPaused: true })] }],
])('counts a %s card by state, but not as due or weak', async (_, page) => {
  const progress = await readProgressFor(
    [{ dueAt: getLocalTime(11, 9), reps: 4, lapses: 2 }],
    page,
  );

  expect(progress.stateCounts.review).toBe(1);
  expect(progress.dueForecast[0]?.dueCount).toBe(0);
  expect(progress.weakConcepts).toEqual([]);
});

it('lists weak concepts from the lowest accuracy', async () => {
  const progress = await readProgressFor([
    { reps: 8, lapses: 2 },
    { reps: 2, lapses: 1, state: 'learning', lastResult: 'again' },
    { reps: 9, lapses: 4, state: 'mastered' },
    { reps: 3, lapses: 1 },
  ]);

  expect(progress.weakConcepts).toMatchObject([
    { concept: 'card-1', accuracy: 0.5 },
    { concept: 'card-0', accuracy: 0.75 },
  ]);
});

it('lists concepts that differ in case once, as a card spells it', async () => {
  const cards = ['Mitosis', 'mitosis'].map((concept, index) =>
    buildSyncedCard({ id: `card-${index}`, concept }),
  );

  const progress = await readProgressFor(
    [
      { reps: 8, lapses: 2 },
      { reps: 2, lapses: 2 },
    ],
    { cards },
  );

  expect(progress.weakConcepts).toEqual([{ deckId: 'deck-1', concept: 'Mitosis', accuracy: 0.6 }]);
});
