import { LIVE_QUESTION_SECONDS } from '@riffle/domain';
import { useEffect, useState } from 'react';

import { getServerNow } from '@/hooks/realtime/useRealtimeStore';
import { useServices } from '@/hooks/useServices';
import type { Clock } from '@/services/device/clock';

const TICK_INTERVAL_MS = 100;

function getRemainingSeconds(clock: Clock, deadlineAt: string): number {
  const remainingSeconds = (Date.parse(deadlineAt) - getServerNow(clock)) / 1000;
  return Math.min(LIVE_QUESTION_SECONDS, Math.max(0, remainingSeconds));
}

/** The fractional seconds left until `deadlineAt` on the server's clock. */
export function useCountdown(deadlineAt: string): number {
  const { clock } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    getRemainingSeconds(clock, deadlineAt),
  );
  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(getRemainingSeconds(clock, deadlineAt)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock, deadlineAt]);
  return remainingSeconds;
}
