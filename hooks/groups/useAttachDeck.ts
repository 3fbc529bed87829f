import type { UseMutationResult } from '@tanstack/react-query';

import type { LocalDeck } from '@/services/database/decks';

import { useGroupMutation } from './useGroupMutation';

interface DeckAttachment {
  groupId: string;
  deck: LocalDeck;
}

/** Call once the user has confirmed the audience. A private deck first becomes friends-only. */
export function useAttachDeck(): UseMutationResult<unknown, Error, DeckAttachment> {
  return useGroupMutation(async (api, { groupId, deck }: DeckAttachment) => {
    if (deck.visibility === 'private') {
      await api.PATCH('/decks/{id}', {
        params: { path: { id: deck.id } },
        body: { visibility: 'friends' },
      });
    }
    await api.POST('/groups/{id}/decks', {
      params: { path: { id: groupId } },
      body: { deckId: deck.id, isAudienceConfirmed: deck.visibility !== 'public' },
    });
  });
}
