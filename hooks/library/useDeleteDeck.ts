import type { UseMutationResult } from '@tanstack/react-query';

import { useStudyDataMutation } from './useStudyDataMutation';

export function useDeleteDeck(): UseMutationResult<unknown, Error, string> {
  return useStudyDataMutation((api, id: string) =>
    api.DELETE('/decks/{id}', { params: { path: { id } } }),
  );
}
