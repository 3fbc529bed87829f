import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export function useProfile(userId: string): UseQueryResult<Schemas['Profile']> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['people', 'profile', userId],
    queryFn: () => unwrapResponse(api.GET('/people/{id}', { params: { path: { id: userId } } })),
  });
}
