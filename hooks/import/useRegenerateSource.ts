import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { useTrackSource } from './useTrackSource';

/** `text` replaces the source's extracted text. */
export function useRegenerateSource(
  sourceId: string,
): UseMutationResult<Schemas['Source'], Error, { text?: string }> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/sources/{id}/regenerate', { params: { path: { id: sourceId } }, body }),
      ),
    onSuccess: useTrackSource(),
  });
}
