import type { Page } from '@playwright/test';

import { unwrapResponse } from '@/services/api/client';

import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createSimulatedPhone } from '../support/simulated-phone';
import { createUser, signInUser } from '../support/users';

async function scrollToTop(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).evaluate((element) => {
    element.style.scrollMarginTop = '28px';
    element.scrollIntoView({ block: 'start' });
  });
}

test('progress with a history', async ({ openApp }) => {
  const page = await openApp(await signInUser('maya@example.com', 'riffle-demo'), '/progress');
  await expect(page.getByText('Reviews, 30 days')).toBeVisible();
  await captureScreen(page, 'top');

  await page
    .getByRole('button', { name: /: \d+ reviews$/ })
    .nth(-3)
    .click();
  await page.context().setOffline(true);
  await captureScreen(page, 'day-offline');
  await page.context().setOffline(false);

  await scrollToTop(page, 'Weak spots');
  await captureScreen(page, 'calendar');
  await scrollToTop(page, 'Coming up');
  await captureScreen(page, 'bottom');

  await page.getByRole('button', { name: /Who sees your progress/ }).click();
  await captureScreen(page, 'visibility');
});

test('progress of a new account', async ({ openApp }) => {
  const user = await createUser({ displayName: 'Robin' });
  const page = await openApp(user, '/progress');
  await expect(page.getByText('Your progress starts here')).toBeVisible();
  await captureScreen(page, 'empty');
  await scrollToTop(page, 'Coming up');
  await captureScreen(page, 'empty-bottom');

  const title = 'Introduction to Comparative Constitutional Law and Institutions, Second Semester';
  const deck = await unwrapResponse(user.api.POST('/decks', { body: { title } }));
  const body = { deckId: deck.id, type: 'flash', prompt: title, answer: 'Yes' } as const;
  const card = await unwrapResponse(user.api.POST('/cards', { body }));
  const phone = await createSimulatedPhone(user.token);
  for (const result of ['good', 'good', 'again'] as const) {
    await phone.answerCard(card.id, result, Date.now());
  }
  await phone.syncNow();
  await page.reload();
  await expect(page.getByText('Weak spots')).toBeVisible();
  await captureScreen(page, 'first-day');
  await scrollToTop(page, 'Coming up');
  await captureScreen(page, 'first-day-bottom');
});

test('progress before the first sync', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/favicon.ico');
  await page.route(`${API_URL}/reviews/sync`, () => undefined);
  await page.goto('/progress');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'loading');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'error');
});
