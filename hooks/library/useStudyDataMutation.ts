import type { UseMutationResult } from '@tanstack/react-query';

import { sourceKeys } from '@/hooks/import/source-keys';
import { useSyncedMutation, type MutationRequest } from '@/hooks/sync/useSyncedMutation';

/** Server queries that name decks or count their cards. */
const DEPENDENT_QUERY_KEYS = [sourceKeys.lists, ['groups'], ['people']];

/** A request that changes decks or cards. */
export function useStudyDataMutation<Result, Variables = void>(
  sendRequest: MutationRequest<Result, Variables>,
): UseMutationResult<Result, Error, Variables> {
  return useSyncedMutation(sendRequest, DEPENDENT_QUERY_KEYS);
}
