import type { UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { isApiError } from '@/lib/api-error';
import type { ApiClient } from '@/services/api/client';

import { useStudyDataMutation } from './useStudyDataMutation';

/** A card that no longer exists counts as deleted, so that a retry can repeat its id. */
async function deleteCard(api: ApiClient, id: string): Promise<void> {
  try {
    await api.DELETE('/cards/{id}', { params: { path: { id } } });
  } catch (error) {
    if (!isApiError(error, 'notFound')) throw error;
  }
}

/** Deletes the cards in order, and stops at the first failure. */
export function useDeleteCards(): UseMutationResult<void, Error, readonly string[]> {
  const { sync } = useAccount();
  return useStudyDataMutation(async (api, cardIds: readonly string[]) => {
    try {
      for (const id of cardIds) await deleteCard(api, id);
    } catch (error) {
      // Removes the cards that were deleted before the failure from the phone.
      void sync.syncNow();
      throw error;
    }
  });
}
