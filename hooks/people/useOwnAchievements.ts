import { calculateLevel, listAchievementProgress } from '@riffle/domain';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/sync/useLocalQuery';
import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';
import { readAchievements } from '@/services/database/achievements';
import { countMasteredCards } from '@/services/database/reviews';
import type { SqliteConnection } from '@/services/database/sqlite-connection';
import { readLifetimeTotals, readStreakRecord } from '@/services/database/totals';

import { usePersonProgress } from './usePersonProgress';

async function readAchievementProgress(
  connection: SqliteConnection,
  sourceKindCount: number,
): Promise<Schemas['Achievement'][]> {
  const unlocks = await readAchievements(connection);
  const { totalXp, totalReviewCount } = await readLifetimeTotals(connection);
  const statistics = {
    level: calculateLevel(totalXp),
    reviewCount: totalReviewCount,
    longestStreakDays: (await readStreakRecord(connection)).longestStreakDays,
    masteredCardCount: await countMasteredCards(connection),
    sourceKindCount,
  };
  const unlockedAtByCode = new Map(
    unlocks.map(({ code, unlockedAt }) => [code, new Date(unlockedAt).toISOString()]),
  );
  return listAchievementProgress(statistics, [...unlockedAtByCode.keys()]).map((achievement) => ({
    ...achievement,
    unlockedAt: unlockedAtByCode.get(achievement.code) ?? null,
  }));
}

/** Works offline. Only the count of source kinds comes from the server. */
export function useOwnAchievements(): UseQueryResult<Schemas['Achievement'][]> {
  const serverAchievements = usePersonProgress(useAccount().userId).data?.achievements;
  const sourceKindCount =
    serverAchievements?.find(({ code }) => code === 'all_source_kinds')?.value ?? 0;
  return useLocalQuery({
    queryKey: ['ownAchievements', sourceKindCount],
    topics: ['totals'],
    read: (connection) => readAchievementProgress(connection, sourceKindCount),
    placeholderData: keepPreviousData,
  });
}
