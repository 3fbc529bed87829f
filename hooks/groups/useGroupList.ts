import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { ResponseBody } from '@/services/api/types';

export type GroupListing = ResponseBody<'/groups', 'get'>;

/** The user's groups and pending invitations. */
export function useGroupList(): UseQueryResult<GroupListing> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['groups', 'list'],
    queryFn: () => unwrapResponse(api.GET('/groups')),
  });
}
