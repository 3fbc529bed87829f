import { and, eq, ne, type SQL } from 'drizzle-orm';

import type { Database, Transaction } from '../database/client';
import { liveSessions, type LiveSessionRow } from './tables';

/**
 * Calls `changeSession` for each active session that matches `condition`, in a transaction of its
 * own. The condition is checked again under the row lock, since another instance may be first.
 */
export async function forEachLockedSession(
  database: Database,
  condition: SQL | undefined,
  changeSession: (transaction: Transaction, session: LiveSessionRow) => Promise<unknown>,
): Promise<void> {
  const activeCondition = and(ne(liveSessions.state, 'ended'), condition);
  const candidates = await database
    .select({ id: liveSessions.id })
    .from(liveSessions)
    .where(activeCondition);
  const outcomes = await Promise.allSettled(
    candidates.map(({ id }) =>
      database.transaction(async (transaction) => {
        const [session] = await transaction
          .select()
          .from(liveSessions)
          .where(and(eq(liveSessions.id, id), activeCondition))
          .for('no key update');
        if (session) await changeSession(transaction, session);
      }),
    ),
  );
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}
