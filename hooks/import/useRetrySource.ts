import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { useTrackSource } from './useTrackSource';

export function useRetrySource(
  sourceId: string,
): UseMutationResult<Schemas['Source'], Error, void> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST('/sources/{id}/retry', { params: { path: { id: sourceId } } })),
    onSuccess: useTrackSource(),
  });
}
