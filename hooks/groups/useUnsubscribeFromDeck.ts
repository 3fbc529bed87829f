import type { UseMutationResult } from '@tanstack/react-query';

import { useGroupMutation } from './useGroupMutation';

export function useUnsubscribeFromDeck(): UseMutationResult<unknown, Error, string> {
  return useGroupMutation((api, id: string) =>
    api.DELETE('/decks/{id}/subscription', { params: { path: { id } } }),
  );
}
