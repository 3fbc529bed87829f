import type { NotificationPermission, Notifications } from '@/services/device/notifications';

const PERMISSION_KEY = 'preview.notificationPermission';
const SCHEDULE_KEY = 'preview.notifications';

function getPermission(): NotificationPermission {
  return (localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? 'undetermined';
}

/** Grants the first request and stores the schedule in `localStorage`. It shows no notification. */
export const previewNotifications: Notifications = {
  getPermission: async () => getPermission(),
  async requestPermission() {
    if (getPermission() === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
    return getPermission();
  },
  replaceSchedule: async (schedule) => localStorage.setItem(SCHEDULE_KEY, JSON.stringify(schedule)),
  subscribeToTaps: () => () => undefined,
};
