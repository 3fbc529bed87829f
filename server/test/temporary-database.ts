import { randomBytes } from 'node:crypto';

import { createDatabase, replaceDatabaseName } from '../dev/databases';
import { loadDevConfig } from '../dev/environment';
import { migrateDatabase } from '../src/database/migrate';

function buildTemporaryUrl(): string {
  const databaseName = `riffle_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(loadDevConfig().DATABASE_URL, databaseName);
}

/** Creates a database without a schema beside the one of `DATABASE_URL` and returns its address. */
export async function createEmptyDatabase(): Promise<string> {
  const databaseUrl = buildTemporaryUrl();
  await createDatabase(databaseUrl);
  return databaseUrl;
}

/** Creates a migrated database beside the one of `DATABASE_URL` and returns its address. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = buildTemporaryUrl();
  await createDatabase(databaseUrl, templateUrl);
  if (!templateUrl) await migrateDatabase(databaseUrl);
  return databaseUrl;
}
