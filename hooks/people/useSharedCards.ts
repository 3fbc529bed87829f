import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export function useSharedCards(deckId: string): UseInfiniteQueryResult<Schemas['Card'][]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: ['people', 'sharedCards', deckId],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/cards', { params: { query: { deckId, cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.cards),
  });
}
