import { SOURCE_KINDS, SOURCE_STATUSES } from '@riffle/domain';
import {
  type AnyPgColumn,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { cards } from '../cards/tables';
import { createTimestampColumn } from '../database/columns';
import { decks } from '../decks/tables';
import { FAILURE_CODES } from '../extraction/extraction-error';
import type { PageRange } from '../extraction/types';
import type { TextSegment } from '../generation/types';
import { users } from '../users/tables';
import type { TaskInput, TaskOutput } from './tasks/types';

export const PROGRESS_UNITS = ['bytes', 'pages', 'seconds'] as const;

export interface SourceProgress {
  unit: (typeof PROGRESS_UNITS)[number];
  completed: number;
  total: number;
}

export const sources = pgTable(
  'sources',
  {
    id: uuid().primaryKey().defaultRandom(),
    deckId: uuid()
      .notNull()
      .references(() => decks.id, { onDelete: 'cascade' }),
    /** The deck's owner. */
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The deck was made for this source, and goes with it while it is empty. */
    hasOwnDeck: boolean().notNull().default(false),
    /** Starts the positions reserved for the first cards, since jobs finish in any order. */
    firstCardPosition: integer().notNull().default(1),
    kind: text({ enum: SOURCE_KINDS }).notNull(),
    name: text().notNull(),
    url: text(),
    mediaKeys: uuid().array().notNull().default([]),
    byteCount: integer().notNull().default(0),
    pageRange: json().$type<PageRange>(),
    status: text({ enum: SOURCE_STATUSES }).notNull(),
    progress: json().$type<SourceProgress>(),
    extractedText: text().notNull().default(''),
    segments: json().$type<TextSegment[]>().notNull().default([]),
    unreadablePageNumbers: integer().array().notNull().default([]),
    failureCode: text({ enum: FAILURE_CODES }),
    error: text(),
    awardedXp: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.deckId), index().on(table.ownerId), index().on(table.status)],
);

export type SourceRow = typeof sources.$inferSelect;

/** The work of a running source. A task is `waiting` until its owner's turn, then has one job. */
export const sourceTasks = pgTable(
  'source_tasks',
  {
    id: uuid().primaryKey().defaultRandom(),
    sourceId: uuid()
      .notNull()
      .references(() => sources.id, { onDelete: 'cascade' }),
    ownerId: uuid().notNull(),
    queueName: text().notNull(),
    /** Order among the tasks that were added together. */
    position: integer().notNull(),
    status: text({ enum: ['waiting', 'queued', 'done'] })
      .notNull()
      .default('waiting'),
    input: json().$type<TaskInput>().notNull(),
    output: json().$type<TaskOutput>(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.sourceId), index().on(table.ownerId, table.status)],
);

/** The card that a source produced for a concept. A null `cardId` means that the user deleted it. */
export const generatedConcepts = pgTable(
  'generated_concepts',
  {
    sourceId: uuid()
      .notNull()
      .references(() => sources.id, { onDelete: 'cascade' }),
    conceptKey: text().notNull(),
    cardId: uuid().references((): AnyPgColumn => cards.id, { onDelete: 'set null' }),
  },
  (table) => [
    primaryKey({ columns: [table.sourceId, table.conceptKey] }),
    index().on(table.cardId),
  ],
);
