import { ApiError } from '@/lib/api-error';

const STALL_TIMEOUT_MS = 60_000;

/**
 * Aborts `transfer` when it does not call `resetTimeout` for `STALL_TIMEOUT_MS`; a fixed timeout
 * would fail large files on slow networks. Rejects with an `ApiError`.
 */
export async function runWithStallTimeout<Result>(
  transfer: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function resetTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  }

  resetTimeout();
  try {
    return await transfer(controller.signal, resetTimeout);
  } catch (cause) {
    throw controller.signal.aborted
      ? new ApiError('timeout', `The upload stalled for ${STALL_TIMEOUT_MS} ms`, { cause })
      : new ApiError('offline', 'The upload did not reach the server', { cause });
  } finally {
    clearTimeout(timer);
  }
}
