import { getWeekBounds, listLocalDates, addLocalDays, type LocalDate } from '@riffle/domain';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A calendar month as `YYYY-MM`. String order is chronological order. */
export type CalendarMonth = string;

export function getCalendarMonth(date: LocalDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Returns the weeks, Monday to Sunday, that contain a day of `month`. */
export function listCalendarWeeks(month: CalendarMonth): LocalDate[][] {
  const weeks: LocalDate[][] = [];
  let monday = getWeekBounds(`${month}-01`).firstDate;
  while (getCalendarMonth(monday) <= month) {
    weeks.push(listLocalDates(monday, daysInWeek));
    monday = addLocalDays(monday, daysInWeek);
  }
  return weeks;
}
