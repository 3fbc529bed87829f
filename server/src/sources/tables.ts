import { SOURCE_KINDS, SOURCE_STATUSES } from '@riffle/domain';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';
import { decks } from '../decks/tables';

export const sources = pgTable(
  'sources',
  {
    id: uuid().primaryKey().defaultRandom(),
    deckId: uuid()
      .notNull()
      .references(() => decks.id, { onDelete: 'cascade' }),
    kind: text({ enum: SOURCE_KINDS }).notNull(),
    name: text().notNull(),
    status: text({ enum: SOURCE_STATUSES }).notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.deckId)],
);
