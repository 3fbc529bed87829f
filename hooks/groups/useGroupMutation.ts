import type { UseMutationResult } from '@tanstack/react-query';

import { useSyncedMutation, type MutationRequest } from '@/hooks/sync/useSyncedMutation';

/** A request that changes a group, which may also change the user's chats and studied decks. */
export function useGroupMutation<Result, Variables>(
  sendRequest: MutationRequest<Result, Variables>,
): UseMutationResult<Result, Error, Variables> {
  return useSyncedMutation(sendRequest, {
    staleQueryKeys: [['groups'], ['conversations']],
    awaitedQueryKeys: [['groups']],
  });
}
