import type { Database } from './client';

/** Returns a getter that builds a prepared statement once per database. */
export function definePreparedStatement<Statement>(
  prepareStatement: (database: Database) => Statement,
): (database: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statements.get(database) ?? prepareStatement(database);
    statements.set(database, statement);
    return statement;
  };
}
