import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { buildDeckCopyableCondition, buildDeckVisibleCondition } from '../access/decks';
import type { Queryable } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { presentDeck } from '../decks/present-deck';
import { viewedDeckSchema } from '../decks/schemas';
import { decks } from '../decks/tables';
import { users } from '../users/tables';
import { buildRelatedPersonColumns, relatedPersonSchema } from './related-person';
import { follows } from './tables';

export const profileSchema = z
  .object({ ...relatedPersonSchema.shape, followerCount: z.int(), followingCount: z.int() })
  .meta({ id: 'Profile' });

export const profileDeckSchema = z
  .object({ ...viewedDeckSchema.shape, copyCount: z.int() })
  .meta({ id: 'ProfileDeck' });

export async function getProfile(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<z.output<typeof profileSchema>> {
  const rows = await database
    .select({
      ...buildRelatedPersonColumns(viewerId),
      followerCount: database.$count(follows, eq(follows.followeeId, userId)),
      followingCount: database.$count(follows, eq(follows.followerId, userId)),
    })
    .from(users)
    .where(eq(users.id, userId));
  return getOnlyRow(rows);
}

/** Lists the user's decks that the viewer may read, most recent first. */
export async function listProfileDecks(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<z.input<typeof profileDeckSchema>[]> {
  const copyCount = sql<number>`(SELECT count(*)::int FROM ${decks} AS copy
    WHERE copy.copied_from_deck_id = ${decks}.id)`;
  const rows = await database
    .select({ deck: decks, copyCount, canCopy: buildDeckCopyableCondition(viewerId) })
    .from(decks)
    .where(and(eq(decks.ownerId, userId), buildDeckVisibleCondition(viewerId)))
    .orderBy(desc(decks.createdAt));
  return rows.map(({ deck, ...fields }) => ({ ...presentDeck(deck, viewerId), ...fields }));
}
