import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { withSchemaLock } from './schema-lock';

/** Applies pending migrations. Safe to run from several instances at once. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return withSchemaLock(databaseUrl, (client) =>
    migrate(drizzle({ client }), { migrationsFolder: 'migrations' }),
  );
}
