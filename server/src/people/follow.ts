import { and, eq, inArray } from 'drizzle-orm';

import { requireVisiblePerson } from '../access/people';
import type { Transaction } from '../database/client';
import { ApiError } from '../http/api-error';
import { enforceQuota } from '../quotas/quotas';
import { publishRefresh } from '../realtime/publish';
import { evaluateAchievements } from '../reviews/achievements';
import { users } from '../users/tables';
import { follows } from './tables';

interface Follow {
  followerId: string;
  followeeId: string;
}

/** Serialises changes to the relationship of two users. The id order prevents deadlocks. */
export async function lockUserPair(
  transaction: Transaction,
  userIds: [string, string],
): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}

/** Following someone twice changes nothing. */
export async function followUser(
  transaction: Transaction,
  { followerId, followeeId }: Follow,
  now: Date,
): Promise<void> {
  if (followerId === followeeId) {
    throw new ApiError('cannot_follow_self', "followeeId is the caller's own id");
  }
  await lockUserPair(transaction, [followerId, followeeId]);
  await requireVisiblePerson(transaction, followerId, followeeId);
  const insertedFollows = await transaction
    .insert(follows)
    .values({ followerId, followeeId, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (insertedFollows.length === 0) return;
  enforceQuota('followees', await transaction.$count(follows, eq(follows.followerId, followerId)));

  const reverseFollowCount = await transaction.$count(
    follows,
    and(eq(follows.followerId, followeeId), eq(follows.followeeId, followerId)),
  );
  if (reverseFollowCount > 0) {
    await evaluateAchievements(transaction, followerId, { friendCount: 1 }, now);
    await evaluateAchievements(transaction, followeeId, { friendCount: 1 }, now);
  }
  await publishRefresh(transaction, { userIds: [followeeId] }, ['people', 'conversations']);
}

export async function unfollowUser(
  transaction: Transaction,
  { followerId, followeeId }: Follow,
): Promise<void> {
  const deletedFollows = await transaction
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)))
    .returning();
  if (deletedFollows.length === 0) return;
  await publishRefresh(transaction, { userIds: [followeeId] }, ['people', 'conversations']);
}
