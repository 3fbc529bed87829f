import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/sync/useLocalQuery';
import { readCards, type LocalCard } from '@/services/database/cards';

export type { LocalCard };

/** The query's data is `null` when the card does not exist. */
export function useLocalCard(cardId: string): UseQueryResult<LocalCard | null> {
  return useLocalQuery({
    queryKey: ['library', 'card', cardId],
    topics: ['decks', 'cards', 'reviews', 'remoteSchedules'],
    read: async (connection) => (await readCards(connection, [cardId]))[0] ?? null,
    // The editor copies the first result into its form, so it must not come from the cache.
    gcTime: 0,
  });
}
