import { unwrapResponse } from '@/services/api/client';

import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { CHOICE_CARD, createLiveGroup } from '../support/live-group';
import { createUser, signInUser } from '../support/users';

test('an active group', async ({ openApp }) => {
  const page = await openApp(await signInUser('maya@example.com', 'riffle-demo'), '/friends');
  await page.getByRole('tab', { name: /Groups/ }).click();
  await captureScreen(page, 'list');

  await page.getByRole('button', { name: /Bio 101 crew/ }).click();
  await expect(page.getByText('Resets Monday')).toBeVisible();
  await captureScreen(page, 'group');
  await page.getByRole('button', { name: 'Leave group' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'members');

  await page.getByRole('button', { name: /Genetics/ }).click();
  await captureScreen(page, 'shared-deck');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Share a deck' }).click();
  await captureScreen(page, 'share-deck');
  await page.getByRole('button', { name: /Microeconomics/ }).click();
  await captureScreen(page, 'share-private-deck');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Group settings' }).click();
  await page.getByRole('textbox', { name: 'Invite by handle' }).fill('nobody_here');
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await captureScreen(page, 'settings');
});

test('a first group', async ({ openApp }) => {
  const page = await openApp(await createUser({ displayName: 'Ada' }), '/friends');
  await page.getByRole('tab', { name: /Groups/ }).click();
  await captureScreen(page, 'empty');

  await page.getByRole('button', { name: 'New group' }).click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Organic chemistry, section B');
  await captureScreen(page, 'create');

  await page.getByRole('button', { name: 'Create group' }).click();
  await expect(page.getByText('Invite your friends')).toBeVisible();
  await captureScreen(page, 'new-group');
});

test('a public deck in a group that becomes friends only', async ({ openApp }) => {
  const { maya, deckId } = await createLiveGroup([CHOICE_CARD]);
  const page = await openApp(maya, `/decks/${deckId}`);
  await page.getByRole('button', { name: /^Who sees this deck/ }).click();
  await page
    .getByText(/^Friends/)
    .filter({ visible: true })
    .last()
    .click();
  await expect(page.getByText('Show this deck to friends only?')).toBeVisible();
  await captureScreen(page, 'restrict-deck');
});

test('a friends-only deck, for a member who is not a friend', async ({ openApp }) => {
  const { maya, jonas, groupId, deckId } = await createLiveGroup([CHOICE_CARD]);
  await maya.api.PATCH('/decks/{id}', {
    params: { path: { id: deckId } },
    body: { visibility: 'friends' },
  });
  await maya.api.POST('/groups/{id}/decks', {
    params: { path: { id: groupId } },
    body: { deckId, isAudienceConfirmed: true },
  });
  const page = await openApp(jonas, `/shared-decks/${deckId}`);
  await expect(page.getByText(CHOICE_CARD.prompt)).toBeVisible();
  await captureScreen(page, 'deck-without-copy');

  await page.goto(`/people/${maya.user.id}`);
  await page.getByText('Cell Biology').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-without-copy');
});

test("another's group", async ({ openApp }) => {
  const owner = await createUser();
  const group = await unwrapResponse(owner.api.POST('/groups', { body: { name: 'Closed' } }));
  const page = await openApp(await createUser(), `/groups/${group.id}`);
  await expect(page.getByText('Only members can see this group.')).toBeVisible();
  await captureScreen(page, 'refused');
});

test('a group that does not load', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/favicon.ico');
  await page.route(`${API_URL}/groups/*`, () => undefined);
  await page.goto(`/groups/${crypto.randomUUID()}`);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'loading');

  await page.route(`${API_URL}/groups/*`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'offline');
});

test('a member who is not the owner', async ({ openApp }) => {
  const { jonas, groupId } = await createLiveGroup([CHOICE_CARD]);
  const page = await openApp(jonas, `/groups/${groupId}`);
  await page.getByRole('button', { name: 'Share a deck' }).click();
  await expect(page.getByText('No deck to share')).toBeVisible();
  await captureScreen(page, 'share-deck-empty');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Leave group' }).click();
  await captureScreen(page, 'leave');

  await page.goto(`/groups/${groupId}/settings`);
  await expect(page.getByText("Only the group's owner can do that.")).toBeVisible();
  await captureScreen(page, 'settings-refused');
});
