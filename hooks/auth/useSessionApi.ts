import { useMemo } from 'react';

import { useServices } from '@/hooks/useServices';
import { type ApiClient, createApiClient } from '@/services/api/client';

import { expireSession, useSessionStore } from './useSessionStore';

/** Returns a client with the session's token. It also works before the account is open. */
export function useSessionApi(): ApiClient {
  const services = useServices();
  const token = useSessionStore((state) => state.session?.token);

  return useMemo(() => {
    const { apiUrl, fetch } = services;
    const onSessionRejected = (): void => void expireSession(services, token);
    return createApiClient({ apiUrl, fetch, token, onSessionRejected });
  }, [services, token]);
}
