import { getErrorMessage } from '@/i18n/error-message';

import { createApiClient, unwrapResponse } from './client';

function createClient(fetch, onSessionRejected?) {
  return createApiClient({ apiUrl: 'http://api.test', fetch, token: 'abc', onSessionRejected });
}

function respondWith(status: number, code: string, headers = {}) {
  return async () =>
    new Response(JSON.stringify({ code, message: 'Refused' }), { status, headers });
}

function getFailureMessage(fetch) {
  return createClient(fetch).GET('/me').catch(getErrorMessage);
}

function waitForAbort(signal: AbortSignal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

afterEach(() => jest.useRealTimers());

describe('a request', () => {
  it('carries the token and the JSON body', async () => {
    const fetch = jest.fn(async () => new Response('{}'));

    await createClient(fetch).PATCH('/me', { body: { displayName: 'Zoë' } });

    const [url, { headers, body }] = fetch.mock.calls[0];
    expect([url, headers.get('Authorization'), body]).toEqual([
      'http://api.test/me',
      'Bearer abc',
      '{"displayName":"Zoë"}',
    ]);
  });

  it('resolves to the parsed body', async () => {
    const api = createClient(async () => new Response('{"handle":"maya_k"}'));

    expect(await unwrapResponse(api.GET('/me'))).toEqual({ handle: 'maya_k' });
  });

  it('resolves to the body of the data export before the body has ended', async () => {
    const body = new ReadableStream({
      start: (controller) => controller.enqueue(Uint8Array.of(1)),
    });
    const api = createClient(async () => new Response(body));

    const stream = await unwrapResponse(api.GET('/me/export', { parseAs: 'stream' }));

    expect((await stream.getReader().read()).value).toEqual(Uint8Array.of(1));
  });

  it('rejects a refused data export with the code of its body', async () => {
    const api = createClient(respondWith(429, 'rate_limited'));

    await expect(api.GET('/me/export', { parseAs: 'stream' })).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  it('reports a session that the server no longer knows', async () => {
    const onSessionRejected = jest.fn();
    const api = createClient(respondWith(401, 'unauthenticated'), onSessionRejected);

    await Promise.allSettled([api.GET('/me')]);

    expect(onSessionRejected).toHaveBeenCalledTimes(1);
  });

  it('keeps the session after a wrong password', async () => {
    const onSessionRejected = jest.fn();
    const api = createClient(respondWith(401, 'incorrect_password'), onSessionRejected);

    await Promise.allSettled([api.GET('/me')]);

    expect(onSessionRejected).not.toHaveBeenCalled();
  });
});

describe('the timeout', () => {
  it.each([
    [15, 'GET', '/decks/deck-1'],
    [300, 'POST', '/card-files/preview'],
    [300, 'POST', '/card-files'],
    [300, 'GET', '/decks/deck-1/export'],
    [300, 'GET', '/me/export'],
  ])('is %i s for %s %s', async (expectedSeconds, method, path) => {
    jest.useFakeTimers({ now: 0 });
    const api = createClient((_url, { signal }) => waitForAbort(signal));
    const pendingFailureTime = api.request(method, path).catch(() => Date.now());

    await jest.advanceTimersByTimeAsync(600_000);

    expect(await pendingFailureTime).toBe(expectedSeconds * 1000);
  });
});

describe('the wording of a failure', () => {
  it.each([
    [400, "That didn't work. Check what you entered."],
    [401, 'Sign in again to continue.'],
    [403, "You don't have access to this."],
    [404, "This doesn't exist anymore."],
    [409, 'This changed in the meantime. Try again.'],
    [413, "That's too large to send."],
    [429, "That's a lot at once. Try again in a moment."],
    [500, 'Something went wrong on our side. Try\u00A0again.'],
  ])('follows status %i when the code is unknown', async (status, expectedMessage) => {
    expect(await getFailureMessage(respondWith(status, 'new_code'))).toBe(expectedMessage);
  });

  it('follows a known code', async () => {
    const message = await getFailureMessage(respondWith(409, 'handle_taken'));

    expect(message).toBe('That handle is taken. Try another.');
  });

  it.each([
    ['20', "That's a lot at once. Try again in 20 seconds."],
    ['610', "That's a lot at once. Try again in 11 minutes."],
  ])('includes a Retry-After of %s seconds', async (retryAfter, expectedMessage) => {
    const fetch = respondWith(429, 'rate_limited', { 'Retry-After': retryAfter });

    expect(await getFailureMessage(fetch)).toBe(expectedMessage);
  });

  it("does not show a proxy's error page", async () => {
    const fetch = async () => new Response('<h1>Bad Gateway</h1>', { status: 502 });

    expect(await getFailureMessage(fetch)).toBe(
      'Something went wrong on our side. Try\u00A0again.',
    );
  });

  it('says offline when the server is unreachable', async () => {
    const fetch = () => Promise.reject(new TypeError('fetch failed'));

    expect(await getFailureMessage(fetch)).toBe("You're offline");
  });

  it.each([
    ['no response', (_url, { signal }) => waitForAbort(signal)],
    ['a stalled body', async (_url, { signal }) => ({ text: () => waitForAbort(signal) })],
  ])('says that it takes too long after 15 seconds of %s', async (_description, fetch) => {
    jest.useFakeTimers();
    const pendingMessage = getFailureMessage(fetch);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await pendingMessage).toBe('This is taking too long. Try again.');
  });
});
