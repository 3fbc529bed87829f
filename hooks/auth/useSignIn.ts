import type { RequestBody } from '@/services/api/types';

import { type SessionMutation, useSessionMutation } from './useSessionMutation';

export function useSignIn(): SessionMutation<RequestBody<'/auth/login', 'post'>> {
  return useSessionMutation((api, body) => api.POST('/auth/login', { body }));
}
