import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { endSession } from '@/hooks/auth/useSessionStore';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { requestGrant } from '@/services/session/request-grant';

import { useSettingsStore } from './useSettingsStore';

/** A password account confirms with `password`; any other signs in to its provider again. */
export function useDeleteAccount(): UseMutationResult<void, Error, { password?: string }> {
  const services = useServices();
  const { api } = useAccount();
  const { signInMethod } = useCurrentUser();

  return useMutation({
    async mutationFn({ password }: { password?: string }) {
      const grant =
        signInMethod === 'password' ? undefined : await requestGrant(services, signInMethod);
      if (grant === null) return;

      await api.DELETE('/me', { body: { password, grant } });
      useSettingsStore.persist.clearStorage();
      // With this reason, closing the account also erases it from the phone.
      await endSession(services.tokenStorage, 'accountDeleted');
    },
  });
}
