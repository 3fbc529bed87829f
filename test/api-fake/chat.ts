import type { Schemas } from '@/services/api/types';

import { FakeApiError, type FakeServer } from './fake-server';

type Conversation = Schemas['Conversation'];
type Message = Schemas['Message'];

export const CHAT_PARTNER: Schemas['Person'] = {
  id: '00000000-0000-4000-8000-0000000000c1',
  handle: 'jonas',
  displayName: 'Jonas',
  avatarKey: null,
};

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: 'conversation-1',
    kind: 'direct',
    groupId: null,
    groupName: null,
    otherUser: CHAT_PARTNER,
    canSend: true,
    lastMessage: null,
    lastReadSequence: 0,
    unreadCount: 0,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  const sequence = overrides.sequence ?? 1;
  return {
    id: `message-${sequence}`,
    conversationId: 'conversation-1',
    sequence,
    senderId: CHAT_PARTNER.id,
    sender: CHAT_PARTNER,
    kind: 'text',
    text: 'Did you get through chapter 4?',
    deckId: null,
    liveSessionId: null,
    sentAt: new Date().toISOString(),
    ...overrides,
  };
}

/** `messages` is ordered oldest first. */
export function addChatRoutes(
  server: FakeServer,
  auth: { user: { id: string } },
): { conversations: Conversation[]; messages: Message[] } {
  const data = { conversations: [] as Conversation[], messages: [] as Message[] };

  function findConversation(isMatch: (conversation: Conversation) => boolean): Conversation {
    const conversation = data.conversations.find(isMatch);
    if (!conversation) throw new FakeApiError(404, 'not_found');
    return conversation;
  }

  server.on('get', '/conversations', () => ({ conversations: data.conversations }));
  server.on('post', '/conversations', ({ body }) =>
    findConversation(({ otherUser }) => otherUser?.id === body.userId),
  );
  server.on('get', '/conversations/{id}', ({ params }) =>
    findConversation(({ id }) => id === params.id),
  );
  server.on('put', '/conversations/{id}/read-marker', () => undefined);
  server.on('get', '/messages', ({ query }) => ({
    messages: data.messages
      .filter(({ conversationId }) => conversationId === query.conversationId)
      .reverse(),
    nextCursor: null,
  }));
  server.on('post', '/messages', ({ body }) => {
    const sequence = data.messages.length + 1;
    const message = buildMessage({ text: null, ...body, sequence, senderId: auth.user.id });
    data.messages.push(message);
    return message;
  });
  return data;
}
