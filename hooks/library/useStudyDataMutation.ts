import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useAccount } from '@/hooks/useAccount';
import type { ApiClient } from '@/services/api/client';

/** Server queries that name decks or count their cards. */
const DEPENDENT_QUERY_KEYS = [['sources', 'list'], ['groups'], ['people']];

/** A request that changes decks or cards. It succeeds once the change has been pulled. */
export function useStudyDataMutation<Result, Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    async onSuccess() {
      await syncNow();
      for (const queryKey of DEPENDENT_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
