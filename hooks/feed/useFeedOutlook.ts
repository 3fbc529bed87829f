import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/sync/useLocalQuery';
import { useToday } from '@/hooks/sync/useToday';
import { useServices } from '@/hooks/useServices';
import { readFeedOutlook, type FeedOutlook } from '@/services/feed/outlook-queries';

import { useFeedContext } from './useFeedContext';

export function useFeedOutlook(): UseQueryResult<FeedOutlook> {
  const { scope } = useFeedContext();
  const { clock } = useServices();
  const today = useToday();
  return useLocalQuery({
    queryKey: ['feed-outlook', scope.deckId, today],
    topics: ['decks', 'cards', 'remoteSchedules', 'reviews'],
    read: (connection) => readFeedOutlook(connection, scope, clock.now().getTime()),
  });
}
