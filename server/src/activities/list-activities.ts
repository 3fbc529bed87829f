import { sql } from 'drizzle-orm';

import { buildVisibleDeckJoin } from '../access/activities';
import { VIEWER_ID } from '../access/relationships';
import type { Queryable } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { decks, type DeckRow } from '../decks/tables';
import { getNextTimeCursor } from '../http/time-cursor';
import { personJson, type Person } from '../people/person';
import { users } from '../users/tables';
import {
  ENTRY_PAGE_SIZE,
  listEntryIds,
  queryEntryParts,
  type EntryFilter,
  type EntryPart,
} from './entries';
import { queryReactions, type Reaction } from './reactions';
import type { Activity } from './schemas';
import { activities } from './tables';

const NAMED_REACTOR_COUNT = 3;

type ActivityRow = typeof activities.$inferSelect;

interface EntryRow extends Pick<ActivityRow, 'id' | 'kind' | 'at' | 'level' | 'achievementCode'> {
  person: Person;
  /** Null when the viewer may not see the deck. */
  deck: Pick<DeckRow, 'id' | 'title' | 'cardCount'> | null;
}

const queryEntries = defineNamedQuery<{ viewerId: string; entryIds: string[] }, EntryRow>(
  'list_entries',
  sql`SELECT ${activities.id}, kind, at, level, achievement_code AS "achievementCode",
      ${personJson} AS person,
      (SELECT json_build_object('id', id, 'title', title, 'cardCount', card_count)
        FROM ${decks} WHERE ${buildVisibleDeckJoin(VIEWER_ID)}) AS deck
    FROM ${activities} JOIN ${users} ON ${users.id} = ${activities.userId}
    WHERE ${activities.id} = ANY (${sql.placeholder('entryIds')})
    ORDER BY at DESC, ${activities.id} DESC`,
);

/** Returns undefined for a deck that was deleted or hidden while the page was being read. */
function buildPayload(
  { kind, level, achievementCode, deck }: EntryRow,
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
  const entryIds = await listEntryIds(database, viewerId, filter);
  const rows = await queryEntries(database, { viewerId, entryIds });
  const allParts = await queryEntryParts(database, { viewerId, entryIds });
  const activityIds = allParts.map((part) => part.activityId);
  const reactions = await queryReactions(database, { viewerId, activityIds });

  const entries = rows.flatMap((row): Activity[] => {
    const { id, person, at } = row;
    const parts = allParts.filter((part) => part.entryId === id);
    const payload = buildPayload(row, parts);
    if (!payload) return [];
    const reactors = selectReactors(reactions, parts);
    return [
      {
        id,
        person,
        at,
        payload,
        reactionCount: reactors.length,
        hasReacted: reactors.some((reactor) => reactor.id === viewerId),
        reactors: person.id === viewerId ? reactors.slice(0, NAMED_REACTOR_COUNT) : [],
      },
    ];
  });
  return { activities: entries, nextCursor: getNextTimeCursor(rows, ENTRY_PAGE_SIZE) };
}
