import { DECK_COLORS, DECK_ICONS, VISIBILITIES } from '@riffle/domain';
import { ez } from 'express-zod-api';
import { z } from 'zod';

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

/** `canCopy` is false when only a group makes the deck visible to the caller. */
export const viewedDeckSchema = z
  .object({ ...deckSchema.shape, canCopy: z.boolean() })
  .meta({ id: 'ViewedDeck' });
