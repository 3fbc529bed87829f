import * as ExpoNotifications from 'expo-notifications';

import { i18n } from '@/i18n';
import { createTaskQueue } from '@/lib/task-queue';

/** `denied` means that only the system settings can grant it. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  at: number;
  title: string;
  body: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Cancels every pending notification, then schedules `notifications`. */
  replaceSchedule(notifications: readonly LocalNotification[]): Promise<void>;
  /** Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}

const CHANNEL_ID = 'reminders';

function parsePermission(status: {
  granted: boolean;
  canAskAgain: boolean;
}): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows its permission prompt only once a channel exists. Does nothing on iOS. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('feed.reminders.channel'),
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

async function replaceSchedule(notifications: readonly LocalNotification[]): Promise<void> {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  if (notifications.length > 0) await createChannel();
  for (const { at, title, body } of notifications) {
    await ExpoNotifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** Sets no notification handler, so a reminder is not shown while the app is in the foreground. */
export function createDeviceNotifications(): Notifications {
  const enqueueTask = createTaskQueue();

  return {
    getPermission: async () => parsePermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return parsePermission(await ExpoNotifications.requestPermissionsAsync());
    },
    // Two interleaved replacements would leave duplicates.
    replaceSchedule: (notifications) => enqueueTask(() => replaceSchedule(notifications)),
    subscribeToTaps(listener) {
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
