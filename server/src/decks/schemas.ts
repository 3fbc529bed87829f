import { DECK_COLORS, DECK_ICONS, MAX_DECK_TITLE_LENGTH, VISIBILITIES } from '@riffle/domain';
import { ez } from 'express-zod-api';
import { z } from 'zod';

export const deckTitleSchema = z.string().trim().min(1).max(MAX_DECK_TITLE_LENGTH);

export const deckSchema = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    title: z.string(),
    visibility: z.enum(VISIBILITIES),
    color: z.enum(DECK_COLORS),
    icon: z.enum(DECK_ICONS),
    isPaused: z.boolean(),
    copiedFromDeckId: z.uuid().nullable(),
    cardCount: z.int(),
    createdAt: ez.dateOut(),
    updatedAt: ez.dateOut(),
  })
  .meta({ id: 'Deck' });
