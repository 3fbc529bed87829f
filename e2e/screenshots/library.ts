import type { Page } from '@playwright/test';

import { unwrapResponse } from '@/services/api/client';

import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import {
  buildChoiceCard,
  buildPastLog,
  createDeckWithCards,
  getCurrentPage,
  uploadLogs,
} from '../support/feed';
import { expect, test } from '../support/fixtures';
import { createUser, signInUser } from '../support/users';

const LONG_TITLE =
  'Comparative anatomy and physiology of vertebrates, second semester, lectures 1–9';

async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

test('a full library', async ({ openApp }) => {
  const page = await openApp(await signInUser('maya@example.com', 'riffle-demo'), '/library');
  await expect(page.getByRole('button', { name: /Cell Biology/ })).toBeVisible();
  await captureScreen(page, 'decks');

  const searchField = page.getByRole('textbox', { name: 'Search decks and cards' });
  await searchField.fill('zyx');
  await expect(page.getByText('No cards match')).toBeVisible();
  await captureScreen(page, 'search-empty');
  await searchField.fill('cell');
  await captureScreen(page, 'search');

  await page.getByRole('button', { name: /Cell Biology/ }).click();
  await captureScreen(page, 'deck');
  await clickButton(page, /^Who sees this deck/);
  await captureScreen(page, 'visibility');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 80 } });

  await clickButton(page, 'Deck options');
  await captureScreen(page, 'deck-menu');
  await clickButton(page, 'Delete deck');
  await captureScreen(page, 'delete-deck');
  await clickButton(page, 'Cancel');

  await page
    .getByRole('button', { name: /Which organelle/ })
    .filter({ visible: true })
    .first()
    .click();
  await captureScreen(page, 'card');
  await clickButton(page, 'Edit card');
  await page.getByRole('radio', { name: 'Choice' }).click();
  await page.getByRole('textbox', { name: 'Option 1' }).fill('Lysosome');
  await page.getByRole('textbox', { name: 'Option 2' }).fill('Lysosome');
  await clickButton(page, 'Save');
  await captureScreen(page, 'editor-invalid');
  await clickButton(page, 'Close');
  await captureScreen(page, 'discard-draft');
  await clickButton(page, 'Discard');
  await expect(page.getByRole('button', { name: 'Deck options' })).toBeVisible();
});

test('an empty library', async ({ openApp }) => {
  const page = await openApp(await createUser({ displayName: 'Ada' }), '/library');
  await expect(page.getByText('No decks yet')).toBeVisible();
  await captureScreen(page, 'empty');

  await clickButton(page, 'Start an empty deck');
  await page.getByRole('textbox', { name: 'Name' }).fill('World History');
  await page.getByRole('radio', { name: 'Yellow' }).click();
  await page.getByRole('radio', { name: 'History' }).click();
  await captureScreen(page, 'new-deck');

  await clickButton(page, 'Create deck');
  await expect(page.getByText('No cards yet')).toBeVisible();
  await captureScreen(page, 'deck-empty');

  await clickButton(page, 'New card');
  await page.getByRole('textbox', { name: 'Front' }).fill('Who was the first Roman emperor?');
  await page.getByRole('textbox', { name: 'Back' }).fill('Augustus');
  await clickButton(page, 'Save and add another');
  await expect(page.getByText('Card added')).toBeVisible();
  await captureScreen(page, 'editor-saved');

  await page.getByRole('textbox', { name: 'Front' }).fill('מתי נפלה חומת ברלין?');
  await page.getByRole('textbox', { name: 'Back' }).fill('9 November 1989');
  await page.context().setOffline(true);
  await clickButton(page, 'Save');
  await captureScreen(page, 'editor-offline');
});

test('a paused deck with a long title, offline', async ({ openApp }) => {
  const learner = await createUser({ displayName: 'Ada' });
  const body = { title: LONG_TITLE, isPaused: true };
  const deck = await unwrapResponse(learner.api.POST('/decks', { body }));
  await learner.api.POST('/cards', {
    body: { deckId: deck.id, type: 'flash', prompt: 'Notochord', answer: 'A flexible rod' },
  });
  const page = await openApp(learner, '/library');
  await expect(page.getByText(LONG_TITLE)).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'offline');

  await page.getByText(LONG_TITLE).click();
  await captureScreen(page, 'deck-offline');
});

test('the daily limit of new cards', async ({ openApp }) => {
  const learner = await createUser({ displayName: 'Ada' });
  const cards = Array.from({ length: 24 }, (_, index) => buildChoiceCard(`Question ${index + 1}`));
  const cardIds = await createDeckWithCards(learner, { title: 'Cell Biology' }, cards);
  await createDeckWithCards(learner, { title: 'Genetics', color: 'violet' }, cards.slice(0, 3));
  await uploadLogs(
    learner,
    cardIds.slice(0, 20).map((cardId) => buildPastLog(cardId, 0, { reps: 1 })),
  );
  const page = await openApp(learner);
  await expect(getCurrentPage(page)).toContainText('7 more wait for tomorrow');
  await captureScreen(page, 'limit-caught-up');

  for (const [title, screenName] of [
    ['Cell Biology', 'limit-started-deck'],
    ['Genetics', 'limit-new-deck'],
  ] as const) {
    await page.goto('/library');
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByText('New cards start tomorrow')).toBeVisible();
    await captureScreen(page, screenName);
  }
});

test('a deck and a card that are gone', async ({ openApp }) => {
  const page = await openApp(await createUser({ displayName: 'Ada' }), '/decks/unknown');
  await expect(page.getByText("This deck isn't in your library")).toBeVisible();
  await captureScreen(page, 'deck-missing');

  await page.goto('/cards/unknown');
  await expect(page.getByText('This card is gone')).toBeVisible();
  await captureScreen(page, 'card-missing');

  await page.goto('/decks/unknown/check');
  await expect(page.getByText('No cards to check')).toBeVisible();
  await captureScreen(page, 'check-empty');
});

test('the library before the first sync', async ({ openApp }) => {
  const page = await openApp(await createUser({ displayName: 'Ada' }), '/favicon.ico');
  await page.route(`${API_URL}/reviews/sync`, () => undefined);
  await page.goto('/library');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'loading');
  await page.goto('/decks/unknown');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'deck-loading');

  await page.route(`${API_URL}/reviews/sync`, (route) => route.fulfill({ status: 500 }));
  await page.goto('/library');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'error');
});
