import { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/services/api/types';
import { buildConversation, buildMessage } from '@/test/api-fake/chat';
import { buildLiveSession } from '@/test/api-fake/live';

import type { MessageHistory } from './chat-updates';
import { cacheEvent, cacheMessage, realtimeQueryKeys } from './query-cache';

const LIST_KEY = realtimeQueryKeys.conversations;
const HISTORY_KEY = realtimeQueryKeys.messages('conversation-1');
const SESSION_KEY = realtimeQueryKeys.liveSession('live-1');

function createAccount() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  return { queryClient, userId: 'own-id' };
}

function buildHistory(sequences: number[]): MessageHistory {
  const messages = sequences.map((sequence) => buildMessage({ sequence }));
  return { pages: [{ messages, nextCursor: null }], pageParams: [undefined] };
}

function listSequences(queryClient: QueryClient): number[] | undefined {
  const history = queryClient.getQueryData<MessageHistory>(HISTORY_KEY);
  return history?.pages.flatMap((page) => page.messages.map((message) => message.sequence));
}

describe('messages', () => {
  it('inserts a message that arrives out of order at its sequence', () => {
    const account = createAccount();
    account.queryClient.setQueryData(HISTORY_KEY, buildHistory([3, 1]));

    cacheMessage(account, buildMessage({ sequence: 2 }));

    expect(listSequences(account.queryClient)).toEqual([3, 2, 1]);
  });

  it('keeps a message that arrives while an older response is in flight', async () => {
    const account = createAccount();
    const request = account.queryClient.fetchQuery({
      queryKey: HISTORY_KEY,
      queryFn: async () => buildHistory([1]),
    });

    cacheMessage(account, buildMessage({ sequence: 2 }));

    await request;
    expect(listSequences(account.queryClient)).toEqual([2, 1]);
  });

  it('counts a repeated message as one unread', () => {
    const account = createAccount();
    account.queryClient.setQueryData(LIST_KEY, [buildConversation()]);
    cacheMessage(account, buildMessage());

    cacheMessage(account, buildMessage());

    expect(account.queryClient.getQueryData(LIST_KEY)).toMatchObject([{ unreadCount: 1 }]);
  });

  it("clears the unread count on the user's own message", () => {
    const account = createAccount();
    const conversation = buildConversation({ lastMessage: buildMessage(), unreadCount: 1 });
    account.queryClient.setQueryData(LIST_KEY, [conversation]);

    cacheMessage(account, buildMessage({ sequence: 2, senderId: 'own-id' }));

    expect(account.queryClient.getQueryData(LIST_KEY)).toMatchObject([{ unreadCount: 0 }]);
  });

  it('keeps the unread count when the user starts a live session', () => {
    const account = createAccount();
    const conversation = buildConversation({ lastMessage: buildMessage(), unreadCount: 1 });
    account.queryClient.setQueryData(LIST_KEY, [conversation]);

    cacheMessage(account, buildMessage({ sequence: 2, senderId: 'own-id', kind: 'liveSession' }));

    expect(account.queryClient.getQueryData(LIST_KEY)).toMatchObject([{ unreadCount: 1 }]);
  });

  it('refetches the list for a message in a new conversation', () => {
    const account = createAccount();
    account.queryClient.setQueryData(LIST_KEY, []);

    cacheMessage(account, buildMessage());

    expect(account.queryClient.getQueryState(LIST_KEY)?.isInvalidated).toBe(true);
  });
});

it('invalidates a first response that was in flight during a refresh event', async () => {
  const account = createAccount();
  const request = account.queryClient.fetchQuery({ queryKey: LIST_KEY, queryFn: async () => [] });

  cacheEvent(account, { id: 1, type: 'refresh', topics: ['conversations'] });

  await request;
  expect(account.queryClient.getQueryState(LIST_KEY)?.isInvalidated).toBe(true);
});

describe('live events', () => {
  it.each([
    { version: 5, answeredUserIds: [], isInvalidated: false },
    { version: 6, answeredUserIds: ['jonas'], isInvalidated: false },
    { version: 7, answeredUserIds: [], isInvalidated: true },
  ])('handles event version $version on a snapshot of version 5', ({ version, ...expected }) => {
    const account = createAccount();
    account.queryClient.setQueryData(SESSION_KEY, buildLiveSession({ version: 5 }));

    cacheEvent(account, {
      id: 1,
      type: 'answer',
      liveSessionId: 'live-1',
      version,
      userIds: ['jonas'],
    });

    const state = account.queryClient.getQueryState<Schemas['LiveSession']>(SESSION_KEY);
    expect(state?.data?.answeredUserIds).toEqual(expected.answeredUserIds);
    expect(state?.isInvalidated).toBe(expected.isInvalidated);
  });
});
