import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { synchronizeServerClock, useRealtimeStore } from '@/hooks/realtime/useRealtimeStore';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { realtimeQueryKeys } from '@/services/realtime/query-cache';

const DISCONNECTED_POLL_INTERVAL_MS = 3_000;

/** A snapshot that events keep current. A running session is polled while the socket is down. */
export function useLiveSession(id: string): UseQueryResult<Schemas['LiveSession']> {
  const { api } = useAccount();
  const { clock } = useServices();
  const isConnected = useRealtimeStore((state) => state.status === 'connected');
  return useQuery({
    queryKey: realtimeQueryKeys.liveSession(id),
    async queryFn() {
      const session = await unwrapResponse(
        api.GET('/live-sessions/{id}', { params: { path: { id } } }),
      );
      synchronizeServerClock(clock, session.serverTime);
      return session;
    },
    refetchInterval({ state: { data: session } }) {
      const isRunning = session !== undefined && session.state !== 'ended';
      return isRunning && !isConnected ? DISCONNECTED_POLL_INTERVAL_MS : false;
    },
    gcTime: 0,
  });
}
