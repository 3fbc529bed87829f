import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { useRefreshPeople } from './useRefreshPeople';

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
  const syncNow = useSyncNow();
  const refreshPeople = useRefreshPeople();
  // A retry after a lost response sends the same id, and so makes no second copy.
  const pendingCopyId = useRef<string>(undefined);

  const ownCopy = useQuery({
    queryKey: ['people', 'ownDecks'],
    queryFn: () => unwrapResponse(api.GET('/decks')),
    select: ({ decks }) => decks.find((deck) => deck.copiedFromDeckId === deckId)?.id,
  });
  const mutation = useMutation({
    mutationFn() {
      pendingCopyId.current ??= randomUUID();
      const body = { copyId: pendingCopyId.current };
      return unwrapResponse(
        api.POST('/decks/{id}/copy', { params: { path: { id: deckId } }, body }),
      );
    },
    async onSuccess(copy) {
      pendingCopyId.current = undefined;
      await Promise.all([syncNow(), refreshPeople()]);
      onCopied(copy);
    },
    onError,
  });

  return {
    ownCopyId: ownCopy.data,
    isCopying: mutation.isPending,
    copyDeck: () => mutation.mutate(),
  };
}
