import { sql, type SQL } from 'drizzle-orm';

import { conversations } from '../chat/tables';
import { defineNamedQuery } from '../database/named-query';
import type { Database } from '../database/client';
import { groupMembers } from '../groups/tables';
import { ApiError } from '../http/api-error';
import { buildBlockedCondition, buildFriendsCondition } from './relationships';

const isUnblocked = sql`NOT ${buildBlockedCondition(
  sql`direct.first_user_id`,
  sql`direct.second_user_id`,
)}`;

/** Subquery `conversation_member (conversation_id, user_id, joined_at)`: who may read what. */
export const conversationMembers = sql`(
  SELECT conversation.id AS conversation_id, member.user_id, member.joined_at
  FROM ${conversations} AS conversation JOIN ${groupMembers} AS member USING (group_id)
  UNION ALL
  SELECT id, first_user_id, '-infinity' FROM ${conversations} AS direct WHERE ${isUnblocked}
  UNION ALL
  SELECT id, second_user_id, '-infinity' FROM ${conversations} AS direct WHERE ${isUnblocked}
) AS conversation_member`;

/** Condition on `conversations`: its members may send. A direct chat needs a mutual follow. */
export const canSendCondition: SQL<boolean> = sql`(${conversations.groupId} IS NOT NULL
  OR ${buildFriendsCondition(conversations.firstUserId, conversations.secondUserId)})`;

const queryAccess = defineNamedQuery<
  { userId: string; conversationId: string },
  { isMember: boolean; canSend: boolean }
>(
  'get_conversation_access',
  sql`SELECT conversation_member.user_id IS NOT NULL AS "isMember", ${canSendCondition} AS "canSend"
    FROM ${conversations} LEFT JOIN ${conversationMembers}
      ON conversation_member.conversation_id = ${conversations.id}
        AND conversation_member.user_id = ${sql.placeholder('userId')}
    WHERE ${conversations.id} = ${sql.placeholder('conversationId')}`,
);

export async function requireConversationMember(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<{ canSend: boolean }> {
  const [access] = await queryAccess(database, { userId, conversationId });
  if (!access) throw new ApiError('not_found', `Conversation ${conversationId} does not exist`);
  if (!access.isMember) {
    throw new ApiError('not_in_conversation', `The caller is not in ${conversationId}`);
  }
  return { canSend: access.canSend };
}

export async function requireConversationSender(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<void> {
  const { canSend } = await requireConversationMember(database, userId, conversationId);
  if (!canSend) throw new ApiError('chat_needs_friend', 'A direct chat needs a mutual follow');
}

export async function requireChatPartner(
  database: Database,
  userId: string,
  otherUserId: string,
): Promise<void> {
  const { rowCount } = await database.execute(
    sql`SELECT WHERE ${buildFriendsCondition(userId, otherUserId)}`,
  );
  if (!rowCount) throw new ApiError('chat_needs_friend', 'A direct chat needs a mutual follow');
}
