import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';

import { useRefreshPeople } from './useRefreshPeople';

interface Follow {
  /** The requested value while a request is pending, so that a tap shows at once. */
  isFollowing: boolean;
  setFollowing: (isFollowing: boolean) => void;
}

export function useFollow(
  person: Schemas['RelatedPerson'],
  onError: (error: Error) => void,
): Follow {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const refreshPeople = useRefreshPeople();
  const syncNow = useSyncNow();
  const followeeId = person.id;

  const mutation = useMutation({
    // Quick taps reach the server in their order.
    scope: { id: `follow-${followeeId}` },
    mutationFn: (isFollowing: boolean) =>
      isFollowing
        ? api.POST('/follows', { body: { followeeId } })
        : api.DELETE('/follows/{followeeId}', { params: { path: { followeeId } } }),
    onSuccess() {
      // A friendship opens direct chat and can unlock an achievement.
      void queryClient.invalidateQueries({ queryKey: ['conversations'] });
      void syncNow();
      return refreshPeople();
    },
    onError,
  });

  return {
    isFollowing: mutation.isPending ? mutation.variables : person.isFollowing,
    setFollowing: mutation.mutate,
  };
}
