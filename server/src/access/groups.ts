import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Queryable, Transaction } from '../database/client';
import { decks } from '../decks/tables';
import { groupInvitations, groupMembers, groups, type GroupRow } from '../groups/tables';
import { ApiError } from '../http/api-error';
import { users } from '../users/tables';
import { buildSharedWithCondition, requireOwnedDeck } from './decks';
import { buildBlockedCondition } from './relationships';

/** Condition on `users`: a fellow member may see the user's weekly XP and progress in shared decks. */
export function buildMemberFiguresVisibleCondition(viewerId: string): SQL<boolean> {
  return sql`(${users.id} = ${viewerId} OR (${users.progressVisibility} <> 'private'
    AND NOT ${buildBlockedCondition(viewerId, users.id)}))`;
}

/** Condition on `groupInvitations`: a block in either direction hides an invitation. */
export const invitationVisibleCondition = sql`NOT ${buildBlockedCondition(
  groupInvitations.inviterId,
  groupInvitations.inviteeId,
)}`;

export async function isGroupMember(
  database: Queryable,
  userId: string,
  groupId: string,
): Promise<boolean> {
  const membership = and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, userId));
  return (await database.$count(groupMembers, membership)) > 0;
}

export async function requireGroupMember(
  database: Queryable,
  userId: string,
  group: GroupRow,
): Promise<void> {
  if (await isGroupMember(database, userId, group.id)) return;
  throw new ApiError('not_group_member', `The caller is not a member of group ${group.id}`);
}

export function requireGroupOwner(userId: string, group: GroupRow): void {
  if (group.ownerId === userId) return;
  throw new ApiError('not_group_owner', `The caller does not own group ${group.id}`);
}

/** A membership or invitation is ended by the user whom it concerns, or by the group's owner. */
export function requireSelfOrGroupOwner(
  callerId: string,
  subjectId: string,
  group: GroupRow,
): void {
  if (callerId !== subjectId) requireGroupOwner(callerId, group);
}

export async function requireInvitation(
  database: Queryable,
  userId: string,
  groupId: string,
): Promise<void> {
  const [invitation] = await database
    .select({ groupId: groups.id })
    .from(groupInvitations)
    .innerJoin(groups, eq(groups.id, groupInvitations.groupId))
    .where(
      and(
        eq(groups.id, groupId),
        eq(groupInvitations.inviteeId, userId),
        invitationVisibleCondition,
      ),
    );
  if (!invitation) throw new ApiError('not_invited', `The caller is not invited to ${groupId}`);
}

/** The deck stays locked, so that it cannot turn private before the transaction commits. */
export async function requireAttachableDeck(
  transaction: Transaction,
  userId: string,
  { deckId, isAudienceConfirmed }: { deckId: string; isAudienceConfirmed?: boolean },
): Promise<void> {
  await transaction.select({ id: decks.id }).from(decks).where(eq(decks.id, deckId)).for('share');
  const { visibility } = await requireOwnedDeck(transaction, userId, deckId);
  if (visibility === 'private') {
    throw new ApiError('deck_not_shareable', `Deck ${deckId} is private`);
  }
  if (visibility === 'friends' && !isAudienceConfirmed) {
    throw new ApiError(
      'deck_audience_unconfirmed',
      `Deck ${deckId} is friends-only, so isAudienceConfirmed must be true`,
    );
  }
}

export async function requireDeckSharedWithUser(
  database: Queryable,
  userId: string,
  deckId: string,
): Promise<void> {
  const [deck] = await database
    .select({ id: decks.id })
    .from(decks)
    .where(and(eq(decks.id, deckId), buildSharedWithCondition(userId)));
  if (!deck) {
    throw new ApiError('deck_not_in_group', `No group of the caller has deck ${deckId}`);
  }
}
