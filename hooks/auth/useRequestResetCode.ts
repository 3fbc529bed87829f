import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSignedOutApi } from './useSignedOutApi';

export function useRequestResetCode(): UseMutationResult<unknown, Error, string> {
  const api = useSignedOutApi();
  return useMutation({
    mutationFn: (email: string) => api.POST('/auth/reset-code', { body: { email } }),
  });
}
