import { subMinutes } from 'date-fns';
import { and, desc, eq, gte, inArray } from 'drizzle-orm';

import { buildVisibleDeckJoin } from '../access/activities';
import { activities } from '../activities/tables';
import type { Queryable } from '../database/client';
import { decks } from '../decks/tables';

/** A user counts as studying for this long after their latest uploaded review. */
const STUDYING_NOW_MINUTES = 5;

export interface CurrentStudy {
  /** Null when the viewer may not see the deck. */
  deckTitle: string | null;
}

/** Returns what each of `userIds` is studying, by user id. The caller checks progress visibility. */
export async function readCurrentStudies(
  database: Queryable,
  viewerId: string,
  userIds: string[],
  now: Date,
): Promise<Map<string, CurrentStudy>> {
  const rows = await database
    .selectDistinctOn([activities.userId], { userId: activities.userId, deckTitle: decks.title })
    .from(activities)
    .leftJoin(decks, buildVisibleDeckJoin(viewerId))
    .where(
      and(
        inArray(activities.userId, userIds),
        eq(activities.kind, 'studied'),
        gte(activities.at, subMinutes(now, STUDYING_NOW_MINUTES)),
      ),
    )
    .orderBy(activities.userId, desc(activities.at));
  return new Map(rows.map(({ userId, deckTitle }) => [userId, { deckTitle }]));
}
