import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { requeuePendingImports } from '@/services/uploads/pending-imports';
import { hasTransientFailure, processQueuedImports } from '@/services/uploads/upload-queue';

import { useImportStore } from './useImportStore';
import { usePendingImports } from './usePendingImports';
import { useTrackSource } from './useTrackSource';

const RETRY_INTERVAL_MS = 30_000;

/** Uploads queued photos and recordings whenever the phone is online. */
export function useUploadQueue(): void {
  const services = useServices();
  const account = useAccount();
  const { database } = account;
  const isOnline = useIsOnline();
  const pendingImports = usePendingImports().data;
  const setUpload = useImportStore((state) => state.setUpload);
  const trackSource = useTrackSource();

  const { mutate: processQueue } = useMutation({
    // Mutations of one scope run one after another.
    scope: { id: 'uploadQueue' },
    mutationFn: () =>
      processQueuedImports(services, account, {
        onProgress: setUpload,
        onSourceCreated: trackSource,
      }),
    onSettled: () => setUpload(null),
  });

  // At launch, a recording that is still marked as running was cut off by a killed app.
  useEffect(() => {
    void requeuePendingImports(database, ({ status }) => status === 'recording');
  }, [database]);

  useEffect(() => {
    if (isOnline && pendingImports?.some(({ status }) => status === 'queued')) processQueue();
  }, [isOnline, pendingImports, processQueue]);

  useEffect(() => {
    if (!isOnline) return undefined;
    const retryFailedImports = (): void =>
      void requeuePendingImports(database, hasTransientFailure);
    retryFailedImports();
    const timer = setInterval(retryFailedImports, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, database]);
}
