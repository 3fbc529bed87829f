import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { activities } from '../activities/tables';
import type { Queryable } from '../database/client';
import { decks } from '../decks/tables';
import { ApiError } from '../http/api-error';
import { buildDeckVisibleCondition } from './decks';
import { requireVisibleProgress } from './people';
import type { UserIdExpression } from './relationships';

/** True when `deckId` is null or names a deck that the viewer may not see. */
export function buildDeckHiddenCondition(
  viewerId: UserIdExpression,
  deckId: SQLWrapper,
): SQL<boolean> {
  // A scalar subquery stays one index lookup a row; PostgreSQL may hash an EXISTS over all decks.
  return sql`((SELECT ${buildDeckVisibleCondition(viewerId)} FROM ${decks}
    WHERE ${decks.id} = ${deckId}) IS NOT TRUE)`;
}

/** Condition on `activities`: leaves out the creation of a deck that the viewer may not see. */
export function buildActivityShownCondition(viewerId: UserIdExpression): SQL<boolean> {
  return sql`(${activities.kind} <> 'deckCreated'
    OR NOT ${buildDeckHiddenCondition(viewerId, activities.deckId)})`;
}

/** Joins `decks` to `activities` only where the viewer may see the deck. */
export function buildVisibleDeckJoin(viewerId: UserIdExpression): SQL | undefined {
  return and(eq(decks.id, activities.deckId), buildDeckVisibleCondition(viewerId));
}

/** Returns the id of the activity's owner. */
export async function requireVisibleActivity(
  database: Queryable,
  viewerId: string,
  activityId: string,
): Promise<string> {
  const [activity] = await database
    .select({ userId: activities.userId })
    .from(activities)
    .where(and(eq(activities.id, activityId), buildActivityShownCondition(viewerId)));
  if (!activity) throw new ApiError('not_found', `Activity ${activityId} does not exist`);
  await requireVisibleProgress(database, viewerId, activity.userId);
  return activity.userId;
}
