import { create } from 'zustand';

import type { Clock } from '@/services/device/clock';
import type { ConnectionStatus } from '@/services/realtime/realtime-client';

interface RealtimeState {
  status: ConnectionStatus;
  /** The live session on screen. */
  liveSessionId: string | null;
  /** Live sessions that the user has opened or dismissed; the banner no longer offers them. */
  seenLiveSessionIds: string[];
  /** The server's epoch time minus the phone's monotonic time. */
  serverClockOffsetMs: number;
}

export const useRealtimeStore = create<RealtimeState>(() => ({
  status: 'connecting',
  liveSessionId: null,
  seenLiveSessionIds: [],
  serverClockOffsetMs: 0,
}));

export function markLiveSessionSeen(liveSessionId: string): void {
  useRealtimeStore.setState(({ seenLiveSessionIds }) => ({
    seenLiveSessionIds: [...seenLiveSessionIds, liveSessionId],
  }));
}

export function synchronizeServerClock(clock: Clock, serverTime: string): void {
  const serverClockOffsetMs = Date.parse(serverTime) - clock.getMonotonicMilliseconds();
  useRealtimeStore.setState({ serverClockOffsetMs });
}

/** Returns the server's epoch time, whatever date and time the phone is set to. */
export function getServerNow(clock: Clock): number {
  return clock.getMonotonicMilliseconds() + useRealtimeStore.getState().serverClockOffsetMs;
}
