import { onlineManager, type QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient } from './api/client';
import { createQueryClient } from './api/query-client';
import { type LocalDatabase, openLocalDatabase } from './database/local-database';
import type { Services } from './services';
import { startSyncEngine, type SyncEngine } from './sync/sync-engine';
import { readPendingImports } from './uploads/pending-imports';
import { readPhotoDraftPaths } from './uploads/photo-draft';

/** Everything that belongs to the signed-in user. Nothing in it is shared between accounts. */
export interface Account {
  userId: string;
  token: string;
  api: ApiClient;
  database: LocalDatabase;
  queryClient: QueryClient;
  sync: SyncEngine;
  /** Idempotent. The database file stays on the phone with its unsent reviews. */
  close: () => Promise<void>;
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
  const queryClient = createQueryClient();

  let closing: Promise<void> | undefined;
  function closeAccount(): Promise<void> {
    sync.stop();
    queryClient.clear();
    closing ??= database.close();
    return closing;
  }

  return { userId, token, api, database, queryClient, sync, close: closeAccount };
}

/** Returns the paths of the account's photos and recordings that are not uploaded yet. */
export async function readAccountFilePaths({ database }: Account): Promise<string[]> {
  const pendingFiles = (await database.read(readPendingImports)).flatMap(({ files }) => files);
  return [...pendingFiles.map(({ path }) => path), ...(await readPhotoDraftPaths(database))];
}

/** Closes the account and removes its database and `filePaths` from the phone. */
export async function eraseAccount(
  { files, sqlite }: Services,
  account: Account,
  filePaths: string[],
): Promise<void> {
  await account.close();
  await sqlite.delete(getDatabaseFileName(account.userId));
  for (const path of filePaths) files.deleteFile(path);
}
