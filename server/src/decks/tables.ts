import { DECK_COLORS, DECK_ICONS, VISIBILITIES } from '@riffle/domain';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';
import { users } from '../users/tables';

export const decks = pgTable(
  'decks',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    visibility: text({ enum: VISIBILITIES }).notNull().default('private'),
    color: text({ enum: DECK_COLORS }).notNull(),
    icon: text({ enum: DECK_ICONS }).notNull().default('book'),
    /** Keeps the deck out of its owner's main feed. */
    isPaused: boolean().notNull().default(false),
    copiedFromDeckId: uuid().references((): AnyPgColumn => decks.id, { onDelete: 'set null' }),
    cardCount: integer().notNull().default(0),
    /** The highest version among the deck's cards and tombstones. */
    version: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.ownerId), index().on(table.copiedFromDeckId)],
);

export type DeckRow = typeof decks.$inferSelect;

/** Every deck id that was ever in use. A row outlives its deck and account, so it holds a hash. */
export const usedDeckIds = pgTable('used_deck_ids', {
  idHash: text().primaryKey(),
});
