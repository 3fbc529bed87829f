import { and, desc, eq, inArray, or, isNotNull, sql } from 'drizzle-orm';

import { buildMemberFiguresVisibleCondition, invitationVisibleCondition } from '../access/groups';
import { conversations } from '../chat/tables';
import type { Queryable } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { decks } from '../decks/tables';
import { personColumns, type Person } from '../people/person';
import { readWeeklyTotals } from '../people/weekly-totals';
import { reviewStates } from '../reviews/tables';
import { users } from '../users/tables';
import type { Group } from './schemas';
import { deckSubscriptions, groupDecks, groupInvitations, groupMembers, groups } from './tables';

interface ViewerContext {
  database: Queryable;
  userId: string;
  getNow: () => Date;
}

/** Sorts by weekly XP. Ties keep their order, and members without figures come last. */
function rankMembers(members: Omit<Group['members'][number], 'rank'>[]): Group['members'] {
  const sortedMembers = [...members].sort(
    (first, second) => (second.weeklyXp ?? -1) - (first.weeklyXp ?? -1),
  );
  return sortedMembers.map((member) => {
    const firstTiedIndex = sortedMembers.findIndex(({ weeklyXp }) => weeklyXp === member.weeklyXp);
    return { ...member, rank: member.weeklyXp ? firstTiedIndex + 1 : null };
  });
}

async function readLeaderboard(
  { database, userId, getNow }: ViewerContext,
  groupId: string,
): Promise<Group['members']> {
  const members = await database
    .select({
      user: users,
      person: personColumns,
      hasVisibleFigures: buildMemberFiguresVisibleCondition(userId),
    })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(eq(groupMembers.groupId, groupId))
    .orderBy(groupMembers.joinedAt, users.id);
  const visibleUsers = members.filter((member) => member.hasVisibleFigures).map(({ user }) => user);
  const totalsByUserId = await readWeeklyTotals(database, visibleUsers, getNow());
  return rankMembers(
    members.map(({ person }) => ({
      person,
      weeklyXp: totalsByUserId.get(person.id)?.weeklyXp ?? null,
    })),
  );
}

async function readSharedDecks(
  database: Queryable,
  groupId: string,
  visibleUserIds: string[],
): Promise<Group['decks']> {
  const sharedDecks = await database
    .select({ deck: decks })
    .from(groupDecks)
    .innerJoin(decks, eq(decks.id, groupDecks.deckId))
    .where(eq(groupDecks.groupId, groupId))
    .orderBy(groupDecks.attachedAt, decks.id);

  const seenCount = sql<number>`count(${reviewStates.cardId})::int`;
  const masteredCount = sql<number>`count(*) FILTER (WHERE ${reviewStates.state} = 'mastered')::int`;
  const learners = await database
    .select({ deckId: decks.id, userId: users.id, seenCount, masteredCount })
    .from(groupDecks)
    .innerJoin(decks, eq(decks.id, groupDecks.deckId))
    .innerJoin(users, inArray(users.id, visibleUserIds))
    .leftJoin(
      deckSubscriptions,
      and(eq(deckSubscriptions.deckId, decks.id), eq(deckSubscriptions.userId, users.id)),
    )
    .leftJoin(
      reviewStates,
      and(eq(reviewStates.deckId, decks.id), eq(reviewStates.userId, users.id)),
    )
    .where(
      and(
        eq(groupDecks.groupId, groupId),
        or(eq(decks.ownerId, users.id), isNotNull(deckSubscriptions.userId)),
      ),
    )
    .groupBy(decks.id, users.id)
    .orderBy(desc(masteredCount), desc(seenCount), users.id);

  return sharedDecks.map(({ deck }) => ({
    ...deck,
    learners: learners.filter((learner) => learner.deckId === deck.id),
  }));
}

function readInvitees(database: Queryable, groupId: string): Promise<Person[]> {
  return database
    .select(personColumns)
    .from(groupInvitations)
    .innerJoin(users, eq(users.id, groupInvitations.inviteeId))
    .where(and(eq(groupInvitations.groupId, groupId), invitationVisibleCondition))
    .orderBy(desc(groupInvitations.createdAt), users.id);
}

/** Returns the group as `viewer` sees it. The caller must have checked that they are a member. */
export async function presentGroup(viewer: ViewerContext, groupId: string): Promise<Group> {
  const { database, userId } = viewer;
  const { group, conversationId } = getOnlyRow(
    await database
      .select({ group: groups, conversationId: conversations.id })
      .from(groups)
      .innerJoin(conversations, eq(conversations.groupId, groups.id))
      .where(eq(groups.id, groupId)),
  );
  const members = await readLeaderboard(viewer, groupId);
  const visibleUserIds = members
    .filter((member) => member.weeklyXp !== null)
    .map((member) => member.person.id);
  const sharedDecks = await readSharedDecks(database, groupId, visibleUserIds);
  return {
    ...group,
    conversationId,
    members,
    memberIds: members.map((member) => member.person.id),
    decks: sharedDecks,
    deckIds: sharedDecks.map((deck) => deck.id),
    invitees: group.ownerId === userId ? await readInvitees(database, groupId) : [],
  };
}
