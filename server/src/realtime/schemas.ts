import { z } from 'zod';

import { messageSchema } from '../chat/schemas';
import { idSchema } from '../http/schemas';
import {
  liveQuestionSchema,
  liveParticipantSchema,
  liveRevealSchema,
  liveScoreSchema,
  liveSessionSummarySchema,
} from '../live/schemas';

export const clientFrameSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('authenticate'),
      token: z.string(),
      lastEventId: z.int().nonnegative().nullish().describe('Replay the events after this id'),
    }),
    z.object({
      type: z.literal('ping'),
      liveSessionId: idSchema.nullish().describe('The live session on screen'),
    }),
  ])
  .meta({ id: 'ClientFrame' });

export const CLOSE_CODE_BY_ERROR_CODE = {
  invalid_frame: 4400,
  unauthenticated: 4401,
  timeout: 4408,
  disconnected: 4409,
  rate_limited: 4429,
  internal_error: 4500,
} as const;

export type SocketErrorCode = keyof typeof CLOSE_CODE_BY_ERROR_CODE;

const checkpointShape = {
  lastEventId: z.int().describe("Each of the user's events up to this id has been sent"),
  serverTime: z.iso.datetime(),
};

const controlFrameSchemas = [
  z.object({
    type: z.literal('ready'),
    isResumed: z.boolean().describe('False when earlier events were not replayed'),
    ...checkpointShape,
  }),
  z.object({ type: z.literal('pong'), ...checkpointShape }),
  z.object({
    type: z.literal('error'),
    code: z.enum(Object.keys(CLOSE_CODE_BY_ERROR_CODE) as SocketErrorCode[]),
    message: z.string(),
  }),
] as const;

const refreshTopicSchema = z.enum(['groups', 'conversations', 'people', 'live-sessions']);

export type RefreshTopic = z.output<typeof refreshTopicSchema>;

const eventSchema = z.object({ id: z.int() });

const liveEventSchema = eventSchema.extend({
  liveSessionId: z.uuid(),
  version: z.int().describe("The session's version after this event; it rises by 1 per event"),
});

const eventSchemas = [
  eventSchema.extend({ type: z.literal('message'), message: messageSchema }),
  eventSchema.extend({
    type: z.literal('read'),
    conversationId: z.uuid(),
    lastReadSequence: z.int(),
  }),
  eventSchema.extend({ type: z.literal('refresh'), topics: z.array(refreshTopicSchema) }),
  liveEventSchema.extend({
    type: z.literal('join'),
    participant: liveParticipantSchema,
    hostId: z.uuid(),
  }),
  liveEventSchema.extend({
    type: z.literal('leave'),
    presentUserIds: z.array(z.uuid()),
    hostId: z.uuid().nullable(),
  }),
  liveEventSchema.extend({ type: z.literal('question'), question: liveQuestionSchema }),
  liveEventSchema.extend({ type: z.literal('answer'), userIds: z.array(z.uuid()) }),
  liveEventSchema.extend({
    type: z.literal('reveal'),
    reveal: liveRevealSchema,
    scores: z.array(liveScoreSchema),
  }),
  liveEventSchema.extend({ type: z.literal('advance'), summary: liveSessionSummarySchema }),
] as const;

export const serverFrameSchema = z
  .discriminatedUnion('type', [...controlFrameSchemas, ...eventSchemas])
  .meta({ id: 'ServerFrame' });

export type ServerFrame = z.output<typeof serverFrameSchema>;
export type ControlFrame = z.output<(typeof controlFrameSchemas)[number]>;

/** `Omit` applied to each member of a union. */
export type OmitFromEach<Union, Key extends string> = Union extends unknown
  ? Omit<Union, Key>
  : never;

export type EventPayload = OmitFromEach<z.output<(typeof eventSchemas)[number]>, 'id'>;
