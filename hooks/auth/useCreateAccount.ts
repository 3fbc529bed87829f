import type { RequestBody } from '@/services/api/types';

import { type SessionMutation, useSessionMutation } from './useSessionMutation';

export function useCreateAccount(): SessionMutation<RequestBody<'/auth/signup', 'post'>> {
  return useSessionMutation((api, body) => api.POST('/auth/signup', { body }));
}
