import { getLocalDate, type LocalDate } from '@riffle/domain';

/** Returns the phone's UTC offset at `time`, positive east of Greenwich. */
export function getUtcOffsetMinutes(time: Date | number): number {
  return -new Date(time).getTimezoneOffset();
}

/** Returns the date of `time` in the phone's time zone. */
export function getDeviceDate(time: Date | number): LocalDate {
  return getLocalDate(Number(time), getUtcOffsetMinutes(time));
}
