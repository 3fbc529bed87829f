const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;
const MAX_JITTER_RATIO = 0.25;

/**
 * Returns the delay before the next connection attempt: 1 s, doubled per earlier failure, at most
 * 30 s. `jitter` (0 to 1) adds up to 25%, which spreads the reconnections after a server restart.
 */
export function calculateReconnectDelayMs(failureCount: number, jitter: number): number {
  const delayMs = INITIAL_DELAY_MS * 2 ** failureCount * (1 + jitter * MAX_JITTER_RATIO);
  return Math.min(delayMs, MAX_DELAY_MS);
}
