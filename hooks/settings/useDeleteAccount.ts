import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { endSession } from '@/hooks/auth/useSessionStore';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { eraseAccount, readAccountFilePaths } from '@/services/account';
import { requestGrant } from '@/services/session/request-grant';

import { useSettingsStore } from './useSettingsStore';

/** A password account confirms with `password`; any other signs in to its provider again. */
export function useDeleteAccount(): UseMutationResult<void, Error, { password?: string }> {
  const services = useServices();
  const account = useAccount();
  const { signInMethod } = useCurrentUser();

  return useMutation({
    async mutationFn({ password }: { password?: string }) {
      const grant =
        signInMethod === 'password'
          ? undefined
          : await requestGrant(services, account.api, signInMethod);
      if (grant === null) return;

      // Read first: the socket can end the session and close the database before the response.
      const filePaths = await readAccountFilePaths(account);
      await account.api.DELETE('/me', { body: { password, grant } });
      await endSession(services, 'accountDeleted');
      useSettingsStore.persist.clearStorage();
      await eraseAccount(services, account, filePaths);
    },
    // The variables hold a password, which should not linger in the cache.
    gcTime: 0,
  });
}
