import type { QueryKey, UseMutationResult } from '@tanstack/react-query';

import { sourceKeys } from '@/hooks/import/source-keys';
import { useSyncedMutation, type MutationRequest } from '@/hooks/sync/useSyncedMutation';

/** Server queries that name decks or count their cards. */
const STALE_QUERY_KEYS = [sourceKeys.lists, ['groups'], ['people']];

/** A request that changes decks or cards. Of the server queries it awaits `awaitedQueryKeys` only. */
export function useStudyDataMutation<Result, Variables = void>(
  sendRequest: MutationRequest<Result, Variables>,
  awaitedQueryKeys: readonly QueryKey[] = [],
): UseMutationResult<Result, Error, Variables> {
  return useSyncedMutation(sendRequest, { staleQueryKeys: STALE_QUERY_KEYS, awaitedQueryKeys });
}
