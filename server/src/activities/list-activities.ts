import { desc, eq, inArray } from 'drizzle-orm';

import { buildVisibleDeckJoin } from '../access/activities';
import type { Queryable } from '../database/client';
import { decks, type DeckRow } from '../decks/tables';
import { getNextTimeCursor } from '../http/time-cursor';
import { personColumns, type Person } from '../people/person';
import { users } from '../users/tables';
import { listEntryIds, listEntryParts, type EntryFilter, type EntryPart } from './entries';
import { listReactions, type Reaction } from './reactions';
import type { Activity } from './schemas';
import { activities } from './tables';

const ACTIVITY_PAGE_SIZE = 20;
const NAMED_REACTOR_COUNT = 3;

/** Returns undefined for a deck that was deleted or hidden while the page was being read. */
function buildPayload(
  { kind, level, achievementCode }: typeof activities.$inferSelect,
  deck: DeckRow | null,
  parts: EntryPart[],
): Activity['payload'] | undefined {
  switch (kind) {
    case 'studied':
      return {
        kind,
        deck,
        reviewCount: parts.reduce((total, part) => total + (part.reviewCount ?? 0), 0),
        correctCount: parts.reduce((total, part) => total + (part.correctCount ?? 0), 0),
      };
    case 'deckCreated':
      return deck ? { kind, deck } : undefined;
    case 'levelUp':
      return level === null ? undefined : { kind, level };
    case 'achievement':
      return achievementCode === null ? undefined : { kind, code: achievementCode };
  }
}

/** Returns each person once, though they may have reacted to several parts. */
function selectReactors(reactions: Reaction[], parts: EntryPart[]): Person[] {
  const activityIds = new Set(parts.map((part) => part.activityId));
  const entryReactions = reactions.filter((reaction) => activityIds.has(reaction.activityId));
  return [...new Map(entryReactions.map(({ person }) => [person.id, person])).values()];
}

export async function listActivities(
  database: Queryable,
  viewerId: string,
  filter: EntryFilter,
): Promise<{ activities: Activity[]; nextCursor: string | null }> {
  const entryIds = await listEntryIds(database, viewerId, ACTIVITY_PAGE_SIZE, filter);
  const rows = await database
    .select({ activity: activities, person: personColumns, deck: decks })
    .from(activities)
    .innerJoin(users, eq(users.id, activities.userId))
    .leftJoin(decks, buildVisibleDeckJoin(viewerId))
    .where(inArray(activities.id, entryIds))
    .orderBy(desc(activities.at), desc(activities.id));
  const allParts = await listEntryParts(database, viewerId, entryIds);
  const partIds = allParts.map((part) => part.activityId);
  const reactions = await listReactions(database, viewerId, partIds);

  const entries = rows.flatMap(({ activity, person, deck }): Activity[] => {
    const parts = allParts.filter((part) => part.entryId === activity.id);
    const payload = buildPayload(activity, deck, parts);
    if (!payload) return [];
    const reactors = selectReactors(reactions, parts);
    return [
      {
        id: activity.id,
        person,
        at: activity.at,
        payload,
        reactionCount: reactors.length,
        hasReacted: reactors.some((reactor) => reactor.id === viewerId),
        reactors: person.id === viewerId ? reactors.slice(0, NAMED_REACTOR_COUNT) : [],
      },
    ];
  });
  const positions = rows.map((row) => row.activity);
  return { activities: entries, nextCursor: getNextTimeCursor(positions, ACTIVITY_PAGE_SIZE) };
}
