import type { Page } from '@playwright/test';

import { unwrapResponse } from '@/services/api/client';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { createSampleFiles, pickFiles, SAMPLE_NOTE } from './support/material';
import { createUser, type TestUser } from './support/users';

async function makeCards(page: Page) {
  await page.getByRole('button', { name: 'Make cards' }).click();
}

async function listDecks({ api }: TestUser) {
  return (await unwrapResponse(api.GET('/decks'))).decks;
}

async function expectGeneratedDeck(page: Page, user: TestUser) {
  await page.waitForURL(/\/decks\//);
  const [deck] = await listDecks(user);
  expect(deck?.cardCount).toBeGreaterThanOrEqual(5);
  expect(deck?.cardCount).toBeLessThanOrEqual(40);
}

test('acceptance check 2: a 2,000-character note becomes a deck of 5 to 40 cards', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, '/import');
  await page.getByRole('button', { name: /^Write a note/ }).click();
  await page.getByRole('textbox', { name: 'Your note' }).fill(SAMPLE_NOTE.slice(0, 2000));

  await makeCards(page);

  await expectGeneratedDeck(page, user);
});

test('acceptance check 3: a 100-character note is refused and makes no deck', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, '/import/note');
  await page.getByRole('textbox', { name: 'Your note' }).fill(SAMPLE_NOTE.slice(0, 100));

  await makeCards(page);

  await expect(page.getByText(/^Not enough content/)).toBeVisible();
  expect(await listDecks(user)).toEqual([]);
});

test('a PDF becomes a deck', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/import/pdf');
  await pickFiles(page, 'Choose a PDF', [(await createSampleFiles(page)).pdf]);

  await makeCards(page);

  await expectGeneratedDeck(page, user);
});

test('a photo becomes a deck', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/import/photo');
  await pickFiles(page, 'Choose from my photos', [(await createSampleFiles(page)).photo]);

  await makeCards(page);

  await expectGeneratedDeck(page, user);
});

test('a video without captions fails with "No transcript available"', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/import/video');
  await page
    .getByRole('textbox', { name: 'Link to the video' })
    .fill(`${API_URL}/samples/video-without-captions.html`);

  await makeCards(page);

  await expect(page.getByRole('heading', { name: 'No transcript available' })).toBeVisible();
});

test('a recording made offline is uploaded when the connection returns', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/import/record');
  await page.context().grantPermissions(['microphone']);
  await page.getByRole('button', { name: 'Start recording' }).click();
  await page.context().setOffline(true);
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await page.getByRole('button', { name: 'Finish and make cards' }).click();
  await expect(page.getByRole('heading', { name: 'Waiting for a connection' })).toBeVisible();

  await page.context().setOffline(false);

  await expect
    .poll(() => listDecks(user))
    .toMatchObject([{ title: expect.stringMatching(/lecture$/) }]);
});

test('pasted cards become a deck', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/import/cards');
  await page.getByRole('textbox', { name: 'Paste your cards' }).fill('Ion\tcharged\nAtom\tneutral');
  await page.getByRole('button', { name: 'Preview' }).click();

  await page.getByRole('button', { name: 'Add 2 cards' }).click();

  await page.waitForURL(/\/decks\//);
  await expect(page.getByText('neutral')).toBeVisible();
});

test('the unwanted cards of an import are deleted with one confirmation', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/import/note');
  await page.getByRole('textbox', { name: 'Your note' }).fill(SAMPLE_NOTE);
  await makeCards(page);
  await page.getByRole('alert').getByRole('button', { name: 'Check' }).click();
  const [generatedDeck] = await listDecks(user);

  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click();
  await page.getByRole('button', { name: 'Delete 3 cards' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('3 cards deleted')).toBeVisible();
  const [prunedDeck] = await listDecks(user);
  expect(prunedDeck?.cardCount).toBe(Number(generatedDeck?.cardCount) - 3);
});
