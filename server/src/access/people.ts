import { isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { ApiError } from '../http/api-error';
import { users, type UserRow } from '../users/tables';
import {
  buildBlockedCondition,
  buildFriendsCondition,
  VIEWER_ID,
  type UserIdExpression,
} from './relationships';

/** Condition on `users`: the viewer may see the user's handle, name, avatar and follower counts. */
export function buildPersonVisibleCondition(viewerId: UserIdExpression): SQL<boolean> {
  return sql`(${isNotNull(users.handle)} AND NOT ${buildBlockedCondition(viewerId, users.id)})`;
}

/** Condition on `users`: the viewer may see the user's XP, streak, achievements and activity. */
export function buildProgressVisibleCondition(viewerId: UserIdExpression): SQL<boolean> {
  return sql`(${users.id} = ${viewerId} OR (${buildPersonVisibleCondition(viewerId)} AND (
    ${users.progressVisibility} = 'public' OR
    (${users.progressVisibility} = 'friends' AND ${buildFriendsCondition(viewerId, users.id)}))))`;
}

interface PersonAccess extends Pick<UserRow, 'progressVisibility' | 'timezone'> {
  isPersonVisible: boolean;
  isFriend: boolean;
  isProgressVisible: boolean;
}

const queryPersonAccess = defineNamedQuery<{ viewerId: string; userId: string }, PersonAccess>(
  'get_person_access',
  sql`SELECT progress_visibility AS "progressVisibility", timezone,
      ${buildPersonVisibleCondition(VIEWER_ID)} AS "isPersonVisible",
      ${buildFriendsCondition(VIEWER_ID, users.id)} AS "isFriend",
      ${buildProgressVisibleCondition(VIEWER_ID)} AS "isProgressVisible"
    FROM ${users} WHERE id = ${sql.placeholder('userId')} AND handle IS NOT NULL`,
);

export async function requireVisiblePerson(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<PersonAccess> {
  const [access] = await queryPersonAccess(database, { viewerId, userId });
  if (!access) throw new ApiError('not_found', `User ${userId} does not exist`);
  if (!access.isPersonVisible) {
    throw new ApiError('person_unavailable', `User ${userId} is hidden from the caller`);
  }
  return access;
}

export async function requireVisibleProgress(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<Pick<UserRow, 'id' | 'timezone'>> {
  const access = await requireVisiblePerson(database, viewerId, userId);
  if (access.isProgressVisible) return { id: userId, timezone: access.timezone };
  throw new ApiError(
    access.progressVisibility === 'private' ? 'progress_private' : 'progress_friends_only',
    `The progress of user ${userId} is hidden from the caller`,
  );
}

/** The lists behind the follower counts are for the user and their friends. */
export async function requireVisibleFollowLists(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<void> {
  const { isFriend } = await requireVisiblePerson(database, viewerId, userId);
  if (viewerId === userId || isFriend) return;
  throw new ApiError('follows_friends_only', `The caller is not a friend of user ${userId}`);
}
