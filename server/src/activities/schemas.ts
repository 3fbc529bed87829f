import { ACHIEVEMENT_CODES } from '@riffle/domain';
import { ez } from 'express-zod-api';
import { z } from 'zod';

import { personSchema } from '../people/person';

const deckShape = { id: z.uuid(), title: z.string(), cardCount: z.int() };

const payloadSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('studied'),
    deck: z.object(deckShape).nullable().describe('Null for decks that the caller may not see'),
    reviewCount: z.int(),
    correctCount: z.int(),
  }),
  z.object({ kind: z.literal('deckCreated'), deck: z.object(deckShape) }),
  z.object({ kind: z.literal('levelUp'), level: z.int() }),
  z.object({ kind: z.literal('achievement'), code: z.enum(ACHIEVEMENT_CODES) }),
]);

export const activitySchema = z
  .object({
    id: z.uuid(),
    person: personSchema,
    at: ez.dateOut(),
    payload: payloadSchema,
    reactionCount: z.int(),
    hasReacted: z.boolean(),
    reactors: z.array(personSchema).describe("The latest few, on the caller's own activities only"),
  })
  .meta({ id: 'Activity' });

export type Activity = z.input<typeof activitySchema>;
