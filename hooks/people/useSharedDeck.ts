import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export function useSharedDeck(deckId: string): UseQueryResult<Schemas['ViewedDeck']> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['people', 'sharedDeck', deckId],
    queryFn: () => unwrapResponse(api.GET('/decks/{id}', { params: { path: { id: deckId } } })),
  });
}
