import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/services/api/types';

import {
  addMessageToConversation,
  addMessageToHistory,
  addMessageToList,
  markConversationRead,
  type MessageHistory,
} from './chat-updates';
import type { RealtimeEvent } from './frames';
import { applyLiveEvent, type LiveEvent, updateActiveSessions } from './live-updates';
import { invalidateCachedQueries, updateCachedQuery } from './update-cached-query';

type Conversation = Schemas['Conversation'];
type RefreshTopic = Extract<RealtimeEvent, { type: 'refresh' }>['topics'][number];

interface AccountCache {
  queryClient: QueryClient;
  userId: string;
}

/** The first element of each key is the topic of the `refresh` event that invalidates it. */
export const realtimeQueryKeys = {
  conversations: ['conversations', 'list'],
  conversation: (id: string) => ['conversations', 'detail', id],
  messages: (conversationId: string) => ['conversations', 'messages', conversationId],
  activeLiveSessions: ['live-sessions', 'active'],
  liveSession: (id: string) => ['live-sessions', 'detail', id],
} as const;

export function invalidateTopics(
  queryClient: QueryClient,
  topics: RefreshTopic[] = ['conversations', 'groups', 'live-sessions', 'people'],
): void {
  for (const topic of topics) invalidateCachedQueries(queryClient, [topic]);
}

export function cacheMessage(
  { queryClient, userId }: AccountCache,
  message: Schemas['Message'],
): void {
  const { conversationId } = message;
  updateCachedQuery<MessageHistory>(
    queryClient,
    realtimeQueryKeys.messages(conversationId),
    (history) => addMessageToHistory(history, message),
  );
  updateCachedQuery<Conversation>(
    queryClient,
    realtimeQueryKeys.conversation(conversationId),
    (conversation) => addMessageToConversation(conversation, message, userId),
  );
  updateCachedQuery<Conversation[]>(queryClient, realtimeQueryKeys.conversations, (conversations) =>
    addMessageToList(conversations, message, userId),
  );
}

export function cacheReadMarker(
  queryClient: QueryClient,
  conversationId: string,
  sequence: number,
): void {
  const markRead = (conversation: Conversation): Conversation =>
    conversation.id === conversationId
      ? markConversationRead(conversation, sequence)
      : conversation;
  updateCachedQuery(queryClient, realtimeQueryKeys.conversation(conversationId), markRead);
  updateCachedQuery<Conversation[]>(queryClient, realtimeQueryKeys.conversations, (conversations) =>
    conversations.map(markRead),
  );
}

function cacheLiveEvent(queryClient: QueryClient, event: LiveEvent): void {
  updateCachedQuery<Schemas['LiveSession']>(
    queryClient,
    realtimeQueryKeys.liveSession(event.liveSessionId),
    (session) => applyLiveEvent(session, event),
  );
  if (event.type !== 'advance') return;
  updateCachedQuery<Schemas['LiveSessionSummary'][]>(
    queryClient,
    realtimeQueryKeys.activeLiveSessions,
    (sessions) => updateActiveSessions(sessions, event.summary),
  );
}

export function cacheEvent(account: AccountCache, event: RealtimeEvent): void {
  const { queryClient } = account;
  if (event.type === 'message') cacheMessage(account, event.message);
  else if (event.type === 'read')
    cacheReadMarker(queryClient, event.conversationId, event.lastReadSequence);
  else if (event.type === 'refresh') invalidateTopics(queryClient, event.topics);
  // A newer server may send types that this version does not know.
  else if ('liveSessionId' in event) cacheLiveEvent(queryClient, event);
}
