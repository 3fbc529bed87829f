import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import { realtimeQueryKeys } from '@/services/realtime/query-cache';

interface DirectChatOpener {
  openDirectChat: (userId: string) => void;
  isPending: boolean;
}

/** Navigates to the conversation with a friend, creating it first if needed. */
export function useOpenDirectChat(onError: (error: Error) => void): DirectChatOpener {
  const { api, queryClient } = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: (userId: string) =>
      unwrapResponse(api.POST('/conversations', { body: { userId } })),
    onSuccess: (conversation) => {
      queryClient.setQueryData(realtimeQueryKeys.conversation(conversation.id), conversation);
      router.navigate(`/chats/${conversation.id}`);
    },
    onError,
  });
  return { openDirectChat: mutate, isPending };
}
