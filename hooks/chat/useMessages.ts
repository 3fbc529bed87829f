import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import type { MessageHistory } from '@/services/realtime/chat-updates';
import { realtimeQueryKeys } from '@/services/realtime/query-cache';

export type MessagesQuery = UseInfiniteQueryResult<Schemas['Message'][]>;

function flattenHistory(history: MessageHistory): Schemas['Message'][] {
  return history.pages.flatMap((page) => page.messages);
}

/** The loaded messages of a conversation, newest first. */
export function useMessages(conversationId: string): MessagesQuery {
  const { api, queryClient } = useAccount();

  // Reopening refetches every cached page, so only the newest is kept.
  useEffect(
    () => () => {
      queryClient.setQueryData<MessageHistory>(
        realtimeQueryKeys.messages(conversationId),
        (history) =>
          history && {
            pages: history.pages.slice(0, 1),
            pageParams: history.pageParams.slice(0, 1),
          },
      );
    },
    [conversationId, queryClient],
  );

  return useInfiniteQuery({
    queryKey: realtimeQueryKeys.messages(conversationId),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/messages', { params: { query: { conversationId, cursor } } })),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: flattenHistory,
  });
}
