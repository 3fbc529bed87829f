import type { Locator } from '@playwright/test';

import { unwrapResponse } from '@/services/api/client';

import {
  buildChoiceCard,
  createDeckWithCards,
  getCurrentPage,
  pressPageButton,
  swipeToPage,
} from './support/feed';
import { expect, test } from './support/fixtures';
import { swipeScreen } from './support/gestures';
import { createUser, type TestUser } from './support/users';

const PROMPTS = [1, 2, 3, 4, 5, 6].map((number) => `Question ${number}`);

async function createUserWithCards(cards = PROMPTS.map((prompt) => buildChoiceCard(prompt))) {
  const testUser = await createUser();
  await createDeckWithCards(testUser, { title: 'Biology' }, cards);
  return testUser;
}

async function countServerReviews({ api }: TestUser): Promise<number> {
  const { dailySummaries } = await unwrapResponse(
    api.POST('/reviews/sync', { body: { logs: [] } }),
  );
  return dailySummaries.reduce((count, summary) => count + summary.reviewCount, 0);
}

async function dragUpSlowly(target: Locator, distance: number): Promise<void> {
  const page = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('target has no bounding box');
  const x = box.x + box.width / 2;
  const endY = box.y + box.height / 2 - distance;
  await page.mouse.down();
  await page.mouse.move(x, endY, { steps: 10 });
  // Resting before the release brings its velocity to zero.
  await page.waitForTimeout(400);
  await page.mouse.move(x, endY);
  await page.mouse.up();
}

test('acceptance check 8: five reviews made offline reach the server on reconnect', async ({
  openApp,
}) => {
  const testUser = await createUserWithCards();
  const page = await openApp(testUser);
  await expect(getCurrentPage(page)).toContainText('Question 1');
  await page.context().setOffline(true);

  for (const nextPrompt of PROMPTS.slice(1)) {
    await pressPageButton(page, 'Right');
    // The answer removes the other option, and a browser drops a touch whose target is removed.
    await expect(getCurrentPage(page).getByTestId('card-option')).toHaveCount(1);
    await swipeToPage(page, nextPrompt);
  }
  await expect(page.getByText('5 unsent')).toBeVisible();
  await expect(page.getByText('50 / 100 XP')).toBeVisible();
  expect(await countServerReviews(testUser)).toBe(0);
  await page.context().setOffline(false);

  await expect.poll(() => countServerReviews(testUser)).toBe(5);
  await expect(page.getByText('unsent')).toBeHidden();
});

test('a slow drag from an option turns the page without answering', async ({ openApp }) => {
  const page = await openApp(await createUserWithCards());
  await expect(getCurrentPage(page)).toContainText('Question 1');

  await dragUpSlowly(getCurrentPage(page).getByTestId('card-option').last(), 260);

  await expect(getCurrentPage(page)).toContainText('Question 2');
  await expect(page.getByText('0/10 today')).toBeVisible();
});

test('a long explanation scrolls to its end on a small phone without turning the page', async ({
  openApp,
}) => {
  const explanation = 'The Golgi apparatus packages proteins. '.repeat(31);
  const cards = [buildChoiceCard('Question 1', { explanation }), buildChoiceCard('Question 2')];
  const page = await openApp(await createUserWithCards(cards));
  await page.setViewportSize({ width: 320, height: 568 });
  await pressPageButton(page, 'Right');
  const lastLine = getCurrentPage(page).getByText('Next review tomorrow');
  await expect(getCurrentPage(page).getByTestId('card-scroll-view')).toHaveCSS(
    'overflow-y',
    'auto',
  );
  await expect(lastLine).not.toBeInViewport();

  await expect(async () => {
    await swipeScreen(page, 'up');
    await expect(lastLine).toBeInViewport({ timeout: 1_000 });
  }).toPass({ timeout: 30_000 });

  await expect(getCurrentPage(page)).toContainText('Question 1');
});

test('the arrow key pages the preview, also from a card that overflows', async ({ openApp }) => {
  const cards = [buildChoiceCard('A long question. '.repeat(100)), buildChoiceCard('Question 2')];
  const page = await openApp(await createUserWithCards(cards));
  await expect(getCurrentPage(page).getByTestId('card-scroll-view')).toHaveCSS(
    'overflow-y',
    'auto',
  );

  await page.keyboard.press('ArrowDown');

  await expect(getCurrentPage(page)).toContainText('Question 2');
});
