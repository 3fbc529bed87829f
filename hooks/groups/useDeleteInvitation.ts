import type { UseMutationResult } from '@tanstack/react-query';

import { useGroupMutation } from './useGroupMutation';

interface InvitationPath {
  id: string;
  userId: string;
}

export function useDeleteInvitation(): UseMutationResult<unknown, Error, InvitationPath> {
  return useGroupMutation((api, path: InvitationPath) =>
    api.DELETE('/groups/{id}/invitations/{userId}', { params: { path } }),
  );
}
