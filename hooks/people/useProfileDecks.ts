import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export function useProfileDecks(userId: string): UseQueryResult<Schemas['ProfileDeck'][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['people', 'decks', userId],
    queryFn: () =>
      unwrapResponse(api.GET('/people/{id}/decks', { params: { path: { id: userId } } })),
    select: (response) => response.decks,
  });
}
