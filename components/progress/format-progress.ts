import type { LocalDate } from '@riffle/domain';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '@/i18n';

/** `pattern` is a date-fns format string. */
export function formatCalendarDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function toPercent(fraction: number): number {
  return Math.round(fraction * 100);
}

export function formatAccuracy(accuracy: number | null): string {
  if (accuracy === null) return i18n.t('progress.noValue');
  return i18n.t('progress.percent', { percent: toPercent(accuracy) });
}

export function formatStudyTime(studyMs: number): string {
  const minuteCount = Math.floor(studyMs / millisecondsInMinute);
  if (studyMs > 0 && minuteCount === 0) return i18n.t('progress.duration.underMinute');
  if (minuteCount < minutesInHour) {
    return i18n.t('progress.duration.minutes', { minutes: minuteCount });
  }
  return i18n.t('progress.duration.hours', {
    hours: Math.floor(minuteCount / minutesInHour),
    minutes: String(minuteCount % minutesInHour).padStart(2, '0'),
  });
}

export function formatDayLabel(day: { date: LocalDate; reviewCount: number }): string {
  const date = formatCalendarDate(day.date, 'EEEE d MMMM');
  return i18n.t('progress.reviews.dayLabel', { date, count: day.reviewCount });
}
