import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, isApiError } from '@/lib/api-error';

import { readUndoableLog, restoreRejectedLogs } from '../database/outbox';
import { runSync, type SyncDependencies } from './run-sync';

/** How long the latest review can be undone before it is uploaded. */
const UNDO_HOLD_MS = 15_000;
/** The longest time between uploads while answers keep coming. */
const BATCH_INTERVAL_MS = 30_000;
const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface SyncActivity {
  isSyncing: boolean;
  /** Why the last attempt failed, or null when it succeeded. */
  error: Error | null;
}

/** `syncNow` and `flushOutbox` never reject: a failure goes to `activity` and is retried. */
export interface SyncEngine {
  activity: StoreApi<SyncActivity>;
  /** Resolves after a sync that started after the call. The latest review stays undoable. */
  syncNow: () => Promise<void>;
  /** Like `syncNow`, and also uploads the latest review. */
  flushOutbox: () => Promise<void>;
  stop: () => void;
}

/** Runs one sync at a time, and schedules those that follow answers and failures. */
export function startSyncEngine(
  dependencies: SyncDependencies & { isOnline: () => boolean },
): SyncEngine {
  const { database, isOnline } = dependencies;
  const activity = createStore<SyncActivity>(() => ({ isSyncing: false, error: null }));
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isReleaseRequested = false;
  let releasedLogId: string | null = null;
  let hasRestoredRejectedLogs = false;
  let failureCount = 0;
  let isStopped = false;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;

  async function prepareAndRunSync(): Promise<void> {
    if (isReleaseRequested) {
      isReleaseRequested = false;
      releasedLogId = (await database.read(readUndoableLog))?.id ?? null;
    }
    // Without a connection no upload starts, so the latest review stays undoable.
    if (!isOnline()) throw new ApiError('offline', 'Sync skipped: the phone has no connection');
    if (!hasRestoredRejectedLogs) {
      // Once a launch: the server may have refused them through a fault that is now fixed.
      await restoreRejectedLogs(database);
      hasRestoredRejectedLogs = true;
    }
    await runSync(dependencies, releasedLogId);
  }

  function scheduleSync(delayMs: number): void {
    if (!isStopped) syncTimer ??= setTimeout(() => void syncNow(), delayMs);
  }

  function scheduleRetry(error: unknown): void {
    // Reconnecting and signing in start a sync of their own.
    if (!isOnline() || isApiError(error, 'unauthorized')) return;
    scheduleSync(Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
    failureCount += 1;
  }

  async function attemptSync(): Promise<void> {
    isRunQueued = false;
    if (isStopped) return;
    clearTimeout(syncTimer);
    syncTimer = undefined;
    activity.setState({ isSyncing: true });
    try {
      await prepareAndRunSync();
      failureCount = 0;
      activity.setState({ isSyncing: false, error: null });
    } catch (error) {
      scheduleRetry(error);
      activity.setState({ isSyncing: false, error: error as Error });
    }
  }

  function syncNow(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(attemptSync);
    }
    return lastRun;
  }

  function flushOutbox(): Promise<void> {
    clearTimeout(holdTimer);
    isReleaseRequested = true;
    return syncNow();
  }

  const unsubscribe = database.subscribe(['reviews'], () => {
    isReleaseRequested = false;
    clearTimeout(holdTimer);
    holdTimer = setTimeout(() => void flushOutbox(), UNDO_HOLD_MS);
    scheduleSync(BATCH_INTERVAL_MS);
  });

  function stopEngine(): void {
    isStopped = true;
    unsubscribe();
    clearTimeout(holdTimer);
    clearTimeout(syncTimer);
  }

  return { activity, syncNow, flushOutbox, stop: stopEngine };
}
