import { useLocalQuery } from '@/hooks/sync/useLocalQuery';
import { readScopeDecks, type FeedDeck, type FeedScope } from '@/services/feed/feed-scope';

/** Returns the deck of a one-deck feed. */
export function useScopeDeck(scope: FeedScope): FeedDeck | undefined {
  const { data } = useLocalQuery({
    queryKey: ['feed-decks', scope.deckId],
    topics: ['decks'],
    read: (connection) => readScopeDecks(connection, scope),
  });
  return data?.find((deck) => deck.id === scope.deckId);
}
