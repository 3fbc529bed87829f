import {
  MAX_COUNTED_DUE_CARDS,
  planReminders,
  type PlannedReminder,
  type ReminderInput,
} from '@riffle/domain';

import { i18n } from '@/i18n';
import { getDeviceDate } from '@/lib/device-date';
import type { SqliteConnection } from '@/services/database/sqlite-connection';
import { readStudyTotals } from '@/services/database/totals';
import type { LocalNotification } from '@/services/device/notifications';

import { readEarliestDueTimes } from './outlook-queries';

function formatReminder(reminder: PlannedReminder): LocalNotification {
  if (reminder.kind === 'streak') {
    return {
      at: reminder.at,
      title: i18n.t('feed.reminders.notification.streakTitle', { count: reminder.streakDays }),
      body: i18n.t('feed.reminders.notification.streak', { count: reminder.remainingReviewCount }),
    };
  }
  const count = reminder.dueCount;
  return {
    at: reminder.at,
    title: i18n.t('feed.reminders.notification.studyTitle'),
    body:
      count < MAX_COUNTED_DUE_CARDS
        ? i18n.t('feed.reminders.notification.study', { count })
        : i18n.t('feed.reminders.notification.studyMany', { count }),
  };
}

export async function readReminderNotifications(
  connection: SqliteConnection,
  now: Date,
  settings: Pick<ReminderInput, 'minutesOfDay' | 'isStreakReminderEnabled'>,
): Promise<LocalNotification[]> {
  const date = getDeviceDate(now);
  const { streakDays, today } = await readStudyTotals(connection, date);
  return planReminders({
    ...settings,
    now: now.getTime(),
    dueTimes: await readEarliestDueTimes(connection),
    streakDays,
    todayReviewCount: today.reviewCount,
  }).map(formatReminder);
}
