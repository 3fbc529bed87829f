import type { UseMutationResult } from '@tanstack/react-query';

import { useGroupMutation } from './useGroupMutation';

export function useAcceptInvitation(): UseMutationResult<unknown, Error, string> {
  return useGroupMutation((api, id: string) =>
    api.POST('/groups/{id}/members', { params: { path: { id } } }),
  );
}
