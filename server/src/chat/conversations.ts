import { and, desc, eq, gt, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';

import { canSendCondition, conversationMembers } from '../access/chat';
import { buildBlockedCondition } from '../access/relationships';
import type { Queryable, Transaction } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { groups } from '../groups/tables';
import { loadPeople } from '../people/people-by-id';
import { enforceQuota } from '../quotas/quotas';
import { presentMessage } from './messages';
import type { Conversation } from './schemas';
import { conversations, messages, readMarkers } from './tables';

/** The app shows "99+" from this count on, so counting stops here. */
const MAX_UNREAD_COUNT = 100;

const lastReadSequence = sql<number>`coalesce(${readMarkers.lastReadSequence}, 0)`;

/** Messages from before a member joined the group are readable, but do not count as unread. */
const unreadCount = sql<number>`(
  SELECT count(*)::integer FROM ${messages} AS unread
  WHERE unread.conversation_id = ${conversations.id}
    AND unread.sequence > greatest(
      ${lastReadSequence}, ${conversations.lastSequence} - ${MAX_UNREAD_COUNT})
    AND unread.sender_id IS DISTINCT FROM conversation_member.user_id
    AND unread.sent_at >= conversation_member.joined_at)`;

/** Creates the conversation of a new group and returns its id. */
export async function createGroupConversation(
  database: Queryable,
  groupId: string,
): Promise<string> {
  return getOnlyRow(await database.insert(conversations).values({ groupId }).returning()).id;
}

function buildDirectMemberCondition(userId: string): SQL | undefined {
  return or(eq(conversations.firstUserId, userId), eq(conversations.secondUserId, userId));
}

/** Returns the id of the two users' conversation, creating it if they have none. */
export async function openDirectConversation(
  transaction: Transaction,
  userId: string,
  otherUserId: string,
): Promise<string> {
  const userIds = [userId, otherUserId].sort();
  const [firstUserId, secondUserId] = userIds;
  const [conversation] = await transaction
    .insert(conversations)
    .values({ firstUserId, secondUserId })
    .onConflictDoNothing()
    .returning();
  if (!conversation) {
    const isPair = and(...userIds.map(buildDirectMemberCondition));
    return getOnlyRow(await transaction.select().from(conversations).where(isPair)).id;
  }

  for (const memberId of userIds) {
    const chatCount = await transaction.$count(conversations, buildDirectMemberCondition(memberId));
    enforceQuota('directChats', chatCount);
  }
  return conversation.id;
}

/** Deletes the direct conversations of which both accounts are deleted. */
export async function deleteOrphanedConversations(database: Queryable): Promise<void> {
  const { groupId, firstUserId, secondUserId } = conversations;
  await database
    .delete(conversations)
    .where(and(isNull(groupId), isNull(firstUserId), isNull(secondUserId)));
}

/**
 * Deletes the user's direct conversations that a block hides. Call before deleting the user, whose
 * blocks go with them and would otherwise stop hiding those conversations.
 */
export async function deleteBlockedConversations(
  database: Queryable,
  userId: string,
): Promise<void> {
  const { firstUserId, secondUserId } = conversations;
  await database
    .delete(conversations)
    .where(
      and(buildDirectMemberCondition(userId), buildBlockedCondition(firstUserId, secondUserId)),
    );
}

async function selectConversations(
  database: Queryable,
  userId: string,
  condition: SQL | undefined,
): Promise<Conversation[]> {
  const otherUserId = sql<string | null>`coalesce(
    nullif(${conversations.firstUserId}, ${userId}), nullif(${conversations.secondUserId}, ${userId}))`;
  const rows = await database
    .select({
      id: conversations.id,
      groupId: conversations.groupId,
      groupName: groups.name,
      otherUserId,
      canSend: canSendCondition,
      message: messages,
      lastReadSequence,
      unreadCount,
    })
    .from(conversations)
    .innerJoin(conversationMembers, sql`conversation_member.conversation_id = ${conversations.id}`)
    .leftJoin(groups, eq(groups.id, conversations.groupId))
    .leftJoin(
      messages,
      and(
        eq(messages.conversationId, conversations.id),
        eq(messages.sequence, conversations.lastSequence),
      ),
    )
    .leftJoin(
      readMarkers,
      and(eq(readMarkers.conversationId, conversations.id), eq(readMarkers.userId, userId)),
    )
    .where(and(sql`conversation_member.user_id = ${userId}`, condition))
    .orderBy(desc(sql`coalesce(${messages.sentAt}, ${conversations.createdAt})`));

  const findPerson = await loadPeople(
    database,
    rows.flatMap((row) => [row.otherUserId, row.message?.senderId ?? null]),
  );
  return rows.map(({ message, ...conversation }) => ({
    ...conversation,
    kind: conversation.groupId === null ? 'direct' : 'group',
    otherUser: findPerson(conversation.otherUserId),
    lastMessage: message && presentMessage(message, findPerson(message.senderId)),
  }));
}

/** Lists the user's groups and non-empty direct conversations, most recently active first. */
export function listConversations(database: Queryable, userId: string): Promise<Conversation[]> {
  const isListed = or(isNotNull(conversations.groupId), gt(conversations.lastSequence, 0));
  return selectConversations(database, userId, isListed);
}

/** The caller must have checked that the user is a member. */
export async function getConversation(
  database: Queryable,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  return getOnlyRow(
    await selectConversations(database, userId, eq(conversations.id, conversationId)),
  );
}
