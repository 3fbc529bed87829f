import type { QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient } from './api/client';
import { createQueryClient } from './api/query-client';
import { type LocalDatabase, openLocalDatabase } from './database/local-database';
import type { Services } from './services';

/** Everything that belongs to the signed-in user. Nothing in it is shared between accounts. */
export interface Account {
  userId: string;
  token: string;
  api: ApiClient;
  database: LocalDatabase;
  queryClient: QueryClient;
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
  { apiUrl, fetch, sqlite }: Services,
  { userId, token, onSessionRejected }: OpenAccountOptions,
): Promise<Account> {
  return {
    userId,
    token,
    api: createApiClient({ apiUrl, fetch, token, onSessionRejected }),
    database: await openLocalDatabase(await sqlite.open(getDatabaseFileName(userId))),
    queryClient: createQueryClient(),
  };
}

/** The database file stays on the phone with its unsent reviews. */
export async function closeAccount({ database, queryClient }: Account): Promise<void> {
  queryClient.clear();
  await database.close();
}
