import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/types';
import { type ApiFake, createApiFake, FakeApiError } from '@/test/api-fake';
import { buildConversation, buildMessage } from '@/test/api-fake/chat';
import { buildSyncedDeck } from '@/test/local-data';
import { advanceTime, renderApp } from '@/test/render-app';
import { pressButton, typeInto } from '@/test/user-actions';

const CHAT_URL = '/chats/conversation-1';

function createChatFake(
  messages: Schemas['Message'][] = [buildMessage()],
  conversation: Partial<Schemas['Conversation']> = {},
): ApiFake {
  const fake = createApiFake();
  fake.chat.conversations.push(
    buildConversation({ lastMessage: messages.at(-1) ?? null, ...conversation }),
  );
  fake.chat.messages.push(...messages);
  return fake;
}

async function sendText(text: string) {
  await typeInto('Message', text);
  await pressButton('Send');
}

describe('conversation', () => {
  it('separates the messages of different days', async () => {
    const fake = createChatFake([
      buildMessage({ sequence: 1, sentAt: new Date(2027, 2, 9, 18, 5).toISOString() }),
      buildMessage({ sequence: 2, sentAt: new Date(2027, 2, 10, 9, 30).toISOString() }),
    ]);

    await renderApp({ fake, initialUrl: CHAT_URL, now: new Date(2027, 2, 10, 12) });

    expect(await screen.findByText(/^Yesterday, /)).toBeOnTheScreen();
    expect(screen.getByText(/^Today, /)).toBeOnTheScreen();
  });

  it('marks an incoming message as read', async () => {
    const { fake } = await renderApp({ fake: createChatFake([]), initialUrl: CHAT_URL });
    await screen.findByText('Say hello');

    fake.realtime.publishEvent({ type: 'message', message: buildMessage({ text: 'At 7?' }) });

    await screen.findByText('At 7?');
    await advanceTime(10);
    expect(fake.requests).toContainEqual({
      method: 'put',
      path: '/conversations/conversation-1/read-marker',
      body: { sequence: 1 },
    });
  });

  it('shows a message as sending until the server responds', async () => {
    const fake = createChatFake();
    fake.on('post', '/messages', () => new Promise(() => undefined));
    await renderApp({ fake, initialUrl: CHAT_URL });

    await sendText('Half of it');

    expect(await screen.findByText('Sending…')).toBeOnTheScreen();
  });

  it('shows a sent message once when its event arrives too', async () => {
    const { fake } = await renderApp({ fake: createChatFake([]), initialUrl: CHAT_URL });
    await sendText('Half of it');

    for (const message of fake.chat.messages)
      fake.realtime.publishEvent({ type: 'message', message });

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(screen.getAllByText('Half of it')).toHaveLength(1);
  });

  it('keeps a failed message across a restart and sends it on retry', async () => {
    const app = await renderApp({ fake: createChatFake([]), initialUrl: CHAT_URL });
    await screen.findByText('Say hello');
    act(() => app.fake.setOnline(false));
    await sendText('Half of it');
    act(() => app.fake.setOnline(true));
    await app.restart(CHAT_URL);

    fireEvent.press(await screen.findByText('Not sent. Tap to retry'));
    await pressButton('Send again');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(app.fake.chat.messages).toMatchObject([{ text: 'Half of it' }]);
  });

  it('copies a message', async () => {
    const { services } = await renderApp({ fake: createChatFake(), initialUrl: CHAT_URL });

    fireEvent(await screen.findByText('Did you get through chapter 4?'), 'longPress');
    await pressButton('Copy');

    expect(await services.clipboard.getText()).toBe('Did you get through chapter 4?');
  });

  it('loads earlier messages', async () => {
    const fake = createChatFake();
    fake.on('get', '/messages', ({ query }) =>
      query.cursor === '2'
        ? { messages: [buildMessage({ sequence: 1, text: 'First' })], nextCursor: null }
        : { messages: [buildMessage({ sequence: 2, text: 'Second' })], nextCursor: 2 },
    );
    await renderApp({ fake, initialUrl: CHAT_URL });

    await pressButton('Show earlier messages');

    expect(await screen.findByText('First')).toBeOnTheScreen();
  });

  it('names the sender of a deleted account "Deleted user"', async () => {
    const message = buildMessage({ senderId: null, sender: null });
    const fake = createChatFake([message], {
      kind: 'group',
      groupId: 'group-1',
      groupName: 'Crew',
    });

    await renderApp({ fake, initialUrl: CHAT_URL });

    expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
  });

  it('gives the reason when a shared deck is refused', async () => {
    const fake = createChatFake([
      buildMessage({ kind: 'deckShare', text: null, deckId: 'deck-1' }),
    ]);
    fake.fail('get', '/decks/{id}', new FakeApiError(403, 'deck_friends_only'));

    await renderApp({ fake, initialUrl: CHAT_URL });

    expect(await screen.findByText(/^This deck is for its owner.s friends/)).toBeOnTheScreen();
    expect(screen.queryByText('Open deck')).not.toBeOnTheScreen();
  });

  it('does not call a live session ended while its state is unknown', async () => {
    const fake = createChatFake([
      buildMessage({ kind: 'liveSession', text: null, liveSessionId: 'live-1' }),
    ]);
    fake.on('get', '/live-sessions', () => new Promise(() => undefined));

    await renderApp({ fake, initialUrl: CHAT_URL });

    expect(await screen.findByText('Jonas started a live session')).toBeOnTheScreen();
    expect(screen.queryByText('Ended')).not.toBeOnTheScreen();
  });

  it('hides the messages when the user is removed from the group', async () => {
    const { fake } = await renderApp({ fake: createChatFake(), initialUrl: CHAT_URL });
    await screen.findByText('Did you get through chapter 4?');
    fake.fail('get', '/conversations/{id}', new FakeApiError(403, 'not_in_conversation'));

    fake.realtime.publishEvent({ type: 'refresh', topics: ['conversations'] });

    expect(await screen.findByText("You're not in this chat.")).toBeOnTheScreen();
    expect(screen.queryByText('Did you get through chapter 4?')).not.toBeOnTheScreen();
  });
});

it('retries a failed deck share with the same message id', async () => {
  const fake = createChatFake([], { kind: 'group', groupId: 'group-1', groupName: 'Crew' });
  fake.study.decks.push(buildSyncedDeck({ ownerId: fake.auth.user.id, visibility: 'public' }));
  fake.fail('post', '/messages', new FakeApiError(504, 'gateway_timeout'));
  await renderApp({ fake, initialUrl: '/decks/deck-1' });
  await pressButton('Deck options');
  await pressButton('Send in a chat');
  await pressButton('Send to Crew');
  await advanceTime(10);

  await pressButton('Send to Crew');

  const [firstBody, secondBody] = fake.listBodies('/messages');
  expect(secondBody.id).toBe(firstBody.id);
});

describe('connection', () => {
  it('shows "Reconnecting…" and then the message that it missed', async () => {
    const { fake } = await renderApp({ fake: createChatFake([]), initialUrl: CHAT_URL });
    await screen.findByText('Say hello');

    act(() => fake.realtime.closeSockets());
    fake.realtime.publishEvent({ type: 'message', message: buildMessage({ text: 'Missed' }) });

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    expect(await screen.findByText('Missed')).toBeOnTheScreen();
    expect(screen.queryByText('Reconnecting…')).not.toBeOnTheScreen();
  });

  it('opens a new socket on returning to the foreground', async () => {
    const { fake } = await renderApp({ fake: createChatFake(), initialUrl: CHAT_URL });
    act(() => focusManager.setFocused(false));

    act(() => focusManager.setFocused(true));

    await advanceTime(0);
    expect(fake.realtime.receivedFrames).toMatchObject([{ lastEventId: null }, { lastEventId: 0 }]);
  });

  it('says "You\'re offline" above the loaded messages', async () => {
    const { fake } = await renderApp({ fake: createChatFake(), initialUrl: CHAT_URL });
    await screen.findByText('Did you get through chapter 4?');

    act(() => fake.setOnline(false));

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('Did you get through chapter 4?')).toBeOnTheScreen();
  });
});

describe('Friends tab', () => {
  it('counts an incoming message as unread', async () => {
    const { fake } = await renderApp({ fake: createChatFake([]), initialUrl: '/friends' });
    fireEvent.press(await screen.findByRole('tab', { name: /^Chats/ }));
    await screen.findByText('No messages yet');

    fake.realtime.publishEvent({ type: 'message', message: buildMessage({ text: 'At 7?' }) });

    expect(
      await screen.findByRole('button', { name: /^Jonas, 1 unread message, At 7\?/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Friends, 1 new' })).toBeOnTheScreen();
  });

  it('leads a user without friends from "New message" to People', async () => {
    await renderApp({ initialUrl: '/friends?section=chats' });
    await pressButton('New message');

    await pressButton('Find people');

    expect(await screen.findByRole('tab', { name: 'People' })).toBeSelected();
  });
});
