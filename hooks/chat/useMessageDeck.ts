import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

/** The deck of a deck share. A share grants no access, so the server may refuse it. */
export function useMessageDeck(id: string): UseQueryResult<Schemas['Deck']> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['conversations', 'deck', id],
    queryFn: () => unwrapResponse(api.GET('/decks/{id}', { params: { path: { id } } })),
  });
}
