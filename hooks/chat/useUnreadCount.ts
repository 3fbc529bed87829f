import { useConversations } from './useConversations';

/** The number of unread messages over all conversations. */
export function useUnreadCount(): number {
  const conversations = useConversations().data ?? [];
  return conversations.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}
