import type { UseQueryResult } from '@tanstack/react-query';

import type { LocalDeck } from '@/hooks/library/useLibraryDecks';
import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import type { QueryState } from '@/lib/combine-queries';

/** Before a phone's first sync, an empty deck list means "not downloaded", not "no decks". */
export function useDeckListState(query: UseQueryResult<LocalDeck[]>): QueryState<LocalDeck[]> {
  const { isInitialSyncComplete, isSyncing, error } = useSyncStatus();
  const syncNow = useSyncNow();
  if (isInitialSyncComplete || query.data?.length !== 0) return query;
  return { data: undefined, error, isFetching: isSyncing, refetch: syncNow };
}
