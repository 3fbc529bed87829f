import { rankByWeeklyXp, sumStudyTotals } from '@riffle/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { useOwnWeekDays } from './useOwnWeekDays';

/** The user's own entry includes the reviews that the server has not received yet. */
export function useWeeklyRanking(): UseQueryResult<Schemas['RankingEntry'][]> {
  const { api, userId } = useAccount();
  const localXp = sumStudyTotals(useOwnWeekDays()).xp;
  return useQuery({
    queryKey: ['people', 'ranking'],
    queryFn: () => unwrapResponse(api.GET('/friends/ranking')),
    select: ({ entries }) =>
      rankByWeeklyXp(
        entries.map((entry) =>
          entry.person.id === userId
            ? { ...entry, weeklyXp: Math.max(entry.weeklyXp, localXp) }
            : entry,
        ),
      ),
  });
}
