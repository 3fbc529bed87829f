import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useAccount } from '@/hooks/useAccount';
import type { ApiClient } from '@/services/api/client';

/** A request that changes decks or cards. It succeeds once the change has been pulled. */
export function useStudyDataMutation<Result, Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { api } = useAccount();
  const syncNow = useSyncNow();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSuccess: () => syncNow(),
  });
}
