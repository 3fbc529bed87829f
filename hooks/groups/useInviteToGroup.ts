import type { UseMutationResult } from '@tanstack/react-query';

import { useGroupMutation } from './useGroupMutation';

interface NewInvitation {
  id: string;
  handle: string;
}

export function useInviteToGroup(): UseMutationResult<unknown, Error, NewInvitation> {
  return useGroupMutation((api, { id, handle }: NewInvitation) =>
    api.POST('/groups/{id}/invitations', { params: { path: { id } }, body: { handle } }),
  );
}
