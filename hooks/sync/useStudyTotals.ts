import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { readStudyTotals, type CurrentStudyTotals } from '@/services/database/totals';

import { useLocalQuery } from './useLocalQuery';
import { useToday } from './useToday';

/** XP, streak and today's totals, including reviews that are not uploaded yet. */
export function useStudyTotals(): UseQueryResult<CurrentStudyTotals> {
  const today = useToday();
  return useLocalQuery({
    queryKey: ['studyTotals', today],
    topics: ['totals'],
    read: (connection) => readStudyTotals(connection, today),
    placeholderData: keepPreviousData,
  });
}
