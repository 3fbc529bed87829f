import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';

/** One row for each running job, which its worker keeps renewing. */
export const jobLeases = pgTable('job_leases', {
  jobId: uuid().primaryKey(),
  jobName: text().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});
