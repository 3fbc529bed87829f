import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { QueryResultRow } from 'pg';

import type { Queryable } from './client';

const dialect = new PgDialect({ casing: 'snake_case' });

/** Drizzle numbers every use of a value; this gives all uses of one value the same parameter. */
function compileStatement(statement: SQL): { text: string; parameters: unknown[] } {
  const { sql: text, params: uses } = dialect.sqlToQuery(statement);
  const parameters = [...new Set(uses)];
  const renumberUse = (_match: string, useNumber: string): string =>
    `$${parameters.indexOf(uses[Number(useNumber) - 1]) + 1}`;
  return { text: text.replace(/\$(\d+)/g, renumberUse), parameters };
}

/**
 * Compiles raw SQL once and returns a function that runs it as a prepared statement, also inside
 * a transaction. `Values` names the `sql.placeholder`s of `statement`. node-postgres parses the
 * rows, so a `date` or timestamp column arrives as a `Date` unless it is cast to text or JSON.
 */
export function defineNamedQuery<Values extends object, Row extends QueryResultRow>(
  name: string,
  statement: SQL,
): (database: Queryable, values: Values) => Promise<Row[]> {
  const { text, parameters } = compileStatement(statement);
  return async (database, values) => {
    const boundValues = fillPlaceholders(parameters, values as Record<string, unknown>);
    return (await database.$client.query<Row>({ name, text }, boundValues)).rows;
  };
}
