import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';
import { decks } from '../decks/tables';
import { groups } from '../groups/tables';
import { users } from '../users/tables';

export const MESSAGE_KINDS = ['text', 'deckShare', 'liveSession'] as const;

/** A group's conversation has a `groupId`; a direct one has two user ids instead. */
export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: uuid()
      .unique()
      .references(() => groups.id, { onDelete: 'cascade' }),
    firstUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    secondUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The `sequence` of the newest message; 0 without messages. */
    lastSequence: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    unique('conversations_user_pair').on(table.firstUserId, table.secondUserId),
    index().on(table.secondUserId),
    check('conversations_ordered_users', sql`${table.firstUserId} < ${table.secondUserId}`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    /** Chosen by the sender's app, which makes a retry idempotent. */
    id: uuid().primaryKey(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    /** Counts from 1 within the conversation, in commit order. */
    sequence: integer().notNull(),
    /** Null after the sender's account is deleted. */
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    text: text(),
    deckId: uuid().references(() => decks.id, { onDelete: 'set null' }),
    /** No foreign key: the note outlives the session. */
    liveSessionId: uuid(),
    sentAt: createTimestampColumn().notNull(),
  },
  (table) => [
    unique('messages_conversation_sequence').on(table.conversationId, table.sequence),
    index().on(table.senderId),
    index().on(table.deckId),
  ],
);

export type MessageRow = typeof messages.$inferSelect;

export const readMarkers = pgTable(
  'read_markers',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastReadSequence: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index().on(table.userId),
  ],
);
