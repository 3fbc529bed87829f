import type { CardContent } from '@riffle/domain';
import type { UseMutationResult } from '@tanstack/react-query';

import { useStudyDataMutation } from './useStudyDataMutation';

type EditedCard = CardContent & { id: string };

export function useUpdateCard(): UseMutationResult<unknown, Error, EditedCard> {
  return useStudyDataMutation((api, { id, ...body }: EditedCard) =>
    api.PUT('/cards/{id}', { params: { path: { id } }, body }),
  );
}
