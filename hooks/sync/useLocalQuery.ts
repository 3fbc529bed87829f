import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAccount } from '@/hooks/useAccount';
import type { ChangeTopic } from '@/services/database/local-database';
import type { SqliteConnection } from '@/services/database/sqlite-connection';

interface LocalQueryOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  'placeholderData' | 'gcTime' | 'enabled'
> {
  queryKey: readonly unknown[];
  /** The changes after which `read` runs again. */
  topics: readonly ChangeTopic[];
  read: (connection: SqliteConnection) => Promise<Data>;
}

/**
 * Reads from the account's SQLite database. A screen in the background does not read until it is
 * focused again, so that an answer in the feed never waits for another tab's counts.
 */
export function useLocalQuery<Data>({
  queryKey,
  topics,
  read,
  ...queryOptions
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useAccount();
  return useQuery({
    ...queryOptions,
    queryKey: ['local', ...queryKey] as readonly unknown[],
    queryFn: () => database.read(read),
    meta: { topics },
    subscribed: useIsFocused(),
    staleTime: 0,
    retry: false,
  });
}
