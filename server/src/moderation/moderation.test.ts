import { describe, expect, it } from 'vitest';

import { createDirectChat, sendText } from '../../test/chat-factories';
import { createTestDeck, createTestUser } from '../../test/factories';
import { createTestGroup } from '../../test/group-factories';
import { startTestServer } from '../../test/test-server';
import {
  connectTestUser,
  getResumeId,
  waitForDelivery,
  waitForDispatch,
} from '../../test/test-socket';
import { runModerationCommand } from './commands';

const server = await startTestServer();

function blockUser(blocker, blocked) {
  return blocker.api.post('/blocks').send({ userId: blocked.id });
}

function sendReport(reporter, targetKind, targetId, details) {
  return reporter.api.post('/reports').send({ targetKind, targetId, reason: 'spam', details });
}

async function listReports(targetId) {
  const output = await runModerationCommand(server.context, ['list']);
  return output
    .split('\n')
    .filter((line) => line.includes(targetId))
    .map((line) => JSON.parse(line));
}

async function runOnReport(command, targetId) {
  const [report] = await listReports(targetId);
  await runModerationCommand(server.context, [command, report.id]);
}

describe('blocking', () => {
  it('hides the two from each other in search', async () => {
    const { sender, recipient } = await createDirectChat(server);

    await blockUser(recipient, sender);

    const senderSearch = await sender.api.get('/people').query({ query: recipient.handle });
    const recipientSearch = await recipient.api.get('/people').query({ query: sender.handle });
    expect([senderSearch.body.people, recipientSearch.body.people]).toEqual([[], []]);
  });

  it('refuses direct messages', async () => {
    const chat = await createDirectChat(server);

    await blockUser(chat.recipient, chat.sender);

    expect((await sendText(chat, 'Hello?')).status).toBe(403);
  });

  it("makes the blocked person's open app drop the chat", async () => {
    const { sender, recipient } = await createDirectChat(server);
    const socket = await connectTestUser(server, sender);

    await blockUser(recipient, sender);

    await expect
      .poll(() => socket.listFrames('refresh').at(-1)?.topics, { timeout: 30_000 })
      .toEqual(['people', 'conversations', 'groups']);
    expect((await sender.api.get('/conversations')).body.conversations).toEqual([]);
  });

  it("makes the blocked person's app refetch once when the request is repeated", async () => {
    const [blocker, blocked] = [await createTestUser(server), await createTestUser(server)];
    const socket = await connectTestUser(server, blocked);
    await blockUser(blocker, blocked);

    await blockUser(blocker, blocked);

    await waitForDelivery(server, blocked, socket);
    const refreshes = socket.listFrames('refresh').filter(({ topics }) => topics.length > 0);
    expect(refreshes).toHaveLength(1);
  });

  it('withdraws a group invitation', async () => {
    const { sender, recipient } = await createDirectChat(server);
    const group = await createTestGroup(server, [sender]);
    await sender.api.post(`/groups/${group.id}/invitations`).send({ handle: recipient.handle });

    await blockUser(recipient, sender);

    expect((await recipient.api.post(`/groups/${group.id}/members`)).status).toBe(403);
  });

  it('lists the blocked person only for the blocker', async () => {
    const { sender, recipient } = await createDirectChat(server);

    await blockUser(recipient, sender);

    expect((await recipient.api.get('/blocks')).body.people).toMatchObject([{ id: sender.id }]);
    expect((await sender.api.get('/blocks')).body.people).toEqual([]);
  });

  it('shows the profile again after unblocking, without the follows', async () => {
    const { sender, recipient } = await createDirectChat(server);
    await blockUser(recipient, sender);

    await recipient.api.delete(`/blocks/${sender.id}`);

    const { body } = await sender.api.get(`/people/${recipient.id}`);
    expect(body).toMatchObject({ followerCount: 0, followingCount: 0 });
  });

  it('cannot be lifted by the blocked person', async () => {
    const { sender, recipient } = await createDirectChat(server);
    await blockUser(recipient, sender);

    await sender.api.delete(`/blocks/${recipient.id}`);

    expect((await sender.api.get(`/people/${recipient.id}`)).status).toBe(403);
  });

  it("refuses the caller's own id", async () => {
    const user = await createTestUser(server);

    expect((await blockUser(user, user)).status).toBe(400);
  });
});

describe('a report', () => {
  it("is listed once for the operator, with the message's text", async () => {
    const chat = await createDirectChat(server);
    const { body: message } = await sendText(chat, 'Buy answers\nhere');

    await sendReport(chat.recipient, 'message', message.id, 'First');
    await sendReport(chat.recipient, 'message', message.id, 'Second');

    expect(await listReports(message.id)).toMatchObject([
      { authorHandle: chat.sender.handle, snapshot: 'Buy answers\nhere', details: 'Second' },
    ]);
  });

  it('is kept apart from one about another kind of target with the same id', async () => {
    const chat = await createDirectChat(server);
    await sendText(chat, 'Buy answers', chat.sender.id).expect(200);

    await sendReport(chat.recipient, 'user', chat.sender.id);
    await sendReport(chat.recipient, 'message', chat.sender.id);

    const targetKinds = (await listReports(chat.sender.id)).map(({ targetKind }) => targetKind);
    expect(targetKinds.sort()).toEqual(['message', 'user']);
  });

  it('is refused for a deck that the reporter cannot see', async () => {
    const { sender, recipient } = await createDirectChat(server);
    const deck = await createTestDeck(server, sender, { visibility: 'private' });

    expect((await sendReport(recipient, 'deck', deck.id)).status).toBe(403);
  });

  it('is possible after blocking the person', async () => {
    const { sender, recipient } = await createDirectChat(server);
    await blockUser(recipient, sender);

    expect((await sendReport(recipient, 'user', sender.id)).status).toBe(204);
  });
});

describe("the operator's command", () => {
  it('closes a dismissed report', async () => {
    const { sender, recipient } = await createDirectChat(server);
    await sendReport(recipient, 'user', sender.id);

    await runOnReport('dismiss', sender.id);

    expect(await listReports(sender.id)).toEqual([]);
  });

  it("replaces a reported message's text", async () => {
    const chat = await createDirectChat(server);
    const { body: message } = await sendText(chat, 'Buy answers');
    await sendReport(chat.recipient, 'message', message.id);

    await runOnReport('remove-content', message.id);

    const { conversationId } = chat;
    const { body } = await chat.recipient.api.get('/messages').query({ conversationId });
    expect(body.messages).toMatchObject([{ text: 'This message was removed by a moderator.' }]);
  });

  it('keeps the reports about a user whose id a removed message has', async () => {
    const chat = await createDirectChat(server);
    await sendText(chat, 'Buy answers', chat.sender.id).expect(200);
    await sendReport(chat.recipient, 'message', chat.sender.id);
    const [messageReport] = await listReports(chat.sender.id);
    await sendReport(await createTestUser(server), 'user', chat.sender.id);

    await runModerationCommand(server.context, ['remove-content', messageReport.id]);

    expect(await listReports(chat.sender.id)).toMatchObject([{ targetKind: 'user' }]);
  });

  it('keeps a removed message out of a replay', async () => {
    const chat = await createDirectChat(server);
    const lastEventId = await getResumeId(server, chat.recipient);
    await sendText(chat, 'Hello');
    const { body: message } = await sendText(chat, 'Buy answers');
    await sendReport(chat.recipient, 'message', message.id);
    await waitForDispatch(server, chat.sender);

    await runOnReport('remove-content', message.id);

    const socket = await connectTestUser(server, chat.recipient, lastEventId);
    await waitForDelivery(server, chat.recipient, socket);
    expect(socket.listMessageTexts()).toEqual(['Hello']);
  });

  it('deletes a reported deck', async () => {
    const { sender, recipient } = await createDirectChat(server);
    const deck = await createTestDeck(server, sender, { visibility: 'public' });
    await sendReport(recipient, 'deck', deck.id);

    await runOnReport('remove-content', deck.id);

    expect((await sender.api.get(`/decks/${deck.id}`)).status).toBe(404);
  });

  it("resets a reported user's name", async () => {
    const user = await createTestUser(server, { handle: 'rude', displayName: 'Rude' });
    await sendReport(await createTestUser(server), 'user', user.id);

    await runOnReport('remove-content', user.id);

    expect((await user.api.get('/me')).body.displayName).toMatch(/^user_[0-9a-f]{12}$/);
  });

  it("deletes the author's account", async () => {
    const { sender, recipient } = await createDirectChat(server);
    await sendReport(recipient, 'user', sender.id);

    await runOnReport('remove-account', sender.id);

    expect((await sender.api.get('/me')).status).toBe(401);
  });

  it('prints its usage for an unknown command', async () => {
    await expect(runModerationCommand(server.context, ['purge'])).rejects.toThrow('Usage:');
  });
});
