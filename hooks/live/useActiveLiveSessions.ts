import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { realtimeQueryKeys } from '@/services/realtime/query-cache';

/** The sessions in the user's groups that have not ended. Events keep the list current. */
export function useActiveLiveSessions(): UseQueryResult<Schemas['LiveSessionSummary'][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: realtimeQueryKeys.activeLiveSessions,
    queryFn: async () => (await unwrapResponse(api.GET('/live-sessions'))).liveSessions,
  });
}
