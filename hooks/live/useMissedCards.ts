import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export function useMissedCards(id: string): UseQueryResult<Schemas['MissedCard'][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['live-sessions', 'missed-cards', id],
    async queryFn() {
      const request = api.GET('/live-sessions/{id}/missed-cards', { params: { path: { id } } });
      return (await unwrapResponse(request)).cards;
    },
  });
}
