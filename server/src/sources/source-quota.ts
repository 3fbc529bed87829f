import { count, eq, sql } from 'drizzle-orm';

import type { Transaction } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { enforceQuota } from '../quotas/quotas';
import { sources } from './tables';

export async function enforceSourceQuota(transaction: Transaction, ownerId: string): Promise<void> {
  const { sourceCount, textByteCount } = getOnlyRow(
    await transaction
      .select({
        sourceCount: count(),
        // octet_length reads a text's stored size, not the text.
        textByteCount: sql`sum(octet_length(${sources.extractedText}))`.mapWith(Number),
      })
      .from(sources)
      .where(eq(sources.ownerId, ownerId)),
  );
  enforceQuota('sources', sourceCount);
  enforceQuota('sourceTextBytes', textByteCount);
}
