import { DECK_COLORS, DECK_ICONS, REVIEW_RESULTS } from '@riffle/domain';
import { z } from 'zod';

import { allowNull } from '../http/schemas';
import { personSchema } from '../people/person';
import { LIVE_STATES } from './tables';

export const liveSessionSummarySchema = z
  .object({
    id: z.uuid(),
    groupId: z.uuid(),
    groupName: z.string(),
    deckId: z.uuid(),
    deckTitle: z.string(),
    deckColor: z.enum(DECK_COLORS),
    deckIcon: z.enum(DECK_ICONS),
    hostId: z.uuid().nullable(),
    state: z.enum(LIVE_STATES),
    currentIndex: z.int(),
    questionCount: z.int(),
  })
  .meta({ id: 'LiveSessionSummary' });

export const liveParticipantSchema = z
  .object({ person: personSchema, isPresent: z.boolean() })
  .meta({ id: 'LiveParticipant' });

export const liveQuestionSchema = z
  .object({
    index: z.int(),
    prompt: z.string(),
    options: z.array(z.string()).describe('Empty when the answer is typed'),
    deadlineAt: z.iso.datetime(),
  })
  .meta({ id: 'LiveQuestion' });

const liveAnswerSchema = z
  .object({
    userId: z.uuid(),
    text: z.string(),
    result: z.enum(REVIEW_RESULTS),
    msToAnswer: z.int(),
  })
  .meta({ id: 'LiveAnswer' });

export const liveRevealSchema = z
  .object({
    correctIndex: z.int().nullable(),
    answer: z.string(),
    explanation: z.string().nullable(),
    answers: z.array(liveAnswerSchema).describe('Correct answers first, then by speed'),
    unansweredUserIds: z.array(z.uuid()),
  })
  .meta({ id: 'LiveReveal' });

export const liveScoreSchema = z
  .object({ userId: z.uuid(), rank: z.int(), correctCount: z.int(), xp: z.int() })
  .meta({ id: 'LiveScore' });

export const liveSessionSchema = z
  .object({
    ...liveSessionSummarySchema.shape,
    version: z.int(),
    serverTime: z.iso.datetime(),
    participants: z.array(liveParticipantSchema),
    question: allowNull(liveQuestionSchema),
    answeredUserIds: z.array(z.uuid()),
    ownAnswerText: z.string().nullable(),
    reveal: allowNull(liveRevealSchema),
    scores: z.array(liveScoreSchema).describe('Over the revealed questions, best first'),
  })
  .meta({ id: 'LiveSession' });

export const missedCardSchema = z
  .object({
    cardId: z.uuid(),
    prompt: z.string(),
    answer: z.string(),
    explanation: z.string().nullable(),
    ownAnswerText: z.string().nullable(),
  })
  .meta({ id: 'MissedCard' });

export type LiveSessionSummary = z.output<typeof liveSessionSummarySchema>;
export type LiveQuestion = z.output<typeof liveQuestionSchema>;
export type LiveReveal = z.output<typeof liveRevealSchema>;
export type LiveScore = z.output<typeof liveScoreSchema>;
export type LiveSession = z.output<typeof liveSessionSchema>;
export type MissedCard = z.output<typeof missedCardSchema>;
