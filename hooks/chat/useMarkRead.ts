import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useIsAppInForeground } from '@/hooks/useIsAppInForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/services/api/types';
import { cacheReadMarker } from '@/services/realtime/query-cache';

/** Marks the messages up to `newestSequence` as read while the conversation is in view. */
export function useMarkRead(
  { id, lastReadSequence }: Schemas['Conversation'],
  newestSequence: number,
): void {
  const { api, queryClient } = useAccount();
  const isScreenFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isInForeground = useIsAppInForeground();
  const { mutate } = useMutation({
    mutationFn: (sequence: number) =>
      api.PUT('/conversations/{id}/read-marker', { params: { path: { id } }, body: { sequence } }),
    onSuccess: (_response, sequence) => cacheReadMarker(queryClient, id, sequence),
  });

  const shouldMark =
    isScreenFocused && isInForeground && isOnline && newestSequence > lastReadSequence;
  useEffect(() => {
    if (shouldMark) mutate(newestSequence);
  }, [mutate, newestSequence, shouldMark]);
}
