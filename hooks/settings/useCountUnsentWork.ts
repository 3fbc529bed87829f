import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { readSyncState } from '@/services/database/sync-page';
import { readPendingImports } from '@/services/uploads/pending-imports';

export interface UnsentWork {
  reviewCount: number;
  importCount: number;
}

/** Tries to upload the unsent reviews, then counts what is still only on this phone. */
export function useCountUnsentWork(): UseMutationResult<UnsentWork, Error, void> {
  const { database, sync } = useAccount();

  return useMutation({
    async mutationFn() {
      await sync.flushOutbox();
      const { unsentReviewCount, rejectedReviewCount } = await database.read(readSyncState);
      const pendingImports = await database.read(readPendingImports);
      return {
        reviewCount: unsentReviewCount + rejectedReviewCount,
        importCount: pendingImports.length,
      };
    },
  });
}
