import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export function usePersonProgress(userId: string): UseQueryResult<Schemas['PersonProgress']> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['people', 'progress', userId],
    queryFn: () =>
      unwrapResponse(api.GET('/people/{id}/progress', { params: { path: { id: userId } } })),
  });
}
