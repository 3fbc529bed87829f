import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { readSyncState } from '@/services/database/sync-page';
import type { SyncActivity } from '@/services/sync/sync-engine';

import { useLocalQuery } from './useLocalQuery';

export interface SyncStatus extends SyncActivity {
  /** False until this phone has pulled the account once; empty tables then mean nothing yet. */
  isInitialSyncComplete: boolean;
  unsentReviewCount: number;
  rejectedReviewCount: number;
  lastSyncedAt: number | null;
}

export function useSyncStatus(): SyncStatus {
  const activity = useStore(useAccount().sync.activity);
  const { data } = useLocalQuery({
    queryKey: ['syncState'],
    topics: ['outbox'],
    read: readSyncState,
  });
  const lastSyncedAt = data?.lastSyncedAt ?? null;

  return {
    ...activity,
    isInitialSyncComplete: lastSyncedAt !== null,
    unsentReviewCount: data?.unsentReviewCount ?? 0,
    rejectedReviewCount: data?.rejectedReviewCount ?? 0,
    lastSyncedAt,
  };
}
