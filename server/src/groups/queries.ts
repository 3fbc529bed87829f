import { and, desc, eq, sql } from 'drizzle-orm';

import { invitationVisibleCondition, requireGroupOwner } from '../access/groups';
import { requireUnusedAudienceId } from '../access/realtime';
import { createGroupConversation } from '../chat/conversations';
import type { Queryable, Transaction } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { ApiError } from '../http/api-error';
import { personColumns } from '../people/person';
import { enforceQuota } from '../quotas/quotas';
import { publishRefresh } from '../realtime/publish';
import type { RefreshTopic } from '../realtime/schemas';
import { users } from '../users/tables';
import type { GroupInvitation, GroupSummary } from './schemas';
import { groupDecks, groupInvitations, groupMembers, groups, type GroupRow } from './tables';

/** Others decide how many there are. Older ones appear as the newest are answered. */
const MAX_LISTED_INVITATION_COUNT = 100;
const REFRESH_TOPICS: RefreshTopic[] = ['groups', 'conversations', 'live-sessions'];

const summaryColumns = {
  id: groups.id,
  name: groups.name,
  memberCount: sql<number>`(
    SELECT count(*)::int FROM ${groupMembers} AS member WHERE member.group_id = ${groups.id})`,
  deckCount: sql<number>`(
    SELECT count(*)::int FROM ${groupDecks} AS shared WHERE shared.group_id = ${groups.id})`,
};

function requireExistingGroup([group]: GroupRow[], groupId: string): GroupRow {
  if (!group) throw new ApiError('group_not_found', `Group ${groupId} does not exist`);
  return group;
}

export async function getGroup(database: Queryable, groupId: string): Promise<GroupRow> {
  const rows = await database.select().from(groups).where(eq(groups.id, groupId));
  return requireExistingGroup(rows, groupId);
}

/** Every change to a group takes this lock first, which makes its member limit and owner reliable. */
export async function lockGroup(transaction: Transaction, groupId: string): Promise<GroupRow> {
  const rows = await transaction
    .select()
    .from(groups)
    .where(eq(groups.id, groupId))
    .for('no key update');
  return requireExistingGroup(rows, groupId);
}

/** Makes the apps of the group's members, and of `otherUserIds`, refetch what depends on it. */
export async function publishGroupChange(
  transaction: Transaction,
  groupId: string,
  otherUserIds: string[] = [],
): Promise<void> {
  await publishRefresh(transaction, { groupId }, REFRESH_TOPICS);
  await publishRefresh(transaction, { userIds: otherUserIds }, REFRESH_TOPICS);
}

export async function insertMember(
  transaction: Transaction,
  member: typeof groupMembers.$inferInsert,
): Promise<void> {
  await transaction.insert(groupMembers).values(member);
  const groupCount = await transaction.$count(groupMembers, eq(groupMembers.userId, member.userId));
  enforceQuota('groups', groupCount);
}

/** Creates a group, or returns the owner's existing group when `group.id` is a retry. */
export async function createGroup(
  transaction: Transaction,
  { id, name, ownerId }: { id?: string; name: string; ownerId: string },
  now: Date,
): Promise<GroupRow> {
  const createdGroups = await transaction
    .insert(groups)
    .values({ id, name, ownerId, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (id && createdGroups.length === 0) {
    const existingGroup = await getGroup(transaction, id);
    requireGroupOwner(ownerId, existingGroup);
    return existingGroup;
  }

  const group = getOnlyRow(createdGroups);
  await requireUnusedAudienceId(transaction, group.id);
  await insertMember(transaction, { groupId: group.id, userId: ownerId, joinedAt: now });
  await createGroupConversation(transaction, group.id);
  await publishGroupChange(transaction, group.id);
  return group;
}

export async function renameGroup(
  transaction: Transaction,
  groupId: string,
  name: string,
): Promise<void> {
  await transaction.update(groups).set({ name }).where(eq(groups.id, groupId));
  await publishGroupChange(transaction, groupId);
}

/** Foreign keys cascade to the members, invitations, shared decks, chat and live sessions. */
export async function deleteGroup(transaction: Transaction, groupId: string): Promise<void> {
  const affectedUsers = await transaction
    .select({ userId: groupMembers.userId })
    .from(groupMembers)
    .where(eq(groupMembers.groupId, groupId))
    .union(
      transaction
        .select({ userId: groupInvitations.inviteeId })
        .from(groupInvitations)
        .where(eq(groupInvitations.groupId, groupId)),
    );
  await transaction.delete(groups).where(eq(groups.id, groupId));
  await publishGroupChange(
    transaction,
    groupId,
    affectedUsers.map(({ userId }) => userId),
  );
}

export function listGroups(database: Queryable, userId: string): Promise<GroupSummary[]> {
  return database
    .select(summaryColumns)
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupMembers.groupId))
    .where(eq(groupMembers.userId, userId))
    .orderBy(desc(groupMembers.joinedAt), groups.id);
}

export function listInvitations(database: Queryable, userId: string): Promise<GroupInvitation[]> {
  return database
    .select({ group: summaryColumns, inviter: personColumns })
    .from(groupInvitations)
    .innerJoin(groups, eq(groups.id, groupInvitations.groupId))
    .innerJoin(users, eq(users.id, groupInvitations.inviterId))
    .where(and(eq(groupInvitations.inviteeId, userId), invitationVisibleCondition))
    .orderBy(desc(groupInvitations.createdAt), groups.id)
    .limit(MAX_LISTED_INVITATION_COUNT);
}
