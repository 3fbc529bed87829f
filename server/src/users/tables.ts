import { REVIEW_PACES, SIGN_IN_METHODS, VISIBILITIES } from '@riffle/domain';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Unique among password accounts only. Empty if the provider gave none. */
    email: text().notNull(),
    signInMethod: text({ enum: SIGN_IN_METHODS }).notNull().default('password'),
    passwordHash: text(),
    /** Null until the user chooses one, right after signing up. */
    handle: text().unique(),
    displayName: text().notNull().default(''),
    avatarKey: text(),
    timezone: text().notNull().default('UTC'),
    progressVisibility: text({ enum: VISIBILITIES }).notNull().default('friends'),
    reviewPace: text({ enum: REVIEW_PACES }).notNull().default('standard'),
    xp: integer().notNull().default(0),
    /** Length of the streak that ends on `lastStudyDate`; it may have lapsed since. */
    streakDays: integer().notNull().default(0),
    /** The latest local date that counts towards a streak. */
    lastStudyDate: date(),
    longestStreakDays: integer().notNull().default(0),
    reviewCount: integer().notNull().default(0),
    /**
     * An upper bound of the mastered cards: the latest count plus the mastered logs since. It spares
     * most uploads the count. Null until the first count.
     */
    masteredCardBound: integer(),
    /** Also counts the messages of deleted conversations. */
    sentMessageCount: integer().notNull().default(0),
    /** Raised by every transaction that changes a review state, suspension or daily total. */
    syncVersion: integer().notNull().default(1),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex()
      .on(table.email)
      .where(sql`${table.signInMethod} = 'password'`),
    index('users_handle_prefix_index').on(table.handle.op('text_pattern_ops')),
  ],
);

export type UserRow = typeof users.$inferSelect;
