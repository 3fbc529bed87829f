import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useServices } from '@/hooks/useServices';
import { ApiError } from '@/lib/api-error';

import type { CardFile } from './useCardFilePreview';

const MAX_CARD_FILE_BYTES = 10 * 1024 * 1024;

/** Resolves to null when the picker is cancelled. */
export function usePickCardFile(): UseMutationResult<CardFile | null, Error, void> {
  const { pickers, files } = useServices();
  return useMutation({
    async mutationFn() {
      // Phones label CSV files with many different types, so every type is offered.
      const document = await pickers.pickDocument(['*/*']);
      if (!document) return null;
      if ((document.byteCount ?? 0) > MAX_CARD_FILE_BYTES) {
        throw new ApiError('tooLarge', `The file exceeds ${MAX_CARD_FILE_BYTES} bytes`, {
          code: 'card_file_too_large',
        });
      }
      return {
        id: randomUUID(),
        name: document.name,
        content: { base64: await files.readBase64(document.uri) },
      };
    },
  });
}
