import type { Page } from '@playwright/test';

import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { captureScreen } from '../support/capture-screen';
import {
  buildChoiceCard,
  buildPastLog,
  createDeckWithCards,
  getCurrentPage,
  pressPageButton,
  uploadLogs,
} from '../support/feed';
import { expect, test } from '../support/fixtures';
import { createUser, signInUser, type TestUser } from '../support/users';

const GOLGI_CARD = buildChoiceCard(
  'Which organelle sorts and packages proteins before they leave the cell?',
  {
    options: ['Golgi apparatus', 'Lysosome', 'Peroxisome', 'Nucleolus'],
    explanation:
      'The Golgi apparatus tags proteins and ships them in vesicles. Lysosomes break material down.',
  },
);
const CHUNKING_CARD = {
  type: 'flash',
  prompt: 'Chunking',
  answer: 'Grouping information into meaningful units so that it is easier to hold in memory',
} as const;
const COST_CARD = {
  type: 'short',
  prompt: 'The value of the next best alternative that you give up is the _____.',
  answer: 'opportunity cost',
  explanation: 'Every choice uses time or money that could have gone elsewhere.',
} as const;
const GOLGI_SOURCE = {
  sourceKind: 'pdf',
  sourceName: 'Chapter 4.pdf',
  pageNumber: 12,
  excerpt:
    'Before proteins reach their destination, they have to be sorted, packaged and tagged. This takes place in the Golgi apparatus, a series of flattened membranes.',
};

async function showNextPage(page: Page, expectedText: string): Promise<void> {
  await page.getByTestId('feed-next').filter({ visible: true }).click();
  await expect(getCurrentPage(page)).toContainText(expectedText);
}

async function typeAnswer(page: Page, text: string): Promise<void> {
  await getCurrentPage(page).getByRole('textbox').fill(text);
  await pressPageButton(page, 'Check answer');
}

/** Only generation sets an excerpt, and its cards vary, so the pulled card is given one here. */
async function addSourceToGolgiCard(page: Page): Promise<void> {
  await page.route('**/reviews/sync', async (route) => {
    const response = await route.fetch();
    const json = (await response.json()) as Schemas['SyncPage'];
    const cards = json.cards.map((card) =>
      card.prompt === GOLGI_CARD.prompt ? { ...card, ...GOLGI_SOURCE } : card,
    );
    await route.fulfill({ response, json: { ...json, cards } });
  });
}

/** Gives the user `dayCount` days of streak up to yesterday, and `todayCount` reviews today. */
async function createHistory(testUser: TestUser, dayCount: number, todayCount: number) {
  const [cardId = ''] = await createDeckWithCards(testUser, { title: 'Earlier' }, [CHUNKING_CARD]);
  const logs = Array.from({ length: dayCount * 10 + todayCount }, (_, index) => {
    const age = index < todayCount ? 0 : 1 + Math.floor((index - todayCount) / 10);
    return buildPastLog(cardId, age, { intervalDays: 40, state: 'mastered' });
  });
  await uploadLogs(testUser, logs);
}

test('no cards', async ({ openApp }) => {
  const page = await openApp(await createUser({ displayName: 'Maya' }));
  await expect(page.getByText('Add your first material')).toBeVisible();
  await captureScreen(page, 'empty');

  await page.goto('/settings/reminders');
  await page.getByRole('switch', { name: 'Study reminders' }).click();
  await captureScreen(page, 'reminders');
  await page.getByRole('button', { name: 'Add a time' }).click();
  await captureScreen(page, 'reminder-time');
  await page.evaluate(() => localStorage.setItem('preview.notificationPermission', 'denied'));
  await page.reload();
  await expect(page.getByText('Notifications are off for Riffle')).toBeVisible();
  await captureScreen(page, 'reminders-denied');
});

test('nothing to study', async ({ openApp }) => {
  const testUser = await createUser({ displayName: 'Maya' });
  const { api } = testUser;
  const deck = await unwrapResponse(api.POST('/decks', { body: { title: 'Psychology' } }));
  const page = await openApp(testUser, `/study?deckId=${deck.id}`);
  await expect(page.getByText('No cards to study')).toBeVisible();
  await captureScreen(page, 'empty-deck');

  await api.POST('/cards', { body: { ...CHUNKING_CARD, deckId: deck.id } });
  await page.goto('/study?mode=weak');
  await expect(page.getByText('No weak spots')).toBeVisible();
  await captureScreen(page, 'no-weak-spots');

  await api.PATCH('/decks/{id}', { params: { path: { id: deck.id } }, body: { isPaused: true } });
  await page.goto('/');
  await expect(page.getByText('Everything is on pause')).toBeVisible();
  await captureScreen(page, 'paused');
});

test('the first sync', async ({ openApp }) => {
  const page = await openApp(await createUser({ displayName: 'Maya' }), '/favicon.ico');
  await page.route('**/reviews/sync', () => undefined);
  await page.goto('/');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'loading');

  await page.route('**/reviews/sync', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'error');
});

test('the three card types', async ({ openApp }) => {
  const testUser = await createUser({ displayName: 'Maya' });
  await createHistory(testUser, 12, 3);
  const [golgiId = ''] = await createDeckWithCards(
    testUser,
    { title: 'Cell Biology', color: 'mint' },
    [GOLGI_CARD],
  );
  const [chunkingId = ''] = await createDeckWithCards(
    testUser,
    { title: 'Psychology', color: 'violet' },
    [CHUNKING_CARD],
  );
  await createDeckWithCards(testUser, { title: 'Economics', color: 'blue' }, [
    COST_CARD,
    { type: 'short', prompt: 'What is a market with a single seller called?', answer: 'monopoly' },
    buildChoiceCard('מה עיר הבירה של צרפת?', { options: ['Paris', 'Lyon', 'Nice'] }),
  ]);
  await uploadLogs(testUser, [
    buildPastLog(golgiId, 12),
    buildPastLog(chunkingId, 5, { intervalDays: 3.5, lapses: 2 }),
  ]);
  const page = await openApp(testUser, '/favicon.ico');
  await addSourceToGolgiCard(page);
  await page.goto('/');

  await expect(getCurrentPage(page)).toContainText('organelle');
  await captureScreen(page, 'question');
  await pressPageButton(page, 'Lysosome');
  await captureScreen(page, 'wrong-answer');
  await pressPageButton(page, /See it in your material/);
  await captureScreen(page, 'excerpt');
  await page.getByRole('button', { name: 'Done' }).click();

  await showNextPage(page, 'Chunking');
  await captureScreen(page, 'flashcard-front');
  await pressPageButton(page, 'Tap to flip');
  await captureScreen(page, 'flashcard-back');
  await pressPageButton(page, /^Good/);
  await captureScreen(page, 'flashcard-graded');

  await showNextPage(page, 'next best alternative');
  await captureScreen(page, 'typed');
  await typeAnswer(page, 'oportunity cost');
  await captureScreen(page, 'typed-correct');
  await showNextPage(page, 'single seller');
  await page.context().setOffline(true);
  await typeAnswer(page, 'one-firm market');
  await captureScreen(page, 'typed-wrong-offline');
  await showNextPage(page, 'Paris');
  await captureScreen(page, 'right-to-left');
  await pressPageButton(page, 'Card options');
  await captureScreen(page, 'menu');
});

test('milestones and the end of the feed', async ({ openApp }) => {
  const testUser = await createUser({ displayName: 'Maya' });
  await createHistory(testUser, 15, 8);
  const [golgiId = ''] = await createDeckWithCards(
    testUser,
    { title: 'Cell Biology', color: 'mint' },
    [GOLGI_CARD],
  );
  await uploadLogs(testUser, [buildPastLog(golgiId, 3, { lapses: 7 })]);
  const page = await openApp(testUser);

  await pressPageButton(page, 'Lysosome');
  await expect(getCurrentPage(page)).toContainText('keeps slipping');
  await captureScreen(page, 'eighth-lapse');
  await showNextPage(page, 'Take a breath');
  await captureScreen(page, 'separator');
  await showNextPage(page, 'organelle');
  await pressPageButton(page, 'Golgi apparatus');
  await expect(getCurrentPage(page)).toContainText('+10 XP');
  await captureScreen(page, 'correct-answer');
  await showNextPage(page, 'day streak');
  await captureScreen(page, 'streak');
  await showNextPage(page, 'Level up');
  await captureScreen(page, 'level-up');
  await showNextPage(page, 'All caught up');
  await captureScreen(page, 'caught-up');

  await pressPageButton(page, 'Study ahead');
  await expect(getCurrentPage(page)).toContainText('organelle');
  await captureScreen(page, 'study-ahead');
  await page.getByRole('button', { name: 'Stop studying ahead' }).click();
  await pressPageButton(page, 'Practice weak spots');
  await expect(getCurrentPage(page)).toContainText('organelle');
  await captureScreen(page, 'weak-spots');
});

test('caught up, behind a friend', async ({ openApp }) => {
  const maya = await createUser({ displayName: 'Maya' });
  const jonas = await createUser({ displayName: 'Jonas' });
  await createHistory(maya, 3, 12);
  await createHistory(jonas, 3, 16);
  await maya.api.POST('/follows', { body: { followeeId: jonas.user.id } });
  await jonas.api.POST('/follows', { body: { followeeId: maya.user.id } });
  const page = await openApp(maya);

  await pressPageButton(page, 'Not now');
  await expect(getCurrentPage(page)).toContainText('ahead of you');
  await captureScreen(page, 'caught-up-friend');
});

test('the demo account', async ({ openApp }) => {
  const page = await openApp(await signInUser('maya@example.com', 'riffle-demo'));
  await expect(page.getByText(/\d+ left today/)).toBeVisible();
  await captureScreen(page, 'demo');
});

test('an achievement and the pace offer', async ({ openApp }) => {
  const testUser = await createUser({ displayName: 'Maya' });
  await createHistory(testUser, 6, 8);
  const cards = Array.from({ length: 31 }, () => GOLGI_CARD);
  const cardIds = await createDeckWithCards(testUser, { title: 'Cell Biology' }, cards);
  const learningState = { state: 'learning', intervalDays: 0.5 } as const;
  await uploadLogs(
    testUser,
    cardIds.map((cardId) => buildPastLog(cardId, 2, learningState)),
  );
  const page = await openApp(testUser);

  await pressPageButton(page, 'Lysosome');
  await showNextPage(page, 'Achievement unlocked');
  await captureScreen(page, 'achievement');
  await showNextPage(page, 'Too many repeats?');
  await captureScreen(page, 'pace-offer');
});
