import { and, desc, eq, inArray, ne, not, sql } from 'drizzle-orm';
import { z } from 'zod';

import { buildPersonVisibleCondition } from '../access/people';
import { buildFollowsCondition } from '../access/relationships';
import type { Queryable } from '../database/client';
import { users } from '../users/tables';
import { buildFriendIdsQuery } from './friend-ids';
import { buildRelatedPersonColumns, relatedPersonSchema } from './related-person';
import { follows } from './tables';

const SUGGESTION_COUNT = 10;

export const suggestionSchema = z
  .object({ ...relatedPersonSchema.shape, mutualFriendCount: z.int() })
  .meta({ id: 'Suggestion' });

/** Lists people whom the viewer does not follow: their followers, then friends of friends. */
export function listSuggestions(
  database: Queryable,
  viewerId: string,
): Promise<z.output<typeof suggestionSchema>[]> {
  const friendsOfFriends = database
    .select({ userId: follows.followeeId, weight: sql<number>`1`.as('weight') })
    .from(follows)
    .where(
      and(
        inArray(follows.followerId, buildFriendIdsQuery(viewerId)),
        buildFollowsCondition(follows.followeeId, follows.followerId),
      ),
    );
  const followers = database
    .select({ userId: follows.followerId, weight: sql<number>`0`.as('weight') })
    .from(follows)
    .where(eq(follows.followeeId, viewerId));
  const links = friendsOfFriends.unionAll(followers).as('links');

  const columns = buildRelatedPersonColumns(viewerId);
  const mutualFriendCount = sql<number>`sum(${links.weight})::int`;
  return database
    .select({ ...columns, mutualFriendCount })
    .from(links)
    .innerJoin(users, eq(users.id, links.userId))
    .where(
      and(ne(users.id, viewerId), not(columns.isFollowing), buildPersonVisibleCondition(viewerId)),
    )
    .groupBy(users.id)
    .orderBy(desc(columns.isFollower), desc(mutualFriendCount), users.handle)
    .limit(SUGGESTION_COUNT);
}
