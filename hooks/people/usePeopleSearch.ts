import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

const SEARCH_DEBOUNCE_MS = 200;

export function usePeopleSearch(text: string): UseQueryResult<Schemas['RelatedPerson'][]> {
  const { api } = useAccount();
  const [query, setQuery] = useState(text);
  useEffect(() => {
    const timeout = setTimeout(() => setQuery(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  return useQuery({
    queryKey: ['people', 'search', query],
    queryFn: () => unwrapResponse(api.GET('/people', { params: { query: { query } } })),
    select: (response) => response.people,
    placeholderData: keepPreviousData,
  });
}
