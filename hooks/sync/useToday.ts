import { type LocalDate } from '@riffle/domain';
import { focusManager } from '@tanstack/react-query';
import { endOfDay } from 'date-fns/endOfDay';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';
import { getDeviceDate } from '@/lib/device-date';
import type { Clock } from '@/services/device/clock';

/** Timers stop in the background, so each return to the foreground sets a new one. */
function subscribeToDateChange(clock: Clock, onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkDate(): void {
    const now = clock.now();
    clearTimeout(timer);
    timer = setTimeout(checkDate, endOfDay(now).getTime() + 1 - now.getTime());
    onChange();
  }

  checkDate();
  const unsubscribeFromFocus = focusManager.subscribe(checkDate);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}

/** Returns the phone's local date, and renders again when it changes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(
    useCallback((onChange) => subscribeToDateChange(clock, onChange), [clock]),
    () => {
      const now = clock.now();
      return getDeviceDate(now);
    },
  );
}
