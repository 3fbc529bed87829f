import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import type { CurrentUser } from '@/services/api/types';

import { useSessionApi } from './useSessionApi';
import { updateSessionUser } from './useSessionStore';

export function useChooseHandle(): UseMutationResult<CurrentUser, Error, { handle: string }> {
  const api = useSessionApi();

  return useMutation({
    mutationFn: (body: { handle: string }) => unwrapResponse(api.POST('/handle', { body })),
    onSuccess: updateSessionUser,
  });
}
