import { useMutation, useMutationState } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { useLocalQuery } from '@/hooks/sync/useLocalQuery';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { unwrapResponse } from '@/services/api/client';
import {
  deleteUnsentMessage,
  type OutgoingMessage,
  readUnsentMessages,
  saveUnsentMessage,
  type UnsentMessage,
} from '@/services/database/unsent-messages';
import { cacheMessage } from '@/services/realtime/query-cache';

export type MessageContent = { kind: 'text'; text: string } | { kind: 'deckShare'; deckId: string };

export interface OutboxEntry extends UnsentMessage {
  isFailed: boolean;
  /** Null when the attempt was interrupted by closing the app. */
  error: Error | null;
}

export interface Outbox {
  /** Newest first. */
  entries: OutboxEntry[];
  sendMessage: (content: MessageContent) => void;
  retryMessage: (message: OutgoingMessage) => void;
  discardMessage: (messageId: string) => void;
}

/** Sends a conversation's messages in order. Each stays on the phone until the server has it. */
export function useOutbox(conversationId: string, storedMessages: { id: string }[]): Outbox {
  const account = useAccount();
  const { api, database } = account;
  const { clock } = useServices();
  const mutationKey = ['send-message', conversationId];

  const { data: unsentMessages = [] } = useLocalQuery({
    queryKey: ['unsent-messages', conversationId],
    topics: ['unsentMessages'],
    read: (connection) => readUnsentMessages(connection, conversationId),
    gcTime: 0,
  });
  const attempts = useMutationState({
    filters: { mutationKey },
    select: ({ state }) => ({
      messageId: (state.variables as OutgoingMessage | undefined)?.id,
      error: state.error,
    }),
  });
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: conversationId },
    onMutate: (message: OutgoingMessage) =>
      saveUnsentMessage(database, { message, createdAt: clock.now().getTime() }),
    mutationFn: (body: OutgoingMessage) => unwrapResponse(api.POST('/messages', { body })),
    onSuccess: (message) => {
      cacheMessage(account, message);
      return deleteUnsentMessage(database, message.id);
    },
  });

  // A message whose response was lost turns up among the stored ones.
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const deliveredId = unsentMessages.find(({ message }) => storedIds.has(message.id))?.message.id;
  useEffect(() => {
    if (deliveredId) void deleteUnsentMessage(database, deliveredId);
  }, [database, deliveredId]);

  return {
    entries: unsentMessages
      .filter(({ message }) => !storedIds.has(message.id))
      .map((unsent) => {
        const attempt = attempts.findLast(({ messageId }) => messageId === unsent.message.id);
        const error = attempt?.error ?? null;
        return { ...unsent, error, isFailed: !attempt || error !== null };
      }),
    sendMessage: (content) => mutate({ ...content, id: randomUUID(), conversationId }),
    retryMessage: mutate,
    discardMessage: (messageId) => void deleteUnsentMessage(database, messageId),
  };
}
