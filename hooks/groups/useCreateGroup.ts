import type { UseMutationResult } from '@tanstack/react-query';

import { useGroupMutation } from './useGroupMutation';

interface NewGroup {
  id: string;
  name: string;
}

export function useCreateGroup(): UseMutationResult<unknown, Error, NewGroup> {
  return useGroupMutation((api, body: NewGroup) => api.POST('/groups', { body }));
}
