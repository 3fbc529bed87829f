import { and, desc, eq, lt, sql } from 'drizzle-orm';

import type { Database, Queryable, Transaction } from '../database/client';
import { isUniqueViolation } from '../database/errors';
import { getOnlyRow } from '../database/rows';
import { ApiError } from '../http/api-error';
import { loadPeople } from '../people/people-by-id';
import { personColumns, type Person } from '../people/person';
import { enforceQuota } from '../quotas/quotas';
import { publishEvents } from '../realtime/publish';
import { users } from '../users/tables';
import { advanceReadMarker } from './read-markers';
import type { Message } from './schemas';
import { conversations, messages, type MessageRow } from './tables';

const MESSAGE_PAGE_SIZE = 40;

type NewMessage = Omit<typeof messages.$inferInsert, 'sequence'> & { senderId: string };

export function presentMessage(message: MessageRow, sender: Person | null): Message {
  return { ...message, sender, sentAt: message.sentAt.toISOString() };
}

/** Stores a message as the newest of its conversation and publishes it to the members. */
export async function appendMessage(
  transaction: Transaction,
  newMessage: NewMessage,
): Promise<Message> {
  const { conversationId, senderId } = newMessage;
  const [sender] = await transaction
    .update(users)
    .set({ sentMessageCount: sql`${users.sentMessageCount} + 1` })
    .where(eq(users.id, senderId))
    .returning({ person: personColumns, sentMessageCount: users.sentMessageCount });
  if (!sender) throw new ApiError('unauthenticated', `User ${senderId} was deleted`);
  // The row lock orders concurrent senders until they commit.
  const [conversation] = await transaction
    .update(conversations)
    .set({ lastSequence: sql`${conversations.lastSequence} + 1` })
    .where(eq(conversations.id, conversationId))
    .returning({ sequence: conversations.lastSequence });
  if (!conversation) throw new ApiError('not_found', `Conversation ${conversationId} was deleted`);

  const { sequence } = conversation;
  const rows = await transaction
    .insert(messages)
    .values({ ...newMessage, sequence })
    .returning();
  enforceQuota('sentMessages', sender.sentMessageCount);
  const message = presentMessage(getOnlyRow(rows), sender.person);
  // Only a text is always sent from the open chat, where its sender sees the earlier messages.
  if (message.kind === 'text') {
    await advanceReadMarker(transaction, { conversationId, userId: senderId, sequence });
  }
  await publishEvents(transaction, [
    { audienceId: conversationId, payload: { type: 'message', message } },
  ]);
  return message;
}

/** Appends the message, or returns the stored one when its sender has sent that id before. */
export async function sendMessage(database: Database, newMessage: NewMessage): Promise<Message> {
  try {
    return await database.transaction((transaction) => appendMessage(transaction, newMessage));
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
  }
  const { id, conversationId, senderId } = newMessage;
  const [message] = await database.select().from(messages).where(eq(messages.id, id));
  if (message?.senderId !== senderId || message.conversationId !== conversationId) {
    throw new ApiError('message_id_taken', `Message id ${id} belongs to another message`);
  }
  const findPerson = await loadPeople(database, [senderId]);
  return presentMessage(message, findPerson(senderId));
}

/** Returns one page of the messages whose sequence is below `cursor`, newest first. */
export async function listMessages(
  database: Queryable,
  conversationId: string,
  cursor: number | undefined,
): Promise<{ messages: Message[]; nextCursor: number | null }> {
  const rows = await database
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        cursor === undefined ? undefined : lt(messages.sequence, cursor),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(MESSAGE_PAGE_SIZE + 1);
  const findPerson = await loadPeople(
    database,
    rows.map((message) => message.senderId),
  );
  const page = rows
    .slice(0, MESSAGE_PAGE_SIZE)
    .map((message) => presentMessage(message, findPerson(message.senderId)));
  const hasNextPage = rows.length > MESSAGE_PAGE_SIZE;
  return { messages: page, nextCursor: hasNextPage ? (page.at(-1)?.sequence ?? null) : null };
}
