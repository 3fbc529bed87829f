import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export type Group = Schemas['Group'];
export type GroupMember = Schemas['GroupMember'];
export type GroupDeck = Schemas['GroupDeck'];

export function useGroup(id: string): UseQueryResult<Group> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['groups', 'detail', id],
    queryFn: () => unwrapResponse(api.GET('/groups/{id}', { params: { path: { id } } })),
    // Refetches on return from studying, which changes the leaderboard.
    subscribed: useIsFocused(),
  });
}
