import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { decks } from '../decks/tables';

/** The imports that a deck has received, by which a retry is recognised. */
export const cardFileImports = pgTable(
  'card_file_imports',
  {
    deckId: uuid()
      .notNull()
      .references(() => decks.id, { onDelete: 'cascade' }),
    /** Chosen by the client. */
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.deckId, table.id] })],
);
