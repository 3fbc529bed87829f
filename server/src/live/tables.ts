import { REVIEW_RESULTS } from '@riffle/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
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
import { groups } from '../groups/tables';
import { users } from '../users/tables';

export const LIVE_STATES = ['lobby', 'question', 'reveal', 'ended'] as const;

export const liveSessions = pgTable(
  'live_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    /** Null while nobody is present. */
    hostId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Null after the deck is deleted, until the sweep has deleted the session and told the group. */
    deckId: uuid().references(() => decks.id, { onDelete: 'set null' }),
    state: text({ enum: LIVE_STATES }).notNull().default('lobby'),
    currentIndex: integer().notNull().default(0),
    questionCount: integer().notNull(),
    /** Only answers to the first `revealedCount` questions may be shown. */
    revealedCount: integer().notNull().default(0),
    /** When the current question was asked; the creation time while in the lobby. */
    questionStartedAt: createTimestampColumn().notNull(),
    answersAnnouncedAt: createTimestampColumn().notNull().defaultNow(),
    /** The number of events published about the session. */
    version: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex('live_sessions_one_active_per_group')
      .on(table.groupId)
      .where(sql`${table.state} <> 'ended'`),
    index().on(table.groupId),
    index().on(table.deckId),
    index().on(table.hostId),
  ],
);

export type LiveSessionRow = Omit<
  typeof liveSessions.$inferSelect,
  'answersAnnouncedAt' | 'createdAt'
>;

/** The cards as they are asked, so that editing a card does not change a running session. */
export const liveQuestions = pgTable(
  'live_questions',
  {
    liveSessionId: uuid()
      .notNull()
      .references(() => liveSessions.id, { onDelete: 'cascade' }),
    questionIndex: integer().notNull(),
    cardId: uuid().notNull(),
    prompt: text().notNull(),
    /** Empty for a typed answer. */
    options: text().array().notNull(),
    correctIndex: integer(),
    answer: text().notNull(),
    explanation: text(),
  },
  (table) => [primaryKey({ columns: [table.liveSessionId, table.questionIndex] })],
);

export type LiveQuestionRow = typeof liveQuestions.$inferSelect;

export const liveParticipants = pgTable(
  'live_participants',
  {
    liveSessionId: uuid()
      .notNull()
      .references(() => liveSessions.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    joinedAt: createTimestampColumn().notNull(),
    lastSeenAt: createTimestampColumn().notNull(),
    /** Null while the participant is present. */
    leftAt: createTimestampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.liveSessionId, table.userId] }),
    index().on(table.userId),
  ],
);

export const liveAnswers = pgTable(
  'live_answers',
  {
    liveSessionId: uuid()
      .notNull()
      .references(() => liveSessions.id, { onDelete: 'cascade' }),
    questionIndex: integer().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The chosen option or the typed text. */
    text: text().notNull(),
    result: text({ enum: REVIEW_RESULTS }).notNull(),
    msToAnswer: integer().notNull(),
    /** True once an `answer` event has named the user. */
    isAnnounced: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.liveSessionId, table.questionIndex, table.userId] }),
    index().on(table.userId),
  ],
);

export type LiveAnswerRow = Omit<typeof liveAnswers.$inferSelect, 'isAnnounced'>;
