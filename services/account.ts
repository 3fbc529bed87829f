import { onlineManager, type QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient } from './api/client';
import { createQueryClient } from './api/query-client';
import { type LocalDatabase, openLocalDatabase } from './database/local-database';
import type { Services } from './services';
import { startSyncEngine, type SyncEngine } from './sync/sync-engine';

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

export function getDatabaseFileName(userId: string): string {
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
