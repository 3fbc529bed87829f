import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAccount } from '@/hooks/useAccount';
import type { ChangeTopic } from '@/services/database/local-database';
import type { SqliteConnection } from '@/services/database/sqlite-connection';

interface LocalQueryOptions<Data> {
  queryKey: readonly unknown[];
  /** The changes after which `read` runs again. */
  topics: readonly ChangeTopic[];
  read: (connection: SqliteConnection) => Promise<Data>;
  /** Shows the result for the previous `queryKey` until the new one is read. */
  keepsPreviousData?: boolean;
}

/**
 * Reads from the account's SQLite database. A screen in the background does not read until it is
 * focused again, so that an answer in the feed never waits for another tab's counts.
 */
export function useLocalQuery<Data>(options: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['local', ...options.queryKey],
    queryFn: () => database.read(options.read),
    meta: { topics: options.topics },
    subscribed: useIsFocused(),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    staleTime: 0,
    retry: false,
  });
}
