import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export function useBlockedPeople(): UseQueryResult<Schemas['Person'][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['people', 'blocked'],
    queryFn: async () => (await unwrapResponse(api.GET('/blocks'))).people,
  });
}
