import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Schemas } from '@/services/api/types';

import { sourceKeys } from './source-keys';
import { useImportStore } from './useImportStore';
import type { SourceDetail } from './useSource';

/** Returns a function that caches a source whose job has started and watches for its outcome. */
export function useTrackSource(): (source: Schemas['Source']) => void {
  const queryClient = useQueryClient();
  const watchSource = useImportStore((state) => state.watchSource);
  return useCallback(
    (source) => {
      queryClient.setQueryData<SourceDetail>(sourceKeys.forSource(source.id), {
        ...source,
        extractedText: '',
      });
      watchSource(source.id);
      void queryClient.invalidateQueries({ queryKey: sourceKeys.lists });
    },
    [queryClient, watchSource],
  );
}
