import type { UseMutationResult } from '@tanstack/react-query';

import { useGroupMutation } from './useGroupMutation';

export function useDeleteGroup(): UseMutationResult<unknown, Error, string> {
  return useGroupMutation((api, id: string) =>
    api.DELETE('/groups/{id}', { params: { path: { id } } }),
  );
}
