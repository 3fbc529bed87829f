import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const EXPORT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');

export const API_PORT = Number(process.env.E2E_PORT ?? 3100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Returns a database of the tests' own, on the PostgreSQL server of `DATABASE_URL`. */
export function getDatabaseUrl(): string {
  process.loadEnvFile(path.join(REPOSITORY_ROOT, 'server/dev/defaults.env'));
  const databaseName = process.env.E2E_DATABASE_NAME ?? `riffle_e2e_${API_PORT}`;
  const databaseUrl = new URL(String(process.env.DATABASE_URL));
  databaseUrl.pathname = `/${databaseName}`;
  return databaseUrl.href;
}

export function findChromium(): string {
  const searchDirectories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .flatMap((name) => searchDirectories.map((directory) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}
