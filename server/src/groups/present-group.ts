import { rankByWeeklyXp } from '@riffle/domain';
import { and, desc, eq, sql } from 'drizzle-orm';

import { buildMemberFiguresVisibleCondition, invitationVisibleCondition } from '../access/groups';
import { cards } from '../cards/tables';
import { conversations } from '../chat/tables';
import type { Queryable } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { decks } from '../decks/tables';
import { personColumns, type Person } from '../people/person';
import { readWeeklyXp } from '../people/weekly-xp';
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
  const entries = members.map((member) => ({ member, weeklyXp: member.weeklyXp ?? -1 }));
  return rankByWeeklyXp(entries).map(({ member, rank }) => ({
    ...member,
    rank: member.weeklyXp ? rank : null,
  }));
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
  const xpByUserId = await readWeeklyXp(database, visibleUsers, getNow());
  return rankMembers(
    members.map(({ person }) => ({
      person,
      weeklyXp: xpByUserId.get(person.id) ?? null,
    })),
  );
}

type Learner = Group['decks'][number]['learners'][number] & { deckId: string };

/** Review states are reached through the decks' cards, so members' other decks are never read. */
async function readLearners(
  database: Queryable,
  groupId: string,
  userIds: string[],
): Promise<Learner[]> {
  if (userIds.length === 0) return [];
  const { rows } = await database.execute<Pick<Learner, keyof Learner>>(sql`
    WITH shared AS (SELECT deck_id FROM ${groupDecks} WHERE group_id = ${groupId}),
    learner AS (
      SELECT deck_id, user_id FROM shared JOIN ${deckSubscriptions} USING (deck_id)
      UNION
      SELECT deck_id, owner_id FROM shared JOIN ${decks} ON id = deck_id),
    progress AS (
      SELECT shared.deck_id, user_id, count(*) AS seen_count,
        count(*) FILTER (WHERE state = 'mastered') AS mastered_count
      FROM shared JOIN ${cards} AS card USING (deck_id) JOIN ${reviewStates} ON card_id = card.id
      WHERE user_id IN ${userIds}
      GROUP BY shared.deck_id, user_id)
    SELECT deck_id AS "deckId", user_id AS "userId", coalesce(seen_count, 0)::int AS "seenCount",
      coalesce(mastered_count, 0)::int AS "masteredCount"
    FROM learner LEFT JOIN progress USING (deck_id, user_id)
    WHERE user_id IN ${userIds}
    ORDER BY "masteredCount" DESC, "seenCount" DESC, user_id`);
  return rows;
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

  const learners = await readLearners(database, groupId, visibleUserIds);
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
