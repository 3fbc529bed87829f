import type { UseMutationResult } from '@tanstack/react-query';

import type { RequestBody } from '@/services/api/types';

import { useStudyDataMutation } from './useStudyDataMutation';

type DeckChanges = RequestBody<'/decks/{id}', 'patch'> & { id: string };

export function useUpdateDeck(): UseMutationResult<unknown, Error, DeckChanges> {
  return useStudyDataMutation((api, { id, ...body }: DeckChanges) =>
    api.PATCH('/decks/{id}', { params: { path: { id } }, body }),
  );
}
