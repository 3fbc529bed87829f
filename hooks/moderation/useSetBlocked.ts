import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';

interface BlockChange {
  userId: string;
  isBlocked: boolean;
}

export function useSetBlocked(): UseMutationResult<unknown, Error, BlockChange> {
  const { api, queryClient } = useAccount();

  return useMutation({
    mutationFn: ({ userId, isBlocked }: BlockChange) =>
      isBlocked
        ? api.POST('/blocks', { body: { userId } })
        : api.DELETE('/blocks/{userId}', { params: { path: { userId } } }),
    // A block changes profiles, search, activity, chats, decks and invitations.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
