import { ACHIEVEMENT_CODES, CARD_STATES, REVIEW_RESULTS } from '@riffle/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { cards } from '../cards/tables';
import { createTimestampColumn } from '../database/columns';
import { decks } from '../decks/tables';
import { users } from '../users/tables';

const userColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

const userCardColumns = {
  ...userColumns,
  cardId: uuid()
    .notNull()
    .references(() => cards.id, { onDelete: 'cascade' }),
};

const scheduleColumns = {
  state: text({ enum: CARD_STATES }).notNull(),
  ease: doublePrecision().notNull(),
  intervalDays: doublePrecision().notNull(),
  reps: integer().notNull(),
  lapses: integer().notNull(),
};

const versionColumns = {
  /** `users.syncVersion` of the transaction that last wrote the row. */
  version: integer().notNull().default(1),
};

/** Append only. `cardId` has no foreign key, because the history outlives the card. */
export const reviewLogs = pgTable(
  'review_logs',
  {
    ...userColumns,
    id: uuid().notNull(),
    cardId: uuid().notNull(),
    result: text({ enum: REVIEW_RESULTS }).notNull(),
    msToAnswer: integer().notNull(),
    at: createTimestampColumn().notNull(),
    utcOffsetMinutes: smallint().notNull(),
    ...scheduleColumns,
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** The state that a card's latest log produced. A card without a row is new. */
export const reviewStates = pgTable(
  'review_states',
  {
    ...userCardColumns,
    /** A copy of `cards.deckId`, for counting by deck. */
    deckId: uuid().notNull(),
    ...scheduleColumns,
    dueAt: createTimestampColumn().notNull(),
    lastResult: text({ enum: REVIEW_RESULTS }).notNull(),
    lastReviewedAt: createTimestampColumn().notNull(),
    lastLogId: uuid().notNull(),
    ...versionColumns,
  },
  (table) => [
    primaryKey({ columns: [table.cardId, table.userId] }),
    index().on(table.userId, table.version),
    index('review_states_mastered_index')
      .on(table.userId, table.deckId)
      .where(sql`${table.state} = 'mastered'`),
  ],
);

/** A row stays after the card is unsuspended, so that the change reaches other phones. */
export const cardSuspensions = pgTable(
  'card_suspensions',
  { ...userCardColumns, isSuspended: boolean().notNull(), ...versionColumns },
  (table) => [
    primaryKey({ columns: [table.cardId, table.userId] }),
    index().on(table.userId, table.version),
  ],
);

export const dailySummaries = pgTable(
  'daily_summaries',
  {
    ...userColumns,
    date: date().notNull(),
    reviewCount: integer().notNull().default(0),
    correctCount: integer().notNull().default(0),
    newCardCount: integer().notNull().default(0),
    studyMs: doublePrecision().notNull().default(0),
    /** Includes deck generation XP, so a user's rows add up to `users.xp`. */
    xp: integer().notNull().default(0),
    ...versionColumns,
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.date] }),
    index().on(table.userId, table.version),
  ],
);

export const userAchievements = pgTable(
  'user_achievements',
  {
    ...userColumns,
    code: text({ enum: ACHIEVEMENT_CODES }).notNull(),
    unlockedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.code] })],
);

/** The decks that have earned their generation XP. */
export const deckXpAwards = pgTable('deck_xp_awards', {
  deckId: uuid()
    .primaryKey()
    .references(() => decks.id, { onDelete: 'cascade' }),
});
