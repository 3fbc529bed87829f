import { CARD_TYPES } from '@riffle/domain';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';
import { decks } from '../decks/tables';
import { sources } from '../sources/tables';

export const cards = pgTable(
  'cards',
  {
    id: uuid().primaryKey().defaultRandom(),
    deckId: uuid()
      .notNull()
      .references(() => decks.id, { onDelete: 'cascade' }),
    sourceId: uuid().references(() => sources.id, { onDelete: 'set null' }),
    type: text({ enum: CARD_TYPES }).notNull(),
    prompt: text().notNull(),
    options: text().array().notNull(),
    correctIndex: integer(),
    answer: text().notNull(),
    explanation: text(),
    concept: text().notNull(),
    excerpt: text(),
    pageNumber: integer(),
    seconds: integer(),
    /** Regenerating a source keeps its edited cards. */
    isEdited: boolean().notNull().default(false),
    /** Order within the deck; unique there, with gaps. */
    position: integer().notNull(),
    /** Unique within the deck and increasing in commit order, so it serves as a sync cursor. */
    version: integer().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.deckId, table.position),
    index().on(table.deckId, table.version),
    index().on(table.sourceId),
  ],
);

export type CardRow = typeof cards.$inferSelect;

/** Tells phones about a deleted card. A client may reuse its id in another deck. */
export const cardTombstones = pgTable(
  'card_tombstones',
  {
    cardId: uuid().notNull(),
    deckId: uuid()
      .notNull()
      .references(() => decks.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.deckId, table.cardId] }),
    index().on(table.deckId, table.version),
  ],
);
