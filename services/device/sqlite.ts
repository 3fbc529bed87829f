import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/services/database/sqlite-connection';

export interface Sqlite {
  open(fileName: string): Promise<SqliteConnection>;
  /** Every connection to `fileName` must be closed first. */
  delete(fileName: string): Promise<void>;
}

export const deviceSqlite: Sqlite = {
  open: (fileName) => openDatabaseAsync(fileName),
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
