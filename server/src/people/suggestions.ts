import { and, eq, ne, not, sql } from 'drizzle-orm';
import { z } from 'zod';

import { buildPersonVisibleCondition } from '../access/people';
import type { Queryable } from '../database/client';
import { users } from '../users/tables';
import { buildFriendIdsQuery } from './friend-ids';
import { buildRelatedPersonColumns, relatedPersonSchema } from './related-person';
import { follows } from './tables';

const SUGGESTION_COUNT = 10;
const CANDIDATE_ORDER = sql`is_follower DESC, mutual_friend_count DESC, user_id`;

export const suggestionSchema = z
  .object({ ...relatedPersonSchema.shape, mutualFriendCount: z.int() })
  .meta({ id: 'Suggestion' });

/** Lists people whom the viewer does not follow: their followers, then friends of friends. */
export function listSuggestions(
  database: Queryable,
  viewerId: string,
): Promise<z.output<typeof suggestionSchema>[]> {
  // Candidates are ranked before the join, so that only the first few users are read.
  const candidates = sql`(
    SELECT user_id, bool_or(is_follower) AS is_follower,
      count(*) FILTER (WHERE NOT is_follower)::int AS mutual_friend_count
    FROM (
      SELECT candidate.id, false
      FROM ${buildFriendIdsQuery(viewerId)} AS friend (id),
        LATERAL ${buildFriendIdsQuery(sql`friend.id`)} AS candidate (id)
      UNION ALL
      SELECT follower_id, true FROM ${follows} WHERE followee_id = ${viewerId}
    ) AS link (user_id, is_follower)
    GROUP BY user_id
    ORDER BY ${CANDIDATE_ORDER}
  ) AS candidates`;

  const columns = buildRelatedPersonColumns(viewerId);
  return database
    .select({ ...columns, mutualFriendCount: sql<number>`mutual_friend_count` })
    .from(users)
    .innerJoin(candidates, eq(users.id, sql`user_id`))
    .where(
      and(ne(users.id, viewerId), not(columns.isFollowing), buildPersonVisibleCondition(viewerId)),
    )
    .orderBy(CANDIDATE_ORDER)
    .limit(SUGGESTION_COUNT);
}
