import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useStudyDataMutation } from '@/hooks/library/useStudyDataMutation';
import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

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
  // A retry after a lost response sends the same id, and so makes no second copy.
  const pendingCopyId = useRef<string>(undefined);

  const ownCopy = useQuery({
    queryKey: ['people', 'ownDecks'],
    queryFn: () => unwrapResponse(api.GET('/decks')),
    select: ({ decks }) => decks.find((deck) => deck.copiedFromDeckId === deckId)?.id,
  });
  const mutation = useStudyDataMutation(async () => {
    pendingCopyId.current ??= randomUUID();
    const request = { params: { path: { id: deckId } }, body: { copyId: pendingCopyId.current } };
    const copy = await unwrapResponse(api.POST('/decks/{id}/copy', request));
    pendingCopyId.current = undefined;
    return copy;
  });

  return {
    ownCopyId: ownCopy.data,
    isCopying: mutation.isPending,
    copyDeck: () => void mutation.mutateAsync().then(onCopied, onError),
  };
}
