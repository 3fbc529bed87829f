import { unwrapResponse } from '@/services/api/client';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { CHOICE_CARD, createLiveGroup } from '../support/live-group';
import { createUser, signInUser } from '../support/users';

test('conversations', async ({ openApp }) => {
  const page = await openApp(
    await signInUser('maya@example.com', 'riffle-demo'),
    '/friends?section=chats',
  );
  await expect(page.getByRole('button', { name: /^Jonas, / })).toBeVisible();
  await captureScreen(page, 'list');

  await page.getByRole('button', { name: 'New message' }).click();
  await captureScreen(page, 'new-message');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: /^Bio 101 crew, / }).click();
  await captureScreen(page, 'group');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /^Jonas, / }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('I will bring my notes');
  await page.getByRole('button', { name: 'Send' }).click();
  await captureScreen(page, 'direct');

  await page.getByText('Did you get through chapter 4?').click();
  await captureScreen(page, 'message-menu');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Share a deck' }).click();
  await captureScreen(page, 'deck-picker');
  await page.keyboard.press('Escape');

  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill('On the train, back soon');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Not sent. Tap to retry')).toBeVisible();
  await captureScreen(page, 'offline');
});

test('reconnecting', async ({ openApp }) => {
  const page = await openApp(await signInUser('maya@example.com', 'riffle-demo'), '/friends');
  await page.routeWebSocket(/realtime/, (socket) => socket.close());
  await page.goto('/friends?section=chats');
  await page.getByRole('button', { name: 'New message' }).click();
  await page.getByRole('button', { name: /@lena/ }).click();
  await expect(page.getByText('Reconnecting…').last()).toBeVisible();
  await captureScreen(page, 'reconnecting');
});

test('no conversations', async ({ openApp }) => {
  const page = await openApp(await createUser({ displayName: 'Ada' }), '/friends?section=chats');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await captureScreen(page, 'empty');
});

test('no friends to message', async ({ openApp }) => {
  const page = await openApp(await createUser({ displayName: 'Ada' }), '/friends?section=chats');
  await page.getByRole('button', { name: 'New message' }).click();
  await captureScreen(page, 'no-friends');

  await page.getByRole('button', { name: 'Find people' }).click();
  await expect(page.getByRole('tab', { name: 'People', selected: true })).toBeVisible();
});

test('sending a deck', async ({ openApp }) => {
  const { maya, deckId } = await createLiveGroup([CHOICE_CARD]);
  const page = await openApp(maya, `/decks/${deckId}`);
  await page.getByRole('button', { name: 'Deck options' }).click();
  await page.getByRole('button', { name: 'Send in a chat' }).click();
  await expect(page.getByRole('button', { name: 'Send to Bio 101 crew' })).toBeVisible();
  await captureScreen(page, 'send-deck');
});

test('a former friend', async ({ openApp }) => {
  const ada = await createUser({ displayName: 'Ada' });
  const ben = await createUser({ displayName: 'Ben' });
  await ada.api.POST('/follows', { body: { followeeId: ben.user.id } });
  await ben.api.POST('/follows', { body: { followeeId: ada.user.id } });
  const { id: conversationId } = await unwrapResponse(
    ben.api.POST('/conversations', { body: { userId: ada.user.id } }),
  );
  await ben.api.POST('/messages', {
    body: { id: crypto.randomUUID(), conversationId, kind: 'text', text: 'Good luck tomorrow!' },
  });
  await ben.api.DELETE('/follows/{followeeId}', { params: { path: { followeeId: ada.user.id } } });
  const page = await openApp(ada, `/chats/${conversationId}`);
  await expect(page.getByText('You can chat once you follow each other.')).toBeVisible();
  await captureScreen(page, 'read-only');

  await page.getByRole('button', { name: 'Chat options' }).click();
  await captureScreen(page, 'options');
});
