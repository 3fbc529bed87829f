import { addStallTimeout } from './stall-timeout';

function readText(source: UnderlyingDefaultSource<Uint8Array>): Promise<unknown> {
  return new Response(addStallTimeout(new ReadableStream(source))).text().catch((error) => error);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('addStallTimeout', () => {
  it('passes a slow body whose chunks each arrive within 60 seconds', async () => {
    const words = ['one ', 'two ', 'three'];
    const pendingText = readText({
      async pull(controller) {
        await new Promise((resolve) => setTimeout(resolve, 50_000));
        controller.enqueue(new TextEncoder().encode(words.shift()));
        if (words.length === 0) controller.close();
      },
    });

    await jest.advanceTimersByTimeAsync(150_000);

    expect(await pendingText).toBe('one two three');
  });

  it('fails with a timeout after 60 seconds without a chunk', async () => {
    const pendingError = readText({});

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await pendingError).toMatchObject({ kind: 'timeout' });
  });

  it('cancels a stalled body', async () => {
    const cancel = jest.fn();
    void readText({ cancel });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(cancel).toHaveBeenCalledTimes(1);
  });

  it('fails as offline when the connection breaks', async () => {
    const error = await readText({
      pull: (controller) => controller.error(new TypeError('reset')),
    });

    expect(error).toMatchObject({ kind: 'offline' });
  });
});
