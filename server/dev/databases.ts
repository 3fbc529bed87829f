import pg from 'pg';

const DUPLICATE_DATABASE = '42P04';

/** Returns `databaseUrl` with its database replaced by `databaseName`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: replaceDatabaseName(databaseUrl, 'postgres') });
  try {
    await client.connect();
  } catch (cause) {
    const { host } = new URL(databaseUrl);
    const reason = (cause as Error).message || 'connection refused';
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${reason}). Start it, or set DATABASE_URL.`,
      { cause },
    );
  }
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? `TEMPLATE ${getQuotedName(templateUrl)}` : '';
  try {
    await runAdminStatement(
      databaseUrl,
      `CREATE DATABASE ${getQuotedName(databaseUrl)} ${template}`,
    );
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === DUPLICATE_DATABASE)) throw error;
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`,
  );
}
