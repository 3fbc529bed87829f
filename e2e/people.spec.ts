import path from 'node:path';

import { unwrapResponse } from '@/services/api/client';

import { REPOSITORY_ROOT } from './support/environment';
import { expect, test } from './support/fixtures';
import { createUser, TEST_PASSWORD, type TestUser } from './support/users';

async function createFriendsOnlyDeck({ api }: TestUser): Promise<string> {
  const deck = await unwrapResponse(
    api.POST('/decks', { body: { title: 'Genetics', visibility: 'friends' } }),
  );
  const card = { type: 'flash', prompt: 'What is an allele?', answer: 'A gene variant' } as const;
  await api.POST('/cards', { body: { ...card, deckId: deck.id } });
  return deck.id;
}

test('acceptance check 10: a friends-only deck is visible and can be copied once both follow', async ({
  openApp,
}) => {
  const [owner, viewer] = [await createUser({ displayName: 'Jonas' }), await createUser()];
  await createFriendsOnlyDeck(owner);
  await owner.api.POST('/follows', { body: { followeeId: viewer.user.id } });
  const page = await openApp(viewer, `/people/${owner.user.id}`);
  await expect(page.getByText('No decks to show')).toBeVisible();

  await page.getByRole('button', { name: 'Follow back: Jonas' }).click();
  await page.getByRole('button', { name: 'Copy Genetics' }).click();
  await page.getByRole('button', { name: 'Open your copy of Genetics' }).click();

  await expect(page.getByRole('button', { name: /What is an allele\?.*New/ })).toBeVisible();
});

test('a link to a deck opens after signing in, and tells a non-friend why it is hidden', async ({
  openApp,
}) => {
  const deckId = await createFriendsOnlyDeck(await createUser());
  const { user } = await createUser();
  const page = await openApp(null, `/shared-decks/${deckId}`);

  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByText("This deck is for its owner's friends.")).toBeVisible();
});

test('a picked photo comes back from the server as the avatar', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/profile/edit');
  const fileChooser = page.waitForEvent('filechooser');

  await page.getByRole('button', { name: 'Add photo' }).click();
  await (await fileChooser).setFiles(path.join(REPOSITORY_ROOT, 'assets/icon.png'));

  await expect(page.locator('img').last()).toHaveJSProperty('naturalWidth', 384);
});
