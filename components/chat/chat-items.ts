import type { OutboxEntry } from '@/hooks/chat/useOutbox';
import type { Schemas } from '@/services/api/types';

type Message = Schemas['Message'];

/** A stored or unsent message, as the list shows it. */
export interface ChatItem extends Pick<
  Message,
  'id' | 'sender' | 'kind' | 'text' | 'deckId' | 'liveSessionId'
> {
  /** Epoch milliseconds. */
  time: number;
  isOwn: boolean;
  /** True when the message before it has another sender. */
  isFirstOfSender: boolean;
  /** `sent` is set on the newest message only. */
  status: 'sending' | 'failed' | 'sent' | null;
  outboxEntry: OutboxEntry | null;
}

/** Returns the unsent messages followed by the stored ones, newest first. */
export function buildChatItems(
  messages: Message[],
  outboxEntries: OutboxEntry[],
  ownUserId: string,
): ChatItem[] {
  const unsentItems = outboxEntries.map((entry): ChatItem => ({
    text: null,
    deckId: null,
    ...entry.message,
    liveSessionId: null,
    sender: null,
    time: entry.createdAt,
    isOwn: true,
    isFirstOfSender: false,
    status: entry.isFailed ? 'failed' : 'sending',
    outboxEntry: entry,
  }));
  const storedItems = messages.map((message, index): ChatItem => {
    const isOwn = message.senderId === ownUserId;
    const isNewest = index === 0 && unsentItems.length === 0;
    return {
      ...message,
      time: Date.parse(message.sentAt),
      isOwn,
      isFirstOfSender: messages[index + 1]?.senderId !== message.senderId,
      status: isOwn && isNewest ? 'sent' : null,
      outboxEntry: null,
    };
  });
  return [...unsentItems, ...storedItems];
}
