import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export function useSuggestions(): UseQueryResult<Schemas['Suggestion'][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['people', 'suggestions'],
    queryFn: () => unwrapResponse(api.GET('/friends/suggestions')),
    select: (response) => response.people,
  });
}
