import type { Page } from '@playwright/test';

import { unwrapResponse } from '@/services/api/client';

import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createUser, signInUser, type TestUser } from '../support/users';

const JONAS_ID = '00000000-0000-4000-8000-000000000001';
const ANNA_ID = '00000000-0000-4000-8000-000000000008';

function signInMaya(): Promise<TestUser> {
  return signInUser('maya@example.com', 'riffle-demo');
}

async function captureAtText(page: Page, text: string | RegExp, screenName: string): Promise<void> {
  const locator = page.getByText(text).filter({ visible: true }).last();
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, screenName);
}

test('people', async ({ openApp }) => {
  const page = await openApp(await signInMaya(), '/friends');
  await expect(page.getByText('This week')).toBeVisible();
  await captureScreen(page, 'overview');
  await captureAtText(page, '@anna_b', 'suggestions');

  await page.getByLabel('Find people by handle').fill('@A');
  await expect(page.getByText('@aiko')).toBeVisible();
  await captureScreen(page, 'search');
  await page.getByLabel('Find people by handle').fill('nobody');
  await captureAtText(page, 'No one has that handle', 'search-empty');

  await page.goto('/ranking');
  await captureAtText(page, 'Lena', 'ranking');
  await page.goto('/activity');
  await expect(page.getByRole('checkbox', { name: /^Cheer/ }).first()).toBeVisible();
  await captureScreen(page, 'activity');
});

test('own profile', async ({ openApp }) => {
  const page = await openApp(await signInMaya(), '/profile');
  await expect(page.getByText('Shared decks')).toBeVisible();
  await expect(page.getByText(/Achievements, [1-9]/)).toBeVisible();
  await captureScreen(page, 'profile');
  await captureAtText(page, 'Milestones', 'profile-milestones');

  await page.getByRole('button', { name: 'See all achievements' }).click();
  await expect(page.getByText('Still to earn')).toBeVisible();
  await captureScreen(page, 'achievements');
  await captureAtText(page, 'Collector', 'achievements-locked');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: /followers/ }).click();
  await expect(page.getByText('@jonas')).toBeVisible();
  await captureScreen(page, 'followers');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Handle').fill('jonas');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureAtText(page, 'That handle is taken', 'edit-profile');
});

test('friend profile', async ({ openApp }) => {
  const page = await openApp(await signInMaya(), `/people/${JONAS_ID}`);
  await expect(page.getByText(/^You [1-9]/)).toBeVisible();
  await captureScreen(page, 'friend');
  await captureAtText(page, 'current streak', 'friend-progress');
  await captureAtText(page, 'Milestones', 'friend-achievements');

  await page.getByRole('button', { name: /^Organic Chemistry \d+ cards/ }).click();
  await page.getByText('Which functional group').click();
  await captureScreen(page, 'shared-deck');

  await page.goto(`/people/${ANNA_ID}`);
  await captureAtText(page, 'Progress is hidden', 'stranger');
  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreen(page, 'menu');
});

test('new user', async ({ openApp }) => {
  const displayName = 'Maximiliane von Hohenzollern-Sigmaringen';
  const page = await openApp(await createUser({ displayName }), '/friends');
  await captureAtText(page, 'Better with friends', 'empty');
  await page.goto('/profile');
  await expect(page.getByText('Share a deck')).toBeVisible();
  await captureScreen(page, 'profile-empty');

  const jonas = await signInUser('jonas@example.com', 'riffle-demo');
  const { decks } = await unwrapResponse(jonas.api.GET('/decks'));
  await page.goto(`/shared-decks/${decks.find((deck) => deck.visibility === 'friends')?.id}`);
  await captureAtText(page, 'Not available', 'deck-refused');
});

test('empty lists', async ({ openApp }) => {
  const { api } = await createUser({ displayName: 'Robin' });
  const body = { title: 'Astronomy', visibility: 'public' } as const;
  const deck = await unwrapResponse(api.POST('/decks', { body }));
  const testUser = await createUser({ displayName: 'Ada' });
  const page = await openApp(testUser, '/activity');
  await captureAtText(page, 'Nothing yet', 'activity-empty');

  await page.goto(`/people/${testUser.user.id}/followers`);
  await captureAtText(page, 'No followers yet', 'followers-empty');
  await page.goto(`/people/${JONAS_ID}/followers`);
  await captureAtText(page, 'Not available', 'followers-refused');
  await page.goto(`/shared-decks/${deck.id}`);
  await captureAtText(page, 'No cards yet', 'shared-deck-empty');
});

test('own profile without a connection', async ({ openApp }) => {
  const page = await openApp(await createUser({ displayName: 'Ada' }));
  await expect(page.getByText('Add your first material')).toBeVisible();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/profile');
  await captureAtText(page, "You're offline", 'profile-offline');
});

test('loading and offline', async ({ openApp }) => {
  const page = await openApp(await signInMaya(), '/profile');
  await page.route(`${API_URL}/friends`, () => undefined);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: /Friends/ }).click();
  await captureScreen(page, 'loading');

  await page.route(`${API_URL}/friends`, (route) => route.abort());
  await page.reload();
  await captureAtText(page, "You're offline", 'offline');
});
