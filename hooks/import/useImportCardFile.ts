import type { UseMutationResult } from '@tanstack/react-query';

import { useStudyDataMutation } from '@/hooks/library/useStudyDataMutation';
import { useRequestId } from '@/hooks/useRequestId';
import type { DeckTarget } from '@/lib/deck-target';
import { unwrapResponse } from '@/services/api/client';
import type { ResponseBody } from '@/services/api/types';

import type { CardFile, ChosenLayout } from './useCardFilePreview';

interface ImportOptions {
  layout: ChosenLayout;
  deck: DeckTarget;
}

export function useImportCardFile(
  file: CardFile,
): UseMutationResult<ResponseBody<'/card-files', 'post'>, Error, ImportOptions> {
  const { getRequestId, clearRequestIds } = useRequestId();
  return useStudyDataMutation(async (api, options: ImportOptions) => {
    const id = getRequestId({ ...options, fileId: file.id });
    const body = { ...options, id, file: file.content };
    const result = await unwrapResponse(api.POST('/card-files', { body }));
    clearRequestIds();
    return result;
  });
}
