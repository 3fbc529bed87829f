import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** The columns and their order are those that rate-limiter-flexible expects. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  /** Milliseconds since the epoch. */
  expire: bigint({ mode: 'number' }),
});
