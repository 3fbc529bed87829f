import { boolean, index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';
import type { PdfSummary } from '../extraction/types';
import { users } from '../users/tables';

export const MEDIA_KINDS = ['image', 'pdf', 'audio'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const media = pgTable(
  'media',
  {
    /** Also the file's key in the media storage. */
    mediaKey: uuid().primaryKey(),
    /** Null once the account is deleted; the row stays until the clean-up has removed its file. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    contentType: text().notNull(),
    byteCount: integer().notNull(),
    receivedByteCount: integer().notNull().default(0),
    /** False until the whole file is in the media storage. */
    isStored: boolean().notNull().default(false),
    /** True once a source or an avatar has used the file; it then goes with its last user. */
    isClaimed: boolean().notNull().default(false),
    pdf: json().$type<PdfSummary>(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export type MediaRow = typeof media.$inferSelect;
