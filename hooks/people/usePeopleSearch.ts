import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useDebouncedText } from '@/hooks/useDebouncedText';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export function usePeopleSearch(text: string): UseQueryResult<Schemas['RelatedPerson'][]> {
  const { api } = useAccount();
  const query = useDebouncedText(text);

  return useQuery({
    queryKey: ['people', 'search', query],
    queryFn: () => unwrapResponse(api.GET('/people', { params: { query: { query } } })),
    select: (response) => response.people,
    placeholderData: keepPreviousData,
  });
}
