import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';

/** Syncs at launch, on reconnecting, and when the app enters or leaves the foreground. */
export function useSyncTriggers(): void {
  const { flushOutbox } = useAccount().sync;

  useEffect(() => void flushOutbox(), [flushOutbox]);
  useEffect(() => focusManager.subscribe(() => void flushOutbox()), [flushOutbox]);
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void flushOutbox();
      }),
    [flushOutbox],
  );
}
