import { and, eq, inArray, sql } from 'drizzle-orm';

import { requireVisibleActivity } from '../access/activities';
import { buildPersonVisibleCondition } from '../access/people';
import { VIEWER_ID } from '../access/relationships';
import type { Queryable, Transaction } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { ApiError } from '../http/api-error';
import { personJson, type Person } from '../people/person';
import { publishRefresh } from '../realtime/publish';
import { users } from '../users/tables';
import { queryEntryParts } from './entries';
import { reactions } from './tables';

export interface Reaction {
  activityId: string;
  person: Person;
}

/** Lists the reactions to `activityIds`, most recent first, without those of blocked users. */
export const queryReactions = defineNamedQuery<
  { viewerId: string; activityIds: string[] },
  Reaction
>(
  'list_reactions',
  sql`SELECT activity_id AS "activityId", ${personJson} AS person
    FROM ${reactions} JOIN ${users} ON ${users.id} = ${reactions.userId}
    WHERE activity_id = ANY (${sql.placeholder('activityIds')})
      AND ${buildPersonVisibleCondition(VIEWER_ID)}
    ORDER BY ${reactions.createdAt} DESC`,
);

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
  const parts = await queryEntryParts(database, { viewerId: userId, entryIds: [entryId] });
  const activityIds = parts.map((part) => part.activityId);
  await database
    .delete(reactions)
    .where(and(eq(reactions.userId, userId), inArray(reactions.activityId, activityIds)));
}
