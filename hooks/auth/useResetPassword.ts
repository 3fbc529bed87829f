import type { RequestBody } from '@/services/api/types';

import { type SessionMutation, useSessionMutation } from './useSessionMutation';

export function useResetPassword(): SessionMutation<RequestBody<'/auth/reset-password', 'post'>> {
  return useSessionMutation((api, body) => api.POST('/auth/reset-password', { body }));
}
