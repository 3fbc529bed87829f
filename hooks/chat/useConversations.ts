import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { realtimeQueryKeys } from '@/services/realtime/query-cache';

export function useConversations(): UseQueryResult<Schemas['Conversation'][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: realtimeQueryKeys.conversations,
    queryFn: async () => (await unwrapResponse(api.GET('/conversations'))).conversations,
  });
}
