import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { isSourceRunning } from '@/lib/sources';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { sourceKeys } from './source-keys';

const POLL_INTERVAL_MS = 2000;

/** Returns a deck's sources or, without `deckId`, all running and failed ones. */
export function useSourceList(deckId?: string): UseQueryResult<Schemas['Source'][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: deckId ? sourceKeys.forDeck(deckId) : sourceKeys.unfinished,
    queryFn: async () =>
      (await unwrapResponse(api.GET('/sources', { params: { query: { deckId } } }))).sources,
    refetchInterval: ({ state }) => (state.data?.some(isSourceRunning) ? POLL_INTERVAL_MS : false),
  });
}
