import type { InfiniteData } from '@tanstack/react-query';

import type { ResponseBody, Schemas } from '@/services/api/types';

type Conversation = Schemas['Conversation'];
type Message = Schemas['Message'];

/** Pages and their messages are ordered newest first. */
export type MessageHistory = InfiniteData<ResponseBody<'/messages', 'get'>>;

export function addMessageToHistory(history: MessageHistory, message: Message): MessageHistory {
  const [firstPage, ...olderPages] = history.pages;
  if (!firstPage || firstPage.messages.some(({ id }) => id === message.id)) return history;
  const belongsToOlderPage = message.sequence < (firstPage.nextCursor ?? 0);
  if (belongsToOlderPage) return history;
  const messages = [message, ...firstPage.messages].sort(
    (first, second) => second.sequence - first.sequence,
  );
  return { ...history, pages: [{ ...firstPage, messages }, ...olderPages] };
}

export function markConversationRead(conversation: Conversation, sequence: number): Conversation {
  if (sequence <= conversation.lastReadSequence) return conversation;
  const newerMessageCount = Math.max(0, (conversation.lastMessage?.sequence ?? 0) - sequence);
  const unreadCount = Math.min(conversation.unreadCount, newerMessageCount);
  return { ...conversation, lastReadSequence: sequence, unreadCount };
}

export function addMessageToConversation(
  conversation: Conversation,
  message: Message,
  ownUserId: string,
): Conversation {
  if (message.sequence <= (conversation.lastMessage?.sequence ?? 0)) return conversation;
  const updated = { ...conversation, lastMessage: message };
  if (message.senderId !== ownUserId) return { ...updated, unreadCount: updated.unreadCount + 1 };
  return message.kind === 'text' ? markConversationRead(updated, message.sequence) : updated;
}

/** Moves the message's conversation to the top. Returns null when the list does not have it. */
export function addMessageToList(
  conversations: Conversation[],
  message: Message,
  ownUserId: string,
): Conversation[] | null {
  const conversation = conversations.find(({ id }) => id === message.conversationId);
  if (!conversation) return null;
  const updated = addMessageToConversation(conversation, message, ownUserId);
  if (updated === conversation) return conversations;
  return [updated, ...conversations.filter((other) => other !== conversation)];
}
