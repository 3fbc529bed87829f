import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useAccount } from '@/hooks/useAccount';
import type { ApiClient } from '@/services/api/client';

/** A request that changes a group, which may also change the user's chats and studied decks. */
export function useGroupMutation<Result, Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: ['groups'] }),
        queryClient.invalidateQueries({ queryKey: ['conversations'] }),
        syncNow(),
      ]),
  });
}
