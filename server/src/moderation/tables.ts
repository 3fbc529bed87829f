import { REPORT_REASONS, REPORT_TARGET_KINDS } from '@riffle/domain';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';
import { users } from '../users/tables';

/** Open reports only: handling a report deletes it. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The reported user, or the author of the reported message or deck. */
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    targetKind: text({ enum: REPORT_TARGET_KINDS }).notNull(),
    /** Unique only within `targetKind`, since clients choose the ids of decks and messages. */
    targetId: uuid().notNull(),
    /** The target's text when it was first reported, in case its author changes it. */
    snapshot: text().notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    details: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    unique('reports_reporter_target').on(table.reporterId, table.targetKind, table.targetId),
    index().on(table.authorId),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
