import pg from 'pg';

const SCHEMA_LOCK_KEY = 7_433_530;

/** Runs `changeSchema` while no other instance does: concurrent schema changes can deadlock. */
export async function withSchemaLock(
  databaseUrl: string,
  changeSchema: (client: pg.Client) => Promise<void>,
): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [SCHEMA_LOCK_KEY]);
    await changeSchema(client);
  } finally {
    await client.end();
  }
}
