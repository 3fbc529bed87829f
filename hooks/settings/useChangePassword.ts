import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import type { RequestBody } from '@/services/api/types';

type PasswordChange = RequestBody<'/me/password', 'put'>;

export function useChangePassword(): UseMutationResult<unknown, Error, PasswordChange> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (body: PasswordChange) => api.PUT('/me/password', { body }),
    // The variables hold passwords, which should not linger in the cache.
    gcTime: 0,
  });
}
