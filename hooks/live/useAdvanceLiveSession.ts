import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';

export function useAdvanceLiveSession(id: string): UseMutationResult<unknown, Error, void> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: () => api.POST('/live-sessions/{id}/advance', { params: { path: { id } } }),
  });
}
