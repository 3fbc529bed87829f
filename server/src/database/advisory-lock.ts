import { sql } from 'drizzle-orm';

import type { Transaction } from './client';

/** Waits for the exclusive lock named `lockName`, which is released when the transaction ends. */
export async function acquireAdvisoryLock(
  transaction: Transaction,
  lockName: string,
): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}
