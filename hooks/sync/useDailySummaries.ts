import type { DailySummary, LocalDate } from '@riffle/domain';

import { readDailySummaries } from '@/services/database/totals';

import { useLocalQuery } from './useLocalQuery';

/** Returns the user's totals from `firstDate` on, including reviews that are not uploaded yet. */
export function useDailySummaries(firstDate: LocalDate): DailySummary[] {
  const { data = [] } = useLocalQuery({
    queryKey: ['dailySummaries', firstDate],
    topics: ['totals'],
    read: (connection) => readDailySummaries(connection, firstDate),
  });
  return data;
}
