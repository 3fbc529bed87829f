import { onlineManager, type QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient } from './api/client';
import { createQueryClient } from './api/query-client';
import { type LocalDatabase, openLocalDatabase } from './database/local-database';
import type { Services } from './services';
import { startSyncEngine, type SyncEngine } from './sync/sync-engine';
import { readPendingImports } from './uploads/pending-imports';

/** Everything that belongs to the signed-in user. Nothing in it is shared between accounts. */
export interface Account {
  userId: string;
  token: string;
  api: ApiClient;
  database: LocalDatabase;
  queryClient: QueryClient;
  sync: SyncEngine;
}

interface OpenAccountOptions {
  userId: string;
  token: string;
  onSessionRejected: () => void;
}

function getDatabaseFileName(userId: string): string {
  return `riffle-${userId}.db`;
}

export async function openAccount(
  { apiUrl, clock, fetch, sqlite }: Services,
  { userId, token, onSessionRejected }: OpenAccountOptions,
): Promise<Account> {
  const api = createApiClient({ apiUrl, fetch, token, onSessionRejected });
  const database = await openLocalDatabase(await sqlite.open(getDatabaseFileName(userId)));
  const sync = startSyncEngine({ api, database, clock, isOnline: () => onlineManager.isOnline() });
  return { userId, token, api, database, queryClient: createQueryClient(), sync };
}

/** The database file stays on the phone with its unsent reviews. */
export async function closeAccount({ database, queryClient, sync }: Account): Promise<void> {
  sync.stop();
  queryClient.clear();
  await database.close();
}

/** Closes the account and removes its database and its unsent files from the phone. */
export async function eraseAccount({ files, sqlite }: Services, account: Account): Promise<void> {
  const pendingImports = await account.database.read(readPendingImports);
  await closeAccount(account);
  await sqlite.delete(getDatabaseFileName(account.userId));
  for (const { path } of pendingImports.flatMap((pendingImport) => pendingImport.files)) {
    files.deleteFile(path);
  }
}
