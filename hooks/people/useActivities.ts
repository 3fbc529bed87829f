import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export const ACTIVITIES_KEY = ['people', 'activities'];

/** With `own`, only the user's own activities that have a reaction. */
export function useActivities(
  scope: 'all' | 'own' = 'all',
): UseInfiniteQueryResult<Schemas['Activity'][]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [...ACTIVITIES_KEY, scope],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/activities', { params: { query: { scope, cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.activities),
  });
}
