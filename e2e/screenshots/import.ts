import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createSampleFiles, pickFiles, SAMPLE_NOTE } from '../support/material';
import { createUser, signInUser } from '../support/users';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

test('choosing a source', async ({ openApp }) => {
  const page = await openApp(await signInUser('maya@example.com', 'riffle-demo'), '/import');
  await expect(page.getByText('What are you learning from?')).toBeVisible();
  await captureScreen(page, 'sources');

  await page.context().grantPermissions([]);
  await pressButton(page, /^Photo/);
  await captureScreen(page, 'camera-denied');

  await page.reload();
  await pressButton(page, /^Add to/);
  await captureScreen(page, 'deck-picker');
});

test('a note', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/import/note');
  const field = page.getByRole('textbox', { name: 'Your note' });
  await expect(field).toBeVisible();
  await captureScreen(page, 'note-empty');

  await field.fill(SAMPLE_NOTE.slice(0, 100));
  await pressButton(page, 'Make cards');
  await captureScreen(page, 'note-refused');

  await field.fill(SAMPLE_NOTE);
  await page.route(`${API_URL}/sources/*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), status: 'generating' } });
  });
  await pressButton(page, 'Make cards');
  await expect(page.getByRole('heading', { name: 'Writing questions' })).toBeVisible();
  await captureScreen(page, 'job');

  await page.unrouteAll({ behavior: 'wait' });
  await page.waitForURL(/\/decks\//);
  await captureScreen(page, 'ready');

  await pressButton(page, /^Cell Biology\s*\d+ cards/);
  await captureScreen(page, 'source');

  await pressButton(page, /^Check cards/);
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'check-cards');
  for (const index of [1, 2]) await page.getByRole('checkbox').nth(index).click();
  await captureScreen(page, 'check-cards-selected');
  await pressButton(page, 'Delete 2 cards');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Done');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'source-text');
});

test('photos', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/import/photo');
  const { photo } = await createSampleFiles(page);
  await expect(page.getByText('Snap your pages')).toBeVisible();
  await captureScreen(page, 'photo-empty');

  await pickFiles(page, 'Choose from my photos', [photo, photo, photo, photo]);
  await pressButton(page, 'Page 2');
  await captureScreen(page, 'photo-menu');

  await pressButton(page, 'Crop and rotate');
  await page.getByRole('slider', { name: 'Bottom right corner' }).hover();
  await page.mouse.down();
  await page.mouse.move(340, 400, { steps: 8 });
  await page.mouse.up();
  await captureScreen(page, 'photo-crop');

  await pressButton(page, 'Done');
  await captureScreen(page, 'photo-pages');

  await page.route(`${API_URL}/media`, (route) => route.fulfill({ status: 503 }));
  await pressButton(page, 'Make cards');
  await expect(page.getByText("The upload didn't finish").last()).toBeVisible();
  await captureScreen(page, 'upload-failed');
});

test('a PDF', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/import/pdf');
  const { pdf } = await createSampleFiles(page);
  await expect(page.getByText('Pick a PDF')).toBeVisible();
  await captureScreen(page, 'pdf-empty');

  await pickFiles(page, 'Choose a PDF', [{ ...pdf, buffer: pdf.buffer.subarray(0, 400) }]);
  await expect(page.getByText("That PDF didn't work")).toBeVisible();
  await captureScreen(page, 'pdf-refused');

  await pickFiles(page, 'Change', [pdf]);
  await page.getByText('Pages', { exact: true }).click();
  await captureScreen(page, 'pdf-range');
  await page.getByRole('textbox', { name: 'To page' }).fill('99');
  await captureScreen(page, 'pdf-range-invalid');
  await page.getByText('Chapters', { exact: true }).click();
  await captureScreen(page, 'pdf-chapters');

  await page.route(`${API_URL}/media`, () => undefined);
  await pickFiles(page, 'Change', [pdf]);
  await expect(page.getByRole('heading', { name: 'Uploading' })).toBeVisible();
  await captureScreen(page, 'pdf-uploading');
});

test('a video', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/import/video');
  await page.getByRole('textbox').fill('mitosis lecture');
  await pressButton(page, 'Make cards');
  await captureScreen(page, 'video-invalid');

  await page.getByRole('textbox').fill(`${API_URL}/samples/video-without-captions.html`);
  await captureScreen(page, 'video');

  await pressButton(page, 'Make cards');
  await expect(page.getByRole('heading', { name: 'No transcript available' })).toBeVisible();
  await captureScreen(page, 'video-failed');
});

test('a recording', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/import/record');
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'record-ready');

  await page.context().grantPermissions([]);
  await pressButton(page, 'Start recording');
  await expect(page.getByText("Riffle can't use your microphone")).toBeVisible();
  await captureScreen(page, 'microphone-denied');

  await page.context().grantPermissions(['microphone']);
  await page.reload();
  await pressButton(page, 'Start recording');
  await page.context().setOffline(true);
  await expect(page.getByRole('timer')).not.toHaveText(/^0:0[0-4]$/);
  await captureScreen(page, 'record-offline');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'record-paused');

  await pressButton(page, 'Finish and make cards');
  await captureScreen(page, 'record-waiting');

  await pressButton(page, 'Back to the feed');
  await page.getByRole('tab', { name: 'Library' }).click();
  await captureScreen(page, 'waiting-in-library');
});

test('a card file', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/import/cards');
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen(page, 'cards-empty');

  const buffer = Buffer.from(
    'Term;Definition\nla casa;the house\nel árbol;the tree\nel río;\nla luz;the light',
  );
  await pickFiles(page, /^Choose a file/, [{ name: 'Spanish.csv', mimeType: 'text/csv', buffer }]);
  await expect(page.getByText('the house')).toBeVisible();
  await captureScreen(page, 'cards-preview');

  await pressButton(page, 'Change');
  await page.getByRole('textbox').fill('casa');
  await pressButton(page, 'Preview');
  await expect(page.getByText(/^No cards found/)).toBeVisible();
  await captureScreen(page, 'cards-none-found');
});
