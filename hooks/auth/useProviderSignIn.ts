import type { SignInProvider } from '@riffle/domain';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { unwrapResponse } from '@/services/api/client';
import { requestGrant } from '@/services/session/request-grant';

import type { SessionMutation } from './useSessionMutation';
import { startSession } from './useSessionStore';
import { useSignedOutApi } from './useSignedOutApi';

export function useProviderSignIn(): SessionMutation<SignInProvider> {
  const services = useServices();
  const api = useSignedOutApi();

  return useMutation({
    async mutationFn(provider: SignInProvider) {
      const grant = await requestGrant(services, api, provider);
      if (!grant) return;
      const session = await unwrapResponse(api.POST('/auth/oauth', { body: grant }));
      await startSession(services.tokenStorage, session);
    },
  });
}
