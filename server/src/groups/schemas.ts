import { ez } from 'express-zod-api';
import { z } from 'zod';

import { deckSchema } from '../decks/schemas';
import { personSchema } from '../people/person';

export const groupSummarySchema = z
  .object({ id: z.uuid(), name: z.string(), memberCount: z.int(), deckCount: z.int() })
  .meta({ id: 'GroupSummary' });

export const groupInvitationSchema = z
  .object({ group: groupSummarySchema, inviter: personSchema })
  .meta({ id: 'GroupInvitation' });

const groupMemberSchema = z
  .object({
    person: personSchema,
    weeklyXp: z.int().nullable().describe('Null if the member’s figures are hidden'),
    rank: z.int().nullable().describe('Members with equal XP share a rank. Null without XP'),
  })
  .meta({ id: 'GroupMember' });

const deckLearnerSchema = z
  .object({ userId: z.uuid(), seenCount: z.int(), masteredCount: z.int() })
  .meta({ id: 'DeckLearner' });

const groupDeckSchema = deckSchema
  .pick({ id: true, ownerId: true, title: true, color: true, icon: true, cardCount: true })
  .extend({
    learners: z
      .array(deckLearnerSchema)
      .describe('Members with visible figures who own the deck or subscribe to it, best first'),
  })
  .meta({ id: 'GroupDeck' });

export const groupSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    ownerId: z.uuid(),
    conversationId: z.uuid(),
    memberIds: z.array(z.uuid()),
    deckIds: z.array(z.uuid()),
    createdAt: ez.dateOut(),
    members: z.array(groupMemberSchema).describe('The weekly leaderboard, best first'),
    decks: z.array(groupDeckSchema),
    invitees: z.array(personSchema).describe('Empty unless the caller owns the group'),
  })
  .meta({ id: 'Group' });

export type Group = z.input<typeof groupSchema>;
export type GroupSummary = z.output<typeof groupSummarySchema>;
export type GroupInvitation = z.output<typeof groupInvitationSchema>;
