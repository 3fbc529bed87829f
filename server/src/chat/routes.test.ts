import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createDirectChat, createGroupChat, sendText } from '../../test/chat-factories';
import {
  createTestDeck,
  createTestFollow,
  createTestUser,
  type TestUser,
} from '../../test/factories';
import { createLiveGroup, requestLiveSession } from '../../test/live-factories';
import { startTestServer } from '../../test/test-server';
import { connectTestUser, waitForDelivery } from '../../test/test-socket';
import { groupMembers } from '../groups/tables';
import { blocks, follows } from '../people/tables';
import { users } from '../users/tables';
import type { Conversation, Message } from './schemas';
import { messages } from './tables';

const server = await startTestServer();
const { database } = server.context;

async function listConversations(user: TestUser): Promise<Conversation[]> {
  const response = await user.api.get('/conversations').expect(200);
  return (response.body as { conversations: Conversation[] }).conversations;
}

async function getMessagePage(
  user: TestUser,
  query: { conversationId: string; cursor?: number | null },
): Promise<{ messages: Message[]; nextCursor: number | null }> {
  const response = await user.api.get('/messages').query(query).expect(200);
  return response.body as { messages: Message[]; nextCursor: number | null };
}

describe('direct conversations', () => {
  it('gives both friends the same conversation', async () => {
    const { sender, recipient, conversationId } = await createDirectChat(server);

    const response = await recipient.api.post('/conversations').send({ userId: sender.id });

    expect(response.body).toMatchObject({
      id: conversationId,
      kind: 'direct',
      otherUser: { id: sender.id },
      canSend: true,
    });
  });

  it('needs a mutual follow', async () => {
    const follower = await createTestUser(server);
    const followee = await createTestUser(server);
    await createTestFollow(server, follower, followee);

    const response = await follower.api.post('/conversations').send({ userId: followee.id });

    expect(response).toMatchObject({ status: 403, body: { code: 'chat_needs_friend' } });
  });

  it('is not listed until it has a message', async () => {
    const { recipient } = await createDirectChat(server);

    expect(await listConversations(recipient)).toEqual([]);
  });

  it('refuses new messages after an unfollow', async () => {
    const chat = await createDirectChat(server);
    await database.delete(follows).where(eq(follows.followerId, chat.recipient.id));

    const response = await sendText(chat, 'Hello?');

    expect(response).toMatchObject({ status: 403, body: { code: 'chat_needs_friend' } });
  });

  it('is hidden from both users after a block', async () => {
    const chat = await createDirectChat(server);
    await sendText(chat, 'Hello');

    await database
      .insert(blocks)
      .values({ blockerId: chat.recipient.id, blockedId: chat.sender.id });

    expect(await listConversations(chat.sender)).toEqual([]);
    expect(await listConversations(chat.recipient)).toEqual([]);
  });

  it("keeps a deleted account's messages without their sender", async () => {
    const chat = await createDirectChat(server);
    await sendText(chat, 'Goodbye');

    await database.delete(users).where(eq(users.id, chat.sender.id));

    expect(await listConversations(chat.recipient)).toMatchObject([
      {
        otherUser: null,
        canSend: false,
        lastMessage: { text: 'Goodbye', senderId: null, sender: null },
      },
    ]);
  });
});

describe('sending', () => {
  it('stores and publishes a message once when it is sent twice at the same time', async () => {
    const chat = await createGroupChat(server);
    const testSocket = await connectTestUser(server, chat.recipient);
    const id = randomUUID();

    const responses = await Promise.all([sendText(chat, 'Once', id), sendText(chat, 'Once', id)]);

    expect(responses).toMatchObject([{ body: { id, sequence: 1 } }, { body: { id, sequence: 1 } }]);
    await waitForDelivery(server, chat.recipient, testSocket);
    expect(testSocket.listMessageTexts()).toEqual(['Once']);
  });

  it("does not return another user's message for a reused id", async () => {
    const id = randomUUID();
    await sendText(await createDirectChat(server), 'Private', id);

    const response = await sendText(await createDirectChat(server), 'Other', id);

    expect(response).toMatchObject({ status: 409, body: { code: 'message_id_taken' } });
  });

  it.each([
    ['blank', '  \n'],
    ['too long', 'x'.repeat(4_001)],
    ['not storable', 'a\u0000b'],
  ])('refuses text that is %s', async (_description, text) => {
    const response = await sendText(await createGroupChat(server), text);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
  });

  it('refuses a sender outside the group', async () => {
    const { conversationId } = await createGroupChat(server);

    const response = await sendText({ sender: await createTestUser(server), conversationId }, 'Hi');

    expect(response).toMatchObject({ status: 403, body: { code: 'not_in_conversation' } });
  });

  it('refuses to share a private deck', async () => {
    const { sender, conversationId } = await createDirectChat(server);
    const deck = await createTestDeck(server, sender, { visibility: 'private' });

    const response = await sender.api
      .post('/messages')
      .send({ id: randomUUID(), conversationId, kind: 'deckShare', deckId: deck.id });

    expect(response).toMatchObject({ status: 403, body: { code: 'deck_private' } });
  });

  it('grants no access to a shared deck', async () => {
    const { sender, recipient, conversationId } = await createGroupChat(server);
    const deck = await createTestDeck(server, sender, { visibility: 'friends' });

    await sender.api
      .post('/messages')
      .send({ id: randomUUID(), conversationId, kind: 'deckShare', deckId: deck.id })
      .expect(200);

    const response = await recipient.api.get(`/decks/${deck.id}`);
    expect(response).toMatchObject({ status: 403, body: { code: 'deck_friends_only' } });
  });
});

describe('history', () => {
  it('pages from the newest message to the oldest', async () => {
    const { sender, conversationId } = await createGroupChat(server);
    await database.insert(messages).values(
      Array.from({ length: 42 }, (_value, index) => ({
        id: randomUUID(),
        conversationId,
        sequence: index + 1,
        kind: 'text' as const,
        sentAt: new Date(),
      })),
    );
    const { nextCursor } = await getMessagePage(sender, { conversationId });

    const lastPage = await getMessagePage(sender, { conversationId, cursor: nextCursor });

    expect(lastPage).toMatchObject({
      messages: [{ sequence: 2 }, { sequence: 1 }],
      nextCursor: null,
    });
  });

  it('is refused to a removed member', async () => {
    const { recipient, conversationId } = await createGroupChat(server);
    await database.delete(groupMembers).where(eq(groupMembers.userId, recipient.id));

    const response = await recipient.api.get('/messages').query({ conversationId });

    expect(response).toMatchObject({ status: 403, body: { code: 'not_in_conversation' } });
  });

  it("does not expose the sender's e-mail address", async () => {
    const chat = await createGroupChat(server);
    await sendText(chat, 'Hello');

    const page = await getMessagePage(chat.recipient, { conversationId: chat.conversationId });

    expect(JSON.stringify(page)).not.toContain(chat.sender.email);
  });
});

describe('unread counts', () => {
  it('counts the messages of others only', async () => {
    const chat = await createDirectChat(server);

    await sendText(chat, 'One');
    await sendText(chat, 'Two');

    expect(await listConversations(chat.recipient)).toMatchObject([{ unreadCount: 2 }]);
    expect(await listConversations(chat.sender)).toMatchObject([{ unreadCount: 0 }]);
  });

  it('drops to 0 when the user replies', async () => {
    const chat = await createDirectChat(server);
    await sendText(chat, 'One');

    await sendText({ ...chat, sender: chat.recipient }, 'Two');

    expect(await listConversations(chat.recipient)).toMatchObject([{ unreadCount: 0 }]);
  });

  it('stays when the user shares a deck', async () => {
    const { recipient, ...chat } = await createDirectChat(server);
    const deck = await createTestDeck(server, recipient, { visibility: 'public' });
    await sendText(chat, 'One');
    const share = { conversationId: chat.conversationId, kind: 'deckShare', deckId: deck.id };

    await recipient.api
      .post('/messages')
      .send({ ...share, id: randomUUID() })
      .expect(200);

    expect(await listConversations(recipient)).toMatchObject([
      { unreadCount: 1, lastReadSequence: 0 },
    ]);
  });

  it('stays when the user starts a live session', async () => {
    const liveGroup = await createLiveGroup(server);
    const { host, guest, group } = liveGroup;
    await sendText({ sender: guest, conversationId: group.conversationId }, 'One');

    await requestLiveSession(host, liveGroup).expect(200);

    expect(await listConversations(host)).toMatchObject([{ unreadCount: 1, lastReadSequence: 0 }]);
  });

  it('does not move the read marker back', async () => {
    const chat = await createDirectChat(server);
    const path = `/conversations/${chat.conversationId}/read-marker`;
    await sendText(chat, 'One');
    await chat.recipient.api.put(path).send({ sequence: 1 }).expect(204);

    await chat.recipient.api.put(path).send({ sequence: 0 }).expect(204);

    expect(await listConversations(chat.recipient)).toMatchObject([{ unreadCount: 0 }]);
  });

  it('does not mark future messages as read', async () => {
    const chat = await createDirectChat(server);
    const path = `/conversations/${chat.conversationId}/read-marker`;
    await chat.recipient.api.put(path).send({ sequence: 50 }).expect(204);

    await sendText(chat, 'One');

    expect(await listConversations(chat.recipient)).toMatchObject([{ unreadCount: 1 }]);
  });

  it('leaves out the messages from before a member joined', async () => {
    const chat = await createGroupChat(server);
    await sendText(chat, 'Earlier');
    const newMember = await createTestUser(server);

    await database
      .insert(groupMembers)
      .values({ groupId: chat.group.id, userId: newMember.id, joinedAt: new Date('2100-01-01') });

    expect(await listConversations(newMember)).toMatchObject([
      { groupName: 'Bio 101 crew', unreadCount: 0 },
    ]);
  });
});
