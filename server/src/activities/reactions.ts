import { and, desc, eq, inArray } from 'drizzle-orm';

import { requireVisibleActivity } from '../access/activities';
import { buildPersonVisibleCondition } from '../access/people';
import type { Queryable, Transaction } from '../database/client';
import { ApiError } from '../http/api-error';
import { personColumns, type Person } from '../people/person';
import { publishRefresh } from '../realtime/publish';
import { users } from '../users/tables';
import { listEntryParts } from './entries';
import { reactions } from './tables';

export interface Reaction {
  activityId: string;
  person: Person;
}

/** Lists the reactions to `activityIds`, most recent first, without those of blocked users. */
export function listReactions(
  database: Queryable,
  viewerId: string,
  activityIds: string[],
): Promise<Reaction[]> {
  return database
    .select({ activityId: reactions.activityId, person: personColumns })
    .from(reactions)
    .innerJoin(users, eq(users.id, reactions.userId))
    .where(and(inArray(reactions.activityId, activityIds), buildPersonVisibleCondition(viewerId)))
    .orderBy(desc(reactions.createdAt));
}

/** Reacting twice changes nothing. */
export async function addReaction(
  transaction: Transaction,
  userId: string,
  activityId: string,
  now: Date,
): Promise<void> {
  const ownerId = await requireVisibleActivity(transaction, userId, activityId);
  if (ownerId === userId) {
    throw new ApiError('forbidden', `Activity ${activityId} is the caller's own`);
  }
  const insertedReactions = await transaction
    .insert(reactions)
    .values({ activityId, userId, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (insertedReactions.length === 0) return;
  await publishRefresh(transaction, { userIds: [ownerId] }, ['people']);
}

/** Removes the user's reaction from every part of the entry. */
export async function removeReaction(
  database: Queryable,
  userId: string,
  entryId: string,
): Promise<void> {
  const parts = await listEntryParts(database, userId, [entryId]);
  const activityIds = parts.map((part) => part.activityId);
  await database
    .delete(reactions)
    .where(and(eq(reactions.userId, userId), inArray(reactions.activityId, activityIds)));
}
