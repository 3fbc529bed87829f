import { useEffect, useState } from 'react';

import type { RecordingStatus } from '@/services/device/recorder';
import type { RecordingSession } from '@/services/uploads/recording-session';

const POLL_INTERVAL_MS = 120;
const LEVEL_COUNT = 40;

export interface RecordingMeter extends Pick<RecordingStatus, 'state' | 'durationMs'> {
  /** The latest input levels, oldest first. */
  levels: number[];
}

export const SILENT_LEVELS: number[] = Array.from({ length: LEVEL_COUNT }, () => 0);

/** Polls, because the recorder sends no event when the system pauses it. */
export function useRecordingMeter(session: RecordingSession): RecordingMeter {
  const [meter, setMeter] = useState<RecordingMeter>({
    state: 'recording',
    durationMs: 0,
    levels: SILENT_LEVELS,
  });

  useEffect(() => {
    const timer = setInterval(() => {
      const { state, durationMs, level } = session.pollStatus();
      setMeter((previous) => ({
        state,
        durationMs: Math.max(durationMs, previous.durationMs),
        levels: state === 'recording' ? [...previous.levels.slice(1), level] : previous.levels,
      }));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session]);

  return meter;
}
