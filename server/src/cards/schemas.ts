import { CARD_TYPES } from '@riffle/domain';
import { ez } from 'express-zod-api';
import { z } from 'zod';

export const cardSchema = z
  .object({
    id: z.uuid(),
    deckId: z.uuid(),
    sourceId: z.uuid().nullable(),
    type: z.enum(CARD_TYPES),
    prompt: z.string(),
    options: z.array(z.string()),
    correctIndex: z.int().nullable(),
    answer: z.string(),
    explanation: z.string().nullable(),
    concept: z.string(),
    excerpt: z.string().nullable(),
    pageNumber: z.int().nullable(),
    seconds: z.int().nullable(),
    position: z.int(),
    createdAt: ez.dateOut(),
  })
  .meta({ id: 'Card' });
