import { daysInYear, minutesInDay, monthsInYear } from 'date-fns/constants';

export interface IntervalParts {
  unit: 'minute' | 'hour' | 'day' | 'month' | 'year';
  count: number;
}

const HOURS_IN_DAY = 24;
/** Intervals up to this length are worded in days, which keeps the four grades distinguishable. */
const MAX_DAY_COUNT = 99;

/** Rounds an interval to the unit in which it is shown. */
export function getIntervalParts(intervalDays: number): IntervalParts {
  const minuteCount = Math.max(1, Math.round(intervalDays * minutesInDay));
  if (minuteCount < 60) return { unit: 'minute', count: minuteCount };
  const hourCount = Math.round(intervalDays * HOURS_IN_DAY);
  if (hourCount < HOURS_IN_DAY) return { unit: 'hour', count: hourCount };
  const dayCount = Math.round(intervalDays);
  if (dayCount <= MAX_DAY_COUNT) return { unit: 'day', count: dayCount };
  const yearCount = intervalDays / daysInYear;
  return yearCount < 2
    ? { unit: 'month', count: Math.round(yearCount * monthsInYear) }
    : { unit: 'year', count: Math.round(yearCount) };
}

/** Formats the time of day in the phone's own convention. */
export function formatTimeOfDay(at: number): string {
  return new Date(at).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return formatTimeOfDay(new Date(2000, 0, 1, 0, minuteOfDay).getTime());
}
