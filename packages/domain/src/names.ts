import { z } from 'zod';

import { MAX_DECK_TITLE_LENGTH, MAX_GROUP_NAME_LENGTH } from './limits';

export const deckTitleSchema = z.string().trim().min(1).max(MAX_DECK_TITLE_LENGTH);

export const groupNameSchema = z.string().trim().min(1).max(MAX_GROUP_NAME_LENGTH);

/** Cuts `title` to the length of a deck title without splitting a surrogate pair. */
export function truncateTitle(title: string): string {
  return title
    .trim()
    .slice(0, MAX_DECK_TITLE_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}
