import { ACHIEVEMENT_CODES } from '@riffle/domain';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';
import { decks } from '../decks/tables';
import { users } from '../users/tables';

const ACTIVITY_KINDS = ['studied', 'deckCreated', 'levelUp', 'achievement'] as const;

export const activities = pgTable(
  'activities',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: ACTIVITY_KINDS }).notNull(),
    /** For `studied`, the time of the latest review. */
    at: createTimestampColumn().notNull(),
    /** `studied` and `deckCreated`. Null once the deck is gone; a date can have several such rows. */
    deckId: uuid().references(() => decks.id, { onDelete: 'set null' }),
    /** `studied`: the user's local date. */
    date: date(),
    reviewCount: integer(),
    correctCount: integer(),
    /** `levelUp`. */
    level: integer(),
    /** `achievement`. */
    achievementCode: text({ enum: ACHIEVEMENT_CODES }),
  },
  (table) => [
    uniqueIndex().on(table.deckId, table.userId, table.date),
    index().on(table.userId, table.at),
    index('activities_milestone_index')
      .on(table.userId)
      .where(sql`${table.kind} IN ('levelUp', 'achievement')`),
  ],
);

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
