import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@/services/device/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  schedule: readonly LocalNotification[];
  tapNotification(): void;
}

/** `promptResult` is the user's choice in the system's permission prompt. */
export function createFakeNotifications(
  promptResult: NotificationPermission = 'granted',
): FakeNotifications {
  const tapListeners = new Set<() => void>();
  const fake: FakeNotifications = {
    permission: 'undetermined',
    schedule: [],
    getPermission: async () => fake.permission,
    async requestPermission() {
      fake.permission = promptResult;
      return promptResult;
    },
    async replaceSchedule(schedule) {
      fake.schedule = schedule;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    tapNotification: () => tapListeners.forEach((listener) => listener()),
  };
  return fake;
}
