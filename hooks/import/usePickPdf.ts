import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { PickedDocument } from '@/services/device/pickers';

/** Resolves to null when the picker is cancelled. */
export function usePickPdf(): UseMutationResult<PickedDocument | null, Error, void> {
  const { pickers } = useServices();
  return useMutation({ mutationFn: () => pickers.pickDocument(['application/pdf']) });
}
