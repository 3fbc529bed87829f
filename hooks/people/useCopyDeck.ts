import { useQuery } from '@tanstack/react-query';

import { useStudyDataMutation } from '@/hooks/library/useStudyDataMutation';
import { useAccount } from '@/hooks/useAccount';
import { useRequestId } from '@/hooks/useRequestId';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

const OWN_DECKS_QUERY_KEY = ['people', 'ownDecks'];

interface CopyCallbacks {
  onCopied: (copy: Schemas['Deck']) => void;
  onError: (error: Error) => void;
}

interface DeckCopy {
  /** The user's existing copy of the deck, if they have one. */
  ownCopyId: string | undefined;
  isCopying: boolean;
  copyDeck: () => void;
}

export function useCopyDeck(deckId: string, { onCopied, onError }: CopyCallbacks): DeckCopy {
  const { api } = useAccount();
  const { getRequestId, clearRequestIds } = useRequestId();

  const ownCopy = useQuery({
    queryKey: OWN_DECKS_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/decks')),
    select: ({ decks }) => decks.find((deck) => deck.copiedFromDeckId === deckId)?.id,
  });
  const mutation = useStudyDataMutation(async () => {
    const request = {
      params: { path: { id: deckId } },
      body: { copyId: getRequestId({ deckId }) },
    };
    const copy = await unwrapResponse(api.POST('/decks/{id}/copy', request));
    clearRequestIds();
    return copy;
  }, [OWN_DECKS_QUERY_KEY]);

  return {
    ownCopyId: ownCopy.data,
    isCopying: mutation.isPending,
    copyDeck: () => void mutation.mutateAsync().then(onCopied, onError),
  };
}
