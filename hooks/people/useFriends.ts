import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export function useFriends(): UseQueryResult<Schemas['Friend'][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['people', 'friends'],
    queryFn: () => unwrapResponse(api.GET('/friends')),
    select: (response) => response.friends,
  });
}
