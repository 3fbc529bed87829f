import {
  findNewAchievements,
  type AchievementCode,
  type AchievementStatistics,
} from '@riffle/domain';

import type { SqliteConnection } from './sqlite-connection';

export interface UnlockedAchievement {
  code: AchievementCode;
  unlockedAt: number;
}

/** Returns the achievements that the server confirmed and those earned by unsent reviews. */
export function readAchievements(connection: SqliteConnection): Promise<UnlockedAchievement[]> {
  return connection.getAllAsync<UnlockedAchievement>(
    'SELECT code, unlocked_at AS unlockedAt FROM achievements ORDER BY unlocked_at, code',
    [],
  );
}

/** Stores what `statistics` newly earn. Deleting `log` from the outbox deletes those rows too. */
export async function unlockAchievements(
  connection: SqliteConnection,
  statistics: Partial<AchievementStatistics>,
  log: { id: string; at: number },
): Promise<AchievementCode[]> {
  const unlockedCodes = (await readAchievements(connection)).map(({ code }) => code);
  const newCodes = findNewAchievements(statistics, unlockedCodes);
  for (const code of newCodes) {
    await connection.runAsync(
      'INSERT INTO achievements (code, unlocked_at, log_id) VALUES (?, ?, ?)',
      [code, log.at, log.id],
    );
  }
  return newCodes;
}
