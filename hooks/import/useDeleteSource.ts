import type { UseMutationResult } from '@tanstack/react-query';

import { useStudyDataMutation } from '@/hooks/library/useStudyDataMutation';
import { unwrapResponse } from '@/services/api/client';
import type { ResponseBody } from '@/services/api/types';

import { sourceKeys } from './source-keys';

export function useDeleteSource(
  sourceId: string,
): UseMutationResult<ResponseBody<'/sources/{id}', 'delete'>, Error, void> {
  return useStudyDataMutation(
    (api) =>
      unwrapResponse(api.DELETE('/sources/{id}', { params: { path: { id: sourceId } }, body: {} })),
    [sourceKeys.lists],
  );
}
