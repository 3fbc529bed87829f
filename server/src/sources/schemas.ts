import {
  deckTitleSchema,
  MAX_NOTE_LENGTH,
  MAX_PHOTO_PAGE_COUNT,
  SOURCE_KINDS,
  SOURCE_STATUSES,
} from '@riffle/domain';
import { ez } from 'express-zod-api';
import { z } from 'zod';

import { FAILURE_CODES } from '../extraction/extraction-error';
import { idSchema } from '../http/schemas';
import { PROGRESS_UNITS } from './tables';

export const MAX_SOURCE_NAME_LENGTH = 120;
const MAX_URL_LENGTH = 2_000;
const MAX_RECORDING_PART_COUNT = 240;

const pageRangeSchema = z.object({ firstPage: z.int().min(1), lastPage: z.int().min(1) });

const commonShape = {
  id: idSchema.optional().describe('Chosen by the client, so that a repeated request is harmless'),
  deckId: idSchema.optional(),
  deckTitle: deckTitleSchema
    .optional()
    .describe(
      'Creates a deck; give this or deckId. With neither, a video gets a deck of its own title',
    ),
  name: z
    .string()
    .trim()
    .overwrite((name) => name.slice(0, MAX_SOURCE_NAME_LENGTH))
    .optional(),
};

export const newSourceSchema = z.discriminatedUnion('kind', [
  z.object({ ...commonShape, kind: z.literal('note'), text: z.string().max(MAX_NOTE_LENGTH) }),
  z.object({
    ...commonShape,
    kind: z.literal('video'),
    url: z.url({ protocol: /^https?$/, normalize: true }).max(MAX_URL_LENGTH),
  }),
  z.object({
    ...commonShape,
    kind: z.literal('photo'),
    mediaKeys: z.array(idSchema).min(1).max(MAX_PHOTO_PAGE_COUNT),
  }),
  z.object({
    ...commonShape,
    kind: z.literal('pdf'),
    mediaKeys: z.array(idSchema).min(1).max(1),
    pageRange: pageRangeSchema.optional(),
  }),
  z.object({
    ...commonShape,
    kind: z.literal('audio'),
    mediaKeys: z.array(idSchema).min(1).max(MAX_RECORDING_PART_COUNT),
  }),
]);

export type NewSource = z.output<typeof newSourceSchema>;

const sourceShape = {
  id: z.uuid(),
  deckId: z.uuid(),
  kind: z.enum(SOURCE_KINDS),
  name: z.string().describe('May be empty'),
  url: z.string().nullable(),
  mediaKeys: z.array(z.uuid()),
  pageRange: pageRangeSchema.nullable(),
  byteCount: z.int(),
  status: z.enum(SOURCE_STATUSES),
  progress: z
    .object({ unit: z.enum(PROGRESS_UNITS), completed: z.int(), total: z.int() })
    .nullable(),
  cardCount: z.int(),
  awardedXp: z.int(),
  unreadablePageNumbers: z.array(z.int()),
  failureCode: z.enum(FAILURE_CODES).nullable(),
  error: z.string().nullable().describe('For developers; the app words failureCode'),
  createdAt: ez.dateOut(),
  updatedAt: ez.dateOut(),
};

export const sourceSchema = z.object(sourceShape).meta({ id: 'Source' });

export const sourceWithTextSchema = z
  .object({
    ...sourceShape,
    extractedText: z.string().describe('Empty until the status is ready or failed'),
  })
  .meta({ id: 'SourceWithText' });
