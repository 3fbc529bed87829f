import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/sync/useLocalQuery';
import { useServices } from '@/hooks/useServices';
import { readDecks, type LocalDeck } from '@/services/database/decks';

export type { LocalDeck };

/** Every deck that the user studies, from the local database. */
export function useLibraryDecks(): UseQueryResult<LocalDeck[]> {
  const { clock } = useServices();
  return useLocalQuery({
    queryKey: ['library', 'decks'],
    topics: ['decks', 'cards', 'reviews', 'remoteSchedules'],
    read: (connection) => readDecks(connection, clock.now().getTime()),
  });
}
