import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { markLiveSessionSeen, useRealtimeStore } from '@/hooks/realtime/useRealtimeStore';
import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';
import { realtimeQueryKeys } from '@/services/realtime/query-cache';

interface Participation {
  /** Set while the user is outside the session because joining failed. */
  joinError: Error | null;
  isJoining: boolean;
  retryJoin: () => void;
  leaveSession: () => void;
}

/** Keeps the user in the session while its screen is open, also after an absence. */
export function useParticipation(session: Schemas['LiveSession']): Participation {
  const { api, queryClient, sync, userId } = useAccount();
  const { id } = session;
  const params = { path: { id } };

  const join = useMutation({
    mutationFn: () => api.POST('/live-sessions/{id}/join', { params }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: realtimeQueryKeys.liveSession(id) }),
  });
  // If this request fails, the server removes the user once their heartbeats stop.
  const leave = useMutation({
    mutationFn: () => api.POST('/live-sessions/{id}/leave', { params }),
  });

  const isConnected = useRealtimeStore((state) => state.status === 'connected');
  const isEnded = session.state === 'ended';
  const isPresent = session.participants.some(
    (other) => other.person.id === userId && other.isPresent,
  );
  const shouldJoin = !isEnded && !isPresent && leave.isIdle;
  const joinSession = join.mutate;
  // `isConnected` is a dependency so that a failed join is repeated after reconnecting.
  useEffect(() => {
    if (shouldJoin) joinSession();
  }, [isConnected, joinSession, shouldJoin]);

  useEffect(() => {
    markLiveSessionSeen(id);
    useRealtimeStore.setState({ liveSessionId: id });
    // The server schedules live answers, so it needs the phone's reviews first, and vice versa.
    void sync.flushOutbox();
    return () => {
      useRealtimeStore.setState({ liveSessionId: null });
      void sync.syncNow();
    };
  }, [id, sync]);

  return {
    joinError: shouldJoin ? join.error : null,
    isJoining: join.isPending,
    retryJoin: () => joinSession(),
    leaveSession: () => leave.mutate(),
  };
}
