import type { UseMutationResult } from '@tanstack/react-query';

import { useGroupMutation } from './useGroupMutation';

export function useSubscribeToDeck(): UseMutationResult<unknown, Error, string> {
  return useGroupMutation((api, id: string) =>
    api.PUT('/decks/{id}/subscription', { params: { path: { id } } }),
  );
}
