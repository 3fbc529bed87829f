import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { isApiError } from '@/lib/api-error';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

/** Has exactly one of its fields. */
interface ProgressAccess {
  progress?: Schemas['PersonProgress'];
  refusal?: Error;
}

/** Treats a refusal as a result, so that it replaces cached progress and the profile stays. */
export function useProgressAccess(userId: string): UseQueryResult<ProgressAccess> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['people', 'progressAccess', userId],
    async queryFn(): Promise<ProgressAccess> {
      try {
        const request = { params: { path: { id: userId } } };
        return { progress: await unwrapResponse(api.GET('/people/{id}/progress', request)) };
      } catch (error) {
        if (isApiError(error, 'forbidden')) return { refusal: error };
        throw error;
      }
    },
  });
}
