import {
  getWeekBounds,
  listLocalDates,
  selectDailySummaries,
  type DailySummary,
} from '@riffle/domain';
import { daysInWeek } from 'date-fns/constants';

import { useDailySummaries } from '@/hooks/sync/useDailySummaries';
import { useToday } from '@/hooks/sync/useToday';

/** Returns the user's totals from Monday to Sunday, including reviews that are not uploaded yet. */
export function useOwnWeekDays(): DailySummary[] {
  const { firstDate } = getWeekBounds(useToday());
  return selectDailySummaries(useDailySummaries(firstDate), listLocalDates(firstDate, daysInWeek));
}
