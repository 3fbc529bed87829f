import { listQualifyingDates, type LocalDate } from '@riffle/domain';

import { useDailySummaries } from '@/hooks/sync/useDailySummaries';

/** Returns the dates from `firstDate` on that count for the streak. */
export function useQualifyingDates(firstDate: LocalDate): LocalDate[] {
  return listQualifyingDates(useDailySummaries(firstDate));
}
