import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export type FollowListKind = 'followers' | 'following';

export function useFollowList(
  userId: string,
  kind: FollowListKind,
): UseInfiniteQueryResult<Schemas['RelatedPerson'][]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: ['people', 'follows', userId, kind],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/people/{id}/follows', {
          params: { path: { id: userId }, query: { kind, cursor } },
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.people),
  });
}
