import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { CHANGE_TOPICS, type ChangeTopic } from '@/services/database/local-database';

/** Invalidates each `useLocalQuery` once after a transaction that changed one of its topics. */
export function useLocalQueryInvalidation(): void {
  const { database, queryClient } = useAccount();

  useEffect(
    () =>
      database.subscribe(CHANGE_TOPICS, (changedTopics) => {
        void queryClient.invalidateQueries({
          queryKey: ['local'],
          predicate: ({ meta }) =>
            (meta?.topics as ChangeTopic[]).some((topic) => changedTopics.includes(topic)),
        });
      }),
    [database, queryClient],
  );
}
