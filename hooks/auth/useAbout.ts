import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { useSignedOutApi } from './useSignedOutApi';

/** Returns the operator's sign-in providers and links, once the server has answered. */
export function useAbout(): Schemas['About'] | undefined {
  const api = useSignedOutApi();
  return useQuery({ queryKey: ['about'], queryFn: () => unwrapResponse(api.GET('/about')) }).data;
}
