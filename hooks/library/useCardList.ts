import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useLocalQuery } from '@/hooks/sync/useLocalQuery';
import {
  readCardList,
  type CardListEntry,
  type CardListFilter,
  type CardStatusFilter,
} from '@/services/database/card-list';

export type { CardListEntry, CardListFilter, CardStatusFilter };

const INITIAL_LIMIT = 50;

interface CardList {
  query: UseQueryResult<CardListEntry[]>;
  loadMore: () => void;
}

/** No card matches a `null` filter. */
export function useCardList(filter: CardListFilter | null): CardList {
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const query = useLocalQuery({
    queryKey: ['library', 'cards', filter, limit],
    topics: ['decks', 'cards', 'reviews', 'remoteSchedules'],
    read: async (connection) => (filter ? readCardList(connection, filter, limit) : []),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function loadMore(): void {
    // Doubling keeps the total number of rows read proportional to the number shown.
    if (query.data?.length === limit) setLimit(limit * 2);
  }

  return { query, loadMore };
}
