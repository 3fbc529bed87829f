import { useCallback, useEffect, useRef } from 'react';

import { useServices } from '@/hooks/useServices';

/** Returns a function that reads the monotonic milliseconds during which `isRunning` was true. */
export function useAnswerTimer(isRunning: boolean): () => number {
  const { clock } = useServices();
  const completedMs = useRef(0);
  const startedAt = useRef<number | null>(null);

  const getElapsedMs = useCallback(() => {
    const runningMs =
      startedAt.current === null ? 0 : clock.getMonotonicMilliseconds() - startedAt.current;
    return Math.round(completedMs.current + runningMs);
  }, [clock]);

  useEffect(() => {
    if (!isRunning) return undefined;
    startedAt.current = clock.getMonotonicMilliseconds();
    return () => {
      completedMs.current = getElapsedMs();
      startedAt.current = null;
    };
  }, [clock, getElapsedMs, isRunning]);

  return getElapsedMs;
}
