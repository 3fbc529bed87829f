import type { UseMutationResult } from '@tanstack/react-query';

import { useStudyDataMutation } from './useStudyDataMutation';

export function useDeleteCard(): UseMutationResult<unknown, Error, string> {
  return useStudyDataMutation((api, id: string) =>
    api.DELETE('/cards/{id}', { params: { path: { id } } }),
  );
}
