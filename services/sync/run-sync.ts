import type { ApiClient } from '../api/client';
import type { LocalDatabase } from '../database/local-database';
import { rejectLogs, startUpload } from '../database/outbox';
import { applySyncPage, readSyncState } from '../database/sync-page';
import type { Clock } from '../device/clock';
import { findMalformedLogs, requestSyncPage } from './sync-request';

const MAX_BATCH_LOG_COUNT = 100;

export interface SyncDependencies {
  api: ApiClient;
  database: LocalDatabase;
  clock: Pick<Clock, 'now'>;
}

/** Makes one request and stores its response. Returns whether another one is needed. */
async function exchangeBatch(
  { api, database, clock }: SyncDependencies,
  releasedLogId: string | null,
): Promise<boolean> {
  const logs = await startUpload(database, { maxLogCount: MAX_BATCH_LOG_COUNT, releasedLogId });
  const { cursor } = await database.read(readSyncState);
  try {
    const page = await requestSyncPage(api, logs, cursor);
    await applySyncPage(database, page, logs, clock.now().getTime());
    return page.hasMore || logs.length === MAX_BATCH_LOG_COUNT;
  } catch (error) {
    const malformedLogs = findMalformedLogs(error, logs);
    if (malformedLogs.length === 0) throw error;
    await rejectLogs(database, malformedLogs);
    return true;
  }
}

/**
 * Uploads the outbox and pulls every page. The latest log is held back for Undo unless it is
 * `releasedLogId`. A failure at any point leaves the database ready for the next attempt.
 */
export async function runSync(
  dependencies: SyncDependencies,
  releasedLogId: string | null,
): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await exchangeBatch(dependencies, releasedLogId);
}
