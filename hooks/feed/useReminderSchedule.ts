import { useEffect } from 'react';

import { useSessionStore } from '@/hooks/auth/useSessionStore';
import { useSettingsStore } from '@/hooks/settings/useSettingsStore';
import { useAccount } from '@/hooks/useAccount';
import { useIsAppInForeground } from '@/hooks/useIsAppInForeground';
import { useServices } from '@/hooks/useServices';
import { readReminderNotifications } from '@/services/feed/reminder-notifications';

import { openTab } from './open-tab';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps rescheduling out of a run of answers. Leaving the app reschedules at once. */
const RESCHEDULE_DELAY_MS = 30_000;

/** Keeps the phone's pending reminders in step with the schedule, and opens the feed on a tap. */
export function useReminderSchedule(): void {
  const { database } = useAccount();
  const { clock, notifications } = useServices();
  const { permission } = useNotificationPermission();
  const isInForeground = useIsAppInForeground();
  const isReminderEnabled = useSettingsStore((settings) => settings.isReminderEnabled);
  const isStreakReminderEnabled = useSettingsStore((settings) => settings.isStreakReminderEnabled);
  const reminderMinutesOfDay = useSettingsStore((settings) => settings.reminderMinutesOfDay);

  useEffect(() => {
    if (permission !== 'granted') return undefined;
    const minutesOfDay = isReminderEnabled ? reminderMinutesOfDay : [];
    async function updateSchedule(): Promise<void> {
      const reminders = await database.read((connection) =>
        readReminderNotifications(connection, clock.now(), {
          minutesOfDay,
          isStreakReminderEnabled,
        }),
      );
      await notifications.replaceSchedule(reminders);
    }

    let timeout: ReturnType<typeof setTimeout> | undefined;
    void updateSchedule();
    const unsubscribe = database.subscribe(['decks', 'cards', 'remoteSchedules', 'totals'], () => {
      clearTimeout(timeout);
      timeout = setTimeout(() => void updateSchedule(), RESCHEDULE_DELAY_MS);
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [
    clock,
    database,
    isInForeground,
    isReminderEnabled,
    isStreakReminderEnabled,
    notifications,
    permission,
    reminderMinutesOfDay,
  ]);

  useEffect(() => notifications.subscribeToTaps(() => openTab('/')), [notifications]);

  useEffect(
    () => () => {
      // Android also unmounts the app when its activity closes; reminders must outlive that.
      if (!useSessionStore.getState().session) void notifications.replaceSchedule([]);
    },
    [notifications],
  );
}
