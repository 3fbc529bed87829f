import { getWeekBounds, type LocalDate } from '@riffle/domain';

import { getDateInTimezone } from './present-user';

/** The current date, and the Monday and Sunday of its week. */
type Calendar = Record<'today' | 'firstDate' | 'lastDate', LocalDate>;

/** Returns a lookup that calculates each timezone's calendar once, however many users share it. */
export function createCalendarLookup(now: Date): (timezone: string) => Calendar {
  const calendarByTimezone = new Map<string, Calendar>();
  return (timezone) => {
    let calendar = calendarByTimezone.get(timezone);
    if (!calendar) {
      const today = getDateInTimezone(timezone, now);
      calendar = { today, ...getWeekBounds(today) };
      calendarByTimezone.set(timezone, calendar);
    }
    return calendar;
  };
}
