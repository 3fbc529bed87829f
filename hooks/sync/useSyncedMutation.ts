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

/**
 * A request that changes data of which the phone has a copy. It succeeds after a sync and a refetch
 * of `dependentQueryKeys`; a failure of either does not fail it.
 */
export function useSyncedMutation<Result, Variables>(
  sendRequest: MutationRequest<Result, Variables>,
  dependentQueryKeys: readonly QueryKey[],
): UseMutationResult<Result, Error, Variables> {
  const { api, sync } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSuccess: () =>
      Promise.all([
        sync.syncNow(),
        ...dependentQueryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      ]),
  });
}
