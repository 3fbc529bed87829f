import { bigint, bigserial, index, json, pgTable, uuid } from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';

export const realtimeEvents = pgTable(
  'realtime_events',
  {
    insertionOrder: bigserial({ mode: 'number' }).primaryKey(),
    /** Assigned after the commit, so ids are contiguous and follow commit order. */
    id: bigint({ mode: 'number' }).unique(),
    /** A user, group, conversation or live session; see `audienceMembers`. */
    audienceId: uuid().notNull(),
    payload: json().$type<object>().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.audienceId, table.id)],
);
