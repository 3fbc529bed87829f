import { unwrapResponse } from '@/services/api/client';

import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { CHOICE_CARD, createLiveGroup } from '../support/live-group';
import { createUser, signInUser, type TestUser } from '../support/users';

type Command = 'join' | 'leave' | 'advance';

const HEARTBEAT_INTERVAL_MS = 10_000;

function createSessionApi(id: string) {
  const params = { path: { id } };
  return {
    sendCommand: ({ api }: TestUser, command: Command) =>
      api.POST(`/live-sessions/{id}/${command}`, { params }),
    sendAnswer: ({ api }: TestUser, questionIndex: number, text: string) =>
      api.POST('/live-sessions/{id}/answers', { params, body: { questionIndex, text } }),
    /** Keeps a user without an open app present by joining repeatedly. Returns the stop function. */
    startHeartbeats({ api }: TestUser) {
      const timer = setInterval(
        () => void api.POST('/live-sessions/{id}/join', { params }),
        HEARTBEAT_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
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
  const { sendCommand, sendAnswer, startHeartbeats } = createSessionApi(id);
  const stopHeartbeats = startHeartbeats(maya);
  const page = await openApp(maya, `/live/${id}`);
  await expect(page.getByText('1 in the lobby')).toBeVisible();
  stopHeartbeats();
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
  const { sendCommand, startHeartbeats } = createSessionApi(id);
  const stopHeartbeats = startHeartbeats(maya);
  await expect(page.getByText('Live: Bio 101 crew')).toBeVisible();
  await captureScreen(page, 'banner');

  await page.goto(`/chats/${conversationId}`);
  await expect(page.getByText('Maya started a live session')).toBeVisible();
  await captureScreen(page, 'chat-note');

  await page.getByRole('button', { name: 'Join' }).last().click();
  await expect(page.getByText('2 in the lobby')).toBeVisible();
  await captureScreen(page, 'lobby');

  await sendCommand(maya, 'advance');
  await page.getByRole('textbox').last().fill('mito');
  await captureScreen(page, 'typed-question');
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'leave');
  stopHeartbeats();

  const outsiderPage = await openApp(await createUser(), `/live/${id}`);
  await expect(outsiderPage.getByText('Not available')).toBeVisible();
  await captureScreen(outsiderPage, 'refused');
});

test('a group without decks', async ({ openApp }) => {
  const owner = await createUser({ displayName: 'Ada' });
  const group = await unwrapResponse(owner.api.POST('/groups', { body: { name: 'Latin II' } }));
  const page = await openApp(owner, `/groups/${group.id}`);
  await page.getByRole('button', { name: 'Start a live session' }).click();
  await captureScreen(page, 'start-empty');
});

test('winning as a guest', async ({ openApp }) => {
  const { maya, jonas, groupId, deckId } = await createLiveGroup([CHOICE_CARD]);
  const id = await openLobby(maya, groupId, deckId);
  const { sendCommand, sendAnswer, startHeartbeats } = createSessionApi(id);
  const stopHeartbeats = startHeartbeats(maya);
  const page = await openApp(jonas, `/live/${id}`);
  await expect(page.getByText('2 in the lobby')).toBeVisible();
  await sendCommand(maya, 'advance');
  await sendAnswer(maya, 0, 'Cytosol');
  await page.getByRole('button', { name: 'Nucleolus' }).click();
  await expect(page.getByText('Waiting for Maya to continue')).toBeVisible();
  await captureScreen(page, 'reveal-waiting');

  stopHeartbeats();
  await sendCommand(maya, 'advance');
  await expect(page.getByText('You won!')).toBeVisible();
  await captureScreen(page, 'won');
});

test('losing the connection', async ({ openApp }) => {
  const { maya, groupId, deckId } = await createLiveGroup([CHOICE_CARD]);
  const id = await openLobby(maya, groupId, deckId);
  const stopHeartbeats = createSessionApi(id).startHeartbeats(maya);
  const page = await openApp(maya, `/live/${id}`);
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  stopHeartbeats();
  await expect(page.getByText(CHOICE_CARD.prompt)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await captureScreen(page, 'offline');
});

test('failing to join', async ({ openApp }) => {
  const { maya, jonas, groupId, deckId } = await createLiveGroup([CHOICE_CARD]);
  const page = await openApp(jonas, '/favicon.ico');
  await page.route(`${API_URL}/live-sessions/*/join`, (route) => route.fulfill({ status: 500 }));
  const id = await openLobby(maya, groupId, deckId);
  const { sendCommand, startHeartbeats } = createSessionApi(id);
  const stopHeartbeats = startHeartbeats(maya);
  await page.goto(`/live/${id}`);
  await expect(page.getByText("Couldn't join")).toBeVisible();
  await captureScreen(page, 'join-failed');

  stopHeartbeats();
  await sendCommand(maya, 'leave');
  await expect(page.getByText('Session ended')).toBeVisible();
  await captureScreen(page, 'ended-unplayed');
});
