import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

const POLL_INTERVAL_MS = 60_000;

/** Returns a function that refetches everything about people that is on screen. */
export function useRefreshPeople(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey: ['people'] }), [queryClient]);
}

/** Keeps "studying now" and today's figures current while the calling screen has the focus. */
export function usePeoplePolling(): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const refetchPeople = (): void =>
        void queryClient.invalidateQueries({ queryKey: ['people'] }, { cancelRefetch: false });
      refetchPeople();
      const interval = setInterval(refetchPeople, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [queryClient]),
  );
}
