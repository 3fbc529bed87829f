import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useShareExport } from '@/hooks/useShareExport';
import { unwrapResponse } from '@/services/api/client';

/** Downloads everything that the server holds about the user and offers it as a JSON file. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const { api, sync } = useAccount();
  const { clock } = useServices();
  const shareExport = useShareExport();

  return useMutation({
    async mutationFn() {
      await sync.flushOutbox();
      const text = await unwrapResponse(api.GET('/me/export', { parseAs: 'text' }));
      const fileName = `riffle-${format(clock.now(), 'yyyy-MM-dd')}.json`;
      await shareExport({ fileName, mimeType: 'application/json', text });
    },
  });
}
