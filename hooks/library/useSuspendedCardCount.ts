import { useLocalQuery } from '@/hooks/sync/useLocalQuery';
import { countSuspendedCards } from '@/services/database/card-list';

export function useSuspendedCardCount(deckId: string): number {
  const query = useLocalQuery({
    queryKey: ['library', 'suspendedCardCount', deckId],
    topics: ['cards', 'remoteSchedules'],
    read: (connection) => countSuspendedCards(connection, deckId),
  });
  return query.data ?? 0;
}
