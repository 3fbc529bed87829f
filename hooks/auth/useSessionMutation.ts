import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { Session } from '@/services/session/session-storage';

import { startSession } from './useSessionStore';
import { useSignedOutApi } from './useSignedOutApi';

export type SessionMutation<Input> = UseMutationResult<void, Error, Input>;

/** A mutation that signs in with the session that `requestSession` obtains. */
export function useSessionMutation<Input>(
  requestSession: (api: ApiClient, input: Input) => Promise<{ data?: Session }>,
): SessionMutation<Input> {
  const { tokenStorage } = useServices();
  const api = useSignedOutApi();

  return useMutation({
    mutationFn: async (input: Input) =>
      startSession(tokenStorage, await unwrapResponse(requestSession(api, input))),
    // The variables hold a password, which should not linger in the cache.
    gcTime: 0,
  });
}
