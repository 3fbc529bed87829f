import {
  getWeekBounds,
  listLocalDates,
  selectDailySummaries,
  type DailySummary,
} from '@riffle/domain';
import { daysInWeek } from 'date-fns/constants';

import { useLocalQuery } from '@/hooks/sync/useLocalQuery';
import { useToday } from '@/hooks/sync/useToday';
import { readDailySummaries } from '@/services/database/totals';

/** Returns the user's totals from Monday to Sunday, including reviews that are not uploaded yet. */
export function useOwnWeekDays(): DailySummary[] {
  const { firstDate } = getWeekBounds(useToday());
  const { data = [] } = useLocalQuery({
    queryKey: ['ownWeekDays', firstDate],
    topics: ['totals'],
    read: (connection) => readDailySummaries(connection, firstDate),
  });
  return selectDailySummaries(data, listLocalDates(firstDate, daysInWeek));
}
