import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useAccount } from '@/hooks/useAccount';
import type { DeckTarget } from '@/lib/deck-target';
import { unwrapResponse } from '@/services/api/client';
import type { ResponseBody } from '@/services/api/types';

import type { CardFile, ChosenLayout } from './useCardFilePreview';
import { useRequestId } from './useRequestId';

interface ImportOptions {
  layout: ChosenLayout;
  deck: DeckTarget;
}

export function useImportCardFile(
  file: CardFile,
): UseMutationResult<ResponseBody<'/card-files', 'post'>, Error, ImportOptions> {
  const { api } = useAccount();
  const getRequestId = useRequestId();
  const syncNow = useSyncNow();
  return useMutation({
    mutationFn: (options) => {
      const body = {
        ...options,
        id: getRequestId({ ...options, fileId: file.id }),
        file: file.content,
      };
      return unwrapResponse(api.POST('/card-files', { body }));
    },
    onSuccess: () => syncNow(),
  });
}
