import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { conversations, readMarkers } from './tables';

/** Moves the marker forward to `sequence`, at most to the newest message; returns its position. */
export async function advanceReadMarker(
  database: Queryable,
  {
    conversationId,
    userId,
    sequence,
  }: { conversationId: string; userId: string; sequence: number },
): Promise<number> {
  const lastReadSequence = sql`least(${sequence}::integer,
    (SELECT last_sequence FROM ${conversations} WHERE id = ${conversationId}))`;
  const rows = await database
    .insert(readMarkers)
    .values({ conversationId, userId, lastReadSequence })
    .onConflictDoUpdate({
      target: [readMarkers.conversationId, readMarkers.userId],
      set: {
        lastReadSequence: sql`greatest(${readMarkers.lastReadSequence}, excluded.last_read_sequence)`,
      },
    })
    .returning();
  return getOnlyRow(rows).lastReadSequence;
}
