import { addDays } from 'date-fns/addDays';
import { daysInWeek, millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

function formatLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

/** `utcOffsetMinutes` is positive east of Greenwich: 60 for Berlin in winter. */
export function getLocalDate(at: number, utcOffsetMinutes: number): LocalDate {
  return new Date(at + utcOffsetMinutes * millisecondsInMinute).toISOString().slice(0, 10);
}

/** Returns the instant at which `date` begins at `utcOffsetMinutes`. */
export function getLocalDateStart(date: LocalDate, utcOffsetMinutes: number): number {
  return Date.parse(date) - utcOffsetMinutes * millisecondsInMinute;
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function getEpochDay(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns `dayCount` consecutive dates, starting with `firstDate`. */
export function listLocalDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(firstDate, index));
}

/** Returns the Monday and the Sunday of the week that contains `date`. */
export function getWeekBounds(date: LocalDate): { firstDate: LocalDate; lastDate: LocalDate } {
  const firstDate = formatLocalDate(startOfISOWeek(parseISO(date)));
  return { firstDate, lastDate: addLocalDays(firstDate, daysInWeek - 1) };
}
