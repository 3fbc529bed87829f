import { unwrapResponse } from '@/services/api/client';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { CHOICE_CARD, createLiveGroup } from '../support/live-group';
import { createUser, signInUser, type TestUser } from '../support/users';

type Command = 'join' | 'leave' | 'advance';

function createSessionApi(id: string) {
  const params = { path: { id } };
  return {
    sendCommand: ({ api }: TestUser, command: Command) =>
      api.POST(`/live-sessions/{id}/${command}`, { params }),
    sendAnswer: ({ api }: TestUser, questionIndex: number, text: string) =>
      api.POST('/live-sessions/{id}/answers', { params, body: { questionIndex, text } }),
  };
}

async function openLobby({ api }: TestUser, groupId: string, deckId: string): Promise<string> {
  const body = { groupId, deckId, cardCount: 10 };
  return (await unwrapResponse(api.POST('/live-sessions', { body }))).id;
}

test('starting', async ({ openApp }) => {
  const page = await openApp(
    await signInUser('maya@example.com', 'riffle-demo'),
    '/friends?section=groups',
  );
  await page.getByRole('button', { name: /Bio 101 crew/ }).click();
  await page.getByRole('button', { name: 'Start a live session' }).click();
  await captureScreen(page, 'start');
});

test('hosting', async ({ openApp }) => {
  const { maya, jonas, aiko, groupId, deckId } = await createLiveGroup([CHOICE_CARD, CHOICE_CARD]);
  const id = await openLobby(maya, groupId, deckId);
  const { sendCommand, sendAnswer } = createSessionApi(id);
  const page = await openApp(maya, `/live/${id}`);
  await expect(page.getByText('1 in the lobby')).toBeVisible();
  await captureScreen(page, 'lobby-alone');

  await sendCommand(jonas, 'join');
  await sendCommand(aiko, 'join');
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('button', { name: 'Nucleolus' }).click();
  await sendAnswer(jonas, 0, 'Rough ER');
  await captureScreen(page, 'question');

  await sendCommand(aiko, 'leave');
  await expect(page.getByText('This round')).toBeVisible();
  await captureScreen(page, 'reveal');

  await sendCommand(jonas, 'join');
  await page.getByRole('button', { name: 'Next question' }).click();
  await page.getByRole('button', { name: 'Cytosol' }).click();
  await sendAnswer(jonas, 1, 'Cytosol');
  await page.getByRole('button', { name: 'See final results' }).click();
  await expect(page.getByText('Cards to review')).toBeVisible();
  await captureScreen(page, 'results');
  await page.getByText('Cards to review').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'missed-cards');
});

test('joining', async ({ openApp }) => {
  const typedCard = {
    type: 'short',
    prompt: 'The _____ makes most of the ATP.',
    answer: 'mitochondrion',
  } as const;
  const { maya, jonas, groupId, deckId, conversationId } = await createLiveGroup([typedCard]);
  const page = await openApp(jonas, '/friends?section=chats');
  const id = await openLobby(maya, groupId, deckId);
  const { sendCommand } = createSessionApi(id);
  await expect(page.getByText('Live: Bio 101 crew')).toBeVisible();
  await captureScreen(page, 'banner');

  await sendCommand(maya, 'join');
  await page.goto(`/chats/${conversationId}`);
  await expect(page.getByText('Maya started a live session')).toBeVisible();
  await captureScreen(page, 'chat-note');

  await sendCommand(maya, 'join');
  await page.getByRole('button', { name: 'Join' }).last().click();
  await expect(page.getByText('2 in the lobby')).toBeVisible();
  await captureScreen(page, 'lobby');

  await sendCommand(maya, 'join');
  await sendCommand(maya, 'advance');
  await page.getByRole('textbox').last().fill('mito');
  await captureScreen(page, 'typed-question');
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'leave');

  const outsiderPage = await openApp(await createUser(), `/live/${id}`);
  await expect(outsiderPage.getByText('Not available')).toBeVisible();
  await captureScreen(outsiderPage, 'refused');
});
