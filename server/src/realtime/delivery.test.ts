import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createDirectChat, createGroupChat, sendText } from '../../test/chat-factories';
import { createTestUser } from '../../test/factories';
import { startTestServer } from '../../test/test-server';
import {
  connectTestUser,
  getResumeId,
  openTestSocket,
  startSecondInstance,
  waitForDelivery,
} from '../../test/test-socket';
import { sessions } from '../auth/tables';
import { groupMembers } from '../groups/tables';
import { blocks } from '../people/tables';
import { MAX_REPLAY_EVENT_COUNT, pruneEvents } from './event-log';
import { disconnectUser, publishRefresh } from './publish';

const server = await startTestServer();
const { database } = server.context;

describe('delivery', () => {
  it('reaches a socket on another instance', async () => {
    const chat = await createGroupChat(server);
    const secondInstance = await startSecondInstance(server);
    onTestFinished(secondInstance.stop);
    const testSocket = await connectTestUser(secondInstance, chat.recipient);

    await sendText(chat, 'See you at 7');

    expect((await testSocket.waitForFrame('message')).message.text).toBe('See you at 7');
  });

  it('sends nothing for a transaction that rolls back', async () => {
    const user = await createTestUser(server);
    const testSocket = await connectTestUser(server, user);

    const rollback = database.transaction(async (transaction) => {
      await publishRefresh(transaction, { userIds: [user.id] }, ['groups']);
      transaction.rollback();
    });

    await expect(rollback).rejects.toThrow('Rollback');
    await waitForDelivery(server, user, testSocket);
    expect(testSocket.listFrames('refresh')).toMatchObject([{ topics: [] }]);
  });

  it('keeps the order of concurrent messages', async () => {
    const chat = await createGroupChat(server);
    const testSocket = await connectTestUser(server, chat.recipient);

    await Promise.all([...'abcdefgh'].map((text) => sendText(chat, text)));

    await testSocket.waitForFrame('message', 7);
    const sequences = testSocket.listFrames('message').map((frame) => frame.message.sequence);
    expect(sequences).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it("continues after the dispatcher's database connection is lost", async () => {
    const chat = await createGroupChat(server);
    const testSocket = await connectTestUser(server, chat.recipient);
    await database.execute(sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'riffle-dispatcher'`);

    await sendText(chat, 'Still there?');

    expect((await testSocket.waitForFrame('message')).message.text).toBe('Still there?');
  });
});

describe('resume', () => {
  it('replays the missed events once, in order', async () => {
    const chat = await createDirectChat(server);
    await sendText(chat, 'seen');
    const lastEventId = await getResumeId(server, chat.recipient);
    await sendText(chat, 'first');
    await sendText(chat, 'second');

    const testSocket = await connectTestUser(server, chat.recipient, lastEventId);

    await waitForDelivery(server, chat.recipient, testSocket);
    expect(testSocket.listMessageTexts()).toEqual(['first', 'second']);
    expect(testSocket.listFrames('ready')).toMatchObject([{ isResumed: true }]);
  });

  it('replays an event whose transaction commits after a newer event was received', async () => {
    const user = await createTestUser(server);
    const lastEventId = await database.transaction(async (transaction) => {
      await publishRefresh(transaction, { userIds: [user.id] }, ['groups']);
      return getResumeId(server, user);
    });

    const testSocket = await connectTestUser(server, user, lastEventId);

    expect((await testSocket.waitForFrame('refresh')).topics).toEqual(['groups']);
  });

  it('has no gap or duplicate while messages arrive during the handshake', async () => {
    const chat = await createGroupChat(server);
    const lastEventId = await getResumeId(server, chat.recipient);
    const requests = Promise.all([...'abcdef'].map((text) => sendText(chat, text)));

    const testSocket = await connectTestUser(server, chat.recipient, lastEventId);

    await requests;
    await waitForDelivery(server, chat.recipient, testSocket);
    const sequences = testSocket.listFrames('message').map((frame) => frame.message.sequence);
    expect(sequences).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('is declined when the missed events are pruned', async () => {
    const chat = await createDirectChat(server);
    const lastEventId = await getResumeId(server, chat.recipient);
    await sendText(chat, 'pruned');
    await getResumeId(server, chat.sender);
    await pruneEvents(database, new Date('2100-01-01'));

    const testSocket = await connectTestUser(server, chat.recipient, lastEventId);

    expect(testSocket.frames).toMatchObject([{ type: 'ready', isResumed: false }]);
  });

  it('is declined when more events were missed than the replay limit', async () => {
    const user = await createTestUser(server);
    const lastEventId = await getResumeId(server, user);
    const userIds = Array<string>(MAX_REPLAY_EVENT_COUNT + 1).fill(user.id);
    await publishRefresh(database, { userIds }, ['groups']);
    await getResumeId(server, await createTestUser(server));

    const testSocket = await connectTestUser(server, user, lastEventId);

    expect(testSocket.frames).toMatchObject([{ type: 'ready', isResumed: false }]);
  });

  it('is declined for an id that was never assigned', async () => {
    const testSocket = await connectTestUser(server, await createTestUser(server), 1e12);

    expect(testSocket.frames).toMatchObject([{ type: 'ready', isResumed: false }]);
  });
});

describe('access', () => {
  it("sends a group's events to its members only", async () => {
    const chat = await createGroupChat(server);
    const nonMember = await createTestUser(server);
    const testSocket = await connectTestUser(server, nonMember);

    await sendText(chat, 'Members only');

    await waitForDelivery(server, nonMember, testSocket);
    expect(testSocket.listMessageTexts()).toEqual([]);
  });

  it('stops sending to the open socket of a removed member', async () => {
    const chat = await createGroupChat(server);
    const testSocket = await connectTestUser(server, chat.recipient);
    await database.delete(groupMembers).where(eq(groupMembers.userId, chat.recipient.id));

    await sendText(chat, 'Members only');

    await waitForDelivery(server, chat.recipient, testSocket);
    expect(testSocket.listMessageTexts()).toEqual([]);
  });

  it('replays nothing to a removed member, even from before the removal', async () => {
    const chat = await createGroupChat(server);
    const lastEventId = await getResumeId(server, chat.recipient);
    await sendText(chat, 'Members only');
    await database.delete(groupMembers).where(eq(groupMembers.userId, chat.recipient.id));

    const testSocket = await connectTestUser(server, chat.recipient, lastEventId);

    await waitForDelivery(server, chat.recipient, testSocket);
    expect(testSocket.listMessageTexts()).toEqual([]);
  });

  it("sends nothing to a stranger who creates a group with a conversation's id", async () => {
    const chat = await createDirectChat(server);
    const stranger = await createTestUser(server);
    const testSocket = await connectTestUser(server, stranger);
    await stranger.api.post('/groups').send({ id: chat.conversationId, name: 'Mine' });

    await sendText(chat, 'Private');

    await waitForDelivery(server, stranger, testSocket);
    expect(testSocket.listMessageTexts()).toEqual([]);
  });

  it('replays no direct message from a blocked user', async () => {
    const chat = await createDirectChat(server);
    const lastEventId = await getResumeId(server, chat.recipient);
    await sendText(chat, 'Unwelcome');
    await database
      .insert(blocks)
      .values({ blockerId: chat.recipient.id, blockedId: chat.sender.id });

    const testSocket = await connectTestUser(server, chat.recipient, lastEventId);

    await waitForDelivery(server, chat.recipient, testSocket);
    expect(testSocket.listMessageTexts()).toEqual([]);
  });

  it('stops sending to an open socket whose session is deleted', async () => {
    const chat = await createDirectChat(server);
    const recipientSocket = await connectTestUser(server, chat.recipient);
    const senderSocket = await connectTestUser(server, chat.sender);
    await database.delete(sessions).where(eq(sessions.userId, chat.recipient.id));

    await sendText(chat, 'Signed out');

    await senderSocket.waitForFrame('message');
    recipientSocket.sendFrame({ type: 'ping' });
    await recipientSocket.waitForFrame('pong');
    expect(recipientSocket.listMessageTexts()).toEqual([]);
  });

  it('closes the sockets of a disconnected user', async () => {
    const user = await createTestUser(server);
    const testSocket = await connectTestUser(server, user);

    await disconnectUser(database, user.id);

    expect(await testSocket.closeCode).toBe(4409);
  });

  it('refuses to resume with the token of a deleted session', async () => {
    const user = await createTestUser(server);
    const lastEventId = await getResumeId(server, user);
    await database.delete(sessions).where(eq(sessions.userId, user.id));
    const testSocket = await openTestSocket(server);

    testSocket.sendFrame({ type: 'authenticate', token: user.token, lastEventId });

    expect(await testSocket.closeCode).toBe(4401);
    expect(testSocket.frames).toMatchObject([{ type: 'error', code: 'unauthenticated' }]);
  });
});

describe('frames', () => {
  it("answers a ping with the server's time", async () => {
    const testSocket = await connectTestUser(server, await createTestUser(server));
    server.setNow('2027-03-01T10:00:00.000Z');

    testSocket.sendFrame({ type: 'ping' });

    expect((await testSocket.waitForFrame('pong')).serverTime).toBe('2027-03-01T10:00:00.000Z');
  });

  it.each([
    ['text that is not JSON', 'hello'],
    ['an unknown type', '{"type":"reveal"}'],
    ['a ping before authentication', '{"type":"ping"}'],
  ])('refuses %s', async (_description, data) => {
    const testSocket = await openTestSocket(server);

    testSocket.socket.send(data);

    expect(await testSocket.closeCode).toBe(4400);
    expect(testSocket.frames).toMatchObject([{ type: 'error', code: 'invalid_frame' }]);
  });

  it('refuses an oversized frame', async () => {
    const testSocket = await openTestSocket(server);

    testSocket.socket.send('x'.repeat(2_000));

    expect(await testSocket.closeCode).toBe(1009);
  });

  it('refuses a flood and keeps serving the other sockets', async () => {
    const chat = await createDirectChat(server);
    const floodingSocket = await connectTestUser(server, chat.sender);
    const otherSocket = await connectTestUser(server, chat.recipient);

    for (let index = 0; index < 200; index++) floodingSocket.sendFrame({ type: 'ping' });

    expect((await floodingSocket.waitForFrame('error')).code).toBe('rate_limited');
    await sendText(chat, 'Undisturbed');
    expect((await otherSocket.waitForFrame('message')).message.text).toBe('Undisturbed');
  });

  it("closes a token's oldest socket when it opens a ninth", async () => {
    const user = await createTestUser(server);
    const oldestSocket = await connectTestUser(server, user);

    await Promise.all(Array.from({ length: 8 }, () => connectTestUser(server, user)));

    expect(await oldestSocket.closeCode).toBe(4409);
  });
});
