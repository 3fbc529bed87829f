import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { NotificationPermission } from '@/services/device/notifications';

const QUERY_KEY = ['notification-permission'];

interface NotificationPermissionState {
  /** Read again on foreground, since the user may have changed it in the system settings. */
  permission: NotificationPermission | undefined;
  /** Resolves to true when the permission is granted. */
  requestPermission: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications, systemSettings } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<boolean> {
    const result = await notifications.requestPermission();
    queryClient.setQueryData(QUERY_KEY, result);
    return result === 'granted';
  }

  return { permission, requestPermission, openSystemSettings: () => systemSettings.open() };
}
