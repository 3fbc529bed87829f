import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const DATA_EXCEPTION_CLASS = '22';

function getSqlState(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

export function isUniqueViolation(error: unknown): boolean {
  return getSqlState(error) === UNIQUE_VIOLATION;
}

/** True when a referenced row does not exist, as after a concurrent deletion. */
export function isForeignKeyViolation(error: unknown): boolean {
  return getSqlState(error) === FOREIGN_KEY_VIOLATION;
}

/** True when PostgreSQL cannot represent a value, such as a NUL character or the year 0. */
export function isDataException(error: unknown): boolean {
  return getSqlState(error)?.startsWith(DATA_EXCEPTION_CLASS) ?? false;
}
