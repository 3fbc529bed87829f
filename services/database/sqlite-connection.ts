export type SqliteValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqliteValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqliteValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** Commits the statements of `task`, or rolls all of them back when it rejects. */
export async function runTransaction<Result>(
  connection: SqliteConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors (a full disk) SQLite has rolled back already and ROLLBACK fails too.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}

/** Runs a query that selects one row with a single column named `value`. */
export async function readNumber(
  connection: SqliteConnection,
  sql: string,
  parameters: SqliteValue[],
): Promise<number> {
  const [row] = await connection.getAllAsync<{ value: number | null }>(sql, parameters);
  return row?.value ?? 0;
}
