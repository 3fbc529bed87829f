import { and, desc, eq, or, type Column, type SQL } from 'drizzle-orm';

import type { Queryable, Transaction } from '../database/client';
import { groupInvitations } from '../groups/tables';
import { ApiError } from '../http/api-error';
import { lockUserPair } from '../people/follow';
import { personColumns, type Person } from '../people/person';
import { blocks, follows } from '../people/tables';
import { enforceQuota } from '../quotas/quotas';
import { publishRefresh } from '../realtime/publish';
import { users } from '../users/tables';

interface Block {
  blockerId: string;
  blockedId: string;
}

function buildEitherDirectionCondition(
  { blockerId, blockedId }: Block,
  firstColumn: Column,
  secondColumn: Column,
): SQL | undefined {
  return or(
    and(eq(firstColumn, blockerId), eq(secondColumn, blockedId)),
    and(eq(firstColumn, blockedId), eq(secondColumn, blockerId)),
  );
}

function publishBlockChange(database: Queryable, { blockerId, blockedId }: Block): Promise<void> {
  const audience = { userIds: [blockerId, blockedId] };
  return publishRefresh(database, audience, ['people', 'conversations', 'groups']);
}

/**
 * Removes the pair's follows and invitations. Every read and socket delivery checks the rest.
 * Blocking someone twice changes nothing.
 */
export async function blockUser(transaction: Transaction, block: Block): Promise<void> {
  if (block.blockerId === block.blockedId) {
    throw new ApiError('invalid_input', "userId is the caller's own id");
  }
  await lockUserPair(transaction, [block.blockerId, block.blockedId]);
  const insertedBlocks = await transaction
    .insert(blocks)
    .values(block)
    .onConflictDoNothing()
    .returning();
  if (insertedBlocks.length === 0) return;
  const blockCount = await transaction.$count(blocks, eq(blocks.blockerId, block.blockerId));
  enforceQuota('blockedUsers', blockCount);

  await transaction
    .delete(follows)
    .where(buildEitherDirectionCondition(block, follows.followerId, follows.followeeId));
  const { inviterId, inviteeId } = groupInvitations;
  await transaction
    .delete(groupInvitations)
    .where(buildEitherDirectionCondition(block, inviterId, inviteeId));
  await publishBlockChange(transaction, block);
}

/** Does not restore the follows. */
export async function unblockUser(transaction: Transaction, block: Block): Promise<void> {
  const deletedBlocks = await transaction
    .delete(blocks)
    .where(and(eq(blocks.blockerId, block.blockerId), eq(blocks.blockedId, block.blockedId)))
    .returning();
  if (deletedBlocks.length > 0) await publishBlockChange(transaction, block);
}

export function listBlockedPeople(database: Queryable, blockerId: string): Promise<Person[]> {
  return database
    .select(personColumns)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(desc(blocks.createdAt));
}
