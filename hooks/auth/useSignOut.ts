import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';

import { useSessionApi } from './useSessionApi';
import { endSession } from './useSessionStore';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const api = useSessionApi();

  return useMutation({
    async mutationFn() {
      await endSession(services, 'signedOut');
      // Signing out works offline too: the phone has dropped the token, which then expires unused.
      await Promise.allSettled([api.POST('/auth/logout')]);
    },
  });
}
