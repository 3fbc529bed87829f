import { sql, type SQL } from 'drizzle-orm';

import type { UserIdExpression } from '../access/relationships';
import { follows } from './tables';

/** A subquery with the ids of the user's friends. */
export function buildFriendIdsQuery(userId: UserIdExpression): SQL {
  return sql`(SELECT followee_id FROM ${follows} WHERE follower_id = ${userId}
    INTERSECT SELECT follower_id FROM ${follows} WHERE followee_id = ${userId})`;
}
