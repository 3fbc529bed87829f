import type { CardContent } from '@riffle/domain';
import type { UseMutationResult } from '@tanstack/react-query';

import { useStudyDataMutation } from './useStudyDataMutation';

/** The phone chooses `id`, so that a retry after a lost response adds no second card. */
type NewCard = CardContent & { id: string; deckId: string };

export function useCreateCard(): UseMutationResult<unknown, Error, NewCard> {
  return useStudyDataMutation((api, body: NewCard) => api.POST('/cards', { body }));
}
