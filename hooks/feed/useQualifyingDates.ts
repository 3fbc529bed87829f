import { listQualifyingDates, type LocalDate } from '@riffle/domain';

import { useLocalQuery } from '@/hooks/sync/useLocalQuery';
import { readDailySummaries } from '@/services/database/totals';

/** Returns the dates from `firstDate` on that count for the streak. */
export function useQualifyingDates(firstDate: LocalDate): LocalDate[] {
  const { data } = useLocalQuery({
    queryKey: ['qualifying-dates', firstDate],
    topics: ['totals'],
    read: async (connection) =>
      listQualifyingDates(await readDailySummaries(connection, firstDate)),
  });
  return data ?? [];
}
