import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import type { ApiClient } from '@/services/api/client';

export type MutationRequest<Result, Variables> = (
  api: ApiClient,
  variables: Variables,
) => Promise<Result>;

interface DependentQueries {
  /** The queries that the request makes stale. */
  staleQueryKeys: readonly QueryKey[];
  /** Those among them that show the request's result, so that success waits for their refetch. */
  awaitedQueryKeys: readonly QueryKey[];
}

/**
 * A request that changes data of which the phone has a copy. It succeeds after a sync and a refetch
 * of `awaitedQueryKeys`; a failure of either does not fail it.
 */
export function useSyncedMutation<Result, Variables>(
  sendRequest: MutationRequest<Result, Variables>,
  { staleQueryKeys, awaitedQueryKeys }: DependentQueries,
): UseMutationResult<Result, Error, Variables> {
  const { api, sync } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    async onSuccess() {
      for (const queryKey of staleQueryKeys) void queryClient.invalidateQueries({ queryKey });
      // Without `cancelRefetch`, these calls join the refetches that the loop has started.
      const refetches = awaitedQueryKeys.map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
      );
      await Promise.all([sync.syncNow(), ...refetches]);
    },
  });
}
