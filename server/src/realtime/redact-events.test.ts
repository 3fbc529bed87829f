import { describe, expect, it } from 'vitest';

import { createDirectChat, sendText } from '../../test/chat-factories';
import { createTestUser } from '../../test/factories';
import { createTestGroup } from '../../test/group-factories';
import { startFirstQuestion, type TestLiveSession } from '../../test/live-factories';
import { startTestServer } from '../../test/test-server';
import {
  connectTestUser,
  getResumeId,
  waitForDelivery,
  waitForDispatch,
} from '../../test/test-socket';

const server = await startTestServer();

it("replays a chat's messages after a stranger deletes a deck with the chat's id", async () => {
  const chat = await createDirectChat(server);
  const stranger = await createTestUser(server);
  const group = await createTestGroup(server, [stranger]);
  const deck = { id: chat.conversationId, title: 'Mine', visibility: 'public' };
  await stranger.api.post('/decks').send(deck).expect(200);
  await stranger.api.post(`/groups/${group.id}/decks`).send({ deckId: deck.id }).expect(200);
  const lastEventId = await getResumeId(server, chat.recipient);
  await sendText(chat, 'See you at 7');
  await waitForDispatch(server, chat.sender);

  await stranger.api.delete(`/decks/${deck.id}`).expect(204);

  const testSocket = await connectTestUser(server, chat.recipient, lastEventId);
  await waitForDelivery(server, chat.recipient, testSocket);
  expect(testSocket.listMessageTexts()).toEqual(['See you at 7']);
});

describe("a live session's deck title and cards", () => {
  /** Plays one question, ends the session, calls `changeDeck`, and returns a guest's replay. */
  async function getReplayJson(
    changeDeck: (live: TestLiveSession) => PromiseLike<unknown>,
  ): Promise<string> {
    const lastEventId = await getResumeId(server, await createTestUser(server));
    const live = await startFirstQuestion(server);
    await live.sendCommand(live.guest, 'leave').expect(204);
    await live.sendCommand(live.host, 'leave').expect(204);
    await waitForDispatch(server, live.guest);
    await changeDeck(live);

    const testSocket = await connectTestUser(server, live.guest, lastEventId);
    await waitForDelivery(server, live.guest, testSocket);
    return JSON.stringify(testSocket.frames);
  }

  it.each<[string, (live: TestLiveSession) => PromiseLike<unknown>]>([
    [
      'the deck becomes private',
      ({ host, deck }) => host.api.patch(`/decks/${deck.id}`).send({ visibility: 'private' }),
    ],
    [
      'the deck is detached',
      ({ host, group, deck }) => host.api.delete(`/groups/${group.id}/decks/${deck.id}`),
    ],
    [
      "the deck's owner leaves the group",
      ({ host, group }) => host.api.delete(`/groups/${group.id}/members/${host.id}`),
    ],
    ['the deck is deleted', ({ host, deck }) => host.api.delete(`/decks/${deck.id}`)],
  ])('are not replayed after %s', async (_description, changeDeck) => {
    expect(await getReplayJson(changeDeck)).not.toMatch(/Cell Biology|Nucleolus/);
  });

  it('are replayed while the group has the deck', async () => {
    const replayJson = await getReplayJson(({ host, deck }) =>
      host.api.patch(`/decks/${deck.id}`).send({ visibility: 'public' }),
    );

    expect(replayJson).toMatch(/Cell Biology.*Nucleolus/);
  });
});
