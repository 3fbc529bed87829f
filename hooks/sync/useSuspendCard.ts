import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';

/** Needs a connection. Succeeds after the local database has pulled the change. */
export function useSuspendCard(): UseMutationResult<void, Error, Schemas['Suspension']> {
  const { api, sync } = useAccount();

  return useMutation({
    async mutationFn({ cardId, isSuspended }) {
      await api.PUT('/cards/{id}/suspension', {
        params: { path: { id: cardId } },
        body: { isSuspended },
      });
      await sync.syncNow();
    },
  });
}
