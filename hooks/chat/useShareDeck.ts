import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useRequestId } from '@/hooks/useRequestId';
import { unwrapResponse } from '@/services/api/client';
import { cacheMessage } from '@/services/realtime/query-cache';

export type ShareRecipient = { conversationId: string } | { userId: string };

/** Sends a deck to a conversation, or to a friend who may have no conversation yet. */
export function useShareDeck(deckId: string): UseMutationResult<void, Error, ShareRecipient> {
  const account = useAccount();
  const { api } = account;
  const { getRequestId, clearRequestIds } = useRequestId();

  async function getConversationId(recipient: ShareRecipient): Promise<string> {
    if ('conversationId' in recipient) return recipient.conversationId;
    return (await unwrapResponse(api.POST('/conversations', { body: recipient }))).id;
  }

  return useMutation({
    async mutationFn(recipient) {
      const conversationId = await getConversationId(recipient);
      const message = { conversationId, kind: 'deckShare', deckId } as const;
      const body = { ...message, id: getRequestId(message) };
      cacheMessage(account, await unwrapResponse(api.POST('/messages', { body })));
    },
    onSuccess: clearRequestIds,
  });
}
