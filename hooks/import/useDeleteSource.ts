import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { ResponseBody } from '@/services/api/types';

import { sourceKeys } from './source-keys';

export function useDeleteSource(
  sourceId: string,
): UseMutationResult<ResponseBody<'/sources/{id}', 'delete'>, Error, void> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.DELETE('/sources/{id}', { params: { path: { id: sourceId } }, body: {} })),
    onSuccess: () =>
      Promise.all([queryClient.invalidateQueries({ queryKey: sourceKeys.lists }), syncNow()]),
  });
}
