import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useShareExport } from '@/hooks/useShareExport';
import { ApiError } from '@/lib/api-error';
import { unwrapResponse } from '@/services/api/client';
import { addStallTimeout } from '@/services/api/stall-timeout';

/** Streams everything that the server holds about the user into a JSON file, and shares that. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const { api, sync } = useAccount();
  const { clock } = useServices();
  const shareExport = useShareExport();

  return useMutation({
    async mutationFn() {
      await sync.flushOutbox();
      const body = await unwrapResponse(api.GET('/me/export', { parseAs: 'stream' }));
      if (!body) throw new ApiError('server', 'The response to GET /me/export has no body');
      const fileName = `riffle-${format(clock.now(), 'yyyy-MM-dd')}.json`;
      await shareExport({ fileName, mimeType: 'application/json', content: addStallTimeout(body) });
    },
  });
}
