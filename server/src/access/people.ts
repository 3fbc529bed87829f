import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { ApiError } from '../http/api-error';
import { users, type UserRow } from '../users/tables';
import { buildBlockedCondition, buildFriendsCondition } from './relationships';

/** Condition on `users`: the viewer may see the user's handle, name, avatar and follower counts. */
export function buildPersonVisibleCondition(viewerId: string): SQL<boolean> {
  return sql`(${isNotNull(users.handle)} AND NOT ${buildBlockedCondition(viewerId, users.id)})`;
}

/** Condition on `users`: the viewer may see the user's XP, streak, achievements and activity. */
export function buildProgressVisibleCondition(viewerId: string): SQL<boolean> {
  return sql`(${users.id} = ${viewerId} OR (${buildPersonVisibleCondition(viewerId)} AND (
    ${users.progressVisibility} = 'public' OR
    (${users.progressVisibility} = 'friends' AND ${buildFriendsCondition(viewerId, users.id)}))))`;
}

interface PersonAccess {
  user: UserRow;
  isFriend: boolean;
  isProgressVisible: boolean;
}

async function getPersonAccess(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<PersonAccess> {
  const [access] = await database
    .select({
      user: users,
      isPersonVisible: buildPersonVisibleCondition(viewerId),
      isFriend: buildFriendsCondition(viewerId, userId),
      isProgressVisible: buildProgressVisibleCondition(viewerId),
    })
    .from(users)
    .where(and(eq(users.id, userId), isNotNull(users.handle)));
  if (!access) throw new ApiError('not_found', `User ${userId} does not exist`);
  if (!access.isPersonVisible) {
    throw new ApiError('person_unavailable', `User ${userId} is hidden from the caller`);
  }
  return access;
}

export async function requireVisiblePerson(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<UserRow> {
  const { user } = await getPersonAccess(database, viewerId, userId);
  return user;
}

export async function requireVisibleProgress(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<UserRow> {
  const { user, isProgressVisible } = await getPersonAccess(database, viewerId, userId);
  if (isProgressVisible) return user;
  throw new ApiError(
    user.progressVisibility === 'private' ? 'progress_private' : 'progress_friends_only',
    `The progress of user ${userId} is hidden from the caller`,
  );
}

/** The lists behind the follower counts are for the user and their friends. */
export async function requireVisibleFollowLists(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<void> {
  const { isFriend } = await getPersonAccess(database, viewerId, userId);
  if (viewerId === userId || isFriend) return;
  throw new ApiError('follows_friends_only', `The caller is not a friend of user ${userId}`);
}
