import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/sync/useLocalQuery';
import { useToday } from '@/hooks/sync/useToday';
import type { OwnProgressData } from '@/lib/progress-data';
import { readOwnProgress } from '@/services/database/progress';

export function useOwnProgress(): UseQueryResult<OwnProgressData> {
  const today = useToday();
  return useLocalQuery({
    queryKey: ['progress', today],
    topics: ['decks', 'cards', 'remoteSchedules', 'totals'],
    read: (connection) => readOwnProgress(connection, today),
    placeholderData: keepPreviousData,
  });
}
