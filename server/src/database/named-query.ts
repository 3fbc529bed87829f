import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { QueryResult, QueryResultRow } from 'pg';

import type { Queryable } from './client';

const dialect = new PgDialect({ casing: 'snake_case' });

/**
 * Compiles raw SQL once and returns a function that runs it as a prepared statement, also inside
 * a transaction. `Values` names the `sql.placeholder`s of `statement`.
 */
export function defineNamedQuery<Values extends object, Row extends QueryResultRow>(
  name: string,
  statement: SQL,
): (database: Queryable, values: Values) => Promise<Row[]> {
  const query = dialect.sqlToQuery(statement);
  return async (database, values) => {
    const prepared = database._.session.prepareQuery(query, undefined, name, false);
    return ((await prepared.execute(values as Record<string, unknown>)) as QueryResult<Row>).rows;
  };
}
