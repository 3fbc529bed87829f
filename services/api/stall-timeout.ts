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
      ? new ApiError('timeout', `The transfer stalled for ${STALL_TIMEOUT_MS} ms`, { cause })
      : new ApiError('offline', 'The transfer did not reach the server', { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Returns `body` as a stream that fails with an `ApiError` when `body` stalls or breaks off. */
export function addStallTimeout(body: ReadableStream<Uint8Array>): ReadableStream<Uint8Array> {
  const reader = body.getReader();

  async function readChunk(signal: AbortSignal): Promise<Uint8Array | undefined> {
    // Cancelling closes the connection and resolves the pending read without a chunk.
    signal.addEventListener('abort', () => void reader.cancel());
    const { value } = await reader.read();
    if (signal.aborted) throw new Error('The read of the response body was aborted');
    return value;
  }

  return new ReadableStream({
    async pull(controller) {
      const chunk = await runWithStallTimeout(readChunk);
      if (chunk) controller.enqueue(chunk);
      else controller.close();
    },
    cancel: (reason) => reader.cancel(reason),
  });
}
