import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { isSourceRunning } from '@/lib/sources';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { sourceKeys } from './source-keys';

export type SourceDetail = Schemas['SourceWithText'];

/** Polls every `pollIntervalMs` while the source's job runs. */
export function useSource(sourceId: string, pollIntervalMs = 2000): UseQueryResult<SourceDetail> {
  const { api } = useAccount();
  return useQuery({
    queryKey: sourceKeys.forSource(sourceId),
    queryFn: () => unwrapResponse(api.GET('/sources/{id}', { params: { path: { id: sourceId } } })),
    refetchInterval: ({ state }) =>
      state.data && isSourceRunning(state.data) ? pollIntervalMs : false,
  });
}
