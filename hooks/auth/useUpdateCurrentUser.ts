import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { CurrentUser, RequestBody } from '@/services/api/types';

import { updateSessionUser } from './useSessionStore';

type UserChanges = RequestBody<'/me', 'patch'>;

export function useUpdateCurrentUser(): UseMutationResult<CurrentUser, Error, UserChanges> {
  const { api } = useAccount();

  return useMutation({
    mutationFn: (body: UserChanges) => unwrapResponse(api.PATCH('/me', { body })),
    onSuccess: updateSessionUser,
  });
}
