import { calculateLevel, type AchievementCode } from '@riffle/domain';

import { readAchievements } from './achievements';
import type { LocalDatabase } from './local-database';
import type { SqliteConnection } from './sqlite-connection';
import { readLifetimeTotals } from './totals';

/** A milestone that no answer on this phone earned, such as a level from a generated deck's XP. */
export type SyncedMilestone =
  { kind: 'level'; level: number } | { kind: 'achievement'; code: AchievementCode };

interface ReachedMilestones {
  level: number;
  achievementCodes: AchievementCode[];
}

export async function readReachedMilestones(
  connection: SqliteConnection,
): Promise<ReachedMilestones> {
  return {
    level: calculateLevel((await readLifetimeTotals(connection)).totalXp),
    achievementCodes: (await readAchievements(connection)).map(({ code }) => code),
  };
}

/** Stores the milestones that were reached since `previous` was read. */
export async function addPendingMilestones(
  connection: SqliteConnection,
  previous: ReachedMilestones,
): Promise<void> {
  const { level, achievementCodes } = await readReachedMilestones(connection);
  const milestones: SyncedMilestone[] = level > previous.level ? [{ kind: 'level', level }] : [];
  for (const code of achievementCodes) {
    if (!previous.achievementCodes.includes(code)) milestones.push({ kind: 'achievement', code });
  }
  await connection.runAsync(
    'INSERT INTO pending_milestones (value) SELECT value FROM json_each(?)',
    [JSON.stringify(milestones)],
  );
}

/** Returns the stored milestones, oldest first, and deletes them. */
export function takePendingMilestones(database: LocalDatabase): Promise<SyncedMilestone[]> {
  return database.write(async (connection) => {
    const rows = await connection.getAllAsync<{ value: string }>(
      'SELECT value FROM pending_milestones ORDER BY sequence',
      [],
    );
    // A transaction that writes nothing needs no fsync.
    if (rows.length > 0) await connection.runAsync('DELETE FROM pending_milestones', []);
    return rows.map(({ value }) => JSON.parse(value) as SyncedMilestone);
  });
}
