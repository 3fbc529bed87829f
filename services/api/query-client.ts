import { QueryClient } from '@tanstack/react-query';

import { isApiError } from '@/lib/api-error';

const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  // The default `networkMode` pauses offline, which would stall SQLite queries and hide failures.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && isApiError(error, 'server'),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
