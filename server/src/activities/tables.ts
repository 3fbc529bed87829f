import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';
import { activities } from '../reviews/tables';
import { users } from '../users/tables';

export const reactions = pgTable(
  'reactions',
  {
    activityId: uuid()
      .notNull()
      .references(() => activities.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.activityId, table.userId] }), index().on(table.userId)],
);
