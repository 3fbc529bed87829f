import type { UseMutationResult } from '@tanstack/react-query';

import { useGroupMutation } from './useGroupMutation';

interface MemberPath {
  id: string;
  userId: string;
}

export function useRemoveMember(): UseMutationResult<unknown, Error, MemberPath> {
  return useGroupMutation((api, path: MemberPath) =>
    api.DELETE('/groups/{id}/members/{userId}', { params: { path } }),
  );
}
