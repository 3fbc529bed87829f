import type { UseMutationResult } from '@tanstack/react-query';

import type { Schemas } from '@/services/api/types';

import { useStudyDataMutation } from './useStudyDataMutation';

export function useSuspendCard(): UseMutationResult<unknown, Error, Schemas['Suspension']> {
  return useStudyDataMutation((api, { cardId, isSuspended }: Schemas['Suspension']) =>
    api.PUT('/cards/{id}/suspension', { params: { path: { id: cardId } }, body: { isSuspended } }),
  );
}
