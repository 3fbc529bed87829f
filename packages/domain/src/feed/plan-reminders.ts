import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import { set } from 'date-fns/set';

import { STREAK_REVIEW_COUNT } from '../progress/streak';

export const MAX_DAILY_REMINDER_COUNT = 3;
export const STREAK_REMINDER_MINUTE_OF_DAY = 20 * 60;

/** Keeps the plan far below the 64 pending notifications that iOS retains. */
const PLANNED_DAY_COUNT = 7;
const MIN_REMINDER_SPACING_MS = 30 * millisecondsInMinute;

export type PlannedReminder =
  | { kind: 'study'; at: number; dueCount: number }
  | { kind: 'streak'; at: number; streakDays: number; remainingReviewCount: number };

export interface ReminderInput {
  now: number;
  /** Wall-clock times as minutes after midnight. */
  minutesOfDay: readonly number[];
  isStreakReminderEnabled: boolean;
  /** The earliest due times of the cards in the main feed. */
  dueTimes: readonly number[];
  streakDays: number;
  todayReviewCount: number;
}

/** Returns the instant of `minuteOfDay` in the device's time zone, `dayOffset` days from `now`. */
function getWallClockTime(now: number, minuteOfDay: number, dayOffset: number): number {
  const time = { hours: 0, minutes: minuteOfDay, seconds: 0, milliseconds: 0 };
  return set(addDays(now, dayOffset), time).getTime();
}

function planStudyReminders({ now, minutesOfDay, dueTimes }: ReminderInput): PlannedReminder[] {
  const dayOffsets = Array.from({ length: PLANNED_DAY_COUNT }, (_, dayOffset) => dayOffset);
  return dayOffsets
    .flatMap((dayOffset) => minutesOfDay.map((minute) => getWallClockTime(now, minute, dayOffset)))
    .map((at) => ({
      kind: 'study' as const,
      at,
      dueCount: dueTimes.filter((dueAt) => dueAt <= at).length,
    }))
    .filter(({ at, dueCount }) => at > now && dueCount > 0);
}

/** The streak is at risk today until today qualifies, and tomorrow from then on. */
function planStreakReminder(input: ReminderInput): PlannedReminder | null {
  const { now, isStreakReminderEnabled, streakDays, todayReviewCount } = input;
  if (!isStreakReminderEnabled || streakDays === 0) return null;
  const hasQualifiedToday = todayReviewCount >= STREAK_REVIEW_COUNT;
  const at = getWallClockTime(now, STREAK_REMINDER_MINUTE_OF_DAY, hasQualifiedToday ? 1 : 0);
  const remainingReviewCount = STREAK_REVIEW_COUNT - (hasQualifiedToday ? 0 : todayReviewCount);
  return at > now ? { kind: 'streak', at, streakDays, remainingReviewCount } : null;
}

/** Returns the reminders to schedule, in time order, assuming that no further review is made. */
export function planReminders(input: ReminderInput): PlannedReminder[] {
  const studyReminders = planStudyReminders(input);
  const streakReminder = planStreakReminder(input);
  const reminders = streakReminder
    ? [
        streakReminder,
        ...studyReminders.filter(
          ({ at }) => Math.abs(at - streakReminder.at) >= MIN_REMINDER_SPACING_MS,
        ),
      ]
    : studyReminders;
  return reminders.sort((first, second) => first.at - second.at);
}
