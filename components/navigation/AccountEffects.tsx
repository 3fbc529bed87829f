import { useRefreshCurrentUser } from '@/hooks/auth/useRefreshCurrentUser';
import { useReminderSchedule } from '@/hooks/feed/useReminderSchedule';
import { useRealtimeConnection } from '@/hooks/realtime/useRealtimeConnection';
import { useLocalQueryInvalidation } from '@/hooks/sync/useLocalQueryInvalidation';
import { useSyncTriggers } from '@/hooks/sync/useSyncTriggers';

/** Runs the background work of the signed-in account, whichever screen is open. */
export function AccountEffects(): null {
  useRefreshCurrentUser();
  useLocalQueryInvalidation();
  useSyncTriggers();
  useReminderSchedule();
  useRealtimeConnection();
  return null;
}
