import {
  ACHIEVEMENT_CODES,
  CARD_STATES,
  DECK_COLORS,
  DECK_ICONS,
  MAX_INTERVAL_DAYS,
  MIN_EASE,
  REVIEW_RESULTS,
  SOURCE_KINDS,
  VISIBILITIES,
} from '@riffle/domain';
import { z } from 'zod';

import { cardSchema } from '../cards/schemas';
import { idSchema } from '../http/schemas';

const MAX_LOG_COUNT = 500;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

const countSchema = z.int32().nonnegative();
// PostgreSQL produced these values, so the formats are documented but not checked again.
const storedIdSchema = z.string().meta({ format: 'uuid' });
const storedTimeSchema = z.string().meta({ format: 'date-time' });

const reviewLogSchema = z
  .object({
    id: idSchema,
    cardId: idSchema,
    result: z.enum(REVIEW_RESULTS),
    msToAnswer: countSchema,
    at: z.iso
      .datetime({ offset: true })
      .refine((at) => at >= '1970', 'Expected a time in 1970 or later'),
    utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
    reviewState: z.object({
      state: z.enum(CARD_STATES),
      ease: z.number().min(MIN_EASE),
      intervalDays: z.number().nonnegative().max(MAX_INTERVAL_DAYS),
      reps: countSchema,
      lapses: countSchema,
    }),
  })
  .meta({ id: 'ReviewLog' });

export const syncInputSchema = z.object({
  logs: z.array(reviewLogSchema).max(MAX_LOG_COUNT),
  cursor: z.string().nullish(),
});

const studiedDeckSchema = z
  .object({
    id: storedIdSchema,
    ownerId: storedIdSchema,
    title: z.string(),
    visibility: z.enum(VISIBILITIES),
    color: z.enum(DECK_COLORS),
    icon: z.enum(DECK_ICONS),
    isPaused: z.boolean(),
    createdAt: storedTimeSchema,
  })
  .meta({ id: 'StudiedDeck' });

const studiedCardSchema = cardSchema
  .omit({ createdAt: true })
  .extend({ sourceKind: z.enum(SOURCE_KINDS).nullable(), sourceName: z.string().nullable() })
  .meta({ id: 'StudiedCard' });

const reviewStateSchema = z
  .object({
    cardId: storedIdSchema,
    state: z.enum(CARD_STATES),
    ease: z.number(),
    intervalDays: z.number(),
    dueAt: storedTimeSchema,
    reps: z.int(),
    lapses: z.int(),
    lastResult: z.enum(REVIEW_RESULTS),
    lastReviewedAt: storedTimeSchema,
  })
  .meta({ id: 'ReviewState' });

export const suspensionSchema = z
  .object({ cardId: storedIdSchema, isSuspended: z.boolean() })
  .meta({ id: 'Suspension' });

export const dailySummarySchema = z
  .object({
    date: z.iso.date(),
    reviewCount: z.int(),
    correctCount: z.int(),
    newCardCount: z.int(),
    studyMs: z.int(),
    xp: z.int(),
  })
  .meta({ id: 'DailySummary' });

export const syncPageSchema = z
  .object({
    decks: z.array(studiedDeckSchema).describe('Every deck that the user may study'),
    cards: z.array(studiedCardSchema),
    deletedCardIds: z.array(storedIdSchema),
    reviewStates: z.array(reviewStateSchema),
    suspensions: z.array(suspensionSchema),
    dailySummaries: z.array(dailySummarySchema),
    achievements: z
      .array(z.object({ code: z.enum(ACHIEVEMENT_CODES), unlockedAt: storedTimeSchema }))
      .describe('Every unlocked achievement when one is new since `cursor`; otherwise empty'),
    cursor: z.string(),
    hasMore: z.boolean().describe('True when another request with `cursor` returns more changes'),
  })
  .meta({ id: 'SyncPage' });

export type SyncPage = z.input<typeof syncPageSchema>;
