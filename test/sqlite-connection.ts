import Database from 'better-sqlite3';

import type { SqliteConnection, SqliteValue } from '@/services/database/sqlite-connection';

function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

/** Real SQLite behind expo-sqlite's interface. Like expo-sqlite, it prepares on every call. */
export function openTestConnection(path = ':memory:'): SqliteConnection {
  const database = new Database(path);
  return {
    execAsync: (sql) => runAsPromise(() => void database.exec(sql)),
    runAsync: (sql, parameters) => runAsPromise(() => database.prepare(sql).run(...parameters)),
    getAllAsync: <Row>(sql: string, parameters: SqliteValue[]) =>
      runAsPromise(() => database.prepare<SqliteValue[], Row>(sql).all(...parameters)),
    closeAsync: () => runAsPromise(() => void database.close()),
  };
}
