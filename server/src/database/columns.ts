import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A `timestamptz` with the millisecond precision of `Date`, so that values round-trip. */
export function createTimestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
