import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/sync/useLocalQuery';
import { readPendingImports, type PendingImport } from '@/services/uploads/pending-imports';

export function usePendingImports(): UseQueryResult<PendingImport[]> {
  return useLocalQuery({
    queryKey: ['pendingImports'],
    topics: ['pendingImports'],
    read: readPendingImports,
  });
}
