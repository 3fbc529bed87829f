import { useLibraryDecks } from '@/hooks/library/useLibraryDecks';
import { useAccount } from '@/hooks/useAccount';
import type { LocalDeck } from '@/services/database/decks';

/** The decks that can receive material, which excludes those shared by a group. */
export function useOwnDecks(): LocalDeck[] {
  const { userId } = useAccount();
  return useLibraryDecks().data?.filter((deck) => deck.ownerId === userId) ?? [];
}
