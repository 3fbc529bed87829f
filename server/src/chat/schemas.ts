import { z } from 'zod';

import { allowNull } from '../http/schemas';
import { personSchema } from '../people/person';
import { MESSAGE_KINDS } from './tables';

export const messageSchema = z
  .object({
    id: z.uuid(),
    conversationId: z.uuid(),
    sequence: z.int(),
    senderId: z.uuid().nullable(),
    sender: allowNull(personSchema).describe('Null when the account is deleted'),
    kind: z.enum(MESSAGE_KINDS),
    text: z.string().nullable(),
    deckId: z.uuid().nullable(),
    liveSessionId: z.uuid().nullable(),
    sentAt: z.iso.datetime(),
  })
  .meta({ id: 'Message' });

export type Message = z.output<typeof messageSchema>;

export const conversationSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(['direct', 'group']),
    groupId: z.uuid().nullable(),
    groupName: z.string().nullable(),
    otherUser: allowNull(personSchema).describe('Null in a group or for a deleted account'),
    canSend: z.boolean().describe('False when a direct conversation has no mutual follow'),
    lastMessage: allowNull(messageSchema),
    lastReadSequence: z.int(),
    unreadCount: z.int(),
  })
  .meta({ id: 'Conversation' });

export type Conversation = z.output<typeof conversationSchema>;
