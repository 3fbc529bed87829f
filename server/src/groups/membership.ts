import { MAX_GROUP_MEMBER_COUNT } from '@riffle/domain';
import { and, eq, inArray } from 'drizzle-orm';

import { isGroupMember } from '../access/groups';
import { buildPersonVisibleCondition } from '../access/people';
import type { Transaction } from '../database/client';
import { decks } from '../decks/tables';
import { ApiError } from '../http/api-error';
import { users } from '../users/tables';
import { deleteGroup, insertMember, publishGroupChange } from './queries';
import { deleteDeckShares } from './shared-decks';
import { groupDecks, groupInvitations, groupMembers, groups, type GroupRow } from './tables';

// Except for `leaveAllGroups`, these functions require the lock that `lockGroup` takes.

const MAX_PENDING_INVITATION_COUNT = 100;

async function requireVacancy(transaction: Transaction, groupId: string): Promise<void> {
  const memberCount = await transaction.$count(groupMembers, eq(groupMembers.groupId, groupId));
  if (memberCount < MAX_GROUP_MEMBER_COUNT) return;
  throw new ApiError('group_full', `Group ${groupId} has ${MAX_GROUP_MEMBER_COUNT} members`);
}

/** A blocked user is reported as unknown, so that an invitation does not reveal the block. */
export async function inviteUser(
  transaction: Transaction,
  { id: groupId, ownerId }: GroupRow,
  handle: string,
  now: Date,
): Promise<void> {
  const [invitee] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.handle, handle), buildPersonVisibleCondition(ownerId)));
  if (!invitee) throw new ApiError('handle_not_found', `No user has the handle ${handle}`);
  if (await isGroupMember(transaction, invitee.id, groupId)) {
    throw new ApiError('already_group_member', `User ${invitee.id} is in group ${groupId}`);
  }
  await requireVacancy(transaction, groupId);
  const pendingCount = await transaction.$count(
    groupInvitations,
    eq(groupInvitations.groupId, groupId),
  );
  if (pendingCount >= MAX_PENDING_INVITATION_COUNT) {
    throw new ApiError('too_many_invitations', `Group ${groupId} has ${pendingCount} invitations`);
  }

  await transaction
    .insert(groupInvitations)
    .values({ groupId, inviteeId: invitee.id, inviterId: ownerId, createdAt: now })
    .onConflictDoUpdate({
      target: [groupInvitations.groupId, groupInvitations.inviteeId],
      set: { inviterId: ownerId },
    });
  await publishGroupChange(transaction, groupId, [invitee.id]);
}

export async function deleteInvitation(
  transaction: Transaction,
  groupId: string,
  inviteeId: string,
): Promise<void> {
  const deletedInvitations = await transaction
    .delete(groupInvitations)
    .where(and(eq(groupInvitations.groupId, groupId), eq(groupInvitations.inviteeId, inviteeId)))
    .returning();
  if (deletedInvitations.length > 0) await publishGroupChange(transaction, groupId, [inviteeId]);
}

export async function addMember(
  transaction: Transaction,
  groupId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await requireVacancy(transaction, groupId);
  await insertMember(transaction, { groupId, userId, joinedAt: now });
  await deleteInvitation(transaction, groupId, userId);
}

/** The longest-standing member becomes the owner. A group without members is deleted. */
async function replaceOwner(transaction: Transaction, groupId: string): Promise<void> {
  const [successor] = await transaction
    .select({ userId: groupMembers.userId })
    .from(groupMembers)
    .where(eq(groupMembers.groupId, groupId))
    .orderBy(groupMembers.joinedAt, groupMembers.userId)
    .limit(1);
  if (!successor) return deleteGroup(transaction, groupId);
  await transaction.update(groups).set({ ownerId: successor.userId }).where(eq(groups.id, groupId));
}

/** The member's decks leave the group with them. */
export async function removeMember(
  transaction: Transaction,
  group: GroupRow,
  userId: string,
): Promise<void> {
  const deletedMembers = await transaction
    .delete(groupMembers)
    .where(and(eq(groupMembers.groupId, group.id), eq(groupMembers.userId, userId)))
    .returning();
  if (deletedMembers.length === 0) return;

  const ownDeckIds = transaction
    .select({ id: decks.id })
    .from(decks)
    .where(eq(decks.ownerId, userId));
  await deleteDeckShares(
    transaction,
    and(eq(groupDecks.groupId, group.id), inArray(groupDecks.deckId, ownDeckIds)),
  );
  if (group.ownerId === userId) await replaceOwner(transaction, group.id);
  await publishGroupChange(transaction, group.id, [userId]);
}

/** Call before deleting the user, who may own groups that have to be handed over. */
export async function leaveAllGroups(transaction: Transaction, userId: string): Promise<void> {
  const memberships = await transaction
    .select({ group: groups })
    .from(groups)
    .innerJoin(groupMembers, eq(groupMembers.groupId, groups.id))
    .where(eq(groupMembers.userId, userId))
    .orderBy(groups.id)
    .for('no key update', { of: groups });
  for (const { group } of memberships) await removeMember(transaction, group, userId);
}
