import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { blocks, follows } from '../people/tables';

/** A user id, or a column that holds one. */
export type UserIdExpression = string | SQLWrapper;

/** The `viewerId` parameter of a named query. */
export const VIEWER_ID = sql`${sql.placeholder('viewerId')}::uuid`;

export function buildFollowsCondition(
  followerId: UserIdExpression,
  followeeId: UserIdExpression,
): SQL<boolean> {
  return sql`EXISTS (SELECT FROM ${follows} AS follow
    WHERE follow.follower_id = ${followerId} AND follow.followee_id = ${followeeId})`;
}

/** Friends follow each other. */
export function buildFriendsCondition(
  userId: UserIdExpression,
  otherUserId: UserIdExpression,
): SQL<boolean> {
  return sql`(${buildFollowsCondition(userId, otherUserId)}
    AND ${buildFollowsCondition(otherUserId, userId)})`;
}

/** True when either user blocks the other. */
export function buildBlockedCondition(
  userId: UserIdExpression,
  otherUserId: UserIdExpression,
): SQL<boolean> {
  return sql`EXISTS (SELECT FROM ${blocks} AS block
    WHERE (block.blocker_id = ${userId} AND block.blocked_id = ${otherUserId})
       OR (block.blocker_id = ${otherUserId} AND block.blocked_id = ${userId}))`;
}
