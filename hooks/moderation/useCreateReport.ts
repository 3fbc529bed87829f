import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import type { RequestBody } from '@/services/api/types';

type NewReport = RequestBody<'/reports', 'post'>;

export function useCreateReport(): UseMutationResult<unknown, Error, NewReport> {
  const { api } = useAccount();
  return useMutation({ mutationFn: (body: NewReport) => api.POST('/reports', { body }) });
}
