import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useShareExport } from '@/hooks/useShareExport';
import { unwrapResponse } from '@/services/api/client';

/** Opens the share sheet with a text file that Anki and Riffle can import. */
export function useExportDeck(): UseMutationResult<void, Error, { id: string; title: string }> {
  const { api } = useAccount();
  const shareExport = useShareExport();
  return useMutation({
    async mutationFn({ id, title }) {
      const { text } = await unwrapResponse(
        api.GET('/decks/{id}/export', { params: { path: { id } } }),
      );
      const baseName = title.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim() || 'Deck';
      await shareExport({ fileName: `${baseName}.txt`, mimeType: 'text/plain', content: text });
    },
  });
}
