import { useMemo } from 'react';

import { useServices } from '@/hooks/useServices';
import { type ApiClient, createApiClient } from '@/services/api/client';

/** Returns a client for the routes that need no token. */
export function useSignedOutApi(): ApiClient {
  const { apiUrl, fetch } = useServices();
  return useMemo(() => createApiClient({ apiUrl, fetch }), [apiUrl, fetch]);
}
