import { useAccount } from '@/hooks/useAccount';

/** Returns a function that brings the local database up to date. It never rejects. */
export function useSyncNow(): () => Promise<void> {
  return useAccount().sync.syncNow;
}
