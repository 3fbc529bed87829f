import { calculateLevel, type AchievementCode } from '@riffle/domain';

import { readAchievements } from './achievements';
import type { LocalDatabase } from './local-database';
import { JSON_LIST } from './sql-fragments';
import type { SqliteConnection } from './sqlite-connection';
import { readLifetimeTotals } from './totals';

/** A milestone that no answer on this phone earned, such as a level from a generated deck's XP. */
export type SyncedMilestone =
  { kind: 'level'; level: number } | { kind: 'achievement'; code: AchievementCode };

/** A stored milestone whose page no feed has shown yet. */
export interface PendingMilestone {
  /** The stored JSON text. `sequence` cannot identify a row: SQLite reuses it after a deletion. */
  id: string;
  milestone: SyncedMilestone;
}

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

/** Returns the oldest first. */
export async function readPendingMilestones(
  connection: SqliteConnection,
): Promise<PendingMilestone[]> {
  const rows = await connection.getAllAsync<{ value: string }>(
    'SELECT value FROM pending_milestones GROUP BY value ORDER BY min(sequence)',
    [],
  );
  return rows.map(({ value }) => ({ id: value, milestone: JSON.parse(value) as SyncedMilestone }));
}

export async function deletePendingMilestones(
  database: LocalDatabase,
  ids: readonly string[],
): Promise<void> {
  await database.write((connection) =>
    connection.runAsync(`DELETE FROM pending_milestones WHERE value IN ${JSON_LIST}`, [
      JSON.stringify(ids),
    ]),
  );
}
