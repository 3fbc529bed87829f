import type { UseMutationResult } from '@tanstack/react-query';

import { useGroupMutation } from './useGroupMutation';

interface GroupDeckPath {
  id: string;
  deckId: string;
}

export function useDetachDeck(): UseMutationResult<unknown, Error, GroupDeckPath> {
  return useGroupMutation((api, path: GroupDeckPath) =>
    api.DELETE('/groups/{id}/decks/{deckId}', { params: { path } }),
  );
}
