import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { QueryResultRow } from 'pg';

import type { Queryable } from './client';

const dialect = new PgDialect({ casing: 'snake_case' });

/**
 * Compiles raw SQL once and returns a function that runs it as a prepared statement, also inside
 * a transaction. `Values` names the `sql.placeholder`s of `statement`. node-postgres parses the
 * rows, so a `date` or timestamp column arrives as a `Date` unless it is cast to text or JSON.
 */
export function defineNamedQuery<Values extends object, Row extends QueryResultRow>(
  name: string,
  statement: SQL,
): (database: Queryable, values: Values) => Promise<Row[]> {
  const { sql: text, params } = dialect.sqlToQuery(statement);
  return async (database, values) => {
    const parameters = fillPlaceholders(params, values as Record<string, unknown>);
    return (await database.$client.query<Row>({ name, text, values: parameters })).rows;
  };
}
