import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { RequestBody, Schemas } from '@/services/api/types';
import { realtimeQueryKeys } from '@/services/realtime/query-cache';

type NewLiveSession = RequestBody<'/live-sessions', 'post'>;

export function useCreateLiveSession(): UseMutationResult<
  Schemas['LiveSession'],
  Error,
  NewLiveSession
> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (body: NewLiveSession) => unwrapResponse(api.POST('/live-sessions', { body })),
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: realtimeQueryKeys.activeLiveSessions });
    },
  });
}
