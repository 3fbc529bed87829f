import { tzOffset } from '@date-fns/tz';
import { calculateLevel, getCurrentStreakDays, getLocalDate, type LocalDate } from '@riffle/domain';

import type { UserOutput } from './schemas';
import type { UserRow } from './tables';

export function getDateInTimezone(timezone: string, now: Date): LocalDate {
  return getLocalDate(now.getTime(), tzOffset(timezone, now));
}

/** `userSchema` strips the columns that it does not list. */
export function presentUser(user: UserRow, now: Date): UserOutput {
  const streakDays = getCurrentStreakDays(user, getDateInTimezone(user.timezone, now));
  return { ...user, level: calculateLevel(user.xp), streakDays };
}
