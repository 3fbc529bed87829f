import { randomUUID } from 'node:crypto';

import { subDays, subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';

import { openDirectConversation } from '../../src/chat/conversations';
import { appendMessage } from '../../src/chat/messages';
import { conversations } from '../../src/chat/tables';
import type { Transaction } from '../../src/database/client';
import { getOnlyRow } from '../../src/database/rows';
import { addMember, inviteUser } from '../../src/groups/membership';
import { createGroup } from '../../src/groups/queries';
import { attachDeck } from '../../src/groups/shared-decks';
import { aiko, jonas, maya, noor, priya, tomas, type DemoAccount } from './accounts';
import { cellBiologyDeck } from './decks/cell-biology';
import { geneticsDeck } from './decks/genetics';
import { romanHistoryDeck } from './decks/roman-history';
import type { DemoDeck } from './demo-deck';

interface DemoContext {
  transaction: Transaction;
  now: Date;
  getDeckId: (deck: DemoDeck) => string;
}

interface DemoMessage {
  sender: DemoAccount;
  minutesAgo: number;
  content: string | DemoDeck;
}

const GROUP_MESSAGES: DemoMessage[] = [
  { sender: maya, minutesAgo: 1_500, content: 'I added chapter 4. The quiz is on Thursday!' },
  { sender: noor, minutesAgo: 1_440, content: 'Lifesaver, thank you' },
  { sender: tomas, minutesAgo: 320, content: 'Anyone up for a live round tonight?' },
  { sender: maya, minutesAgo: 300, content: "I'm in. 7?" },
  { sender: jonas, minutesAgo: 95, content: 'Works for me' },
  { sender: aiko, minutesAgo: 60, content: 'See you at 7' },
];

const DIRECT_CHATS: { friend: DemoAccount; messages: DemoMessage[] }[] = [
  {
    friend: jonas,
    messages: [
      { sender: jonas, minutesAgo: 48, content: 'Did you get through chapter 4?' },
      { sender: maya, minutesAgo: 45, content: 'Half of it. I keep mixing up Golgi and lysosomes' },
      { sender: jonas, minutesAgo: 43, content: "Try mine, it has Tuesday's lecture too" },
      { sender: jonas, minutesAgo: 42, content: geneticsDeck },
      { sender: maya, minutesAgo: 40, content: 'Thanks! Live round at 7?' },
    ],
  },
  {
    friend: aiko,
    messages: [
      { sender: aiko, minutesAgo: 2_900, content: 'Your psychology deck got me through the test' },
      { sender: maya, minutesAgo: 2_880, content: 'So glad! Now teach me Spanish' },
    ],
  },
];

async function sendMessages(
  { transaction, now, getDeckId }: DemoContext,
  conversationId: string,
  messages: DemoMessage[],
): Promise<void> {
  for (const { sender, minutesAgo, content } of messages) {
    await appendMessage(transaction, {
      id: randomUUID(),
      conversationId,
      senderId: sender.id,
      sentAt: subMinutes(now, minutesAgo),
      ...(typeof content === 'string'
        ? { kind: 'text', text: content }
        : { kind: 'deckShare', deckId: getDeckId(content) }),
    });
  }
}

async function createBiologyGroup(context: DemoContext): Promise<void> {
  const { transaction, now, getDeckId } = context;
  const joinedAt = subDays(now, 14);
  const group = { name: 'Bio 101 crew', ownerId: maya.id };
  const { id: groupId } = await createGroup(transaction, group, subDays(now, 15));
  for (const member of [jonas, aiko, tomas, noor, priya]) {
    await addMember(transaction, groupId, member.id, joinedAt);
  }
  for (const deck of [cellBiologyDeck, geneticsDeck]) {
    await attachDeck(transaction, groupId, getDeckId(deck), joinedAt);
  }
  const conversation = getOnlyRow(
    await transaction.select().from(conversations).where(eq(conversations.groupId, groupId)),
  );
  await sendMessages(context, conversation.id, GROUP_MESSAGES);
}

async function createHistoryGroup({ transaction, now, getDeckId }: DemoContext): Promise<void> {
  const group = await createGroup(transaction, { name: 'History buffs', ownerId: tomas.id }, now);
  await addMember(transaction, group.id, jonas.id, now);
  await attachDeck(transaction, group.id, getDeckId(romanHistoryDeck), now);
  await inviteUser(transaction, group, maya.handle, now);
}

export async function createGroupsAndChats(context: DemoContext): Promise<void> {
  await createBiologyGroup(context);
  await createHistoryGroup(context);
  for (const { friend, messages } of DIRECT_CHATS) {
    const conversationId = await openDirectConversation(context.transaction, maya.id, friend.id);
    await sendMessages(context, conversationId, messages);
  }
}
