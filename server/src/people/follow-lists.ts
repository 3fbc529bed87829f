import { and, desc, eq } from 'drizzle-orm';

import { buildPersonVisibleCondition } from '../access/people';
import type { Queryable } from '../database/client';
import { users } from '../users/tables';
import { buildRelatedPersonColumns, type RelatedPerson } from './related-person';
import { follows } from './tables';
import { buildAfterCursorCondition, getNextTimeCursor, type TimeCursor } from '../http/time-cursor';

const FOLLOW_PAGE_SIZE = 50;

export const FOLLOW_LIST_KINDS = ['followers', 'following'] as const;

interface FollowListOptions {
  userId: string;
  kind: (typeof FOLLOW_LIST_KINDS)[number];
  cursor?: TimeCursor;
}

const COLUMNS_BY_KIND = {
  followers: { ownColumn: follows.followeeId, listedColumn: follows.followerId },
  following: { ownColumn: follows.followerId, listedColumn: follows.followeeId },
};

/** Lists one page of a user's followers or followees, most recent first. */
export async function listFollows(
  database: Queryable,
  viewerId: string,
  { userId, kind, cursor }: FollowListOptions,
): Promise<{ people: RelatedPerson[]; nextCursor: string | null }> {
  const { ownColumn, listedColumn } = COLUMNS_BY_KIND[kind];
  const people = await database
    .select({ ...buildRelatedPersonColumns(viewerId), at: follows.createdAt })
    .from(follows)
    .innerJoin(users, eq(users.id, listedColumn))
    .where(
      and(
        eq(ownColumn, userId),
        buildPersonVisibleCondition(viewerId),
        cursor && buildAfterCursorCondition({ at: follows.createdAt, id: users.id }, cursor),
      ),
    )
    .orderBy(desc(follows.createdAt), desc(users.id))
    .limit(FOLLOW_PAGE_SIZE);
  return { people, nextCursor: getNextTimeCursor(people, FOLLOW_PAGE_SIZE) };
}
