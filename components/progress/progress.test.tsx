import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createApiFake, FakeApiError, type ApiFake } from '@/test/api-fake';
import {
  buildDailySummary,
  buildSyncedCard,
  buildSyncedDeck,
  buildSyncedReviewState,
} from '@/test/local-data';
import { advanceTime, renderApp, type RenderedApp } from '@/test/render-app';
import { pressButton } from '@/test/user-actions';

const SUNDAY_EVENING = new Date(2027, 0, 10, 23, 59);

/** A streak of 3 that ends yesterday, 9 reviews today and one day in November. */
function createFakeWithHistory(): ApiFake {
  const fake = createApiFake();
  fake.study.decks.push(buildSyncedDeck({ ownerId: fake.auth.user.id }));
  fake.study.cards.push(
    buildSyncedCard({ id: 'weak', concept: 'Golgi apparatus' }),
    buildSyncedCard({ id: 'mastered' }),
  );
  fake.study.reviewStates.push(
    buildSyncedReviewState({ cardId: 'weak', reps: 5, lapses: 3 }),
    buildSyncedReviewState({ cardId: 'mastered', state: 'mastered', intervalDays: 25 }),
  );
  fake.study.dailySummaries.push(
    buildDailySummary('2026-11-20', { reviewCount: 10, correctCount: 7, xp: 79 }),
    buildDailySummary('2027-01-07', { reviewCount: 11, correctCount: 11, xp: 110 }),
    buildDailySummary('2027-01-08', {
      reviewCount: 20,
      correctCount: 10,
      xp: 130,
      studyMs: 300_000,
    }),
    buildDailySummary('2027-01-09', { reviewCount: 10, correctCount: 10, xp: 100 }),
    buildDailySummary('2027-01-10', { reviewCount: 9, correctCount: 9, xp: 90 }),
  );
  return fake;
}

async function openProgress(fake = createFakeWithHistory()): Promise<RenderedApp> {
  const app = await renderApp({ initialUrl: '/progress', fake, now: SUNDAY_EVENING });
  await screen.findByText('Reviews, 30 days');
  return app;
}

it.each([
  ['the XP to the next level', '391 XP to level 3'],
  ['the reviews of 30 days', '50'],
  ['the accuracy', '80%'],
  ['the accuracy trend', 'Up 10 points'],
])('shows %s', async (_title, expectedText) => {
  await openProgress();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['a weak concept', 'Golgi apparatus: 40% correct'],
  ["a deck's mastery", 'Cell Biology: 50% mastered'],
])('shows %s', async (_title, expectedLabel) => {
  await openProgress();

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it("shows a day's figures when its bar is tapped", async () => {
  await openProgress();

  await pressButton('Friday 8 January: 20 reviews');

  expect(screen.getByText('130 XP · 5 min')).toBeOnTheScreen();
});

it('pages the calendar back to the first month of the history', async () => {
  await openProgress();

  await pressButton('Previous month');
  await pressButton('Previous month');

  expect(screen.getByLabelText('Friday 20 November: 10 reviews, streak day')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

it('ends the streak at midnight while the screen is open', async () => {
  await openProgress();
  expect(screen.getByLabelText('3-day streak')).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(await screen.findByLabelText('0-day streak')).toBeOnTheScreen();
});

it('shows the same figures after a restart without a connection', async () => {
  const app = await openProgress();
  act(() => app.fake.setOnline(false));

  await app.restart('/progress');

  expect(await screen.findByText('391 XP to level 3')).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

it("pulls another phone's reviews when the connection returns", async () => {
  const { fake } = await openProgress();
  act(() => fake.setOnline(false));
  fake.study.dailySummaries.push(buildDailySummary('2027-01-10', { reviewCount: 1 }));

  act(() => fake.setOnline(true));

  expect(await screen.findByLabelText('4-day streak')).toBeOnTheScreen();
});

it("pulls another phone's reviews when the app returns to the foreground", async () => {
  const { fake } = await openProgress();
  await act(async () => focusManager.setFocused(false));
  fake.study.dailySummaries.push(buildDailySummary('2027-01-10', { reviewCount: 1 }));

  act(() => focusManager.setFocused(true));

  expect(await screen.findByLabelText('4-day streak')).toBeOnTheScreen();
});

it('offers Retry instead of zeros when the first sync fails', async () => {
  const fake = createApiFake();
  fake.fail('post', '/reviews/sync', new FakeApiError(500, 'internal_error'));

  await renderApp({ initialUrl: '/progress', fake });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Level 0')).toBeNull();
});

it('leads a new account to Import', async () => {
  const app = await openProgress(createApiFake());

  await pressButton('Add material');

  expect(app.getPathname()).toBe('/import');
});

it('saves who sees the progress', async () => {
  const { fake } = await openProgress();
  fireEvent.press(screen.getByText('Who sees your progress'));

  fireEvent.press(await screen.findByText('Only you'));

  await advanceTime(1_000);
  expect(fake.auth.user.progressVisibility).toBe('private');
});
