import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { unwrapResponse } from '@/services/api/client';
import type { RequestBody, Schemas } from '@/services/api/types';

export type ChosenLayout = Partial<Schemas['CardFileLayout']>;

export interface CardFile {
  /** Identifies `content` in query keys, where the content itself would be too large. */
  id: string;
  name: string | null;
  content: RequestBody<'/card-files/preview', 'post'>['file'];
}

export function useCardFilePreview(
  file: CardFile,
  layout: ChosenLayout,
): UseQueryResult<Schemas['CardFilePreview']> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['cardFilePreview', file.id, layout],
    queryFn: () =>
      unwrapResponse(api.POST('/card-files/preview', { body: { file: file.content, layout } })),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
