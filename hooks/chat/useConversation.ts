import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { realtimeQueryKeys } from '@/services/realtime/query-cache';

type Conversation = Schemas['Conversation'];

export function useConversation(id: string): UseQueryResult<Conversation> {
  const { api, queryClient } = useAccount();
  return useQuery({
    queryKey: realtimeQueryKeys.conversation(id),
    queryFn: () => unwrapResponse(api.GET('/conversations/{id}', { params: { path: { id } } })),
    initialData: () =>
      queryClient
        .getQueryData<Conversation[]>(realtimeQueryKeys.conversations)
        ?.find((conversation) => conversation.id === id),
  });
}
