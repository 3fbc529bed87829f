import type { UseMutationResult } from '@tanstack/react-query';

import { useGroupMutation } from './useGroupMutation';

interface GroupRename {
  id: string;
  name: string;
}

export function useRenameGroup(): UseMutationResult<unknown, Error, GroupRename> {
  return useGroupMutation((api, { id, name }: GroupRename) =>
    api.PATCH('/groups/{id}', { params: { path: { id } }, body: { name } }),
  );
}
