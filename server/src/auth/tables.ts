import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';
import { users } from '../users/tables';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
